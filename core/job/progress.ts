import { distanceM, type Point } from "../geo";
import type { Instant } from "../time";
import type { Outcome, PhotoDoubt, PhotoKind } from "./events";
import type { Flag, PlaceFlagName } from "./flags";
import type { Preset } from "./presets";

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

export type EndedReason =
  | "partner_cancelled"
  | "day_off"
  /** The partner gave up the regular car. */
  | "given_up"
  | "staff_cancelled"
  | "reassigned"
  | "suspended"
  /** An earlier assignment's late work finished the car. */
  | "already_done"
  /** A restored server had lost the assignment, and the booking could not be given back. */
  | "restored";

export interface Photo {
  id: string;
  phase: PhotoKind;
  /** From 1 within its phase. A retake fills the gap, so before and after stay paired. */
  angle: number;
  takenAt: Instant;
  doubt: PhotoDoubt | null;
  /** The partner marked it as showing damage that was already there. */
  damage: boolean;
}

/** A step taken with no GPS, after a good fix at the pin. Both times are on the server's clock. */
export interface GpsWait {
  /** The flag that the step gets unless the next good fix is at the pin too. */
  name: PlaceFlagName;
  seenAt: Instant;
  stepAt: Instant;
}

/** All that the rules know of one assignment. It holds none of the partner's positions. */
export interface JobProgress {
  /** `cancelled` once the assignment has ended, whatever becomes of the booking. */
  status: BookingStatus;
  checklist: string[];
  ticked: string[];
  photos: Photo[];
  statusUpdates: { id: string; text: string; createdAt: Instant }[];
  reports: { id: string; preset: Preset | null; reason: string; createdAt: Instant }[];
  flagDetails: Flag[];
  awaitingGps: GpsWait[];
  /** Where the booking's pin has also been. The phone may be offline and know only one of these. */
  earlierPins: Point[];
  /** The phone brought the assignment back to a restored server, so only staff can pay it. */
  restored: boolean;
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
  cancelPreset: Preset | null;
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
  awaitingGps: [],
  earlierPins: [],
  restored: false,
  outcomes: {},
  acceptedAt,
  arrivedAt: null,
  startedAt: null,
  completedAt: null,
  startClockMovedMs: 0,
  cannotDoAt: null,
  endedAt: null,
  endedReason: null,
  cancelPreset: null,
  cancelReason: null,
  lateCompletedAt: null,
});

/** The one place that fills in what a job stored by an earlier release lacks. */
export function withNewFields<J extends JobProgress>(stored: J): J {
  const job: J = Object.assign(acceptedProgress([], stored.acceptedAt), stored);
  job.photos = stored.photos.map((photo) => ({
    ...photo,
    angle: photo.angle ?? photosOf(stored, photo.phase).indexOf(photo) + 1,
    doubt: photo.doubt ?? null,
    damage: photo.damage ?? false,
  }));
  job.reports = stored.reports.map((report) => ({ ...report, preset: report.preset ?? null }));
  return job;
}

/** Work that was completed but had not closed its booking becomes late work. */
export const endProgress = <J extends JobProgress>(
  job: J,
  endedReason: EndedReason,
  endedAt: Instant,
  cancelReason: string | null,
): J => ({
  ...job,
  status: "cancelled",
  endedReason,
  endedAt,
  cancelReason,
  completedAt: null,
  lateCompletedAt: job.completedAt,
});

/** When Complete was tapped, in time or late. */
export const finishedAt = (job: Pick<JobProgress, "completedAt" | "lateCompletedAt">) =>
  job.completedAt ?? job.lateCompletedAt;

export const isUnfinished = (job: { status: BookingStatus }): boolean =>
  UNFINISHED_STATUSES.includes(job.status);

export const photosOf = <P extends { phase: PhotoKind }>(
  job: { photos: P[] },
  phase: PhotoKind,
): P[] => job.photos.filter((photo) => photo.phase === phase);

export const unticked = (job: Pick<JobProgress, "checklist" | "ticked">): string[] =>
  job.checklist.filter((item) => !job.ticked.includes(item));

export const openFlags = (job: Pick<JobProgress, "flagDetails">): Flag[] =>
  job.flagDetails.filter((flag) => !flag.settled);

export const pinOf = ({ lat, lng }: { lat: number | null; lng: number | null }): Pin =>
  lat === null || lng === null ? null : { lat, lng };

/** Of the pins that the assignment has had, the one nearest to a fix. */
export const nearestPin = (job: Pick<JobProgress, "earlierPins">, pin: Pin, fix?: Point): Pin =>
  pin && fix
    ? job.earlierPins.reduce((a, b) => (distanceM(fix, b) < distanceM(fix, a) ? b : a), pin)
    : pin;

/** A job without the partner's own words, for a deletion. */
export const withoutWords = (job: JobProgress): JobProgress => ({
  ...job,
  statusUpdates: job.statusUpdates.map((update) => ({ ...update, text: "" })),
  reports: job.reports.map((report) => ({ ...report, reason: "" })),
  cancelReason: null,
});
