import { LIVE } from "api/queryClient";
import { useRead } from "hooks/useRead";

export const useCounts = () => useRead("GET /staff/counts", LIVE).data;
