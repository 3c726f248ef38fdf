import type { StaffNotice } from "core/api/staffNotice";
import type { Outcome } from "core/job/events";
import type { Preset } from "core/job/presets";
import type { EndedReason } from "core/job/progress";
import type { Instant } from "core/time";
import type { Json, YesOrNo } from "./values";

export interface AssignmentRow {
  id: string;
  bookingId: string;
  partnerId: string;
  rev: number;
  /** A `JobProgress`. */
  progress: Json;
  /** The booking's pay when it was accepted, or any higher pay that it was given since. */
  payPaise: number;
  credited: YesOrNo;
  /** When it was credited, or later deducted from. */
  payDecidedAt: Instant | null;
  /** What staff wrote when they paid it by hand. */
  payNote: string | null;
  /** When its late work completed the booking. It does so once, so a reopened one stays open. */
  closedBookingAt: Instant | null;
  deductionPaise: number | null;
  deductionNote: string | null;
  arrivedLat: number | null;
  arrivedLng: number | null;
  completedLat: number | null;
  completedLng: number | null;
  // The rest follow from the progress, and are here to be indexed.
  endedReason: EndedReason | null;
  endedAt: Instant | null;
  /** When the job leaves the partner's list: `NEVER` while it is unfinished. */
  listedUntil: Instant;
  reviewSince: Instant | null;
  heldPaise: number;
  /** Set only while the job is unfinished. */
  cannotDoAt: Instant | null;
  trackedFrom: Instant | null;
  trackedTo: Instant | null;
  /** While it awaits GPS, when the server stops waiting. */
  gpsDueAt: Instant | null;
  /** Its place in the order of its partner's changes. See `jobs/changes.ts`. */
  changedAt: Instant;
}

export interface JobEventRow {
  assignmentId: string;
  id: string;
  position: number;
  /** A `JobEvent` as the phone sent it, less its positions and the partner's words. */
  event: Json;
  fix: Json | null;
  lastFix: Json | null;
  words: string | null;
  outcome: Outcome;
  photoFile: string | null;
  /** Of a photo that is still stored. */
  pixelHash: string | null;
  at: Instant;
  receivedAt: Instant;
}

export interface StaffNoticeRow extends Pick<
  StaffNotice,
  "id" | "kind" | "partnerId" | "bookingId" | "text" | "createdAt" | "handledAt"
> {
  assignmentId: string | null;
  preset: Preset | null;
  /** An overlap's figures. */
  figures: Json | null;
  /** Unique, for a notice that is raised once for a job or a day. */
  onceKey: string | null;
}

export interface JobTables {
  assignments: AssignmentRow;
  job_events: JobEventRow;
  staff_notices: StaffNoticeRow;
}
