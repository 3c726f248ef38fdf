import { randomUUID } from "node:crypto";
import { parse } from "csv-parse/sync";
import { expect, test } from "vitest";
import { balanceOf, company, HOME, tally, times } from "../testing/fixtures";
import { countStatements } from "../testing/statements";
import { markPayRunPaid, startPayRun } from "./actions";

const BANK = { accountNumber: "001234567890", ifsc: "SBIN0001234" };
const start = (input) => ["POST /staff/pay-runs", { id: randomUUID(), ...input }];

/** Anil is owed ₹100 and Bina ₹200, with bank details. Chetan is owed ₹300, and has none. */
async function payday() {
  const all = await company();
  const people = [];
  for (const [fullName, payTo] of [["Anil", { upiId: "anil@ybl" }], ["Bina", BANK], ["Chetan"]]) {
    const partner = await all.server.partner({ fullName, at: HOME });
    await all.staff.ok(`PATCH /staff/partners/${partner.id}`, { payTo });
    people.push(partner);
    await (await all.server.job(partner, { payoutAmountPaise: people.length * 100_00 })).perform();
  }
  return { ...all, people };
}

const sheetOf = async (staff, { id }) =>
  parse(await staff.ok(`GET /staff/pay-runs/${id}/sheet?format=csv`), { bom: true, columns: true });

test("a run first names who has no bank details or proof to look at", async () => {
  const { server, staff, people } = await payday();
  await (await server.job(people[1])).perform({ afterMs: 1 });
  expect(await staff.ok("GET /staff/pay-runs/next")).toMatchObject({
    count: 3,
    totalPaise: 600_00,
    withoutPayTo: [{ fullName: "Chetan" }],
    withProofToCheck: [{ fullName: "Bina" }],
  });
});

test("a run pays every balance once, and gives a sheet for the bank", async () => {
  const { server, staff, people } = await payday();
  expect(await staff.outcome(...start({ seenTotalPaise: 500_00 }))).toBe("409 changed_meanwhile");
  const call = start({ seenTotalPaise: 600_00 });
  const run = await staff.ok(...call);
  expect(run).toMatchObject({ id: call[1].id, count: 3, totalPaise: 600_00 });
  await (await server.job(people[0], { payoutAmountPaise: 7 })).perform();
  expect(await staff.ok(...call)).toEqual(run);
  expect(await Promise.all(people.map(balanceOf))).toEqual([7, 0, 0]);
  expect(await sheetOf(staff, run)).toMatchObject([
    { Name: "Anil", Amount: "100", "UPI id": "anil@ybl" },
    { Name: "Bina", Amount: "200", "Account number": BANK.accountNumber, IFSC: BANK.ifsc },
    { Name: "Chetan", Amount: "300", "UPI id": "", "Account number": "" },
  ]);
});

test("a run tells each partner of their own payout, after the broadcasts that they lack", async () => {
  const { staff, people } = await payday();
  const broadcast = (title) =>
    staff.ok("POST /staff/messages", { id: randomUUID(), title, body: "Sample", urgent: false });
  await broadcast("First");
  await people[0].all("/messages");
  await broadcast("Second");
  const run = await staff.ok(...start());
  await staff.ok(`POST /staff/pay-runs/${run.id}/paid`, { providerRef: "UTR1" });
  for (const [n, partner] of people.entries()) {
    const own = expect.stringContaining(`₹${n + 1}00.00`);
    const newest = (await partner.all("/messages")).slice(0, 4);
    expect(newest.map(({ title, body }) => `${title} ${body}`)).toEqual([
      ...[own, own],
      ...["Second Sample", "First Sample"],
    ]);
  }
});

test("paying three partners takes no more statements than paying one", async () => {
  const { server, people } = await payday();
  const payAll = () =>
    countStatements(server.ctx, async (ctx) => {
      const id = randomUUID();
      await startPayRun(ctx, { id });
      await markPayRunPaid(ctx, id, { providerRef: "UTR1" });
    });
  const forThree = await payAll();
  await (await server.job(people[0])).perform();
  expect(await payAll()).toBe(forThree);
});

test("the sheet leaves out a payout that is already with the bank", async () => {
  const { staff } = await payday();
  const run = await staff.ok(...start());
  const { payouts } = await staff.ok(`GET /staff/pay-runs/${run.id}`);
  await staff.ok(`POST /staff/payouts/${payouts[0].id}/status`, { status: "processing" });
  expect(await sheetOf(staff, run)).toMatchObject([{ Name: "Bina" }, { Name: "Chetan" }]);
});

test("a run is marked paid with exceptions, which stay on its sheet", async () => {
  const { staff, people } = await payday();
  const run = await staff.ok(...start());
  const { payouts } = await staff.ok(`GET /staff/pay-runs/${run.id}`);
  const [anil, bina, chetan] = payouts.map(({ id }) => id);
  const markPaid = (providerRef, payoutIds) =>
    staff.outcome(`POST /staff/pay-runs/${run.id}/paid`, { providerRef, payoutIds });
  expect(await times(2, () => markPaid("UTR1", [anil, bina]))).toEqual(["200", "200"]);
  expect(await markPaid("UTR2", [chetan, bina])).toBe("422 already_paid");
  expect(await sheetOf(staff, run)).toMatchObject([{ Name: "Chetan" }]);
  expect(await markPaid("UTR2")).toBe("200");
  expect(await staff.all("/staff/pay-runs")).toMatchObject([{ count: 3, unpaidCount: 0 }]);
  const paid = await Promise.all(people.map((partner) => partner.all("/wallet/payouts")));
  expect(paid.flat().map(({ providerRef }) => providerRef)).toEqual(["UTR1", "UTR1", "UTR2"]);
});

test("staff who start runs and a single payout at once pay nobody twice", async () => {
  const { server, staff, people } = await payday();
  const colleague = await server.staff({});
  for (let round = 1; round <= 4; round++) {
    const [first, second] = [start(), start()];
    const single = { id: randomUUID(), partnerId: people[0].id, amountPaise: 100_00 };
    const [, ...outcomes] = await Promise.all([
      colleague.call("POST /staff/payouts", single),
      ...[first, second, first].map((call, n) => (n ? colleague : staff).outcome(...call)),
    ]);
    expect(tally(outcomes)).toEqual({ 200: 3 });
    expect(await Promise.all(people.map(balanceOf))).toEqual([0, 0, 0]);
    expect(await staff.all("/staff/payouts")).toHaveLength(3 * round);
    for (const partner of people) {
      await (await server.job(partner, { payoutAmountPaise: 100_00 })).perform();
    }
  }
});

test("balances come largest first, across pages", async () => {
  const { server, staff } = await payday();
  await times(60, () => server.partner());
  await server.account();
  const balances = await staff.all("/staff/balances");
  expect(balances.map((partner) => partner.balancePaise)).toEqual([
    ...[300_00, 200_00, 100_00],
    ...Array(61).fill(0),
  ]);
  expect(new Set(balances.map(({ id }) => id)).size).toBe(64);
});
