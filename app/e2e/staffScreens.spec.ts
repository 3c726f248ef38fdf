import { randomUUID } from "node:crypto";
import en from "../i18n/en.staff.json" with { type: "json" };
import hi from "../i18n/hi.staff.json" with { type: "json" };
import { HOME, makeJpeg, shifted } from "./testing/company";
import { confirm, DESK, finishedJob } from "./testing/desk";
import { expect, test } from "./testing/fixtures";
import { LANGUAGES, LONG, openInLanguage } from "./testing/looks";

// axe is slow, so it runs once in each language, and in Hindi with the text doubled.
const ALL_RULES = { rules: undefined };
const STAFF_LANGUAGES = {
  en: {
    staff: en,
    looks: { plain: ALL_RULES, desk: { viewport: DESK }, "double-text": { fontSize: 32 } },
  },
  hi: { staff: hi, looks: { hindi: {}, "hindi-double": { fontSize: 32, ...ALL_RULES } } },
};

const NAME = "Thiruvananthapuram Lakshminarayanan Iyer";
const FAR = shifted(HOME, 700, 0);

/** Matches a sentence, whatever values are put into it. */
const like = (sentence) =>
  new RegExp(sentence.replace(/[.?()]/g, "\\$&").replace(/{{\w+}}/g, ".+"));

