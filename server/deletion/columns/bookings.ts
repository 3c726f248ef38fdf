import { BOOKING_FIELDS } from "core/bookingFields";
import type { BookingTables } from "../../db/tables/bookings";
import { type Classed, CUSTOMER, each, kept, PLAIN } from "./classes";

export const bookings: Classed<BookingTables> = {
  bookings: {
    // A booking's field is the customer's data unless it is named as something else below.
    ...each(CUSTOMER, ...BOOKING_FIELDS, "searchText", "cancelReason"),
    ...each(PLAIN, "id", "packageId", "packageName", "checklist", "payoutAmountPaise", "status"),
    ...each(PLAIN, "subscriptionId", "date", "slotStart", "slotEnd", "createdAt"),
    ...each(kept("work"), "partnerId", "assignmentId", "createdBy"),
  },
  customers: each(CUSTOMER, "searchText"),
};
