import { randomUUID } from "node:crypto";
import { expect, test } from "../testing/fixtures";
import { LANGUAGES, LONG, openInLanguage } from "../testing/looks";

for (const [language, { words }] of Object.entries(LANGUAGES)) {
  const { common, application, deletion, profile } = words;

  test(`each account screen is legible and accessible: ${language}`, async ({
    company,
    openPhone,
  }) => {
    test.slow();
    const staff = await company.staff();
    const account = await company.account({
      fullName: LONG.customerName,
      city: "Thiruvananthapuram",
    });
    const phone = await openInLanguage(language, company, openPhone, { permissions: undefined });
    const { step, page } = phone;
    const visit = async (tap, sign, state, leave = common.back) => {
      await step(tap, sign, state);
      await phone.tap(leave);
    };
    const decide = async (decision, sign, state) => {
      await staff.ok(`POST /staff/partners/${account.id}/status`, decision);
      await page.goto(company.url);
      await phone.sees(sign);
      await phone.inspect(state);
    };

    await expect(phone.button(words.signIn.button)).toBeEnabled();
    await phone.inspect("sign-in");
    await phone.signIn(account);
    await phone.sees(application.readFirst);
    await phone.inspect("application");
    await phone.refusedWhileTyping(application.send, application.photoNeeded, "id-photo");
    await phone.addIdPhoto(application);
    await phone.fill({ [application.phone]: "12345" });
    await phone.refusedWhileTyping(application.send, /not a phone number|नंबर सही नहीं/, "phone");
    await phone.fill({ [application.phone]: account.phone });
    await step(application.send, words.awaiting.title, "awaiting");
    await decide({ status: "approved" }, words.today.empty, "today-empty");

    const title = "Water cut in Whitefield today";
    const message = { id: randomUUID(), title, body: LONG.address, urgent: true };
    await staff.ok("POST /staff/messages", message);
    await phone.pass(1);
    await phone.tab(words.offers.title);
    await phone.sees(title);
    await phone.inspect("off-duty");
    await step(words.duty.goOn, words.location.explainTitle, "location-asked");
    await phone.context.grantPermissions([]);
    await step(common.continue, words.location.denied, "location-denied");
    await phone.context.grantPermissions(["geolocation"]);
    await step(words.duty.goOn, words.offers.empty, "offers-empty");
    await phone.tab(words.earnings.title);
    await phone.sees(words.earnings.empty_entries);
    await phone.inspect("earnings-empty");
    await phone.tab(words.inbox.title);
    await phone.sees(words.inbox.unread);
    await phone.inspect("inbox");
    await visit(/Water cut/, LONG.address, "message");

    await step(profile.title, words.sharing.on, "profile");
    await visit(/yourself|अपने लिए/, /Cleaning only|सिर्फ़ सफ़ाई/, "provider-notice");
    await phone.tap(/No ads|न विज्ञापन/);
    await phone.tap(/^(Location|लोकेशन)$/);
    await page.getByRole("heading").first().scrollIntoViewIfNeeded();
    await phone.inspect("data-use");
    await phone.tap(common.back);
    await visit(new RegExp(words.radius.title), words.radius.label, "radius", common.close);
    await visit(words.dutyRecord.title, words.dutyRecord.now, "duty-record");
    await visit(words.signOut.button, words.signOut.title, "sign-out", words.signOut.stay);
    await step(deletion.request, deletion.intro, "deletion");
    await step(deletion.request, deletion.confirmTitle, "deletion-asked");
    await step(deletion.confirm, deletion.received, "deletion-received");
    await page.goto(`${company.url}/app/job?assignmentId=${randomUUID()}`);
    await phone.sees(words.job.gone);
    await phone.inspect("job-gone");
    const suspension = { status: "suspended", reason: "Two complaints" };
    await decide(suspension, words.blocked.suspended, "blocked");

    const hosted = new URLSearchParams(company.authorizeRequest({ ui_locales: language }).fields);
    await page.goto(`${company.url}/auth/authorize?${hosted}`);
    await phone.inspect("hosted");
    await page.locator("[name=phone]").fill("12345");
    await page.locator("[value=sign-in]").click();
    await expect(page.getByRole("alert").first()).toBeVisible();
    await phone.inspect("hosted-refused");
    await page.goto(`${company.url}/auth/authorize?${hosted}&intent=reset`);
    await phone.inspect("hosted-reset");
    await page.goto(`${company.url}/privacy?lang=${language}`);
    await phone.inspect("privacy");
  });
}
