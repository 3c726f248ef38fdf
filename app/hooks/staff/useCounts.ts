import { useRead } from "hooks/useRead";
import { LIVE } from "utils/live";

export const useCounts = () => useRead("GET /staff/counts", LIVE).data;
