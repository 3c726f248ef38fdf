import type { InferType } from "yup";
import type { Point } from "../geo";
import type { JobEvent, Outcome } from "../job/events";
import type { FlagName } from "../job/flags";
import type { BookingStatus, JobProgress } from "../job/progress";
import type { clearManySchema, deductSchema, payByHandSchema } from "../schemas/flag";
import type { pageQuery } from "../schemas/queries";
import type { Instant, LocalDate, Slot } from "../time";
import type { Page } from "./common";
import type { Job, JobPhoto } from "./job";

export interface TimelineEntry {
  /** As the phone sent it, with its fixes. */
  event: JobEvent;
  outcome: Outcome;
  /** By the server's clock. */
  at: Instant;
  receivedAt: Instant;
}

/** Another assignment on the same booking, which has been paid or may come to be. */
export interface OtherJob {
  assignmentId: string;
  partnerName: string;
  stage: "accepted" | "at_work" | "finished" | "paid";
  /** It was late work, or was paid by hand. */
  ended: boolean;
  /** Less any deduction. */
  payPaise: number;
}

/** What has become of an assignment's booking, which matters to whoever decides its pay. */
export interface Standing {
  bookingStatus: BookingStatus;
  /** This assignment's late work completed the booking, so staff can reopen it. */
  closedByLateWork: boolean;
  /** Paying this assignment now would complete the booking. */
  wouldClose: boolean;
  others: OtherJob[];
}

/** What staff know of an assignment wherever they can decide its pay. */
export interface JudgedJob
  extends Omit<JobProgress, "outcomes">, Pick<Job, "pay" | "payDecidedAt" | "deduction"> {
  assignmentId: string;
  bookingId: string;
  partnerId: string;
  partnerName: string;
  plate: string;
  payoutAmountPaise: number;
  photos: JobPhoto[];
  standing: Standing;
}

/** All the proof of one assignment. */
export interface Assignment extends JudgedJob, Pick<JobProgress, "outcomes"> {
  /** What staff wrote when they paid it by hand. */
  payNote: string | null;
  timeline: TimelineEntry[];
  pings: (Point & { accuracyM: number; at: Instant })[];
}

/** `GET /staff/flags`, oldest first. Clear, deduct and pay reply with the `Assignment`. */
export interface FlaggedJob extends JudgedJob, Slot {
  bay: string | null;
  flags: FlagName[];
}

/** The flagged jobs of one partner at one place on one date, in the order of their slots. */
export interface Visit {
  /** That of the job which has waited longest. */
  id: string;
  partnerName: string;
  /** The site's name, or else the address. */
  place: string;
  date: LocalDate;
  jobs: FlaggedJob[];
}

/** `POST /staff/flags/clear` */
export interface Cleared {
  /** Those that are no longer held. */
  assignmentIds: string[];
  /** Untouched, for a hold or another partner's work that staff had not seen. */
  stillHeld: string[];
  /** Those of `assignmentIds` that had been settled before this call, and how. */
  alreadySettled: { assignmentId: string; deductionPaise: number }[];
  /** What this call itself paid. */
  creditedPaise: number;
}

export interface FlagCalls {
  "GET /staff/flags": { query: InferType<typeof pageQuery>; reply: Page<FlaggedJob> };
  "GET /staff/flags/visits": { query: InferType<typeof pageQuery>; reply: Page<Visit> };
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
  "POST /staff/assignments/{assignmentId}/reopen": { reply: Assignment };
}
