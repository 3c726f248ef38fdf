import { HOUR_MS, MINUTE_MS } from "core/time";
import { expect, test } from "vitest";
import { runPeriodicWork } from "../periodic";
import { fixNow, performUnderground } from "../testing/basement";
import { balanceOf, company, HOME, northOfHome, times } from "../testing/fixtures";

/** One car done underground, after a fix at the gate. */
async function underground(minutes) {
  const made = await company();
  const { server, partner, clock } = made;
  const job = await server.job(partner);
  const gate = fixNow(clock);
  const finished = await performUnderground(job, clock, gate, minutes);
  return { ...made, job, gate, finished };
}

const reasons = ({ flagDetails }) => flagDetails.map(({ name, reason }) => `${name} ${reason}`);
const both = (reason) => [`arrival_far ${reason}`, `completion_far ${reason}`];

test("a round is credited once a car when the phone is back at the gate, however late that is sent", async () => {
  const { server, staff, partner, clock } = await company();
  const jobs = await times(3, () => server.job(partner, { bay: "B2-14", carColour: "White" }));
  const gate = fixNow(clock);
  for (const job of jobs) {
    expect(await performUnderground(job, clock, gate)).toMatchObject({
      ...{ status: "completed", pay: "awaiting_gps", flags: [], ...HOME },
      ...{ address: null, customerPhone: null, bay: "B2-14", carColour: "White", siteName: null },
    });
  }
  expect(await partner.ok("GET /wallet")).toMatchObject({ balancePaise: 0, heldPaise: 0 });
  expect(await staff.all("/staff/flags")).toEqual([]);

  const calls = jobs.map((job) => job.stepsCall({ type: "located", fix: fixNow(clock) }));
  clock.advance(9 * HOUR_MS);
  await runPeriodicWork(server.ctx);
  for (const call of [...calls, ...calls]) {
    expect(await partner.ok(...call)).toMatchObject({ pay: "credited", flags: [], lat: null });
  }
  expect(await balanceOf(partner)).toBe(1500_00);
  expect([await staff.all("/staff/flags"), await staff.all("/staff/notices")]).toEqual([[], []]);
});

test.each([
  ["surfacing 500 m away", (clock) => fixNow(clock, northOfHome(500)), "far"],
  ["a mocked fix", (clock) => fixNow(clock, HOME, { mocked: true }), "mock_location"],
  ["location switched off, or going off duty", () => undefined, "no_fix"],
])("%s is flagged, and staff see both fixes", async (_, fixOf, reason) => {
  const { staff, clock, job, gate } = await underground();
  const fix = fixOf(clock);
  const flagged = await job.send({ type: "located", fix });
  expect([flagged.pay, ...reasons(flagged)]).toEqual(["under_review", ...both(reason)]);
  const [listed] = await staff.all("/staff/flags");
  expect(listed.flagDetails[0].gap.seenAt).toBe(gate.at);
  const [{ timeline }] = (await staff.ok(`GET /staff/bookings/${job.id}`)).assignments;
  expect([timeline[0].event.lastFix, timeline.at(-1).event.fix]).toEqual([gate, fix]);
});

test("a day of silence is flagged, counted from the last thing received, and a later fix is no help", async () => {
  const { server, clock, job } = await underground();
  const atGate = fixNow(clock);
  clock.advance(23 * HOUR_MS);
  await job.send({ type: "note", text: "Still here" });
  clock.advance(24 * HOUR_MS - 1);
  await runPeriodicWork(server.ctx);
  expect((await job.read()).pay).toBe("awaiting_gps");
  clock.advance(1);
  await times(2, () => runPeriodicWork(server.ctx));
  expect(reasons(await job.read())).toEqual(both("no_fix"));
  expect((await job.send({ type: "located", fix: atGate })).pay).toBe("under_review");
});

test("the day ends at 24 hours even if the periodic work has not run", async () => {
  const { clock, job } = await underground();
  const atGate = fixNow(clock);
  clock.advance(24 * HOUR_MS + MINUTE_MS);
  expect(reasons(await job.send({ type: "located", fix: atGate }))).toEqual(both("no_fix"));
});

test("a 9-minute job is flagged for its time alone", async () => {
  const { clock, job, finished } = await underground(9);
  expect(finished).toMatchObject({ pay: "under_review", flags: ["too_fast"] });
  const confirmed = await job.send({ type: "located", fix: fixNow(clock) });
  expect([confirmed.pay, ...reasons(confirmed)]).toEqual(["under_review", "too_fast short"]);
});

test.each([
  ["flags/ID/clear", undefined],
  ["assignments/ID/pay", { note: "Phone broke" }],
])(
  "staff can pay a job that awaits GPS through %s, and then no fix flags it",
  async (path, body) => {
    const { staff, partner, clock, job } = await underground();
    await staff.ok(`POST /staff/${path.replace("ID", job.assignmentId)}`, body);
    const fix = fixNow(clock, northOfHome(500));
    expect(await job.send({ type: "located", fix })).toMatchObject({ pay: "credited", flags: [] });
    expect(await balanceOf(partner)).toBe(500_00);
  },
);

test("a deduction is refused if the job was flagged after staff opened it", async () => {
  const { staff, clock, job } = await underground(9);
  await job.send({ type: "located", fix: fixNow(clock, northOfHome(500)) });
  const deduction = { amountPaise: 1_00, note: "Quick", seen: { holds: ["too_fast"] } };
  expect(await staff.outcome(`POST /staff/flags/${job.assignmentId}/deduct`, deduction)).toBe(
    "409 changed_meanwhile",
  );
});

test("a missing car reaches staff as a preset, beside the partner's words and a photo of the bay", async () => {
  const { server, staff, partner } = await company();
  const job = await server.job(partner);
  expect(await partner.outcome(...job.stepsCall({ type: "report" }))).toBe("400 invalid_input");
  await job.photo("report");
  await job.send({ type: "report", preset: "car_missing", cannotDo: true });
  await job.send({ type: "report", preset: "no_water", reason: "नल बंद है" });
  const [water, missing] = await staff.all("/staff/notices");
  expect(water).toMatchObject({ preset: "no_water", text: "नल बंद है" });
  expect(missing).toMatchObject({
    preset: "car_missing",
    text: null,
    photos: [{ phase: "report" }],
  });
  expect(await staff.outcome(`GET ${missing.photos[0].fileUrl}`)).toBe("200");
  expect(await job.send({ type: "cancel", preset: "unwell" })).toMatchObject({
    cancelPreset: "unwell",
    cancelReason: null,
  });
});
