import { addDays, dateOf, DAY_MS } from "core/time";
import { expect, test, vi } from "vitest";
import { company, onPostgres, tally } from "../testing/fixtures";
import { manualClock } from "../testing/harness";
import { run, settingsFor } from "../testing/processes";
import { sampleRows, csvOf, importSheet } from "../testing/sampleCompany";
import { acceptProposed } from "../testing/subscriptions";

const CARS = 1500;

test.runIf(onPostgres)(
  "two servers, one killed while making bookings, leave every date exactly once",
  async () => {
    // Entered a week ago, so that all of today's work is due when the servers start.
    const { server, staff, partner, ...place } = await company({
      clock: manualClock(Date.now() - 7 * DAY_MS),
    });
    const rows = sampleRows({
      start: server.today(),
      cars: CARS,
      interiors: false,
      partners: false,
    });
    const daily = rows.map((row, n) => ({
      ...row,
      Days: "Daily",
      "Partner phone": n < 15 ? partner.phone : "",
    }));
    await importSheet(staff, csvOf(daily));
    await acceptProposed(partner);

    const tomorrow = addDays(dateOf(Date.now()), 1);
    const made = () =>
      server.ctx.db
        .selectFrom("bookings")
        .select(["plate", "partnerId", "slotStart"])
        .where("date", "=", tomorrow)
        .execute();
    const until = (holds) =>
      vi.waitUntil(async () => holds((await made()).length), { timeout: 90_000, interval: 10 });
    const doomed = run(["serve"], settingsFor(place));
    run(["serve"], settingsFor(place));
    await doomed.address();
    await until((count) => count > 0);
    doomed.child.kill("SIGKILL");
    await until((count) => count >= CARS);

    const bookings = await made();
    expect(Object.values(tally(bookings.map(({ plate }) => plate)))).toEqual(Array(CARS).fill(1));
    const own = bookings.filter(({ partnerId }) => partnerId === partner.id);
    expect(new Set(own.map(({ slotStart }) => slotStart)).size).toBe(15);
  },
  180_000,
);
