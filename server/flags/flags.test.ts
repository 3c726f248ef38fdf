import { randomUUID } from "node:crypto";
import { holdsOf } from "core/job/holds";
import { DAY_MS, MINUTE_MS, SECOND_MS } from "core/time";
import { expect, test } from "vitest";
import { balanceOf, company, HOME, northOfHome, tally, times } from "../testing/fixtures";

const FAR = { at: northOfHome(500) };
const flagsCall = ({ assignmentId }, action) => `POST /staff/flags/${assignmentId}/${action}`;

test("arriving 500 m away is flagged, and clearing it early pays nothing until completion", async () => {
  const { server, staff, partner } = await company();
  const job = await server.job(partner);
  expect((await job.start(FAR.at)).flags).toEqual(["arrival_far"]);
  const [flagged] = await staff.all("/staff/flags");
  expect(flagged).toMatchObject({
    bookingId: job.id,
    flags: ["arrival_far"],
    flagDetails: [{ reason: "far" }],
  });
  expect(await staff.outcome(flagsCall(job, "deduct"), { amountPaise: 1, note: "Early" })).toBe(
    "422 not_finished",
  );
  await staff.ok(flagsCall(job, "clear"));
  expect([await balanceOf(partner), await staff.all("/staff/flags")]).toEqual([0, []]);
  expect((await job.complete()).pay).toBe("credited");
});

test("599 seconds holds the pay until it is cleared, and 600 does not", async () => {
  const { server, staff, partner } = await company();
  await (await server.job(partner)).perform({ afterMs: 600 * SECOND_MS });
  const job = await server.job(partner);
  expect(await job.perform({ afterMs: 599 * SECOND_MS })).toMatchObject({
    flags: ["too_fast"],
    pay: "under_review",
  });
  expect(await partner.ok("GET /wallet")).toMatchObject({
    balancePaise: 500_00,
    heldPaise: 500_00,
  });
  await times(4, () => staff.ok(flagsCall(job, "clear")));
  expect(await partner.ok("GET /wallet")).toMatchObject({ balancePaise: 1000_00, heldPaise: 0 });
});

test("a deduction writes the credit with it, once, and the partner sees the note", async () => {
  const { server, staff, partner } = await company();
  const job = await server.job(partner);
  await job.perform(FAR);
  const deduct = (amountPaise) =>
    staff.outcome(flagsCall(job, "deduct"), { amountPaise, note: "Not on site" });
  expect(await deduct(500_01)).toBe("422 exceeds_job_pay");
  const tooMuch = { amountPaise: 500_01, note: "Far" };
  const { body } = await staff.call(`POST /staff/flags/${job.assignmentId}/deduct`, tooMuch);
  expect(body.fields).toEqual({ amountPaise: body.message });
  expect(tally(await times(3, () => deduct(500_00)))).toEqual({ 200: 3 });
  expect(await deduct(1)).toBe("422 already_credited");
  expect((await partner.all("/wallet/entries")).map((entry) => entry.amountPaise)).toEqual([
    -500_00, 500_00,
  ]);
  expect(await job.read()).toMatchObject({ flags: [], deduction: { note: "Not on site" } });
  expect((await partner.all("/messages"))[0].body).toContain("Not on site");
});

test("several jobs are cleared together or not at all", async () => {
  const { server, staff, partner } = await company();
  const other = await server.partner({ at: HOME });
  const jobs = [await server.job(partner), await server.job(other)];
  for (const job of jobs) await job.perform(FAR);
  const assignmentIds = jobs.map((job) => job.assignmentId);
  const clear = (ids) => staff.outcome("POST /staff/flags/clear", { assignmentIds: ids });
  expect(await clear([...assignmentIds, partner.id])).toBe("404 not_found");
  expect(await staff.all("/staff/flags")).toHaveLength(2);
  expect(await Promise.all([clear(assignmentIds), clear(assignmentIds.toReversed())])).toEqual([
    "200",
    "200",
  ]);
  expect([await balanceOf(partner), await balanceOf(other)]).toEqual([500_00, 500_00]);
});

/** Reads the list as staff would, and gives a way to clear it as it was then. */
async function readFlags(staff) {
  const jobs = await staff.all("/staff/flags");
  return () =>
    staff.ok("POST /staff/flags/clear", {
      assignmentIds: jobs.map(({ assignmentId }) => assignmentId),
      seen: jobs.map((job) => ({ assignmentId: job.assignmentId, holds: holdsOf(job) })),
    });
}

