import { HOME, shifted } from "./testing/company";
import { expect, statusOf, test } from "./testing/fixtures";

test("from Today to a completed job is 9 taps and the checklist, with no other host called", async ({
  company,
  signedIn,
}) => {
  const partner = await company.partner({ at: HOME });
  const job = await company.job(partner);
  const origins = new Set();
  const watch = ({ context }) =>
    context.on("request", (request) => origins.add(new URL(request.url()).origin));
  const phone = await signedIn(partner, { prepare: watch });
  await phone.page.evaluate(() => {
    window.taps = 0;
    const count = ({ target }) => (window.taps += target.closest("[role=checkbox]") ? 0 : 1);
    document.addEventListener("click", count, true);
  });

  await phone.tap("Open job");
  await phone.arriveAndStart();
  await expect.poll(() => statusOf(job)).toBe("in_progress");
  await phone.pass(11);
  await phone.finish();
  await phone.sees("added to your wallet");

  expect(await phone.page.evaluate(() => window.taps)).toBe(9);
  expect([...origins].filter((origin) => origin !== "null")).toEqual([company.url]);
});

test("a blocked Complete names the missing photo and the unticked items", async ({ atJob }) => {
  const { phone } = await atJob();
  await phone.arriveAndStart();
  await phone.role("checkbox", "Wipe the wheels").click();
  await phone.tap("Take after photos");
  await phone.sees("Same angle");
  await phone.shoot(1);
  await phone.tap("Complete");
  await phone.sees("Complete needs 2 photos. Take 1 more.");
  await phone.sees("Still to tick: Dust and wipe the body, Clean the glass and mirrors");
  await phone.tap("Open checklist");
  await expect(phone.role("checkbox", "Wipe the wheels")).toBeChecked();
});

test("a blurred photo is removed and taken again, a note is kept, and so is the torch", async ({
  atJob,
}) => {
  const { phone, job } = await atJob();
  await phone.tap("Mark arrived");
  await phone.role("switch", "Torch").click();
  await phone.shoot(1, 2);
  await expect(phone.button("Before photo 2, Sent")).toBeVisible();
  const [blurred, sharp] = (await job.read()).photos;
  await phone.tap(/^Before photo 1/);
  await phone.tap("Remove photo");
  await phone.sees("1 of 2");
  await phone.tap("Add note");
  await phone.fill({ "Status note": "Scratch on the left door" });
  await phone.tap("Save note");
  await phone.shoot(2);

  await expect.poll(job.read).toMatchObject({
    photos: [{ id: sharp.id }, { id: expect.not.stringMatching(blurred.id) }],
    statusUpdates: [{ text: "Scratch on the left door" }],
  });
  await phone.page.reload();
  await expect(phone.role("switch", "Torch")).toBeChecked();
});

test("completing early is warned of, and the partner can keep working", async ({ atJob }) => {
  const { phone, job } = await atJob();
  await phone.arriveAndStart();
  await phone.finish();
  await phone.sees("The minimum is 10 min.");
  await phone.tap("Keep working");
  await expect.poll(job.read).toMatchObject({ status: "in_progress", photos: { length: 4 } });
  await phone.pass(10);
  await phone.tap("Complete");
  await phone.sees("added to your wallet");
});

test("a partner who was too far can walk to the car and try again, with no flag", async ({
  atJob,
}) => {
  const { phone, job } = await atJob({ at: shifted(HOME, 900, 0) });
  await phone.tap("Mark arrived");
  await phone.sees("Pay will be held");
  await phone.moveTo(HOME);
  await phone.tap("Try again");
  await expect.poll(job.read).toMatchObject({ status: "arrived", flags: [] });
});

test("arriving a day early needs a confirmation that names the date", async ({
  company,
  signedIn,
}) => {
  const partner = await company.partner({ at: HOME });
  const job = await company.job(partner, { date: "2027-03-11" });
  const phone = await signedIn(partner);
  await phone.sees("No jobs today");
  await phone.tap(/^Tomorrow/);
  await phone.tap("Mark arrived");
  await phone.sees("This job is for Thu, 11 Mar");
  await phone.tap("Mark arrived anyway");
  await expect.poll(() => statusOf(job)).toBe("arrived");
});

test("a cancellation with a one-tap reason is queued offline, and reopens the booking", async ({
  company,
  atJob,
}) => {
  const { phone, job } = await atJob();
  await phone.loseSignal();
  await phone.tap("Cancel / Report issue");
  await phone.choose("Cancel job");
  await phone.tap("Cancel this job");
  await phone.sees("This is needed.");
  await phone.choose("Not well");
  await phone.tap("Cancel this job");
  await phone.sees("Not sent yet: 1 step");
  await phone.regainSignal();
  await phone.sees("No jobs today");
  const booking = await (await company.staff()).ok(`GET /staff/bookings/${job.id}`);
  expect(booking).toMatchObject({ status: "open", assignments: [{ cancelReason: "Not well" }] });
});

test("off duty, location goes on for an active job until it is reported undoable", async ({
  company,
  atJob,
}) => {
  const { phone, job } = await atJob();
  await phone.tap("Mark arrived");
  await phone.tap("Close");
  await phone.tap("Back");
  await phone.duty.click();
  await phone.sees("Location is shared until this job is finished");

  await phone.tap("Continue job");
  await phone.tap("Report issue");
  await phone.choose("Car not there");
  await phone.tap("Send report");
  await phone.tap("Back");
  await phone.tap("Profile");
  await phone.sees("Location is not being shared");
  const staff = await company.staff();
  await expect.poll(() => staff.all("/staff/notices")).toMatchObject([{ text: "Car not there" }]);
  expect(await statusOf(job)).toBe("arrived");
});

test("a denied camera is explained, and the job cannot start", async ({ atJob }) => {
  const { phone } = await atJob({ permissions: ["geolocation"] });
  await phone.tap("Mark arrived");
  await phone.sees("a job cannot start without them");
  await phone.tap("Start");
  await phone.sees("Start needs 2 photos");
});

test("Navigate gives an estimate and the best order, and keeps the address offline", async ({
  company,
  signedIn,
}) => {
  const partner = await company.partner({ at: HOME });
  const slot = (slotStart, slotEnd) => ({ slotStart, slotEnd });
  await company.job(partner, {
    plate: "KA01BB2222",
    ...shifted(HOME, 500, 0),
    ...slot("08:00", "09:00"),
  });
  await company.job(partner, {
    plate: "KA01AA1111",
    ...shifted(HOME, 0, 2000),
    ...slot("06:00", "07:00"),
  });
  const phone = await signedIn(partner);
  await phone.tap("Open job");
  await phone.tap("Navigate");
  await phone.sees("About 11 min (estimate)");
  await phone.sees("1. KA 01 AA 1111");
  await phone.sees("2. KA 01 BB 2222");

  await phone.loseSignal();
  await phone.page.reload();
  await phone.sees("No estimate without a signal");
  await phone.sees("12 Test Street");
  await expect(phone.button("Open in external maps")).toBeVisible();
});
