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

test("an application is sent back, and Reject from before a colleague approved is refused", async ({
  company,
  desk,
  signedIn,
}) => {
  await company.partner();
  const account = await company.account();
  const staff = await company.staff();
  const read = () => staff.ok(`GET /staff/partners/${account.id}`);
  const phone = await signedIn(account);
  await phone.fill({ "Full name": "Test Applicant", City: "Bengluru" });
  await phone.addIdPhoto();
  await phone.tap("Send application");
  await phone.tap("Edit application");
  const { idPhotoUrl } = await read();
  await phone.addIdPhoto();
  await phone.tap("Close");
  await confirm(phone, "Discard");

  await desk.page.goto(`${company.url}/app/partner?partnerId=${account.id}`);
  await desk.sees("Bengluru would be a new city");
  await desk.tap("Send back");
  await desk.fill({ Reason: "Pick your city" });
  await desk.tap("Send back");
  await desk.sees("Sent back to be corrected");
  await phone.pass(1);
  await phone.sees("Pick your city");
  await phone.choose("Bengaluru");
  await phone.tap("Send application");
  await phone.sees("Awaiting approval");
  expect(await read()).toMatchObject({ city: "Bengaluru", idPhotoUrl });

  await desk.page.reload();
  await desk.tap("Reject");
  await desk.fill({ Reason: "No room" });
  await staff.ok(`POST /staff/partners/${account.id}/status`, { status: "approved" });
  await desk.tap("Reject");
  await desk.sees("This has changed since you opened it");
  expect((await read()).status).toBe("approved");
});

test("staff are not called providers, and add and remove a colleague", async ({
  company,
  desk,
  openPhone,
}) => {
  await desk.tab("More");
  await desk.tap("Profile");
  await desk.sees("never sold");
  await desk.lacks("not an employee");
  await desk.tap("Back");
  await desk.tap(/^Staff accounts/);
  await desk.tap("Add staff");
  await desk.fill({ Name: "Meera Nair", Phone: "98765 43210" });
  await desk.tap("Add staff");
  const code = await desk.text(/^\d{8}$/).innerText();
  await confirm(desk, "Close");

  const meera = await openPhone(company);
  const page = await meera.openSignIn();
  await page.getByLabel("Phone number").fill("98765 43210");
  await page.getByText("Forgot your password?").click();
  const password = page.getByLabel("New password");
  await page.getByLabel("Reset code").fill("1");
  await password.fill("my own password");
  await page.getByRole("button", { name: "Save and sign in" }).click();
  await page.getByText("This code is wrong").waitFor();
  await page.getByLabel("Show password").check();
  await expect(password).toHaveAttribute("type", "text");
  await expect(password).toHaveValue("my own password");
  await page.getByLabel("Reset code").fill(code);
  await page.getByRole("button", { name: "Save and sign in" }).click();
  await meera.tab("More");

  await desk.tap("Remove: Meera Nair");
  await confirm(desk, "Remove");
  await desk.sees("Meera Nair is removed");
  await meera.page.reload();
  await meera.sees("You were signed out");
  await desk.choose("Former");
  await desk.tap("Open: Meera Nair");
  await expect(desk.role("button", "Edit details")).toBeVisible();
  await desk.lacks("Reinstate");
});
