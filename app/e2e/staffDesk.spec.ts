import { randomUUID } from "node:crypto";
import { readFileSync } from "node:fs";
import { HOME } from "./testing/company";
import { DESK, finishedJob, test } from "./testing/desk";
import { expect } from "./testing/fixtures";

test("a tab and a payout's page each survive a reload", async ({ company, desk }) => {
  const partner = await company.partner({ fullName: "Ravi Kumar", at: HOME });
  await finishedJob(company, partner);
  const id = randomUUID();
  await (
    await company.staff()
  ).ok("POST /staff/payouts", { id, partnerId: partner.id, amountPaise: 123_00 });
  await desk.tab("Partners");
  await expect(desk.page).toHaveURL(/\/app\/partners$/);
  await desk.page.reload();
  await expect(desk.role("tab", "Partners")).toHaveAttribute("aria-selected", "true");
  await desk.sees("Ravi Kumar");
  await desk.page.goto(`${company.url}/app/payout?payoutId=${id}`);
  await desk.sees("₹123.00");
});

test("on a laptop, Tab goes down a table's rows in order, and Enter opens one", async ({
  company,
  desk,
}) => {
  const plates = Array.from({ length: 40 }, (_, n) => `KA 01 AB ${2000 + n}`);
  for (const plate of plates.toReversed()) {
    await company.booking({ plate });
    company.clock.skip(1000);
  }
  await desk.page.setViewportSize(DESK);
  await desk.tab("Bookings");
  await desk.button(new RegExp(plates[0])).focus();
  for (const plate of plates.slice(1)) {
    await expect(desk.button(new RegExp(plate))).toBeAttached();
    await desk.page.keyboard.press("Tab");
    await expect(desk.button(new RegExp(plate))).toBeFocused();
  }
  await desk.page.keyboard.press("Enter");
  await expect(desk.page).toHaveURL(/\/app\/booking\?/);
});

test("the month's figures for the accountant take four actions or fewer", async ({
  company,
  desk,
}) => {
  await finishedJob(company, await company.partner({ fullName: "Ravi Kumar", at: HOME }));
  await desk.tab("More");
  await desk.tap(/Exports/);
  await desk.choose("This month");
  const download = async () =>
    (await Promise.all([desk.page.waitForEvent("download"), desk.tap("Download")]))[0];
  expect((await download()).suggestedFilename()).toBe("totals-from-2027-03-01-to-2027-03-10.xlsx");
  await desk.choose("CSV");
  expect(readFileSync(await (await download()).path(), "utf8")).toMatch(
    /Ravi Kumar,.*,1,0,500,0,0,500,/,
  );
});
