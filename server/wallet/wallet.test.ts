import { randomUUID } from "node:crypto";
import { DAY_MS, HOUR_MS, startOf } from "core/time";
import { expect, test } from "vitest";
import { balanceOf, company, HOME, tally, times } from "../testing/fixtures";

const payout = ({ id }, amountPaise) => [
  "POST /staff/payouts",
  { id: randomUUID(), partnerId: id, amountPaise },
];

async function withEarnings() {
  const all = await company();
  await (await all.server.job(all.partner)).perform();
  return all;
}

test("of a balance of ₹500, a payout of ₹600 is refused and one of ₹500 leaves nothing", async () => {
  const { staff, partner } = await withEarnings();
  expect((await staff.call(...payout(partner, 600_00))).body).toEqual({
    code: "exceeds_balance",
    message: "A payout cannot be more than the balance of ₹500.00.",
    fields: { amountPaise: "A payout cannot be more than the balance of ₹500.00." },
  });
  const [call, body] = payout(partner, 500_00);
  await times(3, () => staff.ok(call, body));
  expect(await staff.outcome(call, { ...body, amountPaise: 1 })).toBe("422 id_in_use");
  expect(await partner.ok("GET /wallet")).toMatchObject({ balancePaise: 0, weekPaise: 500_00 });
  expect(await staff.all(`/staff/payouts?partnerId=${partner.id}&status=requested`)).toHaveLength(
    1,
  );
});

test("two payouts racing for one balance give one payout", async () => {
  const { server, staff } = await company();
  for (let round = 0; round < 15; round++) {
    const partner = await server.partner({ at: HOME });
    await (await server.job(partner)).perform();
    const outcomes = await times(2, () => staff.outcome(...payout(partner, 300_00)));
    expect(tally(outcomes)).toEqual({ 200: 1, "422 exceeds_balance": 1 });
    expect(await balanceOf(partner)).toBe(200_00);
  }
});

test("a paid payout can fail, which is final and reverses once", async () => {
  const { staff, partner } = await withEarnings();
  const { id } = await staff.ok(...payout(partner, 500_00));
  const move = (body) => staff.outcome(`POST /staff/payouts/${id}/status`, body);
  expect(await move({ status: "paid" })).toBe("400 invalid_input");
  expect(await move({ status: "paid", providerRef: "UTR1" })).toBe("200");
  expect(await move({ status: "processing" })).toBe("422 payout_step");
  await times(4, () => move({ status: "failed", failureReason: "Account closed" }));
  expect(await move({ status: "paid", providerRef: "UTR2" })).toBe("422 payout_step");
  const { balancePaise, entries, payouts } = await partner.ok("GET /wallet");
  expect(entries.items.map((entry) => entry.amountPaise)).toEqual([500_00, -500_00, 500_00]);
  expect(balancePaise).toBe(500_00);
  expect(payouts.items).toMatchObject([
    { status: "failed", providerRef: "UTR1", failureReason: "Account closed" },
  ]);
});

test("the week and the month begin at midnight in India", async () => {
  const { server, partner, clock } = await company();
  const evenings = ["2027-03-31", "2027-04-04", "2027-04-04"];
  for (const [index, date] of evenings.entries()) {
    // Each is credited 30 minutes later: the last just after Monday begins.
    clock.set(startOf(date, index < 2 ? "23:29" : "23:59"));
    await partner.ok("POST /duty", { onDuty: true });
    await (await server.job(partner, { payoutAmountPaise: 10 ** index })).perform();
  }
  expect(await partner.ok("GET /wallet")).toMatchObject({
    balancePaise: 111,
    monthPaise: 110,
    weekPaise: 100,
  });
});

test("a long ledger pages without gaps, and sums to the balance", async () => {
  const { staff, partner } = await withEarnings();
  await times(110, (n) => staff.ok(...payout(partner, n + 1)));
  const entries = await partner.all("/wallet/entries");
  expect(entries).toHaveLength(111);
  expect(entries.reduce((sum, entry) => sum + entry.amountPaise, 0)).toBe(await balanceOf(partner));
  expect(await partner.all("/wallet/payouts")).toHaveLength(110);
});

