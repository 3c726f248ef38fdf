import type { InferType } from "yup";
import type { Point } from "../geo";
import type { FlagName } from "../job/flags";
import type { BookingStatus } from "../job/progress";
import type {
  bookingSchema,
  bookingsQuery,
  packageSchema,
  reassignSchema,
} from "../schemas/booking";
import type { pageQuery } from "../schemas/queries";
import type { reasonSchema } from "../schemas/reason";
import type { Instant, Slot } from "../time";
import type { Page } from "./common";
import type { Assignment } from "./flag";

/** `POST /staff/packages` creates one, or rewrites the one with that id. */
export interface Package {
  id: string;
  name: string;
  checklist: string[];
}

export interface Booking extends Slot, Point {
  id: string;
  customerName: string;
  customerPhone: string;
  address: string;
  carMake: string;
  carModel: string;
  plate: string;
  packageId: string;
  packageName: string;
  checklist: string[];
  payoutAmountPaise: number;
  notes: string | null;
  status: BookingStatus;
  partnerId: string | null;
  partnerName: string | null;
  assignmentId: string | null;
  acceptedAt: Instant | null;
  arrivedAt: Instant | null;
  startedAt: Instant | null;
  completedAt: Instant | null;
  arrivedLat: number | null;
  arrivedLng: number | null;
  completedLat: number | null;
  completedLng: number | null;
  createdAt: Instant;
  flags: FlagName[];
  cancelReason: string | null;
  createdBy: string;
}

/** `GET /staff/bookings/{id}`, with its assignments newest first. Booking writes reply with it too. */
export interface BookingDetail extends Booking {
  assignments: Assignment[];
}

export interface BookingCalls {
  "GET /staff/packages": { query: InferType<typeof pageQuery>; reply: Page<Package> };
  "POST /staff/packages": { body: InferType<typeof packageSchema>; reply: Package };
  "GET /staff/bookings": { query: InferType<typeof bookingsQuery>; reply: Page<Booking> };
  "GET /staff/bookings/{id}": { reply: BookingDetail };
  "POST /staff/bookings": { body: InferType<typeof bookingSchema>; reply: BookingDetail };
  "POST /staff/bookings/{id}/reassign": {
    body: InferType<typeof reassignSchema>;
    reply: BookingDetail;
  };
  "POST /staff/bookings/{id}/cancel": {
    body: InferType<typeof reasonSchema>;
    reply: BookingDetail;
  };
}
