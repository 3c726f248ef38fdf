import fc from "fast-check";
import { expect, test } from "vitest";
import { shifted } from "../geo";
import { holds } from "../testing/property";
import { MINUTE_MS, startOf, timeOf, toInstant } from "../time";
import { isLate } from "./visits";
import { directLeg } from "./pace";
import { MAX_ORDERED_VISITS, nextJob, planRoute } from "./plan";

const DATE = "2027-01-06";
const HOME = { lat: 12.97, lng: 77.59 };
const clock = (minutes) => timeOf(startOf(DATE) + minutes * MINUTE_MS);

const job = (name, northKm, slotStart, slotEnd, progress = {}) => ({
  ...shifted(HOME, northKm * 1000, 0),
  placeKey: `${northKm} km`,
  id: name,
  assignmentId: `assignment ${name}`,
  date: DATE,
  slotStart,
  slotEnd,
  status: "accepted",
  ...progress,
});
const at = (time, date = DATE) => toInstant(startOf(date, time));
const done = (time) => ({ status: "completed", completedAt: at(time), lat: null, lng: null });

/** Cars at one place in 12-minute slots, named by the letters given. */
const round = (letters, northKm, fromMinute) =>
  [...letters].map((name, n) =>
    job(name, northKm, clock(fromMinute + n * 12), clock(fromMinute + n * 12 + 12)),
  );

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

test("the cars under way come first, the latest begun leading, whatever their slots", () => {
  const route = plan("06:00", [
    job("c", 0, "06:00", "06:30"),
    job("b", 0, "05:00", "05:30", { status: "arrived", arrivedAt: at("05:40") }),
    job("a", 0, "09:00", "09:30", { status: "in_progress", startedAt: at("05:50") }),
  ]);
  expect(names(route)).toBe("abc");
  expect(etas(route)).toEqual(["06:00", "06:10", "06:30"]);
  expect(route.stops.map((stop) => stop.late)).toEqual([false, false, false]);
});

test("a round is one point of the line, and no time passes between its cars", () => {
  const route = plan("04:40", [...round("abc", 1, 300), ...round("de", 2, 360)]);
  expect(etas(route)).toEqual(["05:00", "05:12", "05:24", "06:00", "06:12"]);
  expect(route.line).toHaveLength(3);
});

test("a round that runs late keeps its order, and is finished before the next place", () => {
  const [a, ...rest] = round("abcd", 1, 300);
  const jobs = [{ ...a, ...done("05:58") }, ...rest, job("e", 2, "06:00", "06:15")];
  expect(names(plan("06:00", jobs, { from: null }))).toBe("bcde");
  expect(jobs.map((car) => isLate(car, startOf(DATE, "05:30")))).toEqual([
    ...[false, true],
    ...[false, false, false],
  ]);
});

test("a late start does not send the partner to wait at the second round", () => {
  const jobs = [...round("abcde", 1, 300), ...round("fg", 0.5, 370)];
  expect(names(plan("05:15", jobs))).toBe("abcdefg");
});

test("a car that cannot be done, or was taken away, is no stop and delays no other", () => {
  const jobs = [
    job("a", 1, "06:00", "06:30", { cannotDoAt: at("05:59") }),
    job("b", 3, "06:00", "06:30", { status: "cancelled", endedReason: "reassigned" }),
    job("c", 2, "06:00", "07:00"),
  ];
  expect([names(plan("06:00", jobs)), etas(plan("06:00", jobs))]).toEqual(["c", ["06:11"]]);
});

test("a job that runs over midnight is still first, and one left days ago is not", () => {
  const begun = (date) => ({ date, status: "arrived", arrivedAt: at("23:50", date) });
  const jobs = [
    job("a", 1, "23:30", "23:59", begun("2027-01-05")),
    job("b", 1, "23:30", "23:59", begun("2027-01-03")),
  ];
  expect(names(plan("00:05", jobs))).toBe("a");
});

test("with no known position, the first stop has no distance and the line starts there", () => {
  const jobs = [job("a", 1, "06:00", "06:30"), job("b", 2, "06:30", "07:00")];
  const route = plan("06:10", jobs, { from: null });
  expect(route.stops[0]).toMatchObject({ distanceKm: null, travelMinutes: null });
  expect(etas(route)).toEqual(["06:10", "06:37"]);
  expect(route.line).toHaveLength(2);
});

test("a day of any size visits each job once, in the same order however the jobs are listed", () => {
  const sizes = fc.constantFrom(1, 2, 12, 13, 30, MAX_ORDERED_VISITS + 5);
  const days = sizes.chain((size) =>
    fc.array(fc.integer({ min: -9, max: 9 }), { minLength: size, maxLength: size }),
  );
  holds(
    fc.property(days, (kms) => {
      const jobs = kms.map((km, n) => job(`${n} `, km, clock(n * 10), clock(n * 10 + 10)));
      const route = plan("00:30", jobs);
      const ids = route.stops.map(({ bookingId }) => bookingId);
      expect(ids.toSorted()).toEqual(jobs.map(({ id }) => id).sort());
      expect(nextJob({ from: HOME, nowMs: startOf(DATE, "00:30"), jobs }).id).toBe(ids[0]);
      expect(plan("00:30", jobs.toReversed())).toEqual(route);
    }),
    18,
  );
});
