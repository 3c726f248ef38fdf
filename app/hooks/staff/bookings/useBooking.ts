import { LIVE } from "api/queryClient";
import type { BookingDetail } from "core/api/booking";
import { useRead } from "hooks/server";

export const useBooking = (id: string) =>
  useRead<BookingDetail>(`/staff/bookings/${encodeURIComponent(id)}`, LIVE);
