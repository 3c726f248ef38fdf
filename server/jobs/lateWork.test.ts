import { seenOf } from "core/job/review";
import { MINUTE_MS } from "core/time";
import { expect, test } from "vitest";
import { fixNow, performUnderground } from "../testing/basement";
import { balanceOf, company, HOME, northOfHome } from "../testing/fixtures";

/** A job that staff gave to Bina while its first partner was offline. */
async function reassigned() {
  const made = await company();
  const { server, staff, partner } = made;
  const bina = await server.partner({ at: HOME, fullName: "Bina" });
  const late = await server.job(partner);
  await staff.ok(`POST /staff/bookings/${late.id}/reassign`, { partnerId: bina.id });
  const next = server.drive(bina, (await bina.all("/jobs"))[0]);
  const { assignmentId } = late;
  return {
    ...made,
    ...{ bina, late, next },
    booking: () => staff.ok(`GET /staff/bookings/${late.id}`),
    flagged: async () =>
      (await staff.all("/staff/flags")).find((job) => job.assignmentId === assignmentId),
    clearBlind: () => staff.call(`POST /staff/flags/${assignmentId}/clear`),
    clearAsSeen: (job) =>
      staff.ok("POST /staff/flags/clear", {
        assignmentIds: [assignmentId],
        seen: [{ assignmentId, ...seenOf(job) }],
      }),
  };
}

test("sound late work completes the booking at once, the next partner is told, and one car is paid once", async () => {
  const { partner, bina, late, next, booking, flagged, clearAsSeen } = await reassigned();
  expect(await late.perform()).toMatchObject({ pay: "under_review", flags: [] });
  expect(await booking()).toMatchObject({ status: "completed", partnerId: partner.id });
  expect(await next.read()).toMatchObject({ status: "cancelled", endedReason: "already_done" });
  expect((await bina.all("/messages"))[0]).toMatchObject({
    title: expect.stringContaining("Already done"),
    urgent: true,
  });
  expect(await balanceOf(partner)).toBe(0);
  await clearAsSeen(await flagged());
  expect([await balanceOf(partner), await balanceOf(bina)]).toEqual([500_00, 0]);
});

test.each([
  ["far", (job) => job.perform({ at: northOfHome(500) }), ["arrival_far", "completion_far"]],
  ["too fast", (job) => job.perform({ afterMs: MINUTE_MS }), ["too_fast"]],
  ["without its proof", (job, clock) => job.send({ type: "complete", fix: fixNow(clock) }), []],
])(
  "late work that is %s completes the booking only when staff settle it",
  async (_, work, flags) => {
    const { staff, clock, late, next, booking, flagged } = await reassigned();
    await work(late, clock);
    expect(await flagged()).toMatchObject({ flags, standing: { wouldClose: true } });
    expect((await booking()).status).toBe("accepted");
    await staff.ok(`POST /staff/flags/${late.assignmentId}/deduct`, {
      amountPaise: 1,
      note: "Late",
    });
    expect([(await booking()).status, (await next.read()).endedReason]).toEqual([
      "completed",
      "already_done",
    ]);
  },
);

test("late work in a basement completes the booking once the phone is back at the gate", async () => {
  const { clock, late, booking } = await reassigned();
  await performUnderground(late, clock, fixNow(clock));
  expect((await booking()).status).toBe("accepted");
  await late.send({ type: "located", fix: fixNow(clock) });
  expect((await booking()).status).toBe("completed");
});

test.each([
  ["with no GPS", (job, clock) => performUnderground(job, clock), "completed"],
  ["500 m away", (job) => job.perform({ at: northOfHome(500) }), "accepted"],
])(
  "after a payment by hand, late work %s leaves the booking as it should",
  async (_, work, status) => {
    const { staff, clock, late, booking } = await reassigned();
    await staff.ok(`POST /staff/assignments/${late.assignmentId}/pay`, { note: "Travelled" });
    await work(late, clock);
    expect((await booking()).status).toBe(status);
  },
);