for (const [language, { staff, looks }] of Object.entries(STAFF_LANGUAGES)) {
  const { common, error, form, offline, payout, time } = LANGUAGES[language].words;
  const { shared, bookingForm, reassign, cancel, flags, partner: about, payouts } = staff;

  function tour(screens, prepare, walk) {
    test(`the ${screens} screens of staff are legible and accessible: ${language}`, async ({
      company,
      openPhone,
    }) => {
      test.slow();
      const records = await prepare(company);
      const desk = await openInLanguage(language, company, openPhone);
      await desk.signIn(await company.staff());
      await desk.sees(staff.bookings.search);
      desk.shows = async (sign, state) => {
        await desk.sees(sign);
        await desk.inspect(`staff-${state}`, looks);
      };
      desk.opens = async (button, sign, state) => {
        await desk.tap(button);
        await desk.shows(sign, state);
      };
      desk.visit = (path) => desk.page.goto(`${company.url}/app/${path}`);
      await walk(desk, records);
    });
  }

  tour(
    "empty",
    () => {},
    async (desk) => {
      await desk.shows(staff.bookings.empty, "bookings");
      for (const words of [staff.partners, flags]) {
        await desk.tab(words.title);
        await desk.shows(words.empty, "tab");
      }
      await desk.tab(staff.more.title);
      for (const words of [staff.notices, staff.deletions]) {
        await desk.opens(like(words.title), words.empty, "list");
        await desk.tap(common.back);
      }
      await desk.opens(like(payouts.title), payouts.noBalances, "balances");
      await desk.choose(payouts.history);
      await desk.shows(payouts.empty, "payouts");
      await desk.visit(`booking?bookingId=${randomUUID()}`);
      await desk.shows(error.title, "unknown-booking");
      await desk.context.setOffline(true);
      await desk.shows(offline.noSignal, "offline");
    },
  );

  tour(
    "booking",
    async (company) => {
      await company.partner({ fullName: NAME, at: FAR });
      const week = { repeatWeekdays: [3, 4, 5], repeatUntil: "2027-03-12" };
      await company.booking({ ...LONG, ...week, payoutAmountPaise: 1250_50 });
    },
    async (desk) => {
      await desk.shows(LONG.customerName, "bookings");
      await desk.choose(staff.bookings.otherDate);
      await desk.fill({ [staff.bookings.onDate]: "1/1/27" });
      await desk.shows(shared.noMatch, "no-match");
      await desk.tap(bookingForm.title);
      await desk.opens(bookingForm.create_one, form.checkFields, "form-refused");
      await desk.tap(common.close);
      await desk.choose(time.today);
      await desk.opens(like(LONG.customerName), staff.booking.waiting, "booking");

      await desk.tap(staff.booking.again);
      await desk.choose(time.tomorrow);
      await desk.role("checkbox", bookingForm.repeat).click();
      await desk.choose(bookingForm.days.replace("{{days}}", "14"));
      await desk.opens(bookingForm.setOnMap, like(bookingForm.makes_other), "form");
      await desk.opens(common.close, form.leaveTitle, "leave");
      await confirm(desk, form.discard);

      await desk.opens(reassign.assign, NAME, "assign");
      await desk.opens(like(NAME), like(reassign.question), "assign-asked");
      await confirm(desk, reassign.assign);
      await desk.opens(reassign.title, reassign.empty, "reassign");
      await desk.tap(common.close);
      await desk.tap(cancel.title);
      await desk.role("checkbox", like(cancel.later_other)).click();
      await desk.fill({ [shared.reason]: LONG.notes });
      await desk.shows(cancel.effectOnPartner, "cancel");
      await desk.opens(like(cancel.submit_other), staff.job.earlier, "cancelled");
      await desk.opens(staff.payByHand.title, like(staff.payByHand.effect), "pay-by-hand");
    },
  );

  tour(
    "pay",
    async (company) => {
      const partner = await company.partner({ fullName: NAME, at: HOME });
      await finishedJob(company, partner, { ...LONG, at: FAR, payoutAmountPaise: 12_500_50 });
      const late = await company.job(partner);
      const reopen = { partnerId: null };
      await (await company.staff()).ok(`POST /staff/bookings/${late.id}/reassign`, reopen);
      await late.perform();
      const hurried = await company.job(partner);
      await hurried.start(FAR);
      return { hurried };
    },
    async (desk, { hurried }) => {
      await desk.tab(flags.title);
      await desk.opens(staff.points.title, staff.points.key, "flags");
      await desk.opens(shared.openJob, staff.timeline.title, "job");
      await desk.tap(staff.deduct.title);
      await desk.opens(staff.deduct.title, form.checkFields, "deduct-refused");
      await desk.fill({ [shared.amount]: "50", [shared.note]: LONG.notes });
      await desk.tap(staff.deduct.title);
      await desk.sees(staff.job.pay.credited);
      await desk.tap(common.back);

      await desk.role("checkbox", flags.selectAll.replace("{{number}}", "2")).click();
      await desk.opens(like(flags.clearSelected), like(flags.clearPays), "clear-asked");
      await hurried.complete();
      await confirm(desk, flags.clear);
      await desk.shows(like(flags.stillHeldText), "still-held");
      await confirm(desk, flags.lookAgain);

      await desk.tab(staff.more.title);
      await desk.opens(like(payouts.title), "₹12,950.50", "balances");
      await desk.tap(like(payouts.create));
      await desk.opens(payouts.whole, payouts.effect, "new-payout");
      await desk.tap(payouts.create);
      await desk.choose(payouts.history);
      await desk.tap(like(NAME));
      await desk.choose(payout.failed);
      await desk.shows(payouts.failedEffect, "payout-failed");
      await desk.choose(payout.paid);
      await desk.fill({ [payouts.reference]: "SBIN427031012345678901" });
      await desk.opens(shared.save, like(payouts.referenceIs), "payouts");
    },
  );

  tour(
    "partner",
    async (company) => {
      const partner = await company.partner({ fullName: NAME, at: HOME });
      await (await company.job(partner)).send({ type: "report", reason: LONG.address });
      const applicant = await company.account();
      await applicant.ok("PUT /me/id-photo", await makeJpeg());
      const { phone } = applicant;
      const details = { fullName: LONG.customerName, phone, city: "Pune", radiusKm: 5 };
      await applicant.ok("POST /application", details);
      await applicant.ok("POST /deletion-requests");
    },
    async (desk) => {
      await desk.tab(staff.partners.title);
      await desk.shows(NAME, "partners");
      await desk.opens(like(LONG.customerName), about.idPhoto, "applicant");
      await desk.opens(staff.reject.action, staff.reject.effect, "reject");
      await desk.tap(common.close);
      await desk.tap(common.back);
      await desk.opens(like(NAME), about.lastLocation, "partner");
      await desk.opens(staff.suspend.action, staff.suspend.effect, "suspend");
      await desk.tap(common.close);
      await desk.opens(about.resetCode, about.resetQuestion, "reset-asked");
      await confirm(desk, about.resetIssue);
      await desk.shows(like(about.resetCodeText), "reset-code");
      await confirm(desk, common.close);
      await desk.opens(about.recordDeletion, about.recordDeletionQuestion, "deletion-asked");
      await confirm(desk, about.recordDeletion);
      await desk.shows(staff.deletions.waitsFor, "deletions");
      const applicants = desk.role("article", LONG.customerName);
      await applicants.getByRole("button", { name: staff.deletions.mark.done }).click();
      await desk.shows(staff.deletions.erases, "erase-asked");

      await desk.visit("");
      await desk.tab(staff.more.title);
      await desk.shows(like(staff.more.waiting), "more");
      await desk.opens(like(staff.notices.title), LONG.address, "notices");
      await desk.tap(common.back);
      await desk.tap(like(staff.packages.title));
      await expect(desk.button(/ · /)).toHaveCount(3);
      await desk.shows(staff.packages.new, "packages");
      await desk.opens(/ · /, staff.packages.effect, "package");

      const { broadcast } = staff;
      await desk.visit("broadcast");
      await desk.choose(broadcast.oneCity);
      await desk.fill({
        [about.city]: "Bengaluru",
        [broadcast.messageTitle]: LONG.notes,
        [broadcast.body]: LONG.address,
      });
      await desk.shows(like(broadcast.recipients_one), "broadcast");
      await desk.opens(broadcast.send, broadcast.final, "broadcast-asked");
    },
  );
}
