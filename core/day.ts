import type { CarCounts } from "./api/day";
import { type Instant, MINUTE_MS } from "./time";

/** A phone on duty calls every 30 s, so after this long it has no signal. */
const SILENCE_MS = 5 * MINUTE_MS;

export const isSilent = (lastHeardAt: Instant | null, nowMs: number): boolean =>
  !lastHeardAt || nowMs - Date.parse(lastHeardAt) >= SILENCE_MS;

/** What the server can tell of a partner who has cars on a day. */
export type Contact =
  | "finished"
  /** Off duty, and their first car's slot has not begun. */
  | "not_due"
  | "never_on_duty"
  | "went_off_duty"
  | "in_touch"
  /** Silent since a position at one of their places, as in a basement. */
  | "no_signal_since_gate"
  | "no_signal";

export interface Signs {
  hasCarsToDo: boolean;
  /** The slot of a car that is still to do has begun. */
  isDue: boolean;
  /** On duty, or at a car. */
  isWorking: boolean;
  cameOnDuty: boolean;
  lastHeardAt: Instant | null;
  lastSeenAtOwnPlace: boolean;
}

export function contactOf(signs: Signs, nowMs: number): Contact {
  if (!signs.hasCarsToDo) return "finished";
  if (!signs.isWorking) {
    if (!signs.isDue) return "not_due";
    return signs.cameOnDuty ? "went_off_duty" : "never_on_duty";
  }
  if (!isSilent(signs.lastHeardAt, nowMs)) return "in_touch";
  return signs.lastSeenAtOwnPlace ? "no_signal_since_gate" : "no_signal";
}

export const isAtWork = (contact: Contact): boolean =>
  contact === "in_touch" || contact === "no_signal" || contact === "no_signal_since_gate";

export const DAY_NEEDS = ["not_on_duty", "late", "reported", "underground"] as const;
export type DayNeed = (typeof DAY_NEEDS)[number];

export function hasNeed(day: CarCounts & { contact: Contact }, need: DayNeed): boolean {
  const underground = day.contact === "no_signal_since_gate";
  switch (need) {
    case "not_on_duty":
      return day.contact === "never_on_duty" || day.contact === "went_off_duty";
    // Cars in a basement look late until the phone is back at the gate.
    case "late":
      return day.late > 0 && !underground;
    case "reported":
      return day.reported > 0;
    case "underground":
      return underground;
  }
}
