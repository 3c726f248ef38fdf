import { expect, test } from "../testing/fixtures";
import { LANGUAGES, openInLanguage } from "../testing/looks";
import { GATE, giveRound } from "../testing/round";
import { withSafeAreas } from "../testing/safeAreas";

for (const [language, { words }] of Object.entries(LANGUAGES)) {
  const { common, duty, dutyEnded, dutyRecord, job, capture } = words;

  test(`the duty switch is legible and accessible: ${language}`, async ({ company, openPhone }) => {
    const partner = await company.partner({ at: GATE });
    await giveRound(company, partner, 6);
    const phone = await openInLanguage(language, company, openPhone, {
      at: GATE,
      prepare: withSafeAreas,
    });
    const toggle = phone.role("switch", duty.on);
    await phone.signIn(partner);
    await expect(toggle).toBeChecked();
    await partner.ok("POST /duty", { onDuty: false });
    await phone.pass(1);
    await phone.sees(dutyEnded.partner);
    await phone.sees(duty.beforeRamp);
    await phone.inspect("ended-elsewhere");

    await Promise.all([phone.page.waitForResponse("**/pings"), toggle.click()]);
    await phone.loseGps();
    await phone.loseSignal();
    await phone.pass(3);
    await phone.tap(new RegExp(`^${words.today.next.split("{{")[0]}`));
    await phone.step(job.arrive, capture.frontCorner);
    await phone.tap(common.close);
    await phone.tap(common.back);
    await toggle.click();
    await phone.sees(duty.awaitingText);
    await phone.inspect("stay-on");
    await phone.tap(duty.stayOn);
    await expect(toggle).toBeChecked();
    await toggle.click();
    await phone.tap(duty.goOffAnyway);
    await expect(toggle).not.toBeChecked();

    await phone.tap(words.profile.title);
    await phone.step(dutyRecord.title, /6:0\d.* – .*6:0[4-9]/, "hours");
  });
}
