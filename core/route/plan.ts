import type { Route, RouteStop } from "../api/route";
import type { Point } from "../geo";
import { pinOf } from "../job/progress";
import { MINUTE_MS, toInstant } from "../time";
import { orderStops } from "./order";
import { DEFAULT_PACE, directLeg, type Pace } from "./pace";
import type { Tour } from "./tour";
import { closesMs, type DayJob, opensMs, workLeft } from "./visits";

// A slot is kept when the partner gets there by its end, and a visit when they get there by the end
// of its last slot. Work never begins before the slot does, so an early partner waits, and the ETA
// is then the slot's start. A job whose slot is missed is still done.
const LONGEST_SERVICE_MS = 20 * MINUTE_MS;

/** Any visits beyond so many follow in slot order, which bounds the work. No real day has them. */
export const MAX_ORDERED_VISITS = 100;

/** An older position says nothing of where the partner is now. */
export const POSITION_MAX_AGE_MS = 5 * MINUTE_MS;

interface Day<J extends DayJob> {
  from: Point | null;
  nowMs: number;
  /** The partner's jobs, in any order. Today's finished ones say where they are working. */
  jobs: readonly J[];
  pace?: Pace;
}

/** Where the partner is, and when they are free to leave. */
interface Departure {
  from: Point | null;
  atMs: number;
}

/** A job in progress is taken to be half done. */
const serviceMs = (job: DayJob) =>
  Math.min(LONGEST_SERVICE_MS, closesMs(job) - opensMs(job)) /
  (job.status === "in_progress" ? 2 : 1);

function tourOf(visits: DayJob[][], { from, atMs }: Departure, pace: Pace): Tour {
  const size = visits.length;
  const length = new Float64Array((size + 1) * size);
  const time = new Float64Array(length.length);
  const pins = visits.map(([job]) => pinOf(job!));
  [...pins, from].forEach((origin, a) => {
    const workMs = (visits[a] ?? []).reduce((sum, job) => sum + serviceMs(job), 0);
    pins.forEach((pin, b) => {
      const leg = origin && pin && directLeg(origin, pin, pace);
      length[a * size + b] = Math.round((leg?.distanceKm ?? 0) * 1000);
      time[a * size + b] = (leg?.travelMinutes ?? 0) * MINUTE_MS + workMs;
    });
  });
  const opens = Float64Array.from(visits, (visit) => opensMs(visit[0]!) - atMs);
  const closes = Float64Array.from(visits, (visit) => closesMs(visit.at(-1)!) - atMs);
  return { size, length, time, opens, closes };
}

/**
 * The order and ETAs of today's unfinished jobs. The work in hand comes first. The other visits keep
 * as many slots as they can, and then take the shortest way.
 */
export function planRoute(day: Day<DayJob>): Pick<Route, "stops" | "line"> {
  const { pace = DEFAULT_PACE } = day;
  const stops: RouteStop[] = [];
  const line = day.from ? [{ lat: day.from.lat, lng: day.from.lng }] : [];
  let departure: Departure = { from: day.from, atMs: day.nowMs };
  let last: DayJob | undefined;

  function goTo(job: DayJob) {
    const pin = pinOf(job);
    if (!pin) return;
    const leg = departure.from && directLeg(departure.from, pin, pace);
    const reached = job.status !== "accepted";
    const samePlace = last?.placeKey === job.placeKey;
    const travelMinutes = leg && (samePlace || (reached && !last) ? 0 : leg.travelMinutes);
    const arrivalMs = departure.atMs + (travelMinutes ?? 0) * MINUTE_MS;
    const etaMs = reached ? arrivalMs : Math.max(arrivalMs, opensMs(job));
    stops.push({
      bookingId: job.id,
      assignmentId: job.assignmentId,
      ...pin,
      distanceKm: leg && leg.distanceKm,
      travelMinutes,
      eta: toInstant(etaMs),
      late: !reached && etaMs > closesMs(job),
    });
    if (!samePlace) line.push(pin);
    departure = { from: pin, atMs: etaMs + serviceMs(job) };
    last = job;
  }

  const { first, visits } = workLeft(day.jobs, day.nowMs);
  first.forEach(goTo);
  const ordered = visits.splice(0, MAX_ORDERED_VISITS);
  for (const index of orderStops(tourOf(ordered, departure, pace))) ordered[index]!.forEach(goTo);
  visits.flat().forEach(goTo);
  return { stops, line };
}

/** What the partner does next: the route's first job. Every screen that names one asks here. */
export function nextJob<J extends DayJob>(day: Day<J>): J | undefined {
  const [inHand] = workLeft(day.jobs, day.nowMs).first;
  if (inHand) return inHand;
  const [stop] = planRoute(day).stops;
  return day.jobs.find((job) => job.assignmentId === stop?.assignmentId);
}
