import { HOME } from "../testing/company";
import { LONG } from "../testing/looks";
import { inEachLanguage, like, NAME } from "../testing/staffTours";

inEachLanguage((tour, { app, staff }) => {
  const { day, moveCars, closeDay, unassigned } = staff;

  tour(
    "day",
    async (company) => {
      const underground = await company.partner({ fullName: NAME, at: HOME });
      const working = await company.partner({ at: HOME });
      await company.job(underground, { ...LONG, bay: "B2-114" });
      await company.job(underground);
      const missing = await company.job(working);
      await company.job(working);
      await company.booking(LONG);
      company.clock.skip(65 * 60_000);
      await missing.send({ type: "report", preset: "car_missing", cannotDo: true });
    },
    async (desk) => {
      await desk.shows(NAME, "day");
      await desk.opens(closeDay.title, closeDay.about, "close-day");
      await desk.tap(app.common.close);
      await desk.opens(like(day.unassigned), unassigned.about, "unassigned");
      await desk.tap(app.common.back);
      await desk.opens(like(NAME), moveCars.title, "partner-day");
      await desk.opens(moveCars.title, "Test Partner", "move-to");
      await desk.opens(/^Test Partner/, like(moveCars.newTime), "move-cars");
    },
  );
});