test("the ledger keeps its order and its true dates when the server's clock is stepped", async () => {
  const { staff, partner, clock } = await withEarnings();
  const start = clock.now();
  for (const [index, stepMs] of [DAY_MS, 0, -HOUR_MS].entries()) {
    clock.set(start + stepMs);
    await staff.ok(...payout(partner, index + 1));
  }
  const { entries, balancePaise } = await partner.ok("GET /wallet");
  expect(entries.items.map((entry) => entry.amountPaise)).toEqual([-3, -2, -1, 500_00]);
  expect(Date.parse(entries.items[1].createdAt)).toBe(start);
  expect(balancePaise).toBe(500_00 - 6);
});

test("a second Paid with another reference is refused, and a reference can be corrected", async () => {
  const { staff, partner } = await withEarnings();
  const { id } = await staff.ok(...payout(partner, 500_00));
  const send = (step, body) => staff.outcome(`POST /staff/payouts/${id}/${step}`, body);
  expect(await send("reference", { providerRef: "UTR1" })).toBe("422 not_paid");
  const paid = { status: "paid", providerRef: "UTR1", seenStatus: "requested" };
  expect(await times(2, () => send("status", paid))).toEqual(["200", "200"]);
  expect(await send("status", { ...paid, providerRef: "UTR2" })).toBe("422 already_paid");

  const corrected = { providerRef: "UTR2", seenProviderRef: "UTR1" };
  expect(await times(2, () => send("reference", corrected))).toEqual(["200", "200"]);
  expect(await send("reference", { ...corrected, providerRef: "UTR3" })).toBe(
    "409 changed_meanwhile",
  );
  expect(await partner.all("/wallet/payouts")).toMatchObject([{ providerRef: "UTR2" }]);
  expect((await partner.all("/messages")).map(({ title }) => title)).toEqual([
    "Reference corrected for ₹500.00",
    "Payout of ₹500.00 paid",
    "Payout of ₹500.00 started",
  ]);
});

test("a payout is neither made nor failed from a screen that is out of date", async () => {
  const { staff, partner } = await withEarnings();
  const seeing500 = () => {
    const [call, body] = payout(partner, 200_00);
    return [call, { ...body, seenBalancePaise: 500_00 }];
  };
  const first = seeing500();
  const [{ id }] = await times(2, () => staff.ok(...first));
  expect(await staff.outcome(...seeing500())).toBe("409 changed_meanwhile");
  const move = (body) => staff.outcome(`POST /staff/payouts/${id}/status`, body);
  await move({ status: "paid", providerRef: "UTR1" });
  const failed = { status: "failed", failureReason: "Bounced", seenStatus: "requested" };
  expect(await move(failed)).toBe("409 changed_meanwhile");
  expect(await balanceOf(partner)).toBe(300_00);
});

test("a payout fails into a deleted account only when staff confirm it", async () => {
  const { staff, partner } = await withEarnings();
  const { id } = await staff.ok(...payout(partner, 500_00));
  const move = (body) => staff.outcome(`POST /staff/payouts/${id}/status`, body);
  await move({ status: "paid", providerRef: "UTR1" });
  const request = await partner.ok("POST /deletion-requests");
  await staff.ok(`POST /staff/deletion-requests/${request.id}/status`, { status: "done" });
  const failed = { status: "failed", failureReason: "Ravi closed his account" };
  expect(await move(failed)).toBe("422 payout_to_deleted");
  expect(await move({ ...failed, toDeletedAccount: true })).toBe("200");
  expect(await staff.all("/staff/balances")).toMatchObject([
    { fullName: "", balancePaise: 500_00 },
  ]);
  expect(await staff.all("/staff/payouts")).toMatchObject([{ failureReason: null }]);
});

test("a suspended partner can see their money", async () => {
  const { staff, partner } = await withEarnings();
  await staff.ok(`POST /staff/partners/${partner.id}/status`, {
    status: "suspended",
    reason: "Rude",
  });
  expect(await balanceOf(partner)).toBe(500_00);
  expect(await partner.all("/wallet/entries")).toHaveLength(1);
});
