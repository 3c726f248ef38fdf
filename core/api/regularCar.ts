import type { InferType } from "yup";
import type { pageQuery } from "../schemas/queries";
import type { Answer, DayOffInput } from "../schemas/regularCar";
import type { Stretch } from "../subscription/slots";
import type { Pause, Schedule, TimeWindow } from "../subscription/terms";
import type { LocalDate } from "../time";
import type { Page } from "./common";

/** Until it is accepted it tells no more than an offer does, and the fields of the car are null. */
export interface RegularCar extends Schedule, TimeWindow {
  subscriptionId: string;
  status: "proposed" | "accepted";
  rev: number;
  /** Equal for cars at one place in this list. */
  placeKey: string;
  /** Null while the partner's location is unknown. */
  distanceKm: number | null;
  packageName: string;
  payoutAmountPaise: number;
  /** Its usual time. Null if on some day it would not fit beside the partner's other regular cars. */
  slot: Stretch | null;
  /** Those that have not ended. */
  pauses: Pause[];
  siteName: string | null;
  bay: string | null;
  carMake: string | null;
  carModel: string | null;
  carColour: string | null;
  plate: string | null;
}

/** One page holds them all. */
export type RegularCars = Page<RegularCar>;

export interface DaysOff {
  /** From today on. */
  dates: LocalDate[];
}

export interface RegularCarCalls {
  "GET /regular-cars": { query: InferType<typeof pageQuery>; reply: RegularCars };
  "POST /regular-cars": { body: Answer; reply: RegularCars };
  "GET /days-off": { reply: DaysOff };
  "POST /days-off": { body: DayOffInput; reply: DaysOff };
}
