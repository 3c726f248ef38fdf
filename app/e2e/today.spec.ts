import { HOME, shifted, source } from "./testing/company";
import { expect, test } from "./testing/fixtures";
import { LONG } from "./testing/looks";
import { GATE, giveRound } from "./testing/round";
import { withSafeAreas } from "./testing/safeAreas";

const { STARTER_PACKAGES } = source("core/starterPackages.ts");

async function setTextSize({ context, page }, percent) {
  const browser = await context.newCDPSession(page);
  await browser.send("Page.setFontSizes", { fontSizes: { standard: (16 * percent) / 100 } });
}

test("the next car stays in sight under a gate card, also at 200% text", async ({
  company,
  signedIn,
}) => {
  const partner = await company.partner({ at: GATE });
  await giveRound(company, partner, 1);
  await giveRound(company, partner, 3, { fromMinute: 60, ...shifted(GATE, 900, 0) });
  const phone = await signedIn(partner, { at: GATE, prepare: withSafeAreas });
  await phone.openNextJob();
  await phone.tap("Navigate");
  await phone.sees("in a straight line");
  await phone.tap("Back");
  await phone.pass(1);
  await phone.loseGps();
  await phone.loseSignal();
  await phone.pass(3);
  await phone.sees("Seen at the gate");
  await phone.arriveAndStart();
  await phone.pass(10);
  await phone.finish();
  await phone.sees("Job done");
  await phone.tap("Back");

  const pinned = phone.button("Next car: B2-1 · 4161");
  await phone.sees("Stop at the gate");
  await expect(phone.button(/^Next job: B2-1 /)).toBeInViewport({ ratio: 0.99 });
  await expect(pinned).toBeHidden();

  await setTextSize(phone, 200);
  await expect(pinned).toBeInViewport({ ratio: 1 });
  await expect(phone.text("Stop at the gate")).toBeInViewport({ ratio: 1 });

  await phone.moveTo(GATE);
  await phone.pass(1);
  await phone.sees("1 car confirmed");
  await expect(pinned).toBeInViewport({ ratio: 1 });
  await pinned.click();
  await phone.sees("KA 01 MW 4161");
  await expect(phone.button("Mark arrived")).toBeInViewport({ ratio: 1 });
});

test("a lone job with a long address can be opened at 200% text with no scrolling", async ({
  company,
  signedIn,
}) => {
  const partner = await company.partner({ at: HOME });
  await company.job(partner, { ...LONG, plate: "KA01AB1234" });
  const phone = await signedIn(partner, { prepare: withSafeAreas });
  await phone.sees("Next job");
  await setTextSize(phone, 200);
  await expect(phone.button("Next car: KA 01 AB 1234")).toBeInViewport({ ratio: 1 });
});

test("Today says when the gate's fix has come, and not before", async ({ company, signedIn }) => {
  const partner = await company.partner({ at: HOME });
  await giveRound(company, partner, 2);
  const phone = await signedIn(partner);
  await phone.sees("Test Lakeside, Varthur Main Road");
  await phone.lacks("Seen at the gate");
  await phone.moveTo(GATE);
  await phone.pass(1);
  await phone.sees(/Seen at the gate, 6:0\d\sam/);
});

test("a car's second job of the day is told apart by its package", async ({
  company,
  signedIn,
}) => {
  const [daily, interior] = STARTER_PACKAGES;
  const partner = await company.partner({ at: GATE });
  const cars = await giveRound(company, partner, 2);
  const again = { fromMinute: 120, plate: "KA01MW4101", packageId: interior.id };
  await giveRound(company, partner, 1, again);
  const phone = await signedIn(partner, { at: GATE });
  await expect(phone.text(interior.name)).toHaveCount(1);
  await phone.lacks(daily.name);

  for (const car of cars) await car.perform({ afterMs: 0 });
  await phone.pass(1);
  await phone.sees("2 of 3");
  await phone.tap(/^B2-2 /);
  await phone.sees(new RegExp(`^Next: ${interior.name}, at 8:00\\sam`));
  await phone.tap(/^Next car/);
  await expect(phone.text(interior.name).first()).toBeInViewport({ ratio: 1 });
});

test("after a car from far down the list, Today opens at the next one", async ({
  company,
  signedIn,
}) => {
  const partner = await company.partner({ at: GATE });
  await giveRound(company, partner, 12);
  const phone = await signedIn(partner, { at: GATE });
  await phone.tap(/^B2-9 /);
  await phone.tap("Mark arrived");
  await phone.tap("Close");
  await phone.tap("Back");
  await expect(phone.button(/^Current job: B2-9 /)).toBeInViewport({ ratio: 1 });
});

test("with no camera, the way to put that right is in sight at 200% text", async ({ atJob }) => {
  const { phone } = await atJob({ permissions: ["geolocation"], prepare: withSafeAreas });
  await setTextSize(phone, 200);
  await phone.tap("Mark arrived");
  await expect(phone.button("Try again")).toBeInViewport({ ratio: 1 });
});