test("a flag raised after staff read the list keeps its job held, and the rest are cleared", async () => {
  const { server, staff, partner } = await company();
  const [finished, hurried] = [await server.job(partner), await server.job(partner)];
  await finished.perform(FAR);
  await hurried.start(FAR.at);
  const clearAsRead = await readFlags(staff);
  await hurried.complete({ afterMs: 60 * SECOND_MS });

  const reply = { assignmentIds: [finished.assignmentId], stillHeld: [hurried.assignmentId] };
  expect(await clearAsRead()).toEqual({ ...reply, alreadySettled: [], creditedPaise: 500_00 });
  expect(await clearAsRead()).toEqual({
    ...reply,
    alreadySettled: [{ assignmentId: finished.assignmentId, deductionPaise: 0 }],
    creditedPaise: 0,
  });
  expect(await hurried.read()).toMatchObject({
    flags: ["arrival_far", "too_fast"],
    pay: "under_review",
  });
  expect(await balanceOf(partner)).toBe(500_00);

  const clearAfterLooking = await readFlags(staff);
  expect((await clearAfterLooking()).stillHeld).toEqual([]);
  expect(await balanceOf(partner)).toBe(1000_00);
});

test("a job that became late work after staff read the list is not paid by that verdict", async () => {
  const { server, staff, partner } = await company();
  const job = await server.job(partner);
  await job.start(FAR.at);
  const clearAsRead = await readFlags(staff);
  await staff.ok(`POST /staff/bookings/${job.id}/reassign`, { partnerId: null });
  await job.complete();
  expect((await clearAsRead()).stillHeld).toEqual([job.assignmentId]);
  expect(await balanceOf(partner)).toBe(0);
});

test("work that went on with no new flag does not undo a verdict", async () => {
  const { server, staff, partner } = await company();
  const job = await server.job(partner);
  await job.start(FAR.at);
  const clearAsRead = await readFlags(staff);
  await job.complete();
  expect((await clearAsRead()).stillHeld).toEqual([]);
  expect(await balanceOf(partner)).toBe(500_00);
});

test("a job that `seen` leaves out counts as unseen", async () => {
  const { server, staff, partner } = await company();
  const job = await server.job(partner);
  await job.perform(FAR);
  const assignmentIds = [job.assignmentId];
  expect(await staff.ok("POST /staff/flags/clear", { assignmentIds, seen: [] })).toEqual({
    assignmentIds: [],
    stillHeld: assignmentIds,
    alreadySettled: [],
    creditedPaise: 0,
  });
});

test("steps sent again after a Complete raise no further flag", async () => {
  const { server, staff, partner } = await company();
  const [hurried, late] = [await server.job(partner), await server.job(partner)];
  await hurried.perform({ afterMs: 60 * SECOND_MS });
  await staff.ok(`POST /staff/bookings/${late.id}/reassign`, { partnerId: null });
  await late.perform();
  const holds = async () => (await staff.all("/staff/flags")).map(holdsOf);
  expect(await holds()).toEqual([["too_fast"], ["late_work"]]);
  for (const job of [hurried, late]) await job.perform({ ...FAR, afterMs: 0 });
  expect(await holds()).toEqual([["too_fast"], ["late_work"]]);
});

test("work on a job that staff cancelled is kept as late work, and pays only when cleared", async () => {
  const { server, staff, partner } = await company();
  const job = await server.job(partner);
  await staff.ok(`POST /staff/bookings/${job.id}/cancel`, { reason: "Customer away" });
  expect(await job.perform()).toMatchObject({
    endedReason: "staff_cancelled",
    cancelReason: "Customer away",
    pay: "under_review",
  });
  const [late] = await staff.all("/staff/flags");
  expect(await times(4, (n) => staff.outcome(`GET ${late.photos[n].fileUrl}`))).toEqual(
    Array(4).fill("200"),
  );
  expect(await balanceOf(partner)).toBe(0);
  await staff.ok(flagsCall(job, "clear"));
  expect(await balanceOf(partner)).toBe(500_00);
  expect((await staff.ok(`GET /staff/bookings/${job.id}`)).status).toBe("cancelled");
});

test("an ended assignment is paid by hand once, and a live one is not", async () => {
  const { server, staff, partner } = await company();
  const job = await server.job(partner);
  const pay = () =>
    staff.outcome(`POST /staff/assignments/${job.assignmentId}/pay`, { note: "Travelled" });
  expect(await pay()).toBe("422 not_ended");
  await staff.ok(`POST /staff/bookings/${job.id}/reassign`, { partnerId: null });
  await staff.ok(flagsCall(job, "clear"));
  expect(await balanceOf(partner)).toBe(0);
  await times(3, pay);
  await job.perform();
  expect(await partner.all("/wallet/entries")).toMatchObject([
    { amountPaise: 500_00, note: "Travelled" },
  ]);
  expect(await staff.all("/staff/flags")).toEqual([]);
});

