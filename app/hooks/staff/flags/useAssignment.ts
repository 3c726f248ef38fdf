import { useBooking } from "hooks/staff/bookings/useBooking";
import type { StaffRoutes } from "screens/staff/routes";

export function useAssignment({ bookingId, assignmentId }: StaffRoutes["Deduct"]) {
  const read = useBooking(bookingId);
  const job = read.data?.assignments.find((one) => one.assignmentId === assignmentId);
  return { read, booking: read.data, job };
}
