import { shifted } from "../testing/company";
import { withAimedCamera } from "../testing/faults";
import { expect, test } from "../testing/fixtures";
import { LANGUAGES, LONG, openInLanguage } from "../testing/looks";
import { GATE, giveRound } from "../testing/round";
import { withSafeAreas } from "../testing/safeAreas";

/** What a text says before its first value. */
const opening = (text) => new RegExp(`^${text.split("{{")[0]}`);

for (const [language, { words }] of Object.entries(LANGUAGES)) {
  const { common, job, capture, gate, today } = words;
  const taken = (count) => capture.count.replace("{{taken}}", count).replace("{{needed}}", 2);

  test(`a round in a basement is legible and accessible: ${language}`, async ({
    company,
    openPhone,
  }) => {
    test.slow();
    const partner = await company.partner({ at: GATE });
    await giveRound(company, partner, 2, { notes: LONG.notes });
    await giveRound(company, partner, 1, { ...LONG, fromMinute: 24, bay: "Basement 3 pillar 117" });
    const rest = await giveRound(company, partner, 5, { fromMinute: 36 });
    await giveRound(company, partner, 2, { fromMinute: 120, ...shifted(GATE, 40, 10) });
    await giveRound(company, partner, 1, { fromMinute: 200, ...shifted(GATE, -2000, 900) });
    await company.ctx.db
      .updateTable("bookings")
      .set({ siteName: "Test Lakeside Habitat" })
      .where("lat", "=", GATE.lat)
      .execute();
    const phone = await openInLanguage(language, company, openPhone, {
      at: GATE,
      prepare: (opened) => Promise.all([withAimedCamera(opened), withSafeAreas(opened)]),
    });
    const { step } = phone;
    await phone.signIn(partner);

    await expect(phone.page.getByRole("switch")).toBeChecked();
    await phone.sees(today.nextCar);
    await phone.inspect("today");
    await phone.tap(opening(today.next));
    await step(job.navigate, words.navigate.order, "navigate");
    await phone.tap(common.back);
    await phone.loseGps();
    await phone.loseSignal();
    await phone.pass(3);
    await phone.sees(opening(gate.seen));
    await phone.inspect("car");

    await step(job.arrive, capture.frontCorner, "front-corner");
    await phone.aimAt("dark");
    await step(capture.shutter, capture.dark, "dark");
    await phone.aimAt("car");
    await step(capture.retakeWithTorch, taken(0));
    await step(capture.shutter, capture.oppositeCorner, "opposite-corner");
    await step(capture.shutter, capture.damageHint, "damage-hint");
    await phone.tap(opening(words.photo.beforeNumber));
    await phone.role("checkbox", words.photo.markDamage).click();
    await phone.inspect("damage");
    await phone.tap(common.close);
    await step(job.start, job.take_after, "working");
    await phone.tickAll();
    await phone.pass(8);
    await step(capture.shutter, taken(1), "time-left");
    await step(capture.shutter, taken(2));
    await phone.pass(3);
    await step(job.complete, job.done, "done");

    await phone.tap(opening(job.nextCar));
    await step(words.preset.car_missing, capture.optional, "empty-bay");
    await step(words.report.carMissing, /pillar 117/, "long-car");
    await phone.tap(common.back);
    await phone.pass(30);
    await phone.sees(job.late);
    await phone.inspect("today-underground");

    await phone.regainSignal();
    const staff = await company.staff();
    for (const { id } of rest) await staff.ok(`POST /staff/bookings/${id}/cancel`, { reason: "-" });
    await phone.tap(opening(today.next));
    await phone.tap(words.preset.car_missing);
    await phone.pass(1);
    await step(words.report.carMissing, gate.stop);
    await phone.tap(common.back);
    await phone.inspect("stop-at-gate");
    await phone.moveTo(GATE);
    await phone.pass(1);
    await expect(phone.button(common.ok)).toBeVisible();
    await phone.inspect("confirmed");
  });
}
