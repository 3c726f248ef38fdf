import { HOME, makeJpeg } from "../testing/company";
import { replaceReply } from "../testing/faults";
import { test } from "../testing/fixtures";
import { LANGUAGES, LONG, openInLanguage } from "../testing/looks";

/** Runs in the page. Its storage is refused once, as a full disk would. */
function refuseStorageOnce() {
  navigator.storage.getDirectory = () => {
    delete navigator.storage.getDirectory;
    return Promise.reject(new DOMException("Full", "QuotaExceededError"));
  };
}

for (const [language, { words }] of Object.entries(LANGUAGES)) {
  const { common, obstacle, offers, today } = words;

  test(`each obstacle is legible and accessible, and has a way on: ${language}`, async ({
    company,
    openPhone,
  }) => {
    test.slow();
    const partner = await company.partner();
    const { id } = await company.booking(LONG);
    const staff = await company.staff();
    await staff.ok(`POST /staff/bookings/${id}/reassign`, { partnerId: partner.id });
    const phone = await openInLanguage(language, company, openPhone, { at: null });
    const { page, step } = phone;
    const shows = async (sign, state) => {
      await phone.sees(sign);
      await phone.inspect(state);
    };
    await phone.signIn(partner);
    await phone.sees(today.next);

    await phone.tab(offers.title);
    await step(words.duty.goOn, offers.locating, "locating");
    await phone.moveTo(HOME);

    replaceReply(company, "/wallet/entries", { items: [null], next: null });
    await phone.tab(words.earnings.title);
    await shows(words.error.crashed, "crash");
    company.fault = null;

    await page.goto("about:blank");
    const other = await phone.context.newPage();
    await other.goto(company.url);
    await other.getByText(today.next).waitFor();
    await page.addInitScript(refuseStorageOnce);
    await page.goto(company.url);
    await shows(obstacle.other_tabText, "other-tab");
    await other.close();
    await shows(obstacle.storageText, "storage");
    await step(common.tryAgain, today.next);

    await phone.loseSignal();
    await phone.tap(today.open);
    await step(words.job.navigate, words.navigate.external, "navigate-offline");
  });

  test(`a rejection is legible and accessible: ${language}`, async ({ company, openPhone }) => {
    const applicant = await company.account();
    await applicant.ok("PUT /me/id-photo", await makeJpeg());
    const details = { fullName: LONG.customerName, phone: applicant.phone, city: "Pune" };
    await applicant.ok("POST /application", { ...details, radiusKm: 5 });
    const rejection = { status: "rejected", reason: LONG.notes };
    await (await company.staff()).ok(`POST /staff/partners/${applicant.id}/status`, rejection);
    const phone = await openInLanguage(language, company, openPhone);
    await phone.signIn(applicant);
    await phone.sees(words.blocked.rejected);
    await phone.inspect("rejected");
  });
}
