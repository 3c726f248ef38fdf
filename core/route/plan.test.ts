import fc from "fast-check";
import { expect, test } from "vitest";
import { shifted } from "../geo";
import { holds } from "../testing/property";
import { MINUTE_MS, startOf, timeOf } from "../time";
import { directLeg } from "./pace";
import { MAX_ORDERED_JOBS, planRoute } from "./plan";

const DATE = "2027-01-06";
const HOME = { lat: 12.97, lng: 77.59 };
const clock = (minutes) => timeOf(startOf(DATE) + minutes * MINUTE_MS);

const job = (name, northKm, slotStart, slotEnd, status = "accepted") => ({
  ...shifted(HOME, northKm * 1000, 0),
  bookingId: name,
  assignmentId: `assignment ${name}`,
  date: DATE,
  slotStart,
  slotEnd,
  status,
});

const plan = (now, jobs, rest = {}) =>
  planRoute({ from: HOME, nowMs: startOf(DATE, now), jobs, ...rest });
const names = ({ stops }) => stops.map((stop) => stop.bookingId).join("");
const etas = ({ stops }) => stops.map((stop) => timeOf(Date.parse(stop.eta)));

test("a trip takes 3 minutes and 4 more for each straight km, unless the pace is set", () => {
  const place = shifted(HOME, 2500, 0);
  expect(directLeg(HOME, place)).toEqual({ distanceKm: 2.5, travelMinutes: 13 });
  expect(directLeg(HOME, place, { baseMinutes: 5, minutesPerKm: 2 }).travelMinutes).toBe(10);
  const pace = { baseMinutes: 0, minutesPerKm: 10 };
  expect(etas(plan("06:00", [job("a", 2, "06:00", "07:00")], { pace }))).toEqual(["06:20"]);
});

test("a day with no jobs has no stops", () => {
  expect(plan("06:00", [])).toEqual({ stops: [], line: [HOME] });
  expect(plan("06:00", [], { from: null })).toEqual({ stops: [], line: [] });
});

test("keeping the slots comes before a shorter way", () => {
  const route = plan("06:00", [job("b", 1, "07:00", "07:30"), job("a", 3, "06:00", "06:30")]);
  expect(names(route)).toBe("ab");
  expect(route.stops).toMatchObject([
    { distanceKm: 3, travelMinutes: 15, late: false },
    { distanceKm: 2, travelMinutes: 11, late: false },
  ]);
  expect(etas(route)).toEqual(["06:15", "07:00"]);
  expect(route.line).toEqual([HOME, shifted(HOME, 3000, 0), shifted(HOME, 1000, 0)]);
});

test("a job whose slot is already missed waits, so that the next slot is kept", () => {
  const route = plan("06:45", [job("a", 1, "06:00", "06:30"), job("b", 2, "06:30", "07:00")]);
  expect(names(route)).toBe("ba");
  expect(route.stops.map((stop) => stop.late)).toEqual([false, true]);
});

test("once every slot is missed, the order is the shortest", () => {
  const jobs = [3, 1, 2].map((km, hour) => job(km, km, `0${hour + 5}:00`, `0${hour + 6}:00`));
  expect(names(plan("12:00", jobs))).toBe("123");
});

test("cars in one place stay in slot order", () => {
  const jobs = [3, 1, 2].map((hour) => job(hour, 1, `0${hour}:00`, `0${hour}:30`));
  expect(names(plan("12:00", jobs))).toBe("123");
});

test("arriving as the slot ends keeps it, and a minute later does not", () => {
  const jobs = [job("a", 1, "06:00", "06:30")];
  expect(plan("06:23", jobs).stops[0].late).toBe(false);
  expect(plan("06:24", jobs).stops[0].late).toBe(true);
});

test("a job in progress comes first, then one arrived at, whatever their slots", () => {
  const route = plan("06:00", [
    job("c", 0, "06:00", "06:30"),
    job("b", 0, "05:00", "05:30", "arrived"),
    job("a", 0, "09:00", "09:30", "in_progress"),
  ]);
  expect(names(route)).toBe("abc");
  expect(etas(route)).toEqual(["06:00", "06:13", "06:36"]);
  expect(route.stops.map((stop) => stop.late)).toEqual([false, false, true]);
});

test("with no known position, the first stop has no distance and the line starts there", () => {
  const jobs = [job("a", 1, "06:00", "06:30"), job("b", 2, "06:30", "07:00")];
  const route = plan("06:10", jobs, { from: null });
  expect(route.stops[0]).toMatchObject({ distanceKm: null, travelMinutes: null });
  expect(etas(route)).toEqual(["06:10", "06:37"]);
  expect(route.line).toHaveLength(2);
});

test("a day of any size visits each job once, in the same order however the jobs are listed", () => {
  const sizes = fc.constantFrom(1, 2, 12, 13, 30, MAX_ORDERED_JOBS + 5);
  const days = sizes.chain((size) =>
    fc.array(fc.integer({ min: -9, max: 9 }), { minLength: size, maxLength: size }),
  );
  holds(
    fc.property(days, (kms) => {
      const jobs = kms.map((km, n) => job(`${n} `, km, clock(n * 10), clock(n * 10 + 10)));
      const route = plan("00:30", jobs);
      const ids = (list) => list.map(({ bookingId }) => bookingId).sort();
      expect(ids(route.stops)).toEqual(ids(jobs));
      expect(plan("00:30", jobs.toReversed())).toEqual(route);
    }),
    18,
  );
});
