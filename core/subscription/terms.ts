import type { Point } from "../geo";
import type { LocalDate, LocalTime } from "../time";

export const SUBSCRIPTION_LIMITS = {
  /** Past ones count, since they explain the car's history. */
  pauses: 500,
  /** Cars that are proposed, accepted or given up in one call. */
  carsAtOnce: 1000,
  dayOffDaysAhead: 90,
} as const;

/** Bookings are made for today and so many days more, so that Saturday's phone has Monday's cars. */
export const DAYS_BOOKED_AHEAD = 2;
export const ENDING_SOON_DAYS = 7;
/** A subscription that is started again more than so many days after its end asks its partner again. */
export const RENEWAL_DAYS = 7;

export interface TimeWindow {
  windowStart: LocalTime;
  windowEnd: LocalTime;
}

/** Both dates are paused. */
export interface Pause {
  from: LocalDate;
  to: LocalDate;
}

export interface Schedule {
  /** 1 for Monday to 7 for Sunday, in order. */
  weekdays: number[];
  startDate: LocalDate;
  endDate: LocalDate | null;
}

/** What staff decide of a subscription. At a site, the address and the pin are the site's. */
export interface Terms extends Schedule, TimeWindow, Point {
  customerName: string;
  customerPhone: string;
  carMake: string;
  carModel: string;
  carColour: string | null;
  plate: string;
  siteId: string | null;
  siteName: string | null;
  address: string;
  bay: string | null;
  packageId: string;
  payoutAmountPaise: number;
  notes: string | null;
  partnerId: string | null;
}

/** Where the question to a regular partner stands. `proposed` awaits their answer. */
export type PartnerAnswer = "proposed" | "accepted" | "declined" | "given_up";

/** Whether the car is on its partner's phone, as a question or as theirs. */
export const isWithPartner = ({ partnerAnswer }: { partnerAnswer: PartnerAnswer | null }) =>
  partnerAnswer === "proposed" || partnerAnswer === "accepted";

/** A car with a daily and a weekly clean has two subscriptions, and counts once. */
export const countCars = (subscriptions: { plate: string }[]): number =>
  new Set(subscriptions.map(({ plate }) => plate)).size;

/** The fields of `after` that differ from `before`. */
export function changesOf<Fields extends object>(before: Fields, after: Partial<Fields>) {
  const differs = ([name, value]: [string, unknown]) =>
    value !== undefined && JSON.stringify(value) !== JSON.stringify(before[name as keyof Fields]);
  return Object.fromEntries(Object.entries(after).filter(differs)) as Partial<Fields>;
}

/** Whether the work differs from what the regular partner agreed to, so that they are asked again. */
export function needsAskingAgain(before: Terms, after: Terms): boolean {
  const changes = changesOf(before, after);
  const place = after.siteId ? ["siteId"] : ["siteId", "lat", "lng"];
  const agreed = [...place, "packageId", "weekdays", "windowStart", "windowEnd"];
  return (
    after.payoutAmountPaise < before.payoutAmountPaise || agreed.some((name) => name in changes)
  );
}

const CAR = ["customerName", "customerPhone", "carMake", "carModel", "carColour", "plate", "bay"];
const PLACE = ["siteId", "siteName", "address", "lat", "lng"];

/** The part of a change that is as true of the car's other subscriptions. A place goes whole. */
export function ofTheCar(after: Terms, changes: Partial<Terms>): Partial<Terms> {
  const hasMoved = PLACE.some((name) => name in changes);
  const isShared = (name: string) =>
    CAR.includes(name) ? name in changes : hasMoved && PLACE.includes(name);
  return Object.fromEntries(Object.entries(after).filter(([name]) => isShared(name)));
}
