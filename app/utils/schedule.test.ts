import { acceptedProgress } from "core/job/progress";
import { startOf, toInstant } from "core/time";
import { expect, test } from "vitest";
import { progressOf, schedule, usualPackage } from "./schedule";

const [YESTERDAY, TODAY, TOMORROW] = ["2027-03-09", "2027-03-10", "2027-03-11"];
const at = (time, date = TODAY) => toInstant(startOf(date, time));
const done = (time, date) => ({ status: "completed", completedAt: at(time, date) });
const ended = (endedReason) => ({ status: "cancelled", endedReason, endedAt: at("06:00") });

const view = (plate, job = {}, waiting = []) => ({
  job: {
    ...acceptedProgress([], at("04:00")),
    ...{ plate, assignmentId: plate, placeKey: plate, payoutAmountPaise: 18_00 },
    ...{ date: TODAY, slotStart: "07:00", ...job },
  },
  waiting,
});

/** Each part that has jobs, with each of its rounds as a text of plates. */
function plates(views, next = undefined, now = "06:30") {
  const parts = Object.entries(schedule(views, startOf(TODAY, now), next?.job));
  const named = (round) => round.map(({ job }) => job.plate).join(" ");
  const filled = parts.filter(([, rounds]) => rounds.length > 0);
  return Object.fromEntries(filled.map(([part, rounds]) => [part, rounds.map(named)]));
}

test("the next job leads, then what is to do in time order, then what is over", () => {
  const next = view("next", { slotStart: "08:00" });
  const over = view("over", { slotStart: "05:00", ...done("05:20") });
  expect(plates([view("late", { slotStart: "09:00" }), view("early"), over, next], next)).toEqual({
    today: ["next", "early", "late", "over"],
  });
});

test("cars at one place are one round a day, which counts what is done and earned", () => {
  const car = (plate, slotStart, job) => view(plate, { placeKey: "gate", slotStart, ...job });
  const round = [
    car("a", "05:00", { ...done("05:12"), deduction: { amountPaise: 3_00 } }),
    car("b", "05:12", { cannotDoAt: at("05:13") }),
    car("c", "05:24", ended("staff_cancelled")),
    car("d", "05:36"),
  ];
  expect(plates([...round, view("lone"), car("e", "05:00", { date: TOMORROW })])).toEqual({
    today: ["d a b c", "lone"],
    tomorrow: ["e"],
  });
  expect(progressOf(round)).toEqual({ done: 1, total: 3, paise: 15_00 });
});

test("an earlier day's job is unfinished only if it is, and shows while it is unsent", () => {
  const date = YESTERDAY;
  const finished = { date, ...done("08:00", date) };
  const views = [view("left", { date }), view("sent", finished), view("unsent", finished, [{}])];
  expect(plates(views)).toEqual({ unfinished: ["left"], earlier: ["unsent"] });
});

test("a job that the partner cancelled goes, and one taken away stays under its own date", () => {
  const taken = (date) => view(date, { date, ...ended("reassigned") });
  const views = [
    view("mine", ended("partner_cancelled")),
    ...[YESTERDAY, TODAY, TOMORROW].map(taken),
  ];
  expect(plates(views)).toEqual({ earlier: [YESTERDAY], today: [TODAY], tomorrow: [TOMORROW] });
});

test("a job that runs over midnight is today's work, also once it is done", () => {
  const begun = { date: YESTERDAY, status: "in_progress", arrivedAt: at("23:50", YESTERDAY) };
  expect(plates([view("a", begun)], undefined, "00:05")).toEqual({ today: ["a"] });
  expect(plates([view("a", { ...begun, ...done("00:10") })])).toEqual({ today: ["a"] });
  expect(plates([view("a", begun)], undefined, "11:51")).toEqual({ unfinished: ["a"] });
});

test("jobs that staff assigned beyond tomorrow are not hidden", () => {
  expect(plates([view("a", { date: "2027-03-15" })])).toEqual({ later: ["a"] });
});

test("a round's usual package is its commonest, or else its earliest", () => {
  const car = (packageName, slotStart) => view(slotStart, { packageName, slotStart });
  const interior = car("Interior", "05:00");
  expect(usualPackage([interior, car("Daily", "06:00"), car("Daily", "07:00")])).toBe("Daily");
  expect(usualPackage([car("Daily", "06:00"), interior])).toBe("Interior");
});
