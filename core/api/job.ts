import type { Point } from "../geo";
import type { FlagName } from "../job/flags";
import type { Pay } from "../job/pay";
import type { JobProgress } from "../job/progress";
import type { Instant, Slot } from "../time";
import type { Page } from "./common";

/** Nothing here says who the customer is or where they live. */
export interface Offer extends Slot {
  id: string;
  distanceKm: number;
  packageName: string;
  payoutAmountPaise: number;
}

/** `GET /offers`. `located` is false while the server knows no position for the partner. */
export interface OfferPage extends Page<Offer> {
  located: boolean;
}

/** Add `?size=thumb` to `fileUrl` for a thumbnail. Both need the bearer token. */
export type JobPhoto = JobProgress["photos"][number] & { fileUrl: string };

/** One assignment as its partner sees it. `id` is the booking's. */
export interface Job extends JobProgress, Slot {
  id: string;
  assignmentId: string;
  rev: number;
  /** The first name alone. This and the five fields below are null once the job is finished. */
  customerName: string | null;
  customerPhone: string | null;
  address: string | null;
  lat: number | null;
  lng: number | null;
  notes: string | null;
  carMake: string;
  carModel: string;
  plate: string;
  packageName: string;
  payoutAmountPaise: number;
  photos: JobPhoto[];
  /** The flags that staff have yet to settle. */
  flags: FlagName[];
  pay: Pay;
  deduction: { amountPaise: number; note: string } | null;
}

/** `GET /jobs`. Pass the first page's `since` back as `?since=` to get only what has changed. */
export interface JobPage extends Page<Job> {
  since: string;
}

export interface RouteStop extends Point {
  bookingId: string;
  assignmentId: string;
  /** In a straight line from the stop before, or from `from`. Null with neither. */
  distanceKm: number | null;
  travelMinutes: number | null;
  eta: Instant;
  /** Whether the estimate falls after the slot's end. */
  late: boolean;
}

/** `GET /route?lat=&lng=&bookingId=`: today's unfinished jobs in the best order. */
export interface Route {
  /** The position in the query, or else the last ping. */
  from: Point | null;
  stops: RouteStop[];
  line: Point[];
  /** Straight from `from` to the job named by `bookingId`, whatever its date or place in the order. */
  direct: { distanceKm: number; travelMinutes: number } | null;
}
