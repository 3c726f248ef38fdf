import { fixNow, flaggedVisit, performUnderground } from "../testing/basement";
import { HOME } from "../testing/company";
import { confirm } from "../testing/desk";
import { LONG } from "../testing/looks";
import { FAR, inEachLanguage, like, NAME } from "../testing/staffTours";

inEachLanguage((tour, { app, staff }) => {
  const { common, form, payout } = app;
  const { shared, flags, payouts } = staff;

  tour(
    "pay",
    async (company) => {
      const partner = await company.partner({ fullName: NAME, at: HOME });
      const colleague = await company.staff();
      const far = await company.job(partner, { ...LONG, payoutAmountPaise: 12_500_50 });
      const gate = fixNow(company);
      await far.send({ type: "arrive", lastFix: gate });
      const { photos } = await far.photo("before");
      await far.send({ type: "mark_damage", photoId: photos[0].id, damaged: true });
      await performUnderground(company, far, gate);
      await far.send({ type: "located", fix: fixNow(company, FAR) });
      await flaggedVisit(company, partner, 3, { address: LONG.address });

      const late = await company.job(partner, { date: "2027-03-11" });
      await colleague.ok(`POST /staff/bookings/${late.id}/reassign`, { partnerId: null });
      await late.start();
      company.clock.skip(12 * 60_000);
      await late.complete();
      const missing = await company.job(partner);
      await missing.photo("report");
      await missing.send({ type: "report", preset: "car_missing", reason: "B2", cannotDo: true });
      return { late };
    },
    async (desk, { late }) => {
      await desk.tab(flags.title);
      await desk.shows(like(staff.visit.clear), "flags");
      await desk.opens(staff.points.title, staff.points.key, "flag-points");
      await desk.opens(shared.openJob, staff.timeline.title, "job");
      await desk.tap(staff.deduct.title);
      await desk.opens(staff.deduct.title, form.checkFields, "deduct-refused");
      await desk.fill({ [shared.amount]: "50", [shared.note]: LONG.notes });
      await desk.tap(staff.deduct.title);
      await desk.sees(staff.job.pay.credited);
      await desk.tap(common.back);
      await desk.opens(like(staff.visit.clear), like(flags.clearPays), "clear-asked");
      await confirm(desk, flags.clear);

      await desk.visit(`booking?bookingId=${late.id}`);
      await desk.opens(staff.reopen.do, staff.reopen.title, "reopen-asked");
      await confirm(desk, staff.reopen.do);
      await desk.shows(staff.standing.open, "late-work");
      await desk.visit("");
      await desk.tab(staff.more.title);
      await desk.opens(like(staff.notices.title), app.preset.car_missing, "proof-notices");
      await desk.tap(common.back);

      await desk.opens(like(staff.more.payouts), "₹12,504.50", "balances");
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
});
