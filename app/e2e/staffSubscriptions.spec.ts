import { source } from "./testing/company";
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
  const reread = desk.page.waitForResponse(`**/staff/sites/${input.id}`);
  await desk.tap("Save");
  await (await reread).finished();
  await expect(desk.page.getByRole("alert").last()).toBeVisible();
  await desk.tap("Save");
  await expect
    .poll(() => colleague.ok(`GET /staff/sites/${input.id}`))
    .toMatchObject({ name: "Lakeside", lat: 12.5 });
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
