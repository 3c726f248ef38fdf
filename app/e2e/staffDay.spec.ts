import { HOME, source } from "./testing/company";
import { test } from "./testing/desk";
import { expect } from "./testing/fixtures";

const { sampleCompany } = source("server/testing/sampleCompany.ts");
const LAPTOP = { width: 1366, height: 768 };
const HOUR_MS = 60 * 60_000;

test("on a laptop, 40 partners fit two screens, and a sick one's 15 cars move in 4 actions", async ({
  company,
  signedIn,
}) => {
  test.slow();
  company.clock.skip(-2 * HOUR_MS);
  const { staff, partners } = await sampleCompany(company, { interiors: false });
  const [sick, cover] = partners;
  company.clock.skip(HOUR_MS);
  await cover.ok("POST /duty", { onDuty: true });
  await company.ping(cover, cover.site);
  company.clock.skip(2 * HOUR_MS);

  const desk = await signedIn(staff, { viewport: LAPTOP });
  await desk.sees("0 of 600 cars done");
  const rows = desk.button(/\(sample\).* of 15/);
  await expect(rows).toHaveCount(40);
  const screens = await rows.first().evaluate((row) => {
    const list = row.parentElement.closest('[tabindex="0"]');
    return list.scrollHeight / list.clientHeight;
  });
  expect(screens).toBeLessThanOrEqual(2);
  const rowOf = ({ fullName }) => rows.filter({ hasText: fullName });
  await expect(rowOf(cover)).toContainText("No signal since the gate at 5:00 am");
  await expect(rowOf(sick)).toContainText("Never came on duty");

  await rowOf(sick).click();
  await desk.tap("Move cars");
  await desk.text(cover.fullName).click();
  await desk.sees("8:00 – 8:12 am (was 5:00 – 5:12 am)");
  await desk.sees("10 cars would be done after the customer's time");
  await expect(desk.role("checkbox", /Customer expects it by 9:00 am/)).toHaveCount(10);
  await desk.tap("Move 15 cars");
  await desk.sees("This partner has no cars on this day");
  expect(await staff.ok(`GET /staff/day?partnerId=${cover.id}`)).toMatchObject({
    items: [{ total: 30 }],
  });
});

test("staff hand out an unassigned car, and close a missing and an undone one together", async ({
  company,
  signedIn,
}) => {
  const staff = await company.staff();
  const partner = await company.partner({ at: HOME });
  const missing = await company.job(partner);
  const undone = await company.job(partner);
  await company.booking({ slotStart: "11:00", slotEnd: "11:15" });
  company.clock.skip(2 * HOUR_MS);
  await missing.send({ type: "report", preset: "car_missing", cannotDo: true });

  const desk = await signedIn(staff);
  await desk.tap("1 unassigned");
  await desk.tap(/12 Test Street.*1 car/);
  await desk.tap(/^Test Partner.*On duty/);
  await desk.tap("Move 1 car");
  await desk.sees("Every car has a partner");
  await desk.tap("Back");
  await desk.tap("Close the day");
  // Its partner is still on duty, so the undone car is left for staff to tick.
  await desk.sees("Close 1 car");
  await desk.role("checkbox", /Accepted$/).click();
  await desk.tap("Close 2 cars");
  await desk.sees("0 of 1 car done");
  expect([await missing.read(), await undone.read()]).toMatchObject([
    { cancelReason: "Car not there" },
    { cancelReason: "Not done in time" },
  ]);
});
