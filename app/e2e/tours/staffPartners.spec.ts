import { HOME, makeJpeg } from "../testing/company";
import { confirm } from "../testing/desk";
import { expect } from "../testing/fixtures";
import { LONG } from "../testing/looks";
import { inEachLanguage, like, NAME } from "../testing/staffTours";

inEachLanguage((tour, { app, staff }) => {
  const { common } = app;
  const { partner: about } = staff;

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
      await desk.choose(/^Bengaluru/);
      await desk.fill({
        [broadcast.messageTitle]: LONG.notes,
        [broadcast.body]: LONG.address,
      });
      await desk.shows(like(broadcast.recipients_one), "broadcast");
      await desk.opens(broadcast.send, broadcast.final, "broadcast-asked");
    },
  );
});
