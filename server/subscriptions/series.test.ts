import { addDays, startOf, toInstant } from "core/time";
import { sql } from "kysely";
import { v5 as derivedId, v7 as newId } from "uuid";
import { expect, onTestFinished, test } from "vitest";
import { format1 } from "../db/format1";
import { format2 } from "../db/format2";
import { storedIn } from "../storage";
import { company, scratchStorage } from "../testing/fixtures";
import { startServer } from "../testing/harness";
import { bookingsOf, nextDay } from "../testing/subscriptions";

const day = (n) => addDays("2027-03-10", n);

test("a repeated booking is a subscription whose dates all keep its slot", async () => {
  const { server, staff } = await company();
  const slot = { slotStart: "06:30", slotEnd: "08:00" };
  const input = server.bookingInput({
    ...slot,
    date: day(4),
    repeatWeekdays: [1, 3],
    repeatUntil: day(12),
  });
  for (let n = 0; n < 2; n++) {
    expect(await staff.ok("POST /staff/bookings", input)).toMatchObject({
      id: input.id,
      date: day(5),
      subscriptionId: input.id,
    });
  }
  expect(await staff.outcome("POST /staff/bookings", { ...input, repeatUntil: day(20) })).toBe(
    "422 id_in_use",
  );
  expect(await bookingsOf(server, input)).toHaveLength(1);
  for (let days = 0; days < 15; days++) await nextDay(server);
  expect(await bookingsOf(server, input)).toMatchObject(
    [5, 7, 12].map((n) => ({ ...slot, date: day(n) })),
  );
});

/** A database in format 2, with one staff account and one package. */
async function inFormat2(place) {
  const { db, textType } = storedIn(place.dataDir, place.databaseUrl).database;
  const statements = [
    ...format1(textType),
    ...format2(textType),
    "create table format (version integer not null)",
  ];
  for (const statement of statements) await sql.raw(statement).execute(db);
  const insert = (table, values) => db.insertInto(table).values(values).execute();
  const [createdBy, packageId, createdAt] = [newId(), newId(), toInstant(startOf(day(-9)))];
  const blank = (...names) => Object.fromEntries(names.map((name) => [name, ""]));
  await insert("format", { version: 2 });
  await insert("partners", {
    ...blank("authUserId", "fullName", "phone", "searchText", "city", "cityKey"),
    ...{ id: createdBy, role: "staff", radiusKm: 5, status: "approved", createdAt },
  });
  await insert("packages", { id: packageId, name: "Wash", checklist: '["Dust"]', createdAt });

  async function series(plate, days, cancelled = []) {
    const id = newId();
    const booking = (n, at) => ({
      ...blank("carMake", "carModel", "address", "packageName"),
      ...{
        customerName: "Asha",
        customerPhone: "+919812345678",
        plate,
        searchText: plate.toLowerCase(),
      },
      ...{ lat: 12, lng: 77, slotStart: "07:00", slotEnd: "08:00", payoutAmountPaise: 100 },
      ...{ packageId, checklist: '["Dust"]', createdBy, createdAt },
      id: at === 0 ? id : derivedId(`${id}/${day(n)}`, derivedId.URL),
      date: day(n),
      status: cancelled.includes(n) ? "cancelled" : "open",
    });
    await insert("bookings", days.map(booking));
    return { id };
  }
  return { db, series };
}

test("each stored series with dates to come becomes a subscription, with its bookings as they were", async () => {
  const place = await scratchStorage();
  const { db, series } = await inFormat2(place);
  const running = await series("KA1", [-7, -5, 0, 2, 7, 9], [2]);
  await series("KA1", [20]);
  await series("KA2", [-9, -8]);
  await series("KA3", [-1, 1, 2], [1, 2]);
  const before = await db.selectFrom("bookings").selectAll().orderBy("id").execute();
  await db.destroy();

  const server = await startServer(place);
  onTestFinished(() => server.close());
  await nextDay(server);
  const staff = await server.staff();
  expect(await staff.all("/staff/subscriptions")).toMatchObject([
    {
      id: running.id,
      plate: "KA1",
      weekdays: [3, 5],
      startDate: day(-7),
      endDate: day(9),
      windowStart: "07:00",
    },
  ]);
  expect(await bookingsOf(server, running)).toHaveLength(6);
  expect(
    await server.ctx.db.selectFrom("bookings").selectAll().orderBy("id").execute(),
  ).toMatchObject(before);

  await staff.ok(`POST /staff/subscriptions/${running.id}/stop`, { lastDate: day(1) });
  expect((await bookingsOf(server, running)).slice(3)).toMatchObject(
    Array(3).fill({ status: "cancelled" }),
  );
});
