import { randomUUID } from "node:crypto";
import { LOCALES } from "core/locales/index";
import { addDays, DAY_MS } from "core/time";
import { parse } from "csv-parse/sync";
import { readSheet } from "read-excel-file/node";
import { expect, test } from "vitest";
import { balanceOf, company, HOME, northOfHome, times } from "../testing/fixtures";

async function sheet(staff, path) {
  const [headings, ...rows] = await readSheet(await staff.ok(`GET /staff/exports/${path}`));
  return rows.map((row) => Object.fromEntries(headings.map((name, at) => [name, row[at]])));
}

const sum = (rows, column) => rows.reduce((total, row) => total + Math.round(row[column] * 100), 0);

/** ₹18.50 credited today, and tomorrow ₹500 less ₹30.25, a payout of ₹100 and one that fails. */
async function twoDays() {
  const { server, staff, clock } = await company();
  const partner = await server.partner({ fullName: "=1+1", at: HOME });
  const first = server.today();
  await (
    await server.job(partner, { payoutAmountPaise: 18_50, customerName: '@Asha, "R"' })
  ).perform();
  clock.advance(DAY_MS);
  await partner.ok("POST /duty", { onDuty: true });
  await server.ping(partner, HOME);
  const far = await server.job(partner, { slotStart: "09:00", slotEnd: "09:30" });
  await far.perform({ at: northOfHome(900) });
  await staff.ok(`POST /staff/flags/${far.assignmentId}/deduct`, {
    amountPaise: 30_25,
    note: "Far",
  });
  const [paid, failed] = [randomUUID(), randomUUID()];
  for (const id of [paid, failed])
    await staff.ok("POST /staff/payouts", { id, partnerId: partner.id, amountPaise: 100_00 });
  await staff.ok(`POST /staff/payouts/${failed}/status`, {
    status: "failed",
    failureReason: "Closed",
  });
  await server.booking({ slotStart: "10:00", slotEnd: "10:30" });
  return { staff, partner, first, second: addDays(first, 1) };
}

test("the totals equal the ledger, in rupees, and carry the balance from before the period", async () => {
  const { staff, partner, first, second } = await twoDays();
  expect(await sheet(staff, `totals?from=${second}&to=${second}`)).toMatchObject([
    {
      Partner: "=1+1",
      "Partner's phone": partner.phone,
      Jobs: 1,
      "Opening balance": 18.5,
      Credited: 500,
      Deducted: 30.25,
      "Paid out": 100,
      "Closing balance": 388.25,
    },
  ]);
  expect(await sheet(staff, `totals?to=${first}`)).toMatchObject([{ "Closing balance": 18.5 }]);
  const ledger = await sheet(staff, `ledger?from=${first}&to=${second}`);
  expect(ledger.map((row) => row.Amount)).toEqual([18.5, 500, -30.25, -100, -100, 100]);
  expect(sum(ledger, "Amount")).toBe(await balanceOf(partner));
  expect(await sheet(staff, `ledger?from=${first}&to=${first}`)).toMatchObject([
    { Time: `${first} 06:30` },
  ]);
});

test("the jobs sheet has every booking of the dates, with what the ledger credited", async () => {
  const { staff, first, second } = await twoDays();
  const jobs = await sheet(staff, "jobs");
  expect(jobs.map((row) => [row.Status, row.Partner, row.Credited, row.Deducted])).toEqual([
    ["completed", "=1+1", 18.5, 0],
    ["completed", "=1+1", 500, 30.25],
    ["open", null, 0, 0],
  ]);
  const { jobDate, arrived, started, completed } = LOCALES.en.text.server.columns;
  expect(jobs.map((row) => [row[jobDate], row[arrived], row[started], row[completed]])).toEqual([
    [first, `${first} 06:00`, `${first} 06:00`, `${first} 06:30`],
    [second, `${second} 06:30`, `${second} 06:30`, `${second} 07:00`],
    [second, null, null, null],
  ]);
  expect(await sheet(staff, `jobs?from=${second}`)).toHaveLength(2);
});

test("in a CSV file, text that looks like a formula stays text, and a negative amount a number", async () => {
  const { staff } = await twoDays();
  const read = async (name) =>
    parse(await staff.ok(`GET /staff/exports/${name}?format=csv`), { bom: true, columns: true });
  expect((await read("jobs"))[0]).toMatchObject({
    Partner: "'=1+1",
    Customer: '\'@Asha, "R"',
    Pay: "18.5",
  });
  expect((await read("ledger"))[2].Amount).toBe("-30.25");
});

test("a job's pay is what its partner accepted, whatever staff have since made the booking's", async () => {
  const { server, staff, partner } = await company();
  const { id } = await server.job(partner);
  await staff.ok(`PATCH /staff/bookings/${id}`, { payoutAmountPaise: 100_00 });
  expect(await sheet(staff, "jobs")).toMatchObject([{ Pay: 500 }]);
});

test("a sheet longer than a page has each row once", async () => {
  const { server, staff } = await company();
  const bookings = await times(120, () => server.booking());
  const ids = (await sheet(staff, "jobs")).map((row) => row["Booking id"]);
  expect(ids.sort()).toEqual(bookings.map(({ id }) => id).sort());
});

test("dates in the wrong order are refused", async () => {
  const { staff } = await company();
  const { body } = await staff.call("GET /staff/exports/jobs?from=2027-03-10&to=2027-03-01");
  expect(body.fields).toEqual({ to: "The last date is before the first." });
});
