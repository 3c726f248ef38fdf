import type { InferType } from "yup";
import type { Point } from "../geo";
import type { JobEvent, Outcome } from "../job/events";
import type { FlagName } from "../job/flags";
import type { Pay } from "../job/pay";
import type { JobProgress } from "../job/progress";
import type { clearManySchema, deductSchema, payByHandSchema } from "../schemas/flag";
import type { pageQuery } from "../schemas/queries";
import type { Instant, Slot } from "../time";
import type { Page } from "./common";
import type { Job, JobPhoto } from "./job";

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
  payDecidedAt: Job["payDecidedAt"];
  deduction: Job["deduction"];
  timeline: TimelineEntry[];
  pings: (Point & { accuracyM: number; at: Instant })[];
}

/** `GET /staff/flags`, oldest first. Clear, deduct and pay reply with the `Assignment`. */
export interface FlaggedJob
  extends
    Slot,
    Pick<JobProgress, "status" | "flagDetails" | "endedReason" | "lateCompletedAt" | "restored"> {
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

export interface FlagCalls {
  "GET /staff/flags": { query: InferType<typeof pageQuery>; reply: Page<FlaggedJob> };
  "POST /staff/flags/clear": { body: InferType<typeof clearManySchema>; reply: Cleared };
  "POST /staff/flags/{assignmentId}/clear": { reply: Assignment };
  "POST /staff/flags/{assignmentId}/deduct": {
    body: InferType<typeof deductSchema>;
    reply: Assignment;
  };
  "POST /staff/assignments/{assignmentId}/pay": {
    body: InferType<typeof payByHandSchema>;
    reply: Assignment;
  };
}