test("a Clear after a colleague's deduction pays nothing, and says what was deducted", async () => {
  const { server, staff, partner } = await company();
  const job = await server.job(partner);
  await job.perform(FAR);
  const clearAsRead = await readFlags(staff);
  await staff.ok(flagsCall(job, "deduct"), { amountPaise: 400_00, note: "Not on site" });
  expect(await clearAsRead()).toMatchObject({
    alreadySettled: [{ assignmentId: job.assignmentId, deductionPaise: 400_00 }],
    creditedPaise: 0,
  });
  expect(await balanceOf(partner)).toBe(100_00);
});

test("Pay by hand is refused if a colleague has paid, or late work has come in, since it opened", async () => {
  const { server, staff, partner } = await company();
  const [paid, done] = [await server.job(partner), await server.job(partner)];
  const pay = (job, note) =>
    staff.outcome(`POST /staff/assignments/${job.assignmentId}/pay`, { note, seen: { holds: [] } });
  for (const { id } of [paid, done]) {
    await staff.ok(`POST /staff/bookings/${id}/reassign`, { partnerId: null });
  }
  expect([await pay(paid, "Travelled"), await pay(paid, "Travelled")]).toEqual(["200", "200"]);
  expect(await pay(paid, "Goodwill")).toBe("422 already_credited");
  await done.perform(FAR);
  expect(await pay(done, "Travelled")).toBe("409 changed_meanwhile");
  expect(await balanceOf(partner)).toBe(500_00);
});

test("for 7 days a credited job takes one deduction, of at most its pay and the balance", async () => {
  const { server, staff, partner, clock } = await company();
  const [first, second, third] = await times(3, () => server.job(partner));
  const deduct = (job, amountPaise, afterCredit = true) =>
    staff.outcome(flagsCall(job, "deduct"), { amountPaise, note: "Dark photos", afterCredit });
  for (const job of [third, second, first]) await job.perform();
  expect(await deduct(first, 100_00, false)).toBe("422 already_credited");
  expect(await deduct(first, 500_01)).toBe("422 exceeds_job_pay");
  clock.advance(7 * DAY_MS - 30 * MINUTE_MS);
  expect(tally(await times(3, () => deduct(first, 100_00)))).toEqual({ 200: 3 });
  expect(await deduct(first, 1)).toBe("422 already_deducted");
  expect(await deduct(third, 1)).toBe("422 too_late_to_deduct");
  const payout = { id: randomUUID(), partnerId: partner.id, amountPaise: 1390_00 };
  await staff.ok("POST /staff/payouts", payout);
  expect(await deduct(second, 10_01)).toBe("422 deduction_exceeds_balance");
  expect(await deduct(second, 10_00)).toBe("200");
  expect(await balanceOf(partner)).toBe(0);
  expect(await first.read()).toMatchObject({ pay: "credited", deduction: { amountPaise: 100_00 } });
});

test("a held job stays in the partner's list, and then for 7 days from the decision", async () => {
  const { server, staff, partner, clock } = await company();
  const job = await server.job(partner);
  await job.perform(FAR);
  clock.advance(9 * DAY_MS);
  expect(await partner.all("/jobs")).toMatchObject([{ pay: "under_review", payDecidedAt: null }]);
  await staff.ok(flagsCall(job, "deduct"), { amountPaise: 50_00, note: "Not on site" });
  const payDecidedAt = new Date(clock.now()).toISOString();
  clock.advance(7 * DAY_MS - 1);
  expect(await partner.all("/jobs")).toMatchObject([{ pay: "credited", payDecidedAt }]);
  clock.advance(1);
  expect(await partner.all("/jobs")).toEqual([]);
});

test("flags are grouped by partner, place and date, and a visit's Clear sends one message", async () => {
  const { server, staff, partner } = await company();
  const other = await server.partner({ at: HOME, fullName: "Other Partner" });
  const flagged = async (who, details) => {
    const job = await server.job(who, details);
    await job.perform({ at: northOfHome(9000), afterMs: 10 * MINUTE_MS });
    return job.assignmentId;
  };
  const visit = [await flagged(partner)];
  const others = [await flagged(other)];
  for (let place = 1; place <= 10; place++) {
    others.push(await flagged(partner, northOfHome(place * 50)));
  }
  visit.push(await flagged(partner), await flagged(partner));
  others.push(await flagged(partner, { date: "2027-03-11" }));

  const visits = await staff.all("/staff/flags/visits");
  expect(visits.map(({ jobs }) => jobs.map((job) => job.assignmentId))).toEqual([
    visit,
    ...others.map((id) => [id]),
  ]);
  expect(visits[0]).toMatchObject({ partnerName: "Test Partner", place: "12 Test Street" });
  await staff.ok("POST /staff/flags/clear", { assignmentIds: visit });
  expect(await partner.all("/messages")).toMatchObject([
    { title: "₹1,500.00 credited", body: expect.stringContaining("3 jobs"), urgent: false },
  ]);
});
