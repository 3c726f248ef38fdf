import { randomUUID } from "node:crypto";
import { HOME } from "../testing/company";
import { finishedJob } from "../testing/desk";
import { expect } from "../testing/fixtures";
import { inEachLanguage, NAME } from "../testing/staffTours";

inEachLanguage((tour, { staff: { restore, history } }) => {
  tour(
    "restore and history",
    async (company) => {
      const partner = await company.partner({ fullName: NAME, at: HOME });
      await finishedJob(company, partner);
      const staff = await company.staff();
      await staff.ok(`PATCH /staff/partners/${partner.id}`, { payTo: { upiId: "sample@okaxis" } });
      const payout = { id: randomUUID(), partnerId: partner.id, amountPaise: 300_00 };
      await staff.ok("POST /staff/payouts", payout);
      await staff.ok(`POST /staff/payouts/${payout.id}/status`, {
        status: "paid",
        providerRef: "N0692",
      });
      const times = {
        backupAt: "2027-03-09T17:30:00.000Z",
        restoredAt: "2027-03-10T00:00:00.000Z",
      };
      await company.ctx.db
        .insertInto("restores")
        .values({ id: randomUUID(), ...times })
        .execute();
      return { staff, partner };
    },
    async (desk, { staff, partner }) => {
      await desk.shows(restore.payoutsWait, "restored");
      await desk.tap(restore.open);
      await desk.opens(restore.confirm, restore.tickAll, "restore-check");
      for (const name of Object.values(restore.checks)) {
        await desk.page.getByRole("checkbox", { name }).click();
      }
      await desk.tap(restore.confirm);
      await desk.sees(restore.confirmed);
      expect(await staff.ok("GET /staff/restore")).toEqual({ unchecked: null });

      await desk.visit(`partner?partnerId=${partner.id}`);
      await desk.page.getByText(history.actions.editPartner_payTo).scrollIntoViewIfNeeded();
      await desk.shows(history.actions.movePayout_paid, "history");
    },
  );
});
