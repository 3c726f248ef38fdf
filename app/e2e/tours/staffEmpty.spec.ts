import { randomUUID } from "node:crypto";
import { inEachLanguage, like } from "../testing/staffTours";

inEachLanguage((tour, { app, staff }) => {
  const { common, error, offline } = app;
  const { flags, payouts } = staff;

  tour(
    "empty",
    () => {},
    async (desk) => {
      await desk.shows(staff.day.empty, "day");
      for (const words of [staff.bookings, staff.partners, flags]) {
        await desk.tab(words.title);
        await desk.shows(words.empty, "tab");
      }
      await desk.tab(staff.more.title);
      for (const words of [staff.notices, staff.deletions]) {
        await desk.opens(like(words.title), words.empty, "list");
        await desk.tap(common.back);
      }
      await desk.opens(like(staff.exports.title), staff.exports.about.totals, "exports");
      await desk.tap(common.back);
      await desk.opens(like(staff.more.payouts), payouts.noBalances, "balances");
      await desk.choose(payouts.history);
      await desk.shows(payouts.empty, "payouts");
      await desk.visit(`booking?bookingId=${randomUUID()}`);
      await desk.shows(error.title, "unknown-booking");
      await desk.context.setOffline(true);
      await desk.shows(offline.noSignal, "offline");
    },
  );
});
