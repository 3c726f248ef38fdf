import { HOME, shifted } from "./testing/company";
import { confirm, DESK } from "./testing/desk";
import { balanceOf, expect, test } from "./testing/fixtures";

const PLATES = [1, 2, 3, 4, 5, 6, 7, 8].map((car) => `KA01AB100${car}`);
const painted = (plate) => new RegExp(`KA 01 AB ${plate.slice(-4)}`);

test.use({
  serverOptions: async ({ browserName }, use, info) =>
    use({ dataDir: info.outputPath(browserName) }),
});

test("a morning of eight cars, half of them offline, is settled and paid out", async ({
  company,
  signedIn,
}) => {
  test.slow();
  const [partner, other] = [
    await company.partner(),
    await company.partner({ fullName: "Other Partner" }),
  ];
  const bookings = [];
  for (const plate of PLATES)
    bookings.push(await company.booking({ plate, payoutAmountPaise: 120_00 }));
  const phone = await signedIn(partner);
  const desk = await signedIn(await company.staff(), { viewport: DESK });

  await phone.goOnDuty();
  await phone.tab("Offers");
  await phone.tap("Accept 8 cars");
  await phone.sees("No offers right now");
  await phone.tab("Today");
  await phone.openNextJob();

  async function clean(meanwhile) {
    await phone.arriveAndStart();
    await meanwhile?.();
    await phone.pass(12);
    await phone.finish();
  }
  const leave = () => phone.tap(/^(Next car|Back to Today)/);

  await clean().then(leave);
  await clean().then(leave);

  // The third car is missing.
  await phone.tap("Cancel / Report issue");
  await phone.choose("Car not there");
  await phone.tap("Send report");

  // The fourth is finished far from its pin.
  await clean(() => phone.moveTo(shifted(HOME, 400, 0)));
  await phone.tap("Complete anyway");
  await leave();
  await phone.moveTo(HOME);

  await phone.loseSignal();
  await clean(() => phone.page.goto(`${company.url}/app/`)).then(leave);

  // Staff give the sixth to someone else while it is being cleaned.
  await desk.page.goto(`${company.url}/app/booking?bookingId=${bookings[5].id}`);
  await desk.tap("Reassign");
  await desk.tap(/Other Partner/);
  await confirm(desk, "Reassign");
  await clean().then(leave);

  await clean().then(leave);
  await phone.tap("Mark arrived");
  await phone.shoot(1);
  await phone.tap(/^Before photo 1/);
  await phone.tap("Remove photo");
  await phone.shoot(1, 2);
  await phone.tap("Start");
  await expect(phone.button("Take after photos")).toBeVisible();
  await phone.pass(12);
  await phone.finish();
  await leave();
  await phone.sees("Not sent yet: 16 photos");

  await phone.regainSignal();
  await phone.lacks("Not sent yet");
  // The sixth car's late work waits for staff, and spares the other partner the trip.
  expect(await balanceOf(partner)).toBe(5 * 120_00);
  await phone.sees("7 of 8 · ₹840.00");
  expect(await other.all("/jobs")).toMatchObject([
    { plate: PLATES[5], endedReason: "already_done", photos: [] },
  ]);

  await desk.page.goto(company.url);
  await desk.tab("Flags");
  for (const [car, why] of [
    [3, "from the car"],
    [5, "Late work"],
  ]) {
    const card = desk.role("article", painted(PLATES[car]));
    await expect(card).toContainText(why);
    await card.getByRole("button", { name: "Clear" }).click();
    await confirm(desk, "Clear");
    await expect(card).toBeHidden();
  }
  await desk.sees("Nothing to review");
  await desk.tab("More");
  await desk.tap(/^Staff notices/);
  await desk.sees("Car not there");
  await desk.tap("Back");
  await desk.tap(/^Payouts/);
  await desk.tap("Create payout: Test Partner");
  await desk.tap("Whole balance");
  await desk.tap("Create payout");
  await desk.sees("Payout of ₹840.00 created");

  await phone.pass(1);
  await phone.tab("Earnings");
  await phone.sees("−₹840.00");
  await phone.lacks("Under review");
  expect(await balanceOf(partner)).toBe(0);
});
