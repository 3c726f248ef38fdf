import type { InferType } from "yup";
import type { ProblemCode } from "../problem";
import type { acceptSchema, offersQuery } from "../schemas/offer";
import type { Slot } from "../time";
import type { Page } from "./common";
import type { Job } from "./job";

/** Nothing here says who the customer is or where they live. */
export interface Offer extends Slot {
  id: string;
  /** Equal for offers at one place, and tells nothing else. */
  placeKey: string;
  distanceKm: number;
  packageName: string;
  payoutAmountPaise: number;
}

/** `GET /offers`. `located` is false while the server knows no position for the partner. */
export interface OfferPage extends Page<Offer> {
  located: boolean;
}

export interface Refused {
  id: string;
  code: ProblemCode;
}

export interface Accepted {
  jobs: Job[];
  refused: Refused[];
}

export interface OfferCalls {
  "POST /offers/accept": { body: InferType<typeof acceptSchema>; reply: Accepted };
  "GET /offers": { query: InferType<typeof offersQuery>; reply: OfferPage };
  "POST /bookings/{id}/accept": { reply: Job };
}
