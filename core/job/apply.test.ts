import fc from "fast-check";
import { expect, test } from "vitest";
import { at, CHECKLIST, deliver, fixAt, JOBS, photos, PIN, step, wholeJob } from "../testing/jobs";
import { holds } from "../testing/property";
import { flagsRaisedBy, replay } from "./apply";
import { endProgress, photosOf } from "./progress";

test("an honest job is completed at the phone's times, with no flag", () => {
  expect(JOBS.completed).toMatchObject({
    status: "completed",
    arrivedAt: at(100),
    startedAt: at(200),
    completedAt: at(2000),
    ticked: CHECKLIST,
    flagDetails: [],
  });
});

test("the flags that the phone warns of are the ones that the server raises", () => {
  const hasty = step("complete", 799, { fix: fixAt(799, 500) });
  const warned = flagsRaisedBy(JOBS.readyToComplete, hasty, PIN);
  expect(warned.map(({ name }) => name)).toEqual(["completion_far", "too_fast"]);
  expect(deliver(JOBS.readyToComplete, [hasty]).flagDetails).toEqual(warned);
  expect(flagsRaisedBy(JOBS.readyToComplete, step("complete", 800), PIN)).toEqual([]);
});

test("a refusal is final for its id, and a new try takes a new one", () => {
  const early = step("start", 120);
  const job = deliver(JOBS.arrived, [early, ...photos("before", 2, 150), early]);
  expect(job).toMatchObject({ status: "arrived", outcomes: { [early.id]: "needs_before_photos" } });
  expect(deliver(job, [step("start", 200)]).status).toBe("in_progress");
});

test("a removed photo stays removed, whether its upload lands before or after the removal", () => {
  const [photo] = photos("before", 1, 150);
  const removal = step("remove_photo", 160, { photoId: photo.id });
  expect(deliver(JOBS.arrived, [photo, removal, photo]).photos).toEqual([]);
  expect(deliver(JOBS.arrived, [removal, photo]).photos).toEqual([]);
});

test("cancelling ends the assignment with its reason", () => {
  expect(deliver(JOBS.accepted, [step("cancel", 50, { reason: "Ill" })])).toMatchObject({
    status: "cancelled",
    endedReason: "partner_cancelled",
    endedAt: at(50),
    cancelReason: "Ill",
  });
});

test("a report changes no status, and work after it takes back that the job cannot be done", () => {
  const reported = deliver(JOBS.readyToStart, [
    step("report", 180, { reason: "Locked", cannotDo: true }),
  ]);
  expect(reported).toMatchObject({
    status: "arrived",
    cannotDoAt: at(180),
    reports: [{ reason: "Locked" }],
  });
  expect(deliver(reported, [step("start", 200)]).cannotDoAt).toBeNull();
  expect(deliver(reported, [step("start", 170)]).cannotDoAt).toBe(at(180));
});

test.each([0, 1, 3, 4, 8])(
  "work that is late after %i events is kept, and changes no status",
  (count) => {
    const events = wholeJob();
    const ended = endProgress(
      deliver(JOBS.accepted, events.slice(0, count)),
      "reassigned",
      at(500),
      null,
    );
    const job = deliver(ended, events);
    expect(job).toMatchObject({
      status: "cancelled",
      completedAt: null,
      lateCompletedAt: at(2000),
      ticked: CHECKLIST,
    });
    expect(job.photos).toHaveLength(4);
    expect(events.slice(count).map(({ id }) => job.outcomes[id])).toEqual(
      Array(9 - count).fill("assignment_ended"),
    );
  },
);

