import type { Point } from "../geo";
import type { JobEvent, Outcome } from "../job/events";
import type { FlagName } from "../job/flags";
import type { Pay } from "../job/pay";
import type { BookingStatus, JobProgress } from "../job/progress";
import type { Instant, Slot } from "../time";
import type { Job, JobPhoto } from "./job";
import type { DeletionRequest, Partner } from "./partner";
import type { Payout } from "./wallet";

/** `GET /staff/partners?status=&search=`, and `/staff/partners/{id}` */
export interface StaffPartner extends Partner {
  balancePaise: number;
}

/** `POST /staff/partners/{id}/reset-code`. The code is shown this once. */
export interface ResetCode {
  code: string;
  expiresAt: Instant;
}

/** `POST /staff/packages` creates one, or rewrites the one with that id. */
export interface Package {
  id: string;
  name: string;
  checklist: string[];
}

/** `GET /staff/bookings?status=&date=&search=` */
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

export interface TimelineEntry {
  /** As the phone sent it, with its fix. */
  event: JobEvent;
  outcome: Outcome;
  /** By the server's clock. */
  at: Instant;
  receivedAt: Instant;
}

/** All the proof of one assignment. */
export interface Assignment extends JobProgress {
  assignmentId: string;
  partnerId: string;
  partnerName: string;
  photos: JobPhoto[];
  pay: Pay;
  deduction: Job["deduction"];
  timeline: TimelineEntry[];
  pings: (Point & { accuracyM: number; at: Instant })[];
}

/** `GET /staff/bookings/{id}`, with its assignments newest first. Booking writes reply with it too. */
export interface BookingDetail extends Booking {
  assignments: Assignment[];
}

/** `GET /staff/flags`, oldest first. Clear, deduct and pay reply with the `Assignment`. */
export interface FlaggedJob
  extends Slot, Pick<JobProgress, "status" | "flagDetails" | "endedReason" | "lateCompletedAt"> {
  assignmentId: string;
  bookingId: string;
  partnerId: string;
  partnerName: string;
  plate: string;
  payoutAmountPaise: number;
  flags: FlagName[];
  photos: JobPhoto[];
}

/** `POST /staff/flags/clear`. A job in `stillHeld` has a hold that was not seen, and is untouched. */
export interface Cleared {
  assignmentIds: string[];
  stillHeld: string[];
}

/** `GET /staff/payouts?partnerId=&status=`, newest first. */
export interface StaffPayout extends Payout {
  partnerName: string;
}

/** `GET /staff/messages/audience?audienceCity=` */
export interface Audience {
  recipients: number;
}

/** `GET /staff/notices?handled=`, newest first, and `POST /staff/notices/{id}/handled` */
export interface StaffNotice {
  id: string;
  kind: "cancellations" | "report" | "deletion_request";
  partnerId: string;
  partnerName: string;
  bookingId: string | null;
  plate: string | null;
  /** The reason that the partner gave. */
  text: string | null;
  createdAt: Instant;
  handledAt: Instant | null;
}

export interface StaffDeletionRequest extends DeletionRequest {
  partnerName: string;
}
