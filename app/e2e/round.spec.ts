import { HOME, shifted } from "./testing/company";
import { balanceOf, expect, test } from "./testing/fixtures";
import { countTaps, GATE, giveRound } from "./testing/round";

/** Waits for the fix at the gate, then goes down the ramp. */
async function goUnderground(phone) {
  await phone.pass(1);
  await phone.tap("Navigate");
  await phone.sees("in a straight line");
  await phone.tap("Back");
  await phone.loseGps();
  await phone.loseSignal();
  await phone.pass(3);
  await phone.sees(/Seen at the gate, 6:0\d\sam/);
}

test("twenty cars in a basement, with a restart and a missing car, are paid at the gate", async ({
  company,
  signedIn,
}) => {
  test.slow();
  const partner = await company.partner({ at: GATE });
  const jobs = await giveRound(company, partner, 20);
  const phone = await signedIn(partner, { at: GATE, prepare: countTaps });
  await phone.sees("0 of 20 · ₹0.00");
  await phone.openNextJob();
  await goUnderground(phone);

  const taps = [];
  for (let car = 1; car <= 20; car++) {
    await phone.sees(new RegExp(`^B2-${car}$`));
    // The tap that opened this car's page counts too.
    phone.taps = 1;
    if (car === 12) {
      phone.taps = 0;
      await phone.tap("Car not there");
      await phone.tap("Take photo");
      await phone.tap("Report: car not there");
      await phone.sees(/^B2-13$/);
      expect(phone.taps).toBe(3);
      continue;
    }
    await phone.arriveAndStart();
    await phone.pass(10);
    if (car === 7) await phone.page.goto(`${company.url}/app/`);
    await phone.finish();
    await phone.sees("₹18.00 is paid once the phone is back at the gate");
    taps.push(phone.taps);
    if (car === 1) {
      await phone.tap("Photos and steps");
      await expect(phone.button(/photo \d$/)).toHaveCount(4);
    }
    if (car < 20) await phone.tap(/^Next car/);
    if (car !== 7) continue;

    await phone.tap("Back");
    await phone.sees("7 of 20 · ₹126.00");
    await expect(phone.button(/^Next job: B2-8 /)).toBeInViewport({ ratio: 1 });
    await expect(phone.button(/^B2-13 /)).toBeInViewport({ ratio: 0.99 });
    await phone.openNextJob();
  }
  expect(taps).toEqual(Array(19).fill(8));

  await phone.sees("Stop at the gate");
  await phone.moveTo(GATE);
  await phone.pass(1);
  await phone.sees("19 cars confirmed, ₹342.00");
  await phone.tap("Back to Today");
  await phone.regainSignal();
  await expect.poll(() => balanceOf(partner), { timeout: 120_000 }).toBe(19 * 18_00);
  expect(await partner.all("/wallet/entries")).toHaveLength(19);
  expect(await (await company.staff()).all("/staff/flags")).toEqual([]);
  await expect.poll(jobs[11].read).toMatchObject({
    status: "accepted",
    photos: [{ phase: "report" }],
    reports: [{ preset: "car_missing" }],
  });
});

test("one wrong Wi-Fi fix between cars, and a signal hours after the gate, flag nothing", async ({
  company,
  signedIn,
}) => {
  const partner = await company.partner({ at: GATE });
  await giveRound(company, partner, 2);
  const phone = await signedIn(partner, { at: GATE });
  await phone.openNextJob();
  await goUnderground(phone);
  async function clean() {
    await phone.arriveAndStart();
    await phone.pass(10);
    await phone.finish();
  }

  await clean();
  await phone.tap(/^Next car/);
  await phone.moveTo(shifted(GATE, 900, 0));
  await phone.tap("Navigate");
  await phone.sees("900 m in a straight line");
  await phone.loseGps();
  await phone.tap("Back");
  await phone.pass(0.5);
  await clean();

  await phone.moveTo(GATE);
  await phone.pass(1);
  await phone.sees("2 cars confirmed, ₹36.00");
  await phone.moveTo(HOME);
  await phone.pass(7 * 60);
  await phone.regainSignal();
  await expect.poll(() => balanceOf(partner)).toBe(36_00);
});

test("dates after tomorrow are one line until it is tapped, and a missed slot is marked", async ({
  company,
  signedIn,
}) => {
  const partner = await company.partner({ at: HOME });
  await company.job(partner, { slotStart: "05:00", slotEnd: "05:30" });
  await giveRound(company, partner, 3, { date: "2027-03-11" });
  const staff = await company.staff();
  for (const date of ["2027-03-12", "2027-03-15"]) {
    const { id } = await company.booking({ date, plate: "KA01ZZ7777" });
    await staff.ok(`POST /staff/bookings/${id}/reassign`, { partnerId: partner.id });
  }
  const phone = await signedIn(partner, { viewport: { width: 360, height: 1400 } });
  await phone.sees(/^Late$/);
  await phone.sees("0 of 3");
  await phone.lacks("KA 01 ZZ 7777");
  await phone.tap(/^Later 2 jobs, until Mon, 15 Mar/);
  await expect(phone.text("KA 01 ZZ 7777")).toHaveCount(2);
});
