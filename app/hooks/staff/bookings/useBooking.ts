import { LIVE } from "api/queryClient";
import { useRead } from "hooks/useRead";

export const useBooking = (id: string) =>
  useRead("GET /staff/bookings/{id}", { params: { id }, ...LIVE });
