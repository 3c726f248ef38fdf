import { HOME } from "../testing/company";
import { confirm, finishedJob } from "../testing/desk";
import { LONG } from "../testing/looks";
import { FAR, inEachLanguage, like, NAME } from "../testing/staffTours";

inEachLanguage((tour, { app, staff }) => {
  const { common, form, payout } = app;
  const { shared, flags, payouts } = staff;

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
});
