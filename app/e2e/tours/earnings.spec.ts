import { HOME } from "../testing/company";
import { test } from "../testing/fixtures";
import { LANGUAGES, openInLanguage } from "../testing/looks";
import { withSafeAreas } from "../testing/safeAreas";

for (const [language, { words }] of Object.entries(LANGUAGES)) {
  test(`kept earnings are legible and accessible: ${language}`, async ({ company, openPhone }) => {
    test.slow();
    const partner = await company.partner({ at: HOME });
    await (await company.job(partner)).perform({ afterMs: 0 });
    const underground = await company.job(partner, { payoutAmountPaise: 18_00 });
    const lastFix = { ...HOME, accuracyM: 10, at: new Date(company.clock.now()).toISOString() };
    await underground.send({ type: "arrive", lastFix });
    for (const phase of ["before", "before"]) await underground.photo(phase);
    await underground.send({ type: "start" });
    company.clock.skip(11 * 60_000);
    for (const phase of ["after", "after"]) await underground.photo(phase);
    const ticks = underground.accepted.checklist.map((item) => ({
      type: "tick",
      item,
      done: true,
    }));
    await underground.send(...ticks, { type: "complete", lastFix });

    const phone = await openInLanguage(language, company, openPhone, {
      at: null,
      prepare: withSafeAreas,
    });
    await phone.signIn(partner);
    await phone.tab(words.earnings.title);
    await phone.sees(words.earnings.balance);
    await phone.sees(words.earnings.paidAtGate);
    await phone.loseSignal();
    await phone.page.reload();
    await phone.tab(words.earnings.title);
    await phone.sees(words.kept.age.split("{{")[0]);
    await phone.inspect("offline");

    const suspension = { status: "suspended", reason: "Papers" };
    await (await company.staff()).ok(`POST /staff/partners/${partner.id}/status`, suspension);
    await phone.regainSignal();
    await phone.sees(words.blocked.suspended);
    await phone.sees(words.earnings.balance);
    await phone.inspect("suspended");
  });
}
