import { HOME, shifted } from "./testing/company";
import { expect, test } from "./testing/fixtures";
import { giveRound } from "./testing/round";

const slot = (slotStart, slotEnd) => ({ slotStart, slotEnd });
const pinsOf = (phone) => phone.role("img", /^Map with/).locator("g text");

test("Navigate has one stop a place, led by Today's next job, and drops a missing car offline", async ({
  company,
  signedIn,
}) => {
  const partner = await company.partner({ at: HOME });
  const car = (plate, ...more) => company.job(partner, Object.assign({ plate }, ...more));
  await car("KA01CC3333", shifted(HOME, -3000, 0), slot("05:00", "05:30"));
  await car("KA01AA1111", shifted(HOME, 0, 2000), slot("06:00", "06:20"));
  await giveRound(company, partner, 4, { fromMinute: 30 });
  const phone = await signedIn(partner);
  await phone.openNextJob();
  await phone.sees("KA 01 AA 1111");
  await phone.tap("Navigate");
  await phone.sees("About 11 min (estimate)");
  for (const stop of ["1. KA 01 AA 1111", "2. 4 cars", "3. KA 01 CC 3333"]) await phone.sees(stop);
  await expect(pinsOf(phone)).toHaveText(["1", "2", "3"]);

  await phone.loseSignal();
  await phone.tap("Back");
  await phone.tap("Car not there");
  await phone.tap("Report: car not there");
  await phone.sees(/^B2-1$/);
  await phone.tap("Navigate");
  await phone.sees("1. 4 cars");
  await phone.sees("About 6 min (estimate)");
  await phone.sees("Test Lakeside");
  await expect(phone.button("Open in external maps")).toBeVisible();
});

test("Navigate uses no old position, sends none off duty, and leaves a cancelled job", async ({
  company,
  signedIn,
}) => {
  const partner = await company.partner({ at: HOME });
  const job = await company.job(partner, { ...shifted(HOME, 300, 0), ...slot("09:00", "09:30") });
  const phone = await signedIn(partner);
  await phone.openNextJob();
  await phone.tap("Navigate");
  await phone.sees("About 4 min (estimate)");
  await phone.loseGps();
  await phone.pass(60);
  await phone.sees("Finding your position");
  await phone.lacks("straight line");
  await phone.moveTo(HOME);
  await phone.pass(1);
  await phone.sees("300 m in a straight line");

  await phone.tap("Back");
  await phone.tap("Back");
  await phone.goOffDuty();
  const asked = [];
  phone.page.on("request", (request) => request.url().includes("lat=") && asked.push(request));
  await phone.openNextJob();
  await phone.tap("Navigate");
  await phone.sees("Go on duty to see how far it is");

  await (await company.staff()).ok(`POST /staff/bookings/${job.id}/cancel`, { reason: "Away" });
  await phone.pass(1);
  await phone.sees("Staff cancelled this job");
  expect(asked).toEqual([]);
});
