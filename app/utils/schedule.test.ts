import { startOf, toInstant } from "core/time";
import { expect, test } from "vitest";
import { activeJob, schedule } from "./schedule";

const TODAY = "2027-03-10";
const at = (time, date = TODAY) => toInstant(startOf(date, time));
const UNSET = { arrivedAt: null, startedAt: null, completedAt: null, endedAt: null };

const view = (plate, job = {}, waiting = []) => ({
  job: { plate, date: TODAY, slotStart: "07:00", status: "accepted", ...UNSET, ...job },
  waiting,
});

function plates(...views) {
  const { next, ...lists } = schedule(views, TODAY);
  const filled = Object.entries(lists).filter(([, list]) => list.length > 0);
  const named = filled.map(([part, list]) => [part, list.map(({ job }) => job.plate)]);
  return { next: next?.job.plate, ...Object.fromEntries(named) };
}

test("the earliest unfinished job is next, and the rest follow in time order", () => {
  const done = view("done", { slotStart: "05:00", status: "completed" });
  expect(plates(view("late", { slotStart: "09:00" }), view("early"), done)).toEqual({
    next: "early",
    today: ["done", "late"],
  });
});

test("a job under way comes before an earlier slot, unless it cannot be done", () => {
  const begun = { slotStart: "09:00", status: "arrived", arrivedAt: at("06:00") };
  expect(plates(view("early"), view("begun", begun)).next).toBe("begun");
  expect(plates(view("early"), view("begun", { ...begun, cannotDoAt: at("06:05") })).next).toBe(
    "early",
  );
});

test("an earlier day's job shows only while it is unfinished or unsent", () => {
  const date = "2027-03-09";
  const done = { date, status: "completed", completedAt: at("08:00", date) };
  expect(plates(view("left", { date }), view("sent", done), view("unsent", done, [{}]))).toEqual({
    unfinished: ["left", "unsent"],
  });
});

test("a job that the partner cancelled goes, and one taken away stays to say why", () => {
  const ended = (endedReason) => ({ status: "cancelled", endedReason, endedAt: at("06:00") });
  expect(
    plates(view("mine", ended("partner_cancelled")), view("taken", ended("reassigned"))),
  ).toEqual({
    today: ["taken"],
  });
});

test("jobs that staff assigned beyond tomorrow are not hidden", () => {
  expect(plates(view("a", { date: "2027-03-11" }), view("b", { date: "2027-03-15" }))).toEqual({
    tomorrow: ["a"],
    later: ["b"],
  });
});

test("a restart reopens a job for 12 hours after arrival, and no longer", () => {
  const views = [view("begun", { status: "arrived", arrivedAt: at("06:00") })];
  expect(activeJob(views, startOf(TODAY, "18:00")).plate).toBe("begun");
  expect(activeJob(views, startOf(TODAY, "18:01"))).toBeUndefined();
});
