import { HOME, shifted } from "./testing/company";
import { expect, pingsOf, statusOf, test } from "./testing/fixtures";

test("location is explained in our words before the browser asks", async ({
  company,
  signedIn,
}) => {
  const phone = await signedIn(await company.partner(), { permissions: undefined });
  await phone.duty.click();
  await phone.sees("your location is sent every 60 seconds");
  await phone.context.grantPermissions(["geolocation"]);
  await phone.tap("Continue");
  await expect(phone.duty).toBeChecked();
  await phone.tap("Profile");
  await phone.sees("Because you are on duty.");
  await phone.sees(/Last shared Wed, 10 Mar, 6:0\d\sam/);
});

test("duty ends by itself after 12 hours, and the partner is told", async ({
  company,
  signedIn,
}) => {
  const phone = await signedIn(await company.partner({ at: HOME }));
  await expect(phone.duty).toBeChecked();
  await phone.pass(12 * 60 + 1);
  await phone.sees("Your duty ended by itself after 12 hours.");
  await expect(phone.duty).not.toBeChecked();
  await phone.tap("Profile");
  await phone.tap("Duty hours");
  await phone.sees("12 h 0 min");
});

test("standing still on duty pings each minute, and again after a restart", async ({
  company,
  signedIn,
}) => {
  const partner = await company.partner();
  const phone = await signedIn(partner);
  const count = async () => (await pingsOf(company, partner)).length;
  await phone.goOnDuty();
  for (let minute = 1; minute <= 30; minute++) {
    await expect.poll(count).toBeGreaterThanOrEqual(minute);
    await phone.pass(1);
  }
  await phone.page.reload();
  await expect(phone.duty).toBeChecked();
  const before = await count();
  expect(before).toBeLessThanOrEqual(33);
  await phone.pass(1);
  await expect.poll(count).toBeGreaterThan(before);
});

test("going off duty offline stops location at once, and no ping is dated after it", async ({
  company,
  signedIn,
}) => {
  const partner = await company.partner();
  const phone = await signedIn(partner);
  await phone.goOnDuty();
  await expect.poll(() => pingsOf(company, partner)).toHaveLength(1);
  await phone.loseSignal();
  await phone.pass(1);
  await phone.goOffDuty();
  await phone.tap("Profile");
  await phone.sees("Location is not being shared");
  await phone.pass(5);

  await phone.regainSignal();
  await expect.poll(() => partner.ok("GET /me")).toMatchObject({ onDuty: false });
  const [{ endAt }] = await partner.all("/duty-sessions");
  expect((await pingsOf(company, partner)).filter(({ at }) => at > endAt)).toEqual([]);
  expect(company.clock.now() - Date.parse(endAt)).toBeGreaterThan(4 * 60_000);
});

test("a position that never comes leads to a confirmation, and a no_fix flag", async ({
  atJob,
}) => {
  const hang = ({ context }) =>
    context.addInitScript(() => (navigator.geolocation.watchPosition = () => 1));
  const { phone, job } = await atJob({ prepare: hang });
  await phone.tap("Mark arrived");
  await phone.context.clock.runFor(8000);
  await phone.sees("No GPS.");
  await phone.sees("Walk up the ramp once");
  await phone.tap("Close");

  // The wait has just failed, so the answer comes with the clock stopped, and with no advice again.
  await phone.button("Mark arrived").click({ trial: true });
  await phone.context.clock.pauseAt((await phone.page.evaluate(() => Date.now())) + 1000);
  await phone.tap("Mark arrived");
  await phone.sees("No GPS.");
  await phone.lacks("ramp");
  await phone.context.clock.resume();
  await phone.tap("Mark arrived anyway");
  await expect
    .poll(job.read)
    .toMatchObject({ flagDetails: [{ name: "arrival_far", reason: "no_fix" }] });
});

test("with location denied, Mark arrived names that cause and no basement", async ({ atJob }) => {
  const { phone } = await atJob({ permissions: ["camera"] });
  await phone.tap("Mark arrived");
  await phone.sees("This app is not allowed to use location.");
  await phone.sees("address bar");
  await phone.lacks(/basement|No GPS/);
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

test("off duty, location goes on for an active job until it is reported undoable", async ({
  company,
  atJob,
}) => {
  const { phone, job } = await atJob();
  await phone.tap("Mark arrived");
  await phone.tap("Close");
  await phone.tap("Back");
  await phone.goOffDuty();
  await phone.sees("Location is shared until this job is finished");

  await phone.tap("Continue job");
  await phone.tap("Report issue");
  await phone.choose("Car not there");
  await phone.tap("Send report");
  await phone.tap("Profile");
  await phone.sees("Location is not being shared");
  const staff = await company.staff();
  await expect.poll(() => staff.all("/staff/notices")).toMatchObject([{ preset: "car_missing" }]);
  expect(await statusOf(job)).toBe("arrived");
});
