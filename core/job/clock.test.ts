import fc from "fast-check";
import { expect, test } from "vitest";
import { at, deliver, fixAt, JOBS, ms, step, wholeJob } from "../testing/jobs";
import { holds } from "../testing/property";
import { clockMovedMs, correctedMs } from "./clock";

/** The same event from a phone whose clock is so many seconds ahead. */
function ahead(event, seconds, clockOffsetMs) {
  const shown = (Date.parse(event.at) - ms(0)) / 1000 + seconds;
  return { ...event, at: at(shown), fix: fixAt(shown), clockOffsetMs };
}

test("a clock that is steadily wrong changes nothing, whether or not the phone knows its offset", () => {
  const errors = fc.integer({ min: -1.7e9, max: 1e9 }).filter((seconds) => Math.abs(seconds) > 120);
  holds(
    fc.property(errors, fc.boolean(), (seconds, known) => {
      const events = wholeJob();
      const wrong = events.map((event) =>
        ahead(event, seconds, known ? -seconds * 1000 : undefined),
      );
      const delivery = { receivedMs: ms(7200), sentAt: at(7200 + seconds) };
      expect(deliver(JOBS.accepted, wrong, delivery)).toEqual(deliver(JOBS.accepted, events));
    }),
  );
});

test("nothing is dated after the server received it", () => {
  expect(correctedMs({ at: at(500) }, { receivedMs: ms(100) })).toBe(ms(100));
});

test("no status is dated before the one that it follows", () => {
  expect(deliver(JOBS.readyToStart, [step("start", 50)]).startedAt).toBe(JOBS.arrived.arrivedAt);
});

test("up to 2 minutes is put down to slow delivery, and more is a move of the clock", () => {
  const moved = (seconds) =>
    clockMovedMs(step("start", 0), { receivedMs: ms(900), sentAt: at(900 + seconds) });
  expect([120, -120, 121, -121].map(moved)).toEqual([0, 0, 121_000, -121_000]);
});

test("winding the clock on earns no time, if it is left so or the work is sent at once", () => {
  const events = [...wholeJob().slice(0, -1), ahead(step("complete", 500), 1800, 0)];
  const leftOn = deliver(JOBS.accepted, events, { receivedMs: ms(7200), sentAt: at(9000) });
  expect(leftOn.flagDetails).toEqual([
    { name: "too_fast", reason: "clock_changed", durationS: 300, clockMovedS: 1800 },
  ]);
  const sentAtOnce = deliver(JOBS.accepted, events, { receivedMs: ms(510), sentAt: at(510) });
  expect(sentAtOnce.flagDetails).toEqual([{ name: "too_fast", reason: "short", durationS: 310 }]);
});
