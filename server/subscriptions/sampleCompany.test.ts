import { addDays, startOf, weekdayOf } from "core/time";
import { expect, test } from "vitest";
import { company, tally } from "../testing/fixtures";
import { manualClock } from "../testing/harness";
import { sampleCompany } from "../testing/sampleCompany";
import { nextDay } from "../testing/subscriptions";

test("after one sheet and one accept each, every car has its partner every day for two weeks", async () => {
  const { server } = await company({ clock: manualClock(startOf("2027-03-24", "04:00")) });
  const { partners, sites } = await sampleCompany(server);
  expect([partners.length, sites.length]).toEqual([40, 25]);
  for (let days = 0; days < 12; days++) await nextDay(server);

  const bookings = await server.ctx.db
    .selectFrom("bookings")
    .innerJoin("subscriptions", "subscriptions.id", "bookings.subscriptionId")
    .select(["date", "bookings.plate", "slotStart", "windowStart", "bookings.partnerId"])
    .select("subscriptions.partnerId as regular")
    .execute();
  expect(bookings.filter(({ partnerId, regular }) => !regular || partnerId !== regular)).toEqual(
    [],
  );
  const daily = bookings.filter(({ windowStart }) => windowStart === "05:00");
  const workingDays = Array.from({ length: 15 }, (_, n) => addDays("2027-03-24", n)).filter(
    (date) => weekdayOf(date) < 7,
  );
  expect(tally(daily.map(({ date }) => date))).toEqual(
    Object.fromEntries(workingDays.map((date) => [date, 600])),
  );
  expect(new Set(daily.map(({ date, plate }) => date + plate)).size).toBe(daily.length);
  expect(
    daily
      .map(({ slotStart }) => slotStart)
      .sort()
      .at(-1),
  ).toBe("07:48");
  expect(bookings.length - daily.length).toBe(workingDays.length * 100);
  expect(await partners[0].all("/messages")).toHaveLength(1);
}, 120_000);
