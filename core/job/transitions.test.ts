import { expect, test } from "vitest";
import { at, deliver, JOBS, photos, step, ticks } from "../testing/jobs";
import { endProgress } from "./progress";
import { photosMissing, refusalFor } from "./transitions";

const STEPS = {
  arrive: { type: "arrive" },
  cancel: { type: "cancel", reason: "Ill" },
  before: { type: "photo", phase: "before" },
  start: { type: "start" },
  tick: { type: "tick", item: "Wash", done: true },
  after: { type: "photo", phase: "after" },
  complete: { type: "complete" },
  note: { type: "note", text: "A dent" },
  report: { type: "report", reason: "Entry refused" },
};

const allowedOn = (job) => Object.keys(STEPS).filter((name) => !refusalFor(job, STEPS[name]));

test.each([
  ["accepted", ["arrive", "cancel"]],
  ["arrived", ["before"]],
  ["readyToStart", ["before", "start"]],
  ["in_progress", ["tick", "after"]],
  ["readyToComplete", ["tick", "after", "complete"]],
  ["completed", []],
])("a job that is %s allows %j, a note and a report", (stage, allowed) => {
  expect(allowedOn(JOBS[stage])).toEqual([...allowed, "note", "report"]);
});

test("an assignment that has ended allows only a report", () => {
  const ended = endProgress(JOBS.readyToComplete, "reassigned", at(500), null);
  expect(allowedOn(ended)).toEqual(["report"]);
  expect(refusalFor(ended, STEPS.complete)).toBe("assignment_ended");
});

test("Start with one before photo asks for the other", () => {
  const job = deliver(JOBS.arrived, photos("before", 1, 150));
  expect(refusalFor(job, STEPS.start)).toBe("needs_before_photos");
  expect(photosMissing(job, "before")).toBe(1);
});

test("Complete names what is missing, and before photos do not count for it", () => {
  const refusalAfter = (job, events) => refusalFor(deliver(job, events), STEPS.complete);
  const untick = step("tick", 500, { item: "Dry", done: false });
  expect(refusalAfter(JOBS.in_progress, [...ticks(300), ...photos("after", 1, 400)])).toBe(
    "needs_after_photos",
  );
  expect(refusalAfter(JOBS.readyToComplete, [untick])).toBe("needs_checklist");
});

test("only items of the checklist can be ticked", () => {
  expect(refusalFor(JOBS.in_progress, { ...STEPS.tick, item: "Repair" })).toBe("unknown_item");
});

test("a phase takes 12 photos and no more", () => {
  const refusalWith = (count) =>
    refusalFor(deliver(JOBS.arrived, photos("before", count, 150)), STEPS.before);
  expect([11, 12].map(refusalWith)).toEqual([null, "too_many_photos"]);
});

test("a photo can be removed until its phase ends", () => {
  const remove = (job, index) =>
    refusalFor(job, { type: "remove_photo", photoId: job.photos.at(index).id });
  expect(remove(JOBS.readyToStart, 0)).toBeNull();
  expect(remove(JOBS.readyToComplete, 0)).toBe("wrong_status");
  expect(remove(JOBS.readyToComplete, -1)).toBeNull();
  expect(remove(JOBS.completed, -1)).toBe("wrong_status");
});
