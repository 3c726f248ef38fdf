import type { InferType } from "yup";
import type { Contact, DayNeed } from "../day";
import type { closeDaySchema, dayOnlyQuery, dayQuery } from "../schemas/day";
import type { Instant, LocalDate, LocalTime, Slot } from "../time";
import type { Booking } from "./booking";
import type { Page } from "./common";

/** Cancelled bookings are in none of these counts. */
export interface CarCounts {
  total: number;
  done: number;
  /** Unfinished after their slot's end, and not reported. */
  late: number;
  /** Reported as cannot be done. */
  reported: number;
}

export interface PartnerDay extends CarCounts {
  partnerId: string;
  partnerName: string;
  phone: string;
  /** The site or address of their next car, or else of their last. */
  place: string;
  placeCount: number;
  /** The start of their earliest car that is still to do. */
  nextAt: LocalTime | null;
  contact: Contact;
  lastHeardAt: Instant | null;
}

/** `GET /staff/day`: partners by name. `need` narrows the list, and `partnerId` the counts too. */
export interface Day extends Page<PartnerDay> {
  date: LocalDate;
  /** Bookings that no partner has. */
  open: number;
  /** Open bookings are in `total` alone. */
  totals: CarCounts & { partners: number };
  /** How many partners are in each case. */
  needs: Record<DayNeed, number>;
  /** How many bookings Close the day would list. */
  undone: number;
}

/** The open bookings of one place. Their ids are at most as many as one move takes. */
export interface OpenPlace extends Slot {
  place: string;
  count: number;
  bookingIds: string[];
}

export interface UndoneCar extends Booking {
  /** It was begun, or its partner is still on duty, so the work may yet arrive. */
  mayBeDone: boolean;
}

/** The first of what may be more. Deal with these, and ask again. */
export interface FirstOf<Item> {
  items: Item[];
  total: number;
}

type DayOnly = InferType<typeof dayOnlyQuery>;

export interface DayCalls {
  "GET /staff/day": { query: InferType<typeof dayQuery>; reply: Day };
  "GET /staff/day/unassigned": { query: DayOnly; reply: FirstOf<OpenPlace> };
  "GET /staff/day/undone": { query: DayOnly; reply: FirstOf<UndoneCar> };
  "POST /staff/day/close": { body: InferType<typeof closeDaySchema>; reply: { closed: number } };
}
