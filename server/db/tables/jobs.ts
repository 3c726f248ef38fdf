import type { StaffNotice } from "core/api/staffNotice";
import type { Outcome } from "core/job/events";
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
  credited: YesOrNo;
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
  trackedFrom: Instant | null;
  trackedTo: Instant | null;
  changedAt: Instant;
}

export interface JobEventRow {
  assignmentId: string;
  id: string;
  position: number;
  /** A `JobEvent` as the phone sent it, less its position and the partner's words. */
  event: Json;
  fix: Json | null;
  words: string | null;
  outcome: Outcome;
  photoFile: string | null;
  at: Instant;
  receivedAt: Instant;
}

export interface JobTables {
  assignments: AssignmentRow;
  job_events: JobEventRow;
  staff_notices: Omit<StaffNotice, "partnerName" | "plate">;
}
