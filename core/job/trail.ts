import { distanceM, type Point } from "../geo";
import type { Fix } from "./events";
import { isGoodFix, isOnSite } from "./gps";
import { SECOND_FAR_FIX_M } from "./thresholds";

/** What the phone believes of where it has been. */
export interface Trail {
  lastFix?: Fix;
  /** A fix that says the phone has left the site, and that no second one has agreed with yet. */
  stray?: Fix;
}

/**
 * Takes in the phone's next fix. `pins` are those of the jobs that are unfinished or await GPS.
 * A Wi-Fi position can be confidently wrong, so leaving them takes two fixes some way apart.
 */
export function followFix(trail: Trail, fix: Fix, pins: Point[]): Trail {
  if (fix.mocked) return {};
  if (!isGoodFix(fix)) return trail;
  const { lastFix, stray } = trail;
  const isAtAPin = (point: Point) => pins.some((pin) => isOnSite(point, pin));
  const leaves = lastFix && isAtAPin(lastFix) && !isAtAPin(fix);
  if (!leaves || (stray && distanceM(stray, fix) >= SECOND_FAR_FIX_M)) return { lastFix: fix };
  return stray ? trail : { lastFix, stray: fix };
}
