import { STARTER_PACKAGES } from "core/starterPackages";
import { expect, test } from "vitest";
import { company, dump, times } from "../testing/fixtures";
import { csvOf, importSheet, sampleRows } from "../testing/sampleCompany";
import { acceptProposed } from "../testing/subscriptions";
import { TEMPLATE_HEADINGS } from "./columns";

const rowsOf = (cars) =>
  sampleRows({ start: "1 Mar 2027", cars, interiors: false, partners: false });
const cellsOf = ({ problems }) => problems.map(({ row, column }) => `${row} ${column}`);

test("a preview stores nothing, a second run changes nothing, and a corrected sheet updates", async () => {
  const { server, staff, partner } = await company();
  const rows = rowsOf(30).map((row, n) =>
    n < 5 ? { ...row, "Partner phone": partner.phone } : row,
  );
  const empty = await dump(server);
  expect(await importSheet(staff, csvOf(rows), "")).toMatchObject({
    created: 30,
    newSites: 2,
    problems: [],
    stored: false,
    datesRead: [{ text: "1 Mar 2027", date: "2027-03-01" }],
    timesRead: [{ text: "5-9 am", window: { windowStart: "05:00", windowEnd: "09:00" } }],
  });
  expect(await dump(server)).toEqual(empty);

  const twice = await times(2, () => importSheet(staff, csvOf(rows)));
  // Either of the two may arrive first.
  const counts = twice.map(({ created, unchanged }) => `${created} new, ${unchanged} the same`);
  expect(counts.sort()).toEqual(["0 new, 30 the same", "30 new, 0 the same"]);
  expect(await staff.all("/staff/bookings")).toHaveLength(90);
  await acceptProposed(partner);
  const stored = await dump(server);
  // With no partner named, and without the columns that may be left out.
  const needed = TEMPLATE_HEADINGS.filter(
    (heading) => !/Bay|Colour|Notes|End|Address|Pin/.test(heading),
  );
  expect(await importSheet(staff, csvOf(rowsOf(30), needed))).toMatchObject({ unchanged: 30 });
  expect(await dump(server)).toEqual(stored);

  const corrected = rows
    .slice(0, 3)
    .map((row, n) => ({ ...row, ...(n > 0 && { Bay: `C${n}`, Pay: "20" }) }));
  expect(await importSheet(staff, csvOf(corrected))).toMatchObject({
    updated: 2,
    unchanged: 1,
    changes: [{ row: 3, columns: expect.arrayContaining(["Pay", "Bay"]) }, { row: 4 }],
  });
  expect((await partner.all("/jobs")).filter(({ bay }) => bay === "C1")).toMatchObject(
    Array(3).fill({ payoutAmountPaise: 20_00 }),
  );
  expect(await partner.all("/messages")).toHaveLength(2);
  expect(await staff.all("/staff/subscriptions?only=current")).toHaveLength(30);

  corrected[0].Pin = "12.97, 77.6";
  expect(await importSheet(staff, csvOf(corrected))).toMatchObject({ updated: 3 });
  expect(await partner.all("/jobs")).toMatchObject(Array(15).fill({ lat: 12.97 }));

  // Each car moves onto the slot that its neighbour had.
  await importSheet(staff, csvOf(rows.map((row) => ({ ...row, Time: "5:12-9 am" }))));
  const tomorrows = (await partner.all("/jobs")).filter(({ date }) => date === "2027-03-11");
  expect(tomorrows.map(({ slotStart, status }) => `${slotStart} ${status}`).sort()).toEqual(
    ["05:12", "05:24", "05:36", "05:48", "06:00"].map((time) => `${time} accepted`),
  );
});

test("each problem is named by row and column, and stops the import unless it is skipped", async () => {
  const { staff } = await company();
  const faults = [
    ["Phone", { Phone: "9.88E+09" }, /last digits are lost/],
    ["Start", { Start: "3/25/2027" }, /month first/],
    ["Pin", { Site: "", Address: "4 Lane", Pin: "77.5946, 12.9716" }, /swapped/],
    ["Pin", { Site: "", Address: "4 Lane", Pin: "Map" }, /address is lost/],
    ["Pin", { Pin: "13.5, 77.6" }, /Row 2 gives this site a different one/],
    ["Pin", { Site: "Sample Annexe", Address: "5 Lane" }, /none of its rows has a pin/],
    ["Address", { Site: "" }, /Give a site, or an address/],
    ["Package", { Package: "Gold" }, new RegExp(STARTER_PACKAGES[1].name)],
    ["Days", { Days: "Alternate" }, /Mon-Sat/],
    ["Time", { Time: "2-4" }, /2 am or 2 pm/],
    ["Pay", { Pay: "#REF!" }, /formula's error/],
    ["End", { End: "5 Mar 2027" }, /has passed/],
    ["Partner phone", { "Partner phone": "9000099999" }, /No partner/],
    ["Plate", { Plate: "ka 00 aa 1000" }, /Row 2 has the same plate/],
  ];
  const sheet = csvOf(
    rowsOf(faults.length + 1).map((row, n) => ({ ...row, ...faults[n - 1]?.[1] })),
  );
  expect(await importSheet(staff, sheet)).toMatchObject({
    created: 1,
    stored: false,
    problems: faults.map(([column, , cause], n) => ({
      row: n + 3,
      column,
      message: expect.stringMatching(cause),
    })),
  });
  expect(await staff.all("/staff/sites")).toEqual([]);
  await importSheet(staff, sheet, "commit=true&skipProblems=true");
  expect(await staff.all("/staff/sites")).toMatchObject([{ cars: 1 }]);
});

test("in a month-first sheet, the dates that could be either are not guessed", async () => {
  const { staff } = await company();
  const problemsWith = async (...starts) =>
    cellsOf(
      await importSheet(
        staff,
        csvOf(rowsOf(3).map((row, n) => ({ ...row, Start: starts[n] }))),
        "",
      ),
    );
  expect(await problemsWith("3/1/2027", "3/25/2027", "3/3/2027")).toEqual(["2 Start", "3 Start"]);
  expect(await problemsWith("3/1/2027", "3/25/2027", "25/3/2027")).toEqual(["3 Start"]);
});

test("a stopped car is not started again, and a corrected plate is not cleaned twice", async () => {
  const { server, staff } = await company();
  const rows = rowsOf(3);
  await importSheet(staff, csvOf(rows));
  const [first] = await staff.all("/staff/subscriptions");
  await staff.ok(`POST /staff/subscriptions/${first.id}/stop`, { lastDate: server.today() });
  rows[1].Plate = "KA00ZZ0001";
  expect(await importSheet(staff, csvOf(rows))).toMatchObject({
    unchanged: 1,
    problems: [
      { row: 2, message: expect.stringContaining("was stopped") },
      { row: 3, message: expect.stringContaining("KA00AA1037 is running") },
    ],
  });
});
