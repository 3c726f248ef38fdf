import type { InferType } from "yup";
import type { BookingStatus } from "../job/progress";
import type {
  pastDaysQuery,
  PauseInput,
  Proposal,
  ResumeInput,
  StopInput,
  SubscriptionEdit,
  SubscriptionInput,
  SubscriptionsQuery,
} from "../schemas/subscription";
import type { SubscriptionStatus } from "../subscription/dates";
import type { PartnerAnswer, Pause, Terms } from "../subscription/terms";
import type { Instant, LocalDate, LocalTime } from "../time";
import type { Page } from "./common";
import type { CustomerCalls } from "./customer";
import type { JobPhoto } from "./job";
import type { RegularCarCalls } from "./regularCar";
import type { SiteCalls } from "./site";
import type { ImportCalls } from "./subscriptionImport";

export interface Subscription extends Terms {
  id: string;
  /** Rises with every change. Send it back as `seenRev`. */
  rev: number;
  status: SubscriptionStatus;
  pauses: Pause[];
  packageName: string;
  partnerName: string | null;
  partnerAnswer: PartnerAnswer | null;
  /** The customer's details have been erased. */
  erased: boolean;
}

export interface DayBooking {
  id: string;
  status: BookingStatus;
  slotStart: LocalTime;
  slotEnd: LocalTime;
  partnerName: string | null;
  partnerLastHeardAt: Instant | null;
}

export interface ComingDate {
  date: LocalDate;
  paused: boolean;
  /** The regular partner has taken the day off. */
  dayOff: boolean;
  /** Null until it is made. */
  booking: DayBooking | null;
}

export interface SubscriptionDetail extends Subscription {
  /** Its dates in the next two weeks, or in its first two. */
  comingDates: ComingDate[];
  /** False if on some day it would not fit beside its regular partner's other cars. */
  fits: boolean;
  /** The plate's other subscriptions that have not ended. `wholeCar` takes these in. */
  sameCar: { id: string; packageName: string }[];
}

export interface PastDay {
  date: LocalDate;
  outcome: "done" | "missed" | "paused" | "cancelled";
  booking: DayBooking | null;
  /** Of every partner who worked on it, oldest first. */
  photos: JobPhoto[];
}

export interface ProposalResult {
  /** How many of the cars would not fit the partner's day. */
  doNotFit: number;
}

export interface SubscriptionCalls extends SiteCalls, RegularCarCalls, ImportCalls, CustomerCalls {
  "GET /staff/subscriptions": { query: SubscriptionsQuery; reply: Page<Subscription> };
  "GET /staff/subscriptions/{id}": { reply: SubscriptionDetail };
  "GET /staff/subscriptions/{id}/days": {
    query: InferType<typeof pastDaysQuery>;
    reply: Page<PastDay>;
  };
  "POST /staff/subscriptions": { body: SubscriptionInput; reply: SubscriptionDetail };
  "PATCH /staff/subscriptions/{id}": { body: SubscriptionEdit; reply: SubscriptionDetail };
  "POST /staff/subscriptions/{id}/pause": { body: PauseInput; reply: SubscriptionDetail };
  "POST /staff/subscriptions/{id}/resume": { body: ResumeInput; reply: SubscriptionDetail };
  "POST /staff/subscriptions/{id}/stop": { body: StopInput; reply: SubscriptionDetail };
  "POST /staff/subscriptions/propose": { body: Proposal; reply: ProposalResult };
}
