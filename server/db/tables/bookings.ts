import type { StoredBooking } from "core/api/booking";
import type { Json } from "./values";

export interface BookingRow extends StoredBooking {
  checklist: Json;
  searchText: string;
}

export interface BookingTables {
  bookings: BookingRow;
  /** Each distinct `searchText` of the bookings. A search reads these, not years of bookings. */
  customers: { searchText: string };
}
