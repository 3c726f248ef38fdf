import type { StaffPartner } from "core/api/partner";
import { useRead } from "hooks/server";

export const useStaffPartner = (id: string) =>
  useRead<StaffPartner>(`/staff/partners/${encodeURIComponent(id)}`);
