import type { Booking } from "core/api/booking";
import type { Instant } from "core/time";
import type { Json } from "./values";

/** A booking's times, places and flags are those of its assignment. */
type Step = "accepted" | "arrived" | "started" | "completed";

export interface BookingRow extends Omit<
  Booking,
  "checklist" | "partnerName" | "flags" | `${Step}At` | `${Step}${"Lat" | "Lng"}`
> {
  checklist: Json;
  searchText: string;
  createdAt: Instant;
}

export interface BookingTables {
  bookings: BookingRow;
  /** Each distinct `searchText` of the bookings, once for each place in it. */
  customer_fragments: { fragment: string; searchText: string };
}
