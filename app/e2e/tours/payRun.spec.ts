import { HOME } from "../testing/company";
import { confirm, finishedJob } from "../testing/desk";
import { FAR, inEachLanguage, like, NAME } from "../testing/staffTours";

inEachLanguage((tour, { app: { common }, staff }) => {
  const { partner: about, payRun, payTo, payouts, members } = staff;

  tour(
    "pay run",
    async (company) => {
      const partner = await company.partner({ fullName: NAME, at: HOME });
      const other = await company.partner({ fullName: "Ravi Kumar", at: HOME });
      const bank = { accountNumber: "001234567890", ifsc: "SBIN0001234" };
      await (await company.staff()).ok(`PATCH /staff/partners/${other.id}`, { payTo: bank });
      await finishedJob(company, partner, { payoutAmountPaise: 12_500_50 });
      await finishedJob(company, other);
      await finishedJob(company, other, { at: FAR, slotStart: "20:00", slotEnd: "20:30" });
      return other;
    },
    async (desk, { id }) => {
      await desk.tab(staff.more.title);
      await desk.opens(like(payRun.title), payRun.effect, "next-pay-run");
      await desk.opens(like(payRun.start_other), payRun.howTo, "pay-run");
      await desk.fill({ [payouts.reference]: "N069270123456 by Meera" });
      await desk.opens(like(payRun.markPaid_one), like(payouts.referenceIs), "pay-run-marked");
      await desk.opens(/Ravi Kumar/, payouts.correct, "payout-paid");

      await desk.visit(`partner?partnerId=${id}`);
      for (const [button, sign, state, leave] of [
        [staff.editPartner.action, staff.editPartner.phoneHint, "edit-partner", common.close],
        [like(payTo.title), payTo.effect, "bank-details", common.close],
        [about.jobs, about.pay.credited, "partner-jobs", common.back],
        [about.wallet, "+₹500.00", "partner-wallet", common.back],
      ]) {
        await desk.opens(button, sign, state);
        await desk.tap(leave);
      }

      await desk.visit("members");
      await desk.shows("Test Staff", "members");
      await desk.opens(like(members.remove), members.removeEffect, "remove-member");
      await confirm(desk, common.notNow);
      await desk.opens(members.add, members.addEffect, "add-member");
    },
  );
});
