import { useRead } from "hooks/useRead";
import { LIVE } from "utils/live";

export const useBooking = (id: string) =>
  useRead("GET /staff/bookings/{id}", { params: { id }, ...LIVE });
