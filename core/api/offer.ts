import type { Slot } from "../time";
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