test("staff reopen a booking that is not done, and settling the late work then leaves it open", async () => {
  const { staff, late, next, booking, clearBlind } = await reassigned();
  const reopen = (job) => staff.outcome(`POST /staff/assignments/${job.assignmentId}/reopen`);
  await late.perform();
  expect(await reopen(next)).toBe("422 not_closed_by_late_work");
  expect([await reopen(late), await reopen(late)]).toEqual(["200", "200"]);
  await late.send({ type: "note", text: "It is done" });
  expect((await clearBlind()).status).toBe(200);
  expect(await booking()).toMatchObject({ status: "open", partnerId: null });
});

test("a next partner who has arrived keeps the job, and a Clear that had not seen so is held", async () => {
  const { late, next, booking, flagged, clearAsSeen } = await reassigned();
  await late.perform({ afterMs: MINUTE_MS });
  const beforeArrival = await flagged();
  await next.arrive();
  expect((await clearAsSeen(beforeArrival)).stillHeld).toEqual([late.assignmentId]);
  expect((await flagged()).standing).toMatchObject({
    wouldClose: false,
    others: [{ partnerName: "Bina", stage: "at_work" }],
  });
  expect((await clearAsSeen(await flagged())).creditedPaise).toBe(500_00);
  expect(await booking()).toMatchObject({ status: "arrived", partnerName: "Bina" });
});

test.each([
  ["been paid", (job) => job.perform(), "second_credit", "Bina has already been paid ₹500.00"],
  ["only arrived", (job) => job.arrive(), "second_partner", "Bina is also due ₹500.00"],
  [
    "finished, and awaits GPS",
    (job, clock) => performUnderground(job, clock, fixNow(clock)),
    "second_partner",
    "Bina is also due ₹500.00",
  ],
])(
  "once the next partner has %s, every way of paying is refused until it names them",
  async (_, work, code, words) => {
    const { staff, partner, clock, late, next, flagged, clearBlind, clearAsSeen } =
      await reassigned();
    await work(next, clock);
    await late.perform();
    const { assignmentId } = late;
    expect((await clearBlind()).body).toMatchObject({
      code,
      message: expect.stringContaining(words),
    });
    const note = "Did it too";
    expect([
      await staff.outcome(`POST /staff/flags/${assignmentId}/deduct`, { amountPaise: 1, note }),
      await staff.outcome(`POST /staff/assignments/${assignmentId}/pay`, { note }),
      (await staff.ok("POST /staff/flags/clear", { assignmentIds: [assignmentId] })).stillHeld,
      await balanceOf(partner),
    ]).toEqual([`422 ${code}`, `422 ${code}`, [assignmentId], 0]);
    await clearAsSeen(await flagged());
    expect(await balanceOf(partner)).toBe(500_00);
  },
);

test("a partner whose job went away and came back is paid once", async () => {
  const { server, staff, partner, late, clearBlind } = await reassigned();
  const { assignmentId } = await staff.ok(`POST /staff/bookings/${late.id}/reassign`, {
    partnerId: partner.id,
  });
  const again = server.drive(partner, await partner.ok(`GET /jobs/${assignmentId}`));
  await late.perform();
  await clearBlind();
  expect(await again.perform()).toMatchObject({ endedReason: "already_done" });
  expect(await staff.outcome(`POST /staff/flags/${assignmentId}/clear`)).toBe("422 second_credit");
  expect(await balanceOf(partner)).toBe(500_00);
});

test("late work racing the next partner's arrival leaves one of them with the booking", async () => {
  const { clock, late, next, booking } = await reassigned();
  await late.start();
  clock.advance(30 * MINUTE_MS);
  for (const phase of ["after", "after"]) await late.photo(phase);
  await late.send(...late.accepted.checklist.map((item) => ({ type: "tick", item, done: true })));
  await Promise.all([late.send({ type: "complete", fix: fixNow(clock) }), next.arrive()]);
  expect([
    ["completed", "cancelled"],
    ["arrived", "arrived"],
  ]).toContainEqual([(await booking()).status, (await next.read()).status]);
});
