import type { Package } from "core/api/booking";
import { useAllPages } from "hooks/useAllPages";

export const usePackages = () => useAllPages<Package>("/staff/packages");
