import type { BookingTables } from "../../db/tables/bookings";
import { type Classed, CUSTOMER, each, kept, PLAIN } from "./classes";

export const bookings: Classed<BookingTables> = {
  bookings: {
    ...each(PLAIN, "id", "packageId", "packageName", "checklist", "payoutAmountPaise", "status"),
    ...each(PLAIN, "date", "slotStart", "slotEnd", "createdAt"),
    ...each(CUSTOMER, "customerName", "customerPhone", "address", "lat", "lng", "searchText"),
    ...each(CUSTOMER, "carMake", "carModel", "plate", "notes", "cancelReason"),
    ...each(kept("work"), "partnerId", "assignmentId", "createdBy"),
  },
  customer_fragments: each(CUSTOMER, "fragment", "searchText"),
};
