import { confirm } from "../testing/desk";
import { LONG } from "../testing/looks";
import { FAR, inEachLanguage, like, NAME } from "../testing/staffTours";

inEachLanguage((tour, { app, staff }) => {
  const { common, form, time } = app;
  const { shared, bookingForm, reassign, cancel } = staff;

  tour(
    "booking",
    async (company) => {
      await company.partner({ fullName: NAME, at: FAR });
      await company.booking({ ...LONG, bay: "B2-114", payoutAmountPaise: 1250_50 });
    },
    async (desk) => {
      await desk.tab(staff.bookings.title);
      await desk.shows(LONG.customerName, "bookings");
      await desk.choose(staff.bookings.otherDate);
      await desk.fill({ [staff.bookings.onDate]: "1/1/27" });
      await desk.shows(shared.noMatch, "no-match");
      await desk.tap(bookingForm.title);
      await desk.opens(bookingForm.create, form.checkFields, "form-refused");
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
      await desk.opens(staff.booking.edit, like(staff.editBooking.partnerTold), "edit-booking");
      await desk.tap(common.close);
      await desk.tap(cancel.title);
      await desk.fill({ [shared.reason]: LONG.notes });
      await desk.shows(cancel.effectOnPartner, "cancel");
      await desk.opens(cancel.title, staff.job.earlier, "cancelled");
      await desk.opens(staff.payByHand.title, like(staff.payByHand.effect), "pay-by-hand");
    },
  );
});
