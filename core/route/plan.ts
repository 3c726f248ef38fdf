import type { Route, RouteStop } from "../api/route";
import type { Point } from "../geo";
import type { BookingStatus } from "../job/progress";
import { bySlot, MINUTE_MS, type Slot, startOf, toInstant } from "../time";
import { orderStops } from "./order";
import { DEFAULT_PACE, directLeg, type Pace } from "./pace";
import type { Tour } from "./tour";

// A slot is kept when the partner gets there by its end. Work never begins before the slot does,
// so an early partner waits, and the ETA is then the slot's start. A job is taken to last
// SERVICE_MS, and one in progress to be half done. A job whose slot is missed is still done.
const SERVICE_MS = 20 * MINUTE_MS;

/** Any jobs beyond so many follow in slot order, which bounds the work. No real day has them. */
export const MAX_ORDERED_JOBS = 100;

interface RouteJob extends Point, Slot {
  bookingId: string;
  assignmentId: string;
  status: BookingStatus;
}

interface Day {
  from: Point | null;
  nowMs: number;
  /** Today's unfinished jobs, in any order. */
  jobs: readonly RouteJob[];
  pace?: Pace;
}

/** Where the partner is, and when they are free to leave. */
interface Departure {
  from: Point | null;
  atMs: number;
}

const opensMs = (job: Slot) => startOf(job.date, job.slotStart);
const closesMs = (job: Slot) => startOf(job.date, job.slotEnd);

function tourOf(jobs: RouteJob[], { from, atMs }: Departure, pace: Pace): Tour {
  const size = jobs.length;
  const length = new Float64Array((size + 1) * size);
  const time = new Float64Array(length.length);
  [...jobs, from].forEach((origin, a) => {
    if (!origin) return;
    jobs.forEach((job, b) => {
      const { distanceKm, travelMinutes } = directLeg(origin, job, pace);
      length[a * size + b] = Math.round(distanceKm * 1000);
      time[a * size + b] = travelMinutes * MINUTE_MS + (a < size ? SERVICE_MS : 0);
    });
  });
  const opens = Float64Array.from(jobs, (job) => opensMs(job) - atMs);
  const closes = Float64Array.from(jobs, (job) => closesMs(job) - atMs);
  return { size, length, time, opens, closes };
}

/**
 * The day's order and ETAs. Jobs in progress or arrived come first. The rest keep as many slots as
 * they can, and then take the shortest way.
 */
export function planRoute(day: Day): Pick<Route, "stops" | "line"> {
  const { pace = DEFAULT_PACE } = day;
  const stops: RouteStop[] = [];
  let departure: Departure = { from: day.from, atMs: day.nowMs };

  function visit(job: RouteJob) {
    const { bookingId, assignmentId, lat, lng, status } = job;
    const leg = departure.from && directLeg(departure.from, job, pace);
    const reached = status !== "accepted";
    const isThere = reached && stops.length === 0;
    const travelMinutes = leg && (isThere ? 0 : leg.travelMinutes);
    const arrivalMs = departure.atMs + (travelMinutes ?? 0) * MINUTE_MS;
    const etaMs = reached ? arrivalMs : Math.max(arrivalMs, opensMs(job));
    stops.push({
      bookingId,
      assignmentId,
      lat,
      lng,
      distanceKm: leg && leg.distanceKm,
      travelMinutes,
      eta: toInstant(etaMs),
      late: !reached && etaMs > closesMs(job),
    });
    departure = { from: job, atMs: etaMs + SERVICE_MS / (status === "in_progress" ? 2 : 1) };
  }

  const withStatus = (status: BookingStatus) =>
    day.jobs.filter((job) => job.status === status).sort(bySlot);
  [...withStatus("in_progress"), ...withStatus("arrived")].forEach(visit);
  const ahead = withStatus("accepted");
  const ordered = ahead.splice(0, MAX_ORDERED_JOBS);
  for (const index of orderStops(tourOf(ordered, departure, pace))) visit(ordered[index]!);
  ahead.forEach(visit);

  const line = [...(day.from ? [day.from] : []), ...stops].map(({ lat, lng }) => ({ lat, lng }));
  return { stops, line };
}
