import type { Point } from "../geo";
import type { Instant } from "../time";
import type { Outcome, Phase } from "./events";
import type { Flag } from "./flags";

export const BOOKING_STATUSES = [
  "open",
  "accepted",
  "arrived",
  "in_progress",
  "completed",
  "cancelled",
] as const;
export type BookingStatus = (typeof BOOKING_STATUSES)[number];

const UNFINISHED_STATUSES: BookingStatus[] = ["accepted", "arrived", "in_progress"];

export type EndedReason = "partner_cancelled" | "staff_cancelled" | "reassigned" | "suspended";

/** All that the rules know of one assignment. It holds no coordinates. */
export interface JobProgress {
  /** `cancelled` once the assignment has ended, whatever becomes of the booking. */
  status: BookingStatus;
  checklist: string[];
  ticked: string[];
  photos: { id: string; phase: Phase; takenAt: Instant }[];
  statusUpdates: { id: string; text: string; createdAt: Instant }[];
  reports: { id: string; reason: string; createdAt: Instant }[];
  flagDetails: Flag[];
  outcomes: Record<string, Outcome>;
  acceptedAt: Instant;
  arrivedAt: Instant | null;
  startedAt: Instant | null;
  completedAt: Instant | null;
  /** How far the phone's clock moved while Start waited to be sent. */
  startClockMovedMs: number;
  /** Set by a report that the job cannot be done, and cleared if the work goes on after all. */
  cannotDoAt: Instant | null;
  endedAt: Instant | null;
  endedReason: EndedReason | null;
  cancelReason: string | null;
  /** A Complete that arrived after the assignment had ended. Staff judge it as late work. */
  lateCompletedAt: Instant | null;
}

/** The pin is null once a job is finished, when the partner is no longer sent it. */
export type Pin = Point | null;

export const acceptedProgress = (checklist: string[], acceptedAt: Instant): JobProgress => ({
  status: "accepted",
  checklist,
  ticked: [],
  photos: [],
  statusUpdates: [],
  reports: [],
  flagDetails: [],
  outcomes: {},
  acceptedAt,
  arrivedAt: null,
  startedAt: null,
  completedAt: null,
  startClockMovedMs: 0,
  cannotDoAt: null,
  endedAt: null,
  endedReason: null,
  cancelReason: null,
  lateCompletedAt: null,
});

export const endProgress = <J extends JobProgress>(
  job: J,
  endedReason: EndedReason,
  endedAt: Instant,
  cancelReason: string | null,
): J => ({ ...job, status: "cancelled", endedReason, endedAt, cancelReason });

export const isUnfinished = (job: { status: BookingStatus }): boolean =>
  UNFINISHED_STATUSES.includes(job.status);

export const photosOf = <P extends { phase: Phase }>(job: { photos: P[] }, phase: Phase): P[] =>
  job.photos.filter((photo) => photo.phase === phase);

export const unticked = (job: Pick<JobProgress, "checklist" | "ticked">): string[] =>
  job.checklist.filter((item) => !job.ticked.includes(item));

export const openFlags = (job: Pick<JobProgress, "flagDetails">): Flag[] =>
  job.flagDetails.filter((flag) => !flag.settled);

export const pinOf = ({ lat, lng }: { lat: number | null; lng: number | null }): Pin =>
  lat === null || lng === null ? null : { lat, lng };
