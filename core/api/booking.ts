import type { InferType } from "yup";
import type { BookingFields } from "../bookingFields";
import type { FlagName } from "../job/flags";
import type { BookingStatus, JobProgress } from "../job/progress";
import type {
  BookingEditInput,
  bookingSchema,
  cancelSchema,
  MoveInput,
  bookingsQuery,
  reassignSchema,
} from "../schemas/booking";
import type { packageSchema } from "../schemas/package";
import type { pageQuery } from "../schemas/queries";
import type { Instant, LocalTime, Slot } from "../time";
import type { Page } from "./common";
import type { Assignment } from "./flag";

/** `POST /staff/packages` creates one, or rewrites the one with that id. */
export interface Package {
  id: string;
  name: string;
  checklist: string[];
  /** How long one car usually takes. Subscriptions' slots are this long. */
  minutes: number;
  /** It cannot be chosen for anything new. What already has it goes on. */
  retired: boolean;
}

export interface StoredBooking extends BookingFields {
  id: string;
  subscriptionId: string | null;
  packageName: string;
  status: BookingStatus;
  partnerId: string | null;
  assignmentId: string | null;
  cancelReason: string | null;
  createdBy: string;
  createdAt: Instant;
}

/** A booking's times, places and flags are those of its assignment. */
export interface Booking extends StoredBooking {
  checklist: string[];
  partnerName: string | null;
  partnerLastHeardAt: Instant | null;
  /** The partner's report that this unfinished job cannot be done. */
  cannotDo: JobProgress["reports"][number] | null;
  acceptedAt: Instant | null;
  arrivedAt: Instant | null;
  startedAt: Instant | null;
  completedAt: Instant | null;
  arrivedLat: number | null;
  arrivedLng: number | null;
  completedLat: number | null;
  completedLng: number | null;
  flags: FlagName[];
}

/** `GET /staff/bookings/{id}`, with its assignments newest first. Booking writes reply with it too. */
export interface BookingDetail extends Booking {
  assignments: Assignment[];
}

/** One car of a move, with the slot that it gets. */
export interface Move extends Slot {
  bookingId: string;
  /** When the customer expects the car to be done. A new slot may end later. */
  windowEnd: LocalTime;
  before: Pick<StoredBooking, "status" | "assignmentId" | "slotStart" | "slotEnd">;
}

export interface MovePlan {
  at: Instant;
  moves: Move[];
}

export interface BookingCalls {
  "GET /staff/packages": { query: InferType<typeof pageQuery>; reply: Page<Package> };
  "POST /staff/packages": { body: InferType<typeof packageSchema>; reply: Package };
  "GET /staff/bookings": { query: InferType<typeof bookingsQuery>; reply: Page<Booking> };
  "GET /staff/bookings/{id}": { reply: BookingDetail };
  "POST /staff/bookings": { body: InferType<typeof bookingSchema>; reply: BookingDetail };
  "PATCH /staff/bookings/{id}": { body: BookingEditInput; reply: BookingDetail };
  "POST /staff/bookings/move": { body: MoveInput; reply: MovePlan };
  "POST /staff/bookings/{id}/reassign": {
    body: InferType<typeof reassignSchema>;
    reply: BookingDetail;
  };
  "POST /staff/bookings/{id}/cancel": {
    body: InferType<typeof cancelSchema>;
    reply: BookingDetail;
  };
}
