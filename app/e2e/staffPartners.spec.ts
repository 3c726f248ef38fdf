import { HOME } from "./testing/company";
import { confirm, test } from "./testing/desk";
import { expect } from "./testing/fixtures";

test("staff reject an application, and give a code that sets a new password", async ({
  company,
  desk,
  signedIn,
}) => {
  const account = await company.account();
  const phone = await signedIn(account);
  await phone.apply("Test Applicant");
  await phone.sees("Awaiting approval");
  await desk.page.reload();
  await desk.tab("Partners, 1 new");
  await desk.choose("Pending");
  await desk.sees("Test Applicant");
  await desk.tap(/Test Applicant/);
  await desk.sees("Notices shown");
  await expect(desk.button("ID photo").locator("img")).toHaveJSProperty("naturalWidth", 64);
  await desk.tap("Reject");
  await desk.fill({ Reason: "The ID is unreadable" });
  await desk.sees("The applicant reads this reason");
  await desk.tap("Close");
  await confirm(desk, "Keep editing");
  await desk.tap("Reject");
  await desk.sees("is rejected");

  const issued = desk.page.waitForResponse(/reset-code$/);
  await desk.tap("Password reset code");
  await confirm(desk, "Issue code");
  const { code } = await (await issued).json();
  await desk.sees(code);
  await phone.page.reload();
  await phone.sees("You were signed out");
  const page = await phone.openSignIn();
  await page.getByText("Forgot your password?").click();
  await page.getByLabel("Phone number").fill(account.phone);
  await page.getByLabel("Reset code").fill(code.toLowerCase());
  await page.getByLabel("New password").fill("another password");
  await page.getByRole("button", { name: "Save and sign in" }).click();
  await phone.sees("Reason: The ID is unreadable");
});

test("staff handle a reported issue and a deletion request", async ({ company, desk }) => {
  const partner = await company.partner({ at: HOME });
  await (await company.job(partner)).send({ type: "report", reason: "Entry refused" });
  await desk.page.goto(`${company.url}/app/partner?partnerId=${partner.id}`);
  await desk.tap("Record a deletion request");
  await confirm(desk, "Record a deletion request");
  await desk.sees("Still waits for");
  await desk.page.goto(company.url);
  await desk.tab("More");
  await desk.tap(/^Staff notices/);
  await desk.sees("Entry refused");
  for (const left of [1, 0]) {
    await desk.tap("Mark handled");
    await expect(desk.button("Mark handled")).toHaveCount(left);
  }
});
