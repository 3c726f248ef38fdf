import { serveCommand } from "./testing/company";
import { test as base, expect } from "./testing/fixtures";

const FAR_FROM_INDIA = { lat: 52.52, lng: 13.4 };

const test = base.extend({
  async visitAs({ openPhone }, use) {
    const demo = await serveCommand("demo");
    await use(async (name) => {
      const phone = await openPhone(demo, { at: FAR_FROM_INDIA });
      await (await phone.openSignIn()).getByRole("button", { name }).click();
      return phone;
    });
    await demo.close();
  },
});

test("the demo's started job is credited wherever the visitor is", async ({ visitAs }) => {
  const phone = await visitAs("Approved partner");
  await phone.goOnDuty();
  await phone.tab("Offers");
  await expect(phone.button("Accept").first()).toBeVisible();
  await phone.tab("Today");
  await phone.tap("Continue job");
  await phone.finish();
  await phone.sees("added to your wallet");
});

test("one of the demo's offers is taken by another partner when tapped", async ({ visitAs }) => {
  const phone = await visitAs("Approved partner");
  await phone.goOnDuty();
  await phone.tab("Offers");
  await phone
    .role("group", /900\sm away/)
    .getByRole("button")
    .click();
  await phone.sees("already taken");
});

test("the demo's other accounts each land where they should", async ({ visitAs }) => {
  await (await visitAs("New applicant")).sees("Before you apply");
  await (await visitAs("Suspended partner")).sees("Account suspended");
  await (await visitAs("Staff")).sees("Sample Gardens");
});
