import { expect, statusOf, test } from "./testing/fixtures";

test.use({
  serverOptions: {
    operator: { name: "Test Car Care", contact: "help@example.com", pingRetentionDays: 90 },
  },
});

test("both notices open with no signal, with the operator's own figures, in both languages", async ({
  company,
  signedIn,
}) => {
  const phone = await signedIn(await company.partner());
  await phone.sees("No jobs today");
  await phone.loseSignal();
  await phone.page.reload();
  await phone.tap("Profile");
  await phone.tap(/independent service provider, not an employee/);
  await phone.sees("You are not an employee of Test Car Care.");
  await phone.sees("more than 200 m from the car");
  await phone.tap("Back");
  await phone.tap(/never sold and never used for advertising/);
  await phone.tap("Location");
  await phone.sees("90 days.");

  await phone.tap("Back");
  await phone.choose("हिन्दी");
  await phone.page.reload();
  await phone.tap(/कभी बेचा नहीं जाता/);
  await phone.sees("help@example.com");
});

test("the notices come before the ID photo, and stay in reach while waiting", async ({
  company,
  signedIn,
}) => {
  const phone = await signedIn(await company.account());
  const top = async (name) => (await phone.button(name).boundingBox()).y;
  expect(await top(/never sold/)).toBeLessThan(await top("Choose photo"));
  await phone.apply("Test Applicant");
  await phone.tap("Edit application");
  await phone.fill({ "Full name": "Test Renamed" });
  await phone.tap("Send application");
  await phone.sees("Awaiting approval");
  await phone.tap(/not an employee/);
  await phone.sees("Cleaning only");
  expect(await (await company.staff()).all("/staff/partners")).toMatchObject([
    { fullName: "Test Renamed" },
  ]);
});

test("a suspended partner sees why, keeps unsent work, and sends it once reinstated", async ({
  company,
  atJob,
  signedIn,
}) => {
  const { phone, job } = await atJob();
  await phone.loseSignal();
  await phone.arriveAndStart();
  const desk = await signedIn(await company.staff());
  await desk.tab("Partners");
  await desk.tap(/Test Partner/);
  await desk.tap("Suspend");
  await desk.sees("Last heard from");
  await desk.fill({ Reason: "Two complaints" });
  await desk.tap("Suspend");
  await desk.sees("is suspended");

  await phone.regainSignal();
  await phone.sees("Reason: Two complaints");
  await phone.sees("contact help@example.com");
  await phone.sees("₹0.00");
  await phone.sees("Not sent yet: 2 photos, 2 steps");

  await desk.tap("Reinstate");
  await desk.sees("is approved");
  await phone.pass(1);
  await phone.sees("Ended when you were suspended");
  await expect.poll(async () => (await job.read()).photos).toHaveLength(2);
  expect(await statusOf(job)).toBe("cancelled");
});

test("a deletion goes from the request to done, and the phone erases its copy", async ({
  company,
  atJob,
  signedIn,
}) => {
  const { phone, job } = await atJob();
  await phone.tap("Back");
  await phone.tap("Profile");
  await phone.tap("Request data deletion");
  await phone.sees("Delete your data");
  await phone.tap("Request data deletion");
  await phone.tap("Send request");
  await phone.sees("Request received");
  await phone.sees("Unfinished jobs");

  const staff = await company.staff();
  await staff.ok(`POST /staff/bookings/${job.id}/reassign`, { partnerId: null });
  const desk = await signedIn(staff);
  await desk.tab("More");
  await desk.tap(/^Deletion requests/);
  await desk.tap("Mark done");
  await desk.tap("Delete for good");
  await desk.sees(/^Done$/);

  await phone.pass(1);
  await phone.sees("Your data has been deleted");
  await expect(phone.button("Sign in")).toBeEnabled();
  await phone.page.reload();
  const kept = await phone.page.evaluate(async () => {
    const pool = await (await navigator.storage.getDirectory()).getDirectoryHandle("expo-sqlite");
    const files = await Array.fromAsync(pool.values(), async (file) =>
      (await file.getFile()).text(),
    );
    return files.join() + JSON.stringify(localStorage);
  });
  expect(kept).not.toMatch(/Test Partner|KA01AB1234|12 Test Street/);
});

test("a rejected applicant sees the reason, and can still ask for deletion", async ({
  company,
  signedIn,
}) => {
  const phone = await signedIn(
    await company.account({ status: "rejected", rejectReason: "The ID is unreadable" }),
  );
  await phone.sees("Reason: The ID is unreadable");
  await phone.tap("Request data deletion");
  await phone.sees("Delete your data");
  await phone.tap("Request data deletion");
  await phone.tap("Send request");
  await phone.sees("Request received");
  await phone.tap("Back");
  await phone.tap("Sign out");
  await expect(phone.button("Sign in")).toBeVisible();
});

test("the language follows the phone, and the sign-in page follows the app", async ({
  company,
  openPhone,
}) => {
  const phone = await openPhone(company, { locale: "hi-IN" });
  const page = await phone.openSignIn("साइन इन करें");
  await expect(page.locator("html")).toHaveAttribute("lang", "hi");
  await page.close();
  await expect(phone.button("साइन इन करें")).toBeEnabled();
  await phone.choose("English");
  await expect((await phone.openSignIn()).getByLabel("Phone number")).toBeVisible();
});

test("an app killed while the ID photo is picked has the form's text back", async ({
  company,
  signedIn,
}) => {
  const phone = await signedIn(await company.account());
  await phone.fill({ "Full name": "Test Applicant", City: "Pune" });
  await Promise.all([phone.page.waitForEvent("filechooser"), phone.tap("Choose photo")]);
  await phone.page.reload();
  await expect(phone.role("textbox", "Full name")).toHaveValue("Test Applicant");
  await expect(phone.role("textbox", "City")).toHaveValue("Pune");
});