const anyStep = fc.oneof(
  fc.record({
    type: fc.constantFrom("arrive", "start", "complete", "cancel"),
    reason: fc.constant("Why"),
  }),
  fc.record({ type: fc.constant("photo"), phase: fc.constantFrom("before", "after") }),
  fc.record({
    type: fc.constant("tick"),
    item: fc.constantFrom(...CHECKLIST, "Other"),
    done: fc.boolean(),
  }),
  fc.record({
    type: fc.constant("remove_photo"),
    photoId: fc.nat(20).map((index) => `event ${index}`),
  }),
  fc.record({ type: fc.constant("report"), reason: fc.constant("Why"), cannotDo: fc.boolean() }),
);

/** Whole jobs with stray steps among them, at any times, so that every status is reached. */
const histories = fc
  .array(fc.tuple(fc.nat(20), anyStep, fc.integer({ min: -500, max: 7000 })), { maxLength: 12 })
  .map((strays) => {
    const events = [...wholeJob(), ...wholeJob()];
    for (const [place, stray, seconds] of strays)
      events.splice(place, 0, step(stray.type, seconds, stray));
    return events.map((event, index) => ({ ...event, id: `event ${index}` }));
  });

test("in any history, statuses only go forward, in time order, and each has its proof", () => {
  const order = ["accepted", "arrived", "in_progress", "completed", "cancelled"];
  holds(
    fc.property(histories, (events) => {
      let job = JOBS.accepted;
      for (const event of events) {
        const before = job;
        job = deliver(job, [event]);
        expect(order.indexOf(job.status)).toBeGreaterThanOrEqual(order.indexOf(before.status));
        expect(job.outcomes).toMatchObject({ [event.id]: expect.any(String), ...before.outcomes });
      }
      const times = [job.acceptedAt, job.arrivedAt, job.startedAt, job.completedAt].filter(Boolean);
      expect(times).toEqual(times.toSorted());
      if (job.endedReason) expect([job.status, job.completedAt]).toEqual(["cancelled", null]);
      if (job.startedAt && !job.endedReason)
        expect(photosOf(job, "before").length).toBeGreaterThanOrEqual(2);
      if (job.completedAt) expect(photosOf(job, "after").length).toBeGreaterThanOrEqual(2);
      if (job.completedAt) expect(job.ticked).toEqual(CHECKLIST);
    }),
  );
});

test("sending any part of a history again changes nothing", () => {
  holds(
    fc.property(histories, fc.nat(30), (events, count) => {
      const repeated = [...events.slice(0, count), ...events, ...events.toReversed()];
      expect(deliver(JOBS.accepted, repeated)).toEqual(deliver(JOBS.accepted, events));
    }),
  );
});

test("the phone's view is what the server will hold, however much has been sent", () => {
  holds(
    fc.property(histories, fc.nat(30), (events, sent) => {
      const snapshot = deliver(JOBS.accepted, events.slice(0, sent));
      const untouched = structuredClone(snapshot);
      expect(replay(snapshot, events.slice(sent), PIN)).toEqual(deliver(JOBS.accepted, events));
      expect(snapshot).toEqual(untouched);
    }),
  );
});

test("a retaken photo takes the angle of the one that it replaces", () => {
  const first = photosOf(JOBS.readyToComplete, "after")[0];
  const job = deliver(JOBS.readyToComplete, [
    step("remove_photo", 500, { photoId: first.id }),
    step("photo", 510, { phase: "after" }),
  ]);
  expect(photosOf(job, "after").map(({ angle }) => angle)).toEqual([2, 1]);
});

test("only a before photo can be marked as showing damage, and only until Complete", () => {
  const mark = (job, phase) => {
    const event = step("mark_damage", 500, { photoId: photosOf(job, phase)[0].id, damaged: true });
    const marked = deliver(job, [event]);
    return [marked.outcomes[event.id], photosOf(marked, phase)[0].damage];
  };
  expect(mark(JOBS.readyToComplete, "before")).toEqual(["applied", true]);
  expect(mark(JOBS.readyToComplete, "after")).toEqual(["wrong_status", false]);
  expect(mark(JOBS.completed, "before")).toEqual(["wrong_status", false]);
});
