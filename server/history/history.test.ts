import { randomUUID } from "node:crypto";
import { LOCALES } from "core/locales/index";
import { addDays, toInstant } from "core/time";
import { sql } from "kysely";
import { expect, test } from "vitest";
import { everyCall } from "../testing/everyCall";
import { balanceOf, company, dump, times } from "../testing/fixtures";
import { regularCar } from "../testing/subscriptions";
import { isStaffWrite } from "./record";

test("every staff write that changes anything leaves one entry, and no other does", async () => {
  const { server, staff, partner } = await company();
  const calls = await everyCall(server, partner);
  let recorded = 0;
  for (const { call, operationId } of server.routes.filter(isStaffWrite)) {
    const { staff_history: before, ...rowsBefore } = await dump(server);
    expect((await staff.call(...calls.get(call))).status, call).toBeLessThan(500);
    const { staff_history: after, ...rowsAfter } = await dump(server);
    const hasChanged = JSON.stringify(rowsAfter) !== JSON.stringify(rowsBefore);
    const added = after.filter(({ id }) => !before.some((entry) => entry.id === id));
    expect(added, call).toMatchObject(
      hasChanged ? [{ staffId: staff.id, action: operationId }] : [],
    );
    recorded += added.length;
  }
  expect(recorded).toBeGreaterThan(8);
});

test("a payout shows who made and paid it, on itself and its partner, with no typed text", async () => {
  const { server, staff, partner, clock } = await company();
  const colleague = await server.staff({ fullName: "Meera" });
  const job = await server.job(partner);
  await job.perform();
  const payout = { id: randomUUID(), partnerId: partner.id, amountPaise: 300_00 };
  await times(2, () => staff.ok("POST /staff/payouts", payout));
  await staff.call("POST /staff/payouts", { ...payout, id: randomUUID() });
  clock.advance(1000);
  const failure = { status: "failed", failureReason: "Ramesh closed the account" };
  await colleague.ok(`POST /staff/payouts/${payout.id}/status`, failure);

  const about = { partnerId: partner.id, payoutId: payout.id, bookingId: null };
  const entries = [
    {
      ...about,
      action: "movePayout",
      status: "failed",
      staffName: "Meera",
      at: toInstant(clock.now()),
    },
    { ...about, action: "createPayout", amountPaise: 300_00, staffId: staff.id },
  ];
  const history = (query) => staff.all(`/staff/history?${query}`);
  expect(await history(`payoutId=${payout.id}`)).toMatchObject(entries);
  expect(await history(`partnerId=${partner.id}`)).toMatchObject(entries);
  expect(await history(`bookingId=${job.id}`)).toMatchObject([
    { staffId: staff.id, bookingId: job.id },
  ]);
  expect(await history(`bookingId=${job.id}&partnerId=${partner.id}`)).toEqual([]);
  expect(JSON.stringify((await dump(server)).staff_history)).not.toMatch(/Ramesh|Asha|Meera/);
});

test("clearing several jobs shows on each booking and on their partner", async () => {
  const { server, staff, partner } = await company();
  const jobs = [await server.job(partner), await server.job(partner)];
  for (const job of jobs) await job.start().then(() => job.complete({ afterMs: 0 }));
  const assignmentIds = jobs.map(({ assignmentId }) => assignmentId);
  await staff.ok("POST /staff/flags/clear", { assignmentIds });
  for (const { id } of jobs) {
    expect(await staff.all(`/staff/history?bookingId=${id}&partnerId=${partner.id}`)).toMatchObject(
      [{ partnerId: partner.id, bookingId: null }],
    );
  }
});

test("an edit names its fields and not their values, and a pay run shows on each payout", async () => {
  const { server, staff, partner } = await company();
  await (await server.job(partner)).perform();
  await staff.ok(`PATCH /staff/partners/${partner.id}`, { payTo: { upiId: "ramesh@okaxis" } });
  const run = await staff.ok("POST /staff/pay-runs", { id: randomUUID() });
  const [payout] = await staff.all("/staff/payouts");
  const started = { action: "startPayRun", recordId: run.id };
  expect(await staff.all(`/staff/history?payoutId=${payout.id}`)).toMatchObject([started]);
  expect(await staff.all(`/staff/history?partnerId=${partner.id}`)).toMatchObject([
    started,
    { action: "editPartner", fields: ["payTo"], partnerName: "Test Partner" },
  ]);
  expect(JSON.stringify((await dump(server)).staff_history)).not.toMatch(/ramesh|Test Partner/);
});

test("a job that is taken away shows on the partner who lost it, and a repeat adds nothing", async () => {
  const { server, staff, partner } = await company();
  const { id } = await server.job(partner);
  await staff.ok(`POST /staff/bookings/${id}/cancel`, { reason: "The car is away" });
  const car = await regularCar(server, partner);
  const pause = { from: server.today(), to: addDays(server.today(), 3) };
  for (let n = 0; n < 3; n++) await staff.ok(`POST /staff/subscriptions/${car.id}/pause`, pause);
  const history = await staff.all(`/staff/history?partnerId=${partner.id}`);
  expect(history.map(({ action }) => action)).toEqual([
    "pauseSubscription",
    "createSubscription",
    "cancelBooking",
  ]);
});

test("each staff write has words to be shown in", async () => {
  const { server } = await company();
  const worded = Object.keys(LOCALES.en.text.staff.history.actions);
  const writes = server.routes.filter(isStaffWrite).map(({ operationId }) => operationId);
  expect(writes.filter((action) => !worded.includes(action))).toEqual([]);
});

test("a write that cannot be recorded is not made", async () => {
  const { server, staff, partner } = await company();
  await (await server.job(partner)).perform();
  await sql`alter table staff_history_subjects rename to elsewhere`.execute(server.ctx.db);
  const payout = { id: randomUUID(), partnerId: partner.id, amountPaise: 300_00 };
  expect(await staff.outcome("POST /staff/payouts", payout)).toBe("500 server_error");
  expect(await balanceOf(partner)).toBe(500_00);
});

test("a long history is paged without a gap or a repeat", async () => {
  const { server, staff, partner } = await company();
  await (await server.job(partner)).perform();
  const pay = () => ({ id: randomUUID(), partnerId: partner.id, amountPaise: 1 });
  await times(60, () => staff.ok("POST /staff/payouts", pay()));
  const payoutsIn = async (path) =>
    (await staff.all(path)).flatMap(({ payoutId }) => payoutId ?? []);
  const ofPartner = await payoutsIn(`/staff/history?partnerId=${partner.id}`);
  expect(new Set(ofPartner).size).toBe(60);
  expect(await payoutsIn("/staff/history")).toEqual(ofPartner);
});
