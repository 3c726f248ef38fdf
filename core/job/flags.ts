import { distanceM, type Point } from "../geo";
import { type Instant, SECOND_MS } from "../time";
import type { Fix, PlaceStep } from "./events";
import type { Pin } from "./progress";
import { ARRIVAL_ACCURACY_M, FIX_MAX_AGE_MS, MIN_JOB_MS, ON_SITE_M } from "./thresholds";

export type PlaceFlagName = "arrival_far" | "completion_far";
export type FlagName = PlaceFlagName | "too_fast";

export type FlagCause =
  | { reason: "no_fix" | "mock_location" }
  | { reason: "far" | "poor_accuracy"; distanceM: number; accuracyM: number }
  | { reason: "short"; durationS: number }
  | { reason: "clock_changed"; durationS: number; clockMovedS: number };

/** A flag holds the job's pay until staff have settled it. */
export type Flag = FlagCause & {
  name: FlagName;
  /** For a step that awaited GPS: when the phone was at the pin, and when it was next seen. */
  gap?: { seenAt: Instant; nextSeenAt: Instant | null };
  settled?: boolean;
};

export const PLACE_FLAGS = { arrive: "arrival_far", complete: "completion_far" } as const;

/** Rounded up, so that a flagged figure never reads as inside the limit. */
export const figuresOf = (fix: Fix, pin: Point) => ({
  distanceM: Math.ceil(distanceM(fix, pin)),
  accuracyM: Math.ceil(fix.accuracyM),
});

export const isFresh = (fix: Fix, tappedAt: Instant): boolean =>
  Math.abs(Date.parse(tappedAt) - Date.parse(fix.at)) <= FIX_MAX_AGE_MS;

function placeCause(
  step: PlaceStep["type"],
  fix: Fix | undefined,
  tappedAt: Instant,
  pin: Pin,
): FlagCause | null {
  if (!fix || !pin || !isFresh(fix, tappedAt)) return { reason: "no_fix" };
  if (fix.mocked) return { reason: "mock_location" };
  const figures = figuresOf(fix, pin);
  if (step === "arrive" && figures.accuracyM > ARRIVAL_ACCURACY_M) {
    return { reason: "poor_accuracy", ...figures };
  }
  return figures.distanceM > ON_SITE_M ? { reason: "far", ...figures } : null;
}

/** `tappedAt` and the fix are both on the phone's clock, so a wrong clock cancels out. */
export function placeFlag(
  step: PlaceStep["type"],
  fix: Fix | undefined,
  tappedAt: Instant,
  pin: Pin,
): Flag | null {
  const cause = placeCause(step, fix, tappedAt, pin);
  return cause && { name: PLACE_FLAGS[step], ...cause };
}

export function durationFlag(
  durationMs: number,
  startMovedMs: number,
  completeMovedMs: number,
): Flag | null {
  // One change of the clock shows in both events and counts once. Opposite changes add up.
  const movedMs = Math.max(
    Math.abs(startMovedMs),
    Math.abs(completeMovedMs),
    Math.abs(startMovedMs - completeMovedMs),
  );
  const leftMs = Math.max(0, durationMs - movedMs);
  if (leftMs >= MIN_JOB_MS) return null;
  const durationS = Math.floor(leftMs / SECOND_MS);
  if (movedMs === 0) return { name: "too_fast", reason: "short", durationS };
  const clockMovedS = Math.round(movedMs / SECOND_MS);
  return { name: "too_fast", reason: "clock_changed", durationS, clockMovedS };
}
