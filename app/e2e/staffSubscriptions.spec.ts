import { LOCALES, source } from "./testing/company";
import { test } from "./testing/desk";
import { expect } from "./testing/fixtures";

const { siteInput, subscribe } = source("server/testing/subscriptions.ts");

test("renaming a site keeps the pin that a colleague has just corrected", async ({
  company,
  desk,
}) => {
  const colleague = await company.staff({});
  const input = siteInput();
  await colleague.ok("POST /staff/sites", input);
  await desk.page.goto(`${company.url}/app/edit-site?id=${input.id}`);
  await desk.fill({ Name: "Lakeside" });
  await colleague.ok("POST /staff/sites", { ...input, lat: 12.5 });
  await desk.tap("Save");
  await desk.sees("This has changed since you opened it");
  // It is refused again until the page has read the site anew.
  await expect(async () => {
    await desk.tap("Save");
    await desk.sees(LOCALES.en.text.staff.sites.saved);
  }).toPass();
  const saved = await colleague.ok(`GET /staff/sites/${input.id}`);
  expect(saved).toMatchObject({ name: "Lakeside", lat: 12.5 });
});

test("a first or last date that has just passed is not taken for next year's", async ({
  company,
  desk,
}) => {
  const { id } = await subscribe(company);
  const stored = async () => (await company.staff()).ok(`GET /staff/subscriptions/${id}`);
  await desk.page.goto(`${company.url}/app/edit-subscription?id=${id}`);
  await desk.fill({ "First date": "1 Mar" });
  await desk.tap("Save");
  await expect.poll(stored).toMatchObject({ startDate: "2027-03-01", status: "running" });
  await desk.page.goto(`${company.url}/app/stop-subscription?id=${id}`);
  await desk.fill({ "Last date": "9 Mar" });
  await desk.sees("9 Mar 2027");
  await desk.tap("Stop subscription");
  await expect.poll(stored).toMatchObject({ endDate: "2027-03-09" });
});

test("a past day that was not among its weekdays then is not shown as missed", async ({
  company,
  signedIn,
}) => {
  // It is Wednesday, and the car is cleaned on Fridays.
  const { id } = await subscribe(company, { weekdays: [5] });
  company.clock.skip(3 * 24 * 60 * 60_000);
  const staff = await company.staff();
  await staff.ok(`PATCH /staff/subscriptions/${id}`, { weekdays: [4, 5] });
  const desk = await signedIn(staff);
  await desk.page.goto(`${company.url}/app/subscription?id=${id}`);
  await expect(desk.text("Thu, 11 Mar").locator("..")).toContainText("Not booked");
  await expect(desk.text("Fri, 12 Mar").locator("..")).toContainText("Missed");
});
