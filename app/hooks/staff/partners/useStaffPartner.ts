import { useRead } from "hooks/useRead";

export const useStaffPartner = (id: string) =>
  useRead("GET /staff/partners/{id}", { params: { id } });
