import type { Route } from "../api/route";
import { distanceM, type Point } from "../geo";

/** How long a trip takes: so many minutes to set off and park, and so many per straight km. */
export interface Pace {
  baseMinutes: number;
  minutesPerKm: number;
}

export const DEFAULT_PACE: Pace = { baseMinutes: 3, minutesPerKm: 4 };

type Leg = NonNullable<Route["direct"]>;

/** A trip in a straight line, to the metre and the minute. */
export function directLeg(from: Point, to: Point, pace: Pace = DEFAULT_PACE): Leg {
  const distanceKm = Math.round(distanceM(from, to)) / 1000;
  return {
    distanceKm,
    travelMinutes: Math.round(pace.baseMinutes + pace.minutesPerKm * distanceKm),
  };
}
