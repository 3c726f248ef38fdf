import { SECOND_MS } from "core/time";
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
