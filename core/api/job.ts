import type { InferType } from "yup";
import type { FlagName } from "../job/flags";
import type { Pay } from "../job/pay";
import type { JobProgress, Photo } from "../job/progress";
import type { jobsQuery, PhotoHeader, RestoreInput, statusSchema } from "../schemas/job";
import type { photoQuery } from "../schemas/queries";
import type { Instant, Slot } from "../time";
import type { Page } from "./common";

/** Add `?size=thumb` to `fileUrl` for a thumbnail. Both need the bearer token. */
export type JobPhoto = Photo & { fileUrl: string };

/** One assignment as its partner sees it. `id` is the booking's. */
export interface Job extends JobProgress, Slot {
  id: string;
  assignmentId: string;
  rev: number;
  /**
   * The first name alone. This and the five fields below are null once the job is finished,
   * except that the pin stays while it awaits GPS.
   */
  customerName: string | null;
  customerPhone: string | null;
  address: string | null;
  lat: number | null;
  lng: number | null;
  notes: string | null;
  /** Equal for a partner's jobs at one pin, finished ones too. */
  placeKey: string;
  siteName: string | null;
  bay: string | null;
  carColour: string | null;
  carMake: string;
  carModel: string;
  plate: string;
  packageName: string;
  payoutAmountPaise: number;
  photos: JobPhoto[];
  /** The flags that staff have yet to settle. */
  flags: FlagName[];
  pay: Pay;
  /** When it was credited, or later deducted from. */
  payDecidedAt: Instant | null;
  deduction: { amountPaise: number; note: string } | null;
}

/** `GET /jobs`. Pass the first page's `since` back as `?since=` to get only what has changed. */
export interface JobPage extends Page<Job> {
  since: string;
}

export interface JobCalls {
  "GET /jobs": { query: InferType<typeof jobsQuery>; reply: JobPage };
  "GET /jobs/{assignmentId}": { reply: Job };
  "POST /jobs/{assignmentId}/restore": { body: RestoreInput; reply: Job };
  "POST /bookings/{id}/status": { body: InferType<typeof statusSchema>; reply: Job };
  "POST /bookings/{id}/photos": { header: PhotoHeader; bytes: Uint8Array; reply: Job };
  "GET /jobs/{assignmentId}/photos/{photoId}": {
    query: InferType<typeof photoQuery>;
    reply: Uint8Array;
  };
}
