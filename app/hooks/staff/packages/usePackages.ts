import { useAllPages } from "hooks/useAllPages";

export const usePackages = () => useAllPages("GET /staff/packages");
