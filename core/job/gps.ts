import { distanceM, type Point } from "../geo";
import { type Instant, toInstant } from "../time";
import type { Fix, PlaceStep, Stamp } from "./events";
import { figuresOf, type Flag, type FlagCause, isFresh, PLACE_FLAGS, placeFlag } from "./flags";
import { type GpsWait, type JobProgress, nearestPin, type Pin } from "./progress";
import {
  ARRIVAL_ACCURACY_M,
  CLOCK_TOLERANCE_MS,
  FIX_MAX_AGE_MS,
  GPS_GAP_MAX_MS,
  ON_SITE_M,
} from "./thresholds";

// Gate to gate: a phone that was at the pin, then saw no GPS, and was next seen at the pin again,
// was at the site all along.

type Place = Pick<JobProgress, "flagDetails" | "awaitingGps">;
type Placed = Place & Pick<JobProgress, "earlierPins">;
/** An event that says where the phone was next seen, or with no fix that it was not. */
type Sighting = Stamp & { fix?: Fix };

export const isGoodFix = (fix: Fix): boolean => !fix.mocked && fix.accuracyM <= ARRIVAL_ACCURACY_M;

export const isOnSite = (point: Point, pin: Pin): boolean =>
  pin !== null && distanceM(point, pin) <= ON_SITE_M;

export const awaitsGps = (job: Pick<JobProgress, "awaitingGps">): boolean =>
  job.awaitingGps.length > 0;

/** Not clamped to the time of receipt as a status is, since that would shorten a gap. */
export const onServerClock = (at: Instant, { clockOffsetMs = 0 }: Stamp): Instant =>
  toInstant(Date.parse(at) + clockOffsetMs);

const msBetween = (from: Instant, to: Instant) => Date.parse(to) - Date.parse(from);

export const hasOwnGoodFix = ({ fix, at }: Sighting): boolean =>
  !!fix && isGoodFix(fix) && isFresh(fix, at);

const ownFlag = (job: Placed, { type, fix, at }: PlaceStep & Stamp, pin: Pin) =>
  placeFlag(type, fix, at, nearestPin(job, pin, fix));

/** Whether a step that its own fix cannot place would wait for the next one, and not be flagged. */
export function wouldAwaitGps(job: Placed, step: PlaceStep & Stamp, pin: Pin): boolean {
  const { fix, lastFix, at } = step;
  if (!lastFix || !isGoodFix(lastFix) || fix?.mocked || hasOwnGoodFix(step)) return false;
  const ageMs = msBetween(lastFix.at, at);
  return (
    ageMs >= -FIX_MAX_AGE_MS &&
    ageMs <= GPS_GAP_MAX_MS &&
    isOnSite(lastFix, nearestPin(job, pin, lastFix)) &&
    ownFlag(job, step, pin) !== null
  );
}

/** A poor fix settles nothing, and neither does one from before the step. */
function settles(wait: GpsWait, sighting: Sighting): boolean {
  const { fix } = sighting;
  if (!fix || fix.mocked) return true;
  const msAfterStep = (at: Instant) => msBetween(wait.stepAt, onServerClock(at, sighting));
  // A sighting is recorded after its step, so one dated well before it shows a clock set back.
  const wasSetBack = msAfterStep(sighting.at) < -CLOCK_TOLERANCE_MS;
  return isGoodFix(fix) && (wasSetBack ? isFresh(fix, sighting.at) : msAfterStep(fix.at) >= 0);
}

/** Whether a `located` event would settle anything, and so is worth recording. */
export const changesWait = (job: Pick<JobProgress, "awaitingGps">, sighting: Sighting): boolean =>
  job.awaitingGps.some((wait) => settles(wait, sighting));

const gapFlag = ({ name, seenAt }: GpsWait, cause: FlagCause, nextSeenAt?: Instant): Flag => ({
  name,
  ...cause,
  gap: { seenAt, nextSeenAt: nextSeenAt ?? null },
});

const neverSeenAgain = (wait: GpsWait) => gapFlag(wait, { reason: "no_fix" });

function flagAfterGap(wait: GpsWait, sighting: Sighting, pin: Pin): Flag | null {
  const { fix } = sighting;
  if (fix?.mocked) return gapFlag(wait, { reason: "mock_location" });
  if (!fix || !pin) return neverSeenAgain(wait);
  const at = onServerClock(fix.at, sighting);
  if (!isOnSite(fix, pin)) return gapFlag(wait, { reason: "far", ...figuresOf(fix, pin) }, at);
  const isInTime = msBetween(wait.seenAt, at) <= GPS_GAP_MAX_MS;
  return isInTime ? null : gapFlag(wait, { reason: "no_fix" }, at);
}

/** Confirms or flags the steps that waited for this fix. */
export function afterSighting(job: Placed, sighting: Sighting, pin: Pin): Place {
  const nearest = nearestPin(job, pin, sighting.fix);
  const flags = job.awaitingGps
    .filter((wait) => settles(wait, sighting))
    .flatMap((wait) => flagAfterGap(wait, sighting, nearest) ?? []);
  return {
    flagDetails: [...job.flagDetails, ...flags],
    awaitingGps: job.awaitingGps.filter((wait) => !settles(wait, sighting)),
  };
}

/** Judges the place of an arrival or a completion. Its own good fix also serves earlier steps. */
export function afterPlaceStep(job: Placed, step: PlaceStep & Stamp, pin: Pin): Place {
  const isSighting = hasOwnGoodFix(step) || step.fix?.mocked;
  const { flagDetails, awaitingGps } = isSighting ? afterSighting(job, step, pin) : job;
  if (step.lastFix && wouldAwaitGps(job, step, pin)) {
    const wait = {
      name: PLACE_FLAGS[step.type],
      seenAt: onServerClock(step.lastFix.at, step),
      stepAt: onServerClock(step.at, step),
    };
    return { flagDetails, awaitingGps: [...awaitingGps, wait] };
  }
  const flag = ownFlag(job, step, pin);
  return { flagDetails: flag ? [...flagDetails, flag] : flagDetails, awaitingGps };
}

/** The job once the server has stopped waiting for its phone. */
export const withoutWaiting = (job: JobProgress): JobProgress => ({
  ...job,
  flagDetails: [...job.flagDetails, ...job.awaitingGps.map(neverSeenAgain)],
  awaitingGps: [],
});
