import type { InferType } from "yup";
import type { JobDoubt } from "../job/doubts";
import type { Preset } from "../job/presets";
import type { staffNoticesQuery } from "../schemas/staffNotice";
import type { Instant, LocalDate } from "../time";
import type { Page } from "./common";
import type { JobPhoto } from "./job";

/** The notices about proof that is worth a look. They hold no pay. */
export const PROOF_NOTICE_KINDS = ["doubtful_proof", "overlap"] as const;

export interface StaffNotice {
  id: string;
  kind:
    | "cancellations"
    | "report"
    | "deletion_request"
    | "cars_declined"
    | "cars_given_up"
    | (typeof PROOF_NOTICE_KINDS)[number];
  partnerId: string;
  partnerName: string;
  bookingId: string | null;
  assignmentId: string | null;
  plate: string | null;
  /** The reason that the partner gave, as a preset and in their own words. */
  preset: Preset | null;
  /** For regular cars that were declined or given up, their number. */
  text: string | null;
  /** What is doubtful about the job now. */
  doubts: JobDoubt[];
  /** The doubtful photos, or those of a report. */
  photos: JobPhoto[];
  overlap: { date: LocalDate; cars: number; secondsPerCar: number } | null;
  createdAt: Instant;
  handledAt: Instant | null;
}

export interface StaffNoticeCalls {
  "GET /staff/notices": { query: InferType<typeof staffNoticesQuery>; reply: Page<StaffNotice> };
  "POST /staff/notices/{id}/handled": { reply: StaffNotice };
}
