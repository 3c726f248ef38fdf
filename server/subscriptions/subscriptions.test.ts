import { STARTER_PACKAGES } from "core/starterPackages";
import { addDays, startOf } from "core/time";
import { expect, test } from "vitest";
import { company, dump, HOME, northOfHome, times } from "../testing/fixtures";
import { countStatements } from "../testing/statements";
import {
  bookingsOf,
  nextDay,
  regularCar,
  siteInput,
  subscribe,
  subscriptionInput,
} from "../testing/subscriptions";
import { makeDueBookings } from "./due";

// The clock starts on Wednesday 10 March 2027, at 6 am.
const day = (n) => addDays("2027-03-10", n);
const statuses = async (server, car) => (await bookingsOf(server, car)).map(({ status }) => status);
const slots = async (server, car) =>
  (await bookingsOf(server, car)).map((each) => `${each.date} ${each.slotStart}-${each.slotEnd}`);
const jobsOf = async (partner) =>
  (await partner.all("/jobs")).sort((a, b) => a.date.localeCompare(b.date));

/** The messages that an action sends the partner. */
async function messagesFrom(partner, action) {
  const before = (await partner.all("/messages")).length;
  await action();
  const all = await partner.all("/messages");
  return all.slice(0, all.length - before);
}

test("bookings are made for three days, never in the past, and once", async () => {
  const { server, staff } = await company();
  const input = subscriptionInput(server, { startDate: "2026-01-01", weekdays: [3, 4, 5, 6, 1] });
  const [car] = await times(3, () => staff.ok("POST /staff/subscriptions", input));
  expect(await slots(server, car)).toEqual([
    `${day(0)} 06:00-06:12`,
    `${day(1)} 05:00-05:12`,
    `${day(2)} 05:00-05:12`,
  ]);
  expect(await staff.outcome("POST /staff/subscriptions", { ...input, bay: "B1" })).toBe(
    "422 id_in_use",
  );

  const [, , friday] = await bookingsOf(server, car);
  await staff.ok(`POST /staff/bookings/${friday.id}/cancel`, { reason: "At the garage" });
  for (let days = 0; days < 3; days++) await nextDay(server);
  await times(3, () => makeDueBookings(server.ctx));
  await staff.ok(`PATCH /staff/subscriptions/${car.id}`, { bay: "B2" });
  expect((await bookingsOf(server, car)).map(({ date }) => date)).toEqual([0, 1, 2, 3, 5].map(day));
  expect((await statuses(server, car))[2]).toBe("cancelled");

  const late = await subscribe(server, { windowStart: "00:00", windowEnd: "00:10" });
  expect(await slots(server, late)).toEqual([`${day(4)} 00:00-00:10`, `${day(5)} 00:00-00:10`]);
});

test("a date that staff booked by hand is not booked again", async () => {
  const { server } = await company();
  const { plate } = await server.booking({ date: day(1), slotStart: "07:00", slotEnd: "07:30" });
  const car = await subscribe(server, { plate });
  expect((await bookingsOf(server, car)).map(({ date }) => date)).toEqual([day(0), day(2)]);
});

test("what cannot be a subscription is refused with its cause", async () => {
  const { server, staff } = await company();
  const { plate } = await subscribe(server, { weekdays: [1, 3], endDate: day(30) });
  const refusal = async (details) => {
    const { body } = await staff.call(
      "POST /staff/subscriptions",
      subscriptionInput(server, details),
    );
    return body.fields;
  };
  expect(await refusal({ plate, weekdays: [1] })).toEqual({
    plate: expect.stringContaining("15/03/2027"),
  });
  for (const [field, details] of Object.entries({
    windowEnd: { windowEnd: "05:00" },
    endDate: { weekdays: [1], endDate: day(2) },
    address: { address: undefined },
    lng: { lng: undefined },
    siteId: { siteId: staff.id },
    packageId: { packageId: staff.id },
    partnerId: { partnerId: staff.id },
  })) {
    expect(Object.keys(await refusal(details))).toEqual([field]);
  }
  expect(await refusal({ plate, weekdays: [2] })).toBeUndefined();
  expect(await refusal({ plate, weekdays: [1], startDate: day(31) })).toBeUndefined();
  expect(await refusal({ plate, packageId: STARTER_PACKAGES[1].id })).toBeUndefined();
});

test("an edit reaches the dates not yet begun, in one message, and never lowers accepted pay", async () => {
  const { server, staff, partner } = await company();
  const car = await regularCar(server, partner, { bay: "B1", notes: "Ring first" });
  const edit = (body) => staff.ok(`PATCH /staff/subscriptions/${car.id}`, body);
  const [today, tomorrow] = await jobsOf(partner);
  await server.drive(partner, today).start();

  const told = await messagesFrom(partner, () => edit({ plate: "ka 09 zz 1", bay: null }));
  expect(told).toMatchObject([{ urgent: false, title: expect.stringContaining("11 Mar") }]);
  const jobs = await jobsOf(partner);
  expect(jobs.map(({ plate, bay }) => `${plate} ${bay}`)).toEqual([
    `${car.plate} B1`,
    "KA09ZZ1 null",
    "KA09ZZ1 null",
  ]);
  expect(jobs[1]).toMatchObject({ assignmentId: tomorrow.assignmentId, notes: "Ring first" });
  expect(jobs[1].rev).toBeGreaterThan(tomorrow.rev);

  expect(await edit({ payoutAmountPaise: 20_00 })).toMatchObject({ partnerAnswer: "accepted" });
  expect(await edit({ payoutAmountPaise: 10_00 })).toMatchObject({ partnerAnswer: "proposed" });
  expect((await jobsOf(partner)).map((job) => job.payoutAmountPaise)).toEqual([
    18_00, 20_00, 20_00,
  ]);
  await nextDay(server);
  expect((await bookingsOf(server, car)).at(-1)).toMatchObject({
    status: "open",
    payoutAmountPaise: 10_00,
  });
});

test("another window cuts new slots, and a date that no longer fits goes on offer", async () => {
  const { server, staff, partner } = await company();
  const car = await regularCar(server, partner);
  await server.job(partner, { date: day(1), slotStart: "10:00", slotEnd: "11:00" });
  const body = { windowStart: "10:00", windowEnd: "11:00" };
  const told = await messagesFrom(partner, () =>
    staff.ok(`PATCH /staff/subscriptions/${car.id}`, body),
  );
  expect(told).toMatchObject([{ urgent: true }]);
  expect(await slots(server, car)).toEqual([0, 1, 2].map((n) => `${day(n)} 10:00-10:12`));
  expect(await statuses(server, car)).toEqual(["accepted", "open", "accepted"]);
});

test("a pause cancels its dates, and Resume makes them again, but not one that staff cancelled", async () => {
  const { server, staff, partner } = await company();
  const car = await regularCar(server, partner);
  const call = (action, body) => staff.ok(`POST /staff/subscriptions/${car.id}/${action}`, body);
  const [, , friday] = await bookingsOf(server, car);
  await staff.ok(`POST /staff/bookings/${friday.id}/cancel`, { reason: "At the garage" });

  const pause = { from: day(0), to: day(9), seenRev: car.rev };
  expect(await messagesFrom(partner, () => times(2, () => call("pause", pause)))).toHaveLength(1);
  expect(await statuses(server, car)).toEqual(["cancelled", "cancelled", "cancelled"]);
  await staff.ok(`PATCH /staff/subscriptions/${car.id}`, { bay: "B7" });
  await nextDay(server);
  expect(await bookingsOf(server, car)).toHaveLength(3);

  expect(await call("resume", {})).toMatchObject({
    status: "running",
    pauses: [{ from: day(0), to: day(0) }],
  });
  expect(await statuses(server, car)).toEqual(["cancelled", "accepted", "cancelled", "accepted"]);
  expect((await jobsOf(partner)).filter(({ status }) => status === "accepted")).toMatchObject([
    { date: day(1), bay: "B7" },
    { date: day(3), bay: "B7" },
  ]);
  const later = await messagesFrom(partner, () => call("pause", { from: day(20), to: day(22) }));
  expect(later).toMatchObject([{ urgent: false, title: expect.stringMatching(/30 Mar.*1 Apr/) }]);
});

test("a stop leaves what has begun, and a later last date starts it again", async () => {
  const { server, staff, partner } = await company();
  const car = await regularCar(server, partner);
  await server.drive(partner, (await jobsOf(partner))[0]).start();
  const stop = (body) => staff.outcome(`POST /staff/subscriptions/${car.id}/stop`, body);
  expect(await stop({ lastDate: day(-1), seenRev: car.rev - 1 })).toBe("409 changed_meanwhile");
  expect(await stop({ lastDate: day(-1) })).toBe("200");
  expect(await stop({ lastDate: day(5) })).toBe("422 subscription_ended");
  expect(await statuses(server, car)).toEqual(["in_progress", "cancelled", "cancelled"]);
  expect(await partner.all("/regular-cars")).toEqual([]);

  await nextDay(server);
  const again = await staff.ok(`PATCH /staff/subscriptions/${car.id}`, { endDate: null });
  expect(again).toMatchObject({ status: "running", partnerAnswer: "accepted" });
  expect(await statuses(server, car)).toEqual(["in_progress", ...Array(3).fill("accepted")]);

  await stop({ lastDate: day(1) });
  server.clock.set(startOf(day(9)));
  const muchLater = await staff.ok(`PATCH /staff/subscriptions/${car.id}`, { endDate: day(30) });
  expect(muchLater).toMatchObject({ status: "running", partnerAnswer: "proposed" });
});

test("a site's cars follow its pin and name, without their partner being asked again", async () => {
  const { server, staff, partner } = await company();
  const site = siteInput();
  await staff.ok("POST /staff/sites", site);
  const cars = [
    await regularCar(server, partner, { siteId: site.id }),
    await regularCar(server, partner, { siteId: site.id }),
  ];
  const moved = { ...site, name: "Sample Court", ...northOfHome(300) };
  expect(await messagesFrom(partner, () => staff.ok("POST /staff/sites", moved))).toHaveLength(1);
  expect(await jobsOf(partner)).toMatchObject(
    Array(6).fill({ siteName: "Sample Court", lat: moved.lat }),
  );
  expect(await staff.all("/staff/sites?search=court")).toMatchObject([
    { cars: 2, carsWithoutPartner: 0 },
  ]);
  expect(await staff.outcome("POST /staff/sites", siteInput({ name: "sample  COURT" }))).toBe(
    "422 site_name_taken",
  );
  expect(await staff.outcome("POST /staff/sites", { ...site, seenRev: 1 })).toBe(
    "409 changed_meanwhile",
  );

  const own = await staff.ok(`PATCH /staff/subscriptions/${cars[0].id}`, {
    address: "9 Lane",
    ...HOME,
  });
  expect(own).toMatchObject({ siteId: null, siteName: null, partnerAnswer: "proposed" });
});

test("the list finds cars by words, and those that end within a week", async () => {
  const { server, staff } = await company();
  const soon = await subscribe(server, { customerName: "Ramesh Kumar Sharma", endDate: day(7) });
  await subscribe(server, { endDate: day(8) });
  const found = async (query) =>
    (await staff.all(`/staff/subscriptions?${query}`)).map(({ id }) => id);
  for (const query of ["search=sharma ramesh", `search=${soon.plate.slice(-4)}`, "only=ending"]) {
    expect(await found(query)).toEqual([soon.id]);
  }
  expect(await found("only=no_partner")).toHaveLength(2);
  expect(await found("only=ended")).toEqual([]);
});

test("past days are done with their photos, missed, paused or cancelled", async () => {
  const { server, staff, partner, clock } = await company();
  const car = await regularCar(server, partner, { startDate: "2026-01-01" });
  const [today, , friday] = await jobsOf(partner);
  await server.drive(partner, today).perform();
  await staff.ok(`POST /staff/bookings/${friday.id}/cancel`, { reason: "At the garage" });
  await staff.ok(`POST /staff/subscriptions/${car.id}/pause`, { from: day(3), to: day(3) });
  clock.set(startOf(day(20), "12:00"));
  const days = (await staff.all(`/staff/subscriptions/${car.id}/days`)).toReversed();
  expect(days.map(({ date }) => date)).toEqual(Array.from({ length: 20 }, (_, n) => day(n)));
  expect(days.slice(0, 5).map(({ outcome }) => outcome)).toEqual([
    "done",
    "missed",
    "cancelled",
    "paused",
    "missed",
  ]);
  expect(days[0].photos).toHaveLength(4);
  expect(await staff.outcome(`GET ${days[0].photos[0].fileUrl}`)).toBe("200");
});

test("with nothing due, the periodic work writes nothing", async () => {
  const { server } = await company();
  await subscribe(server);
  const before = await dump(server);
  await makeDueBookings(server.ctx);
  expect(await dump(server)).toEqual(before);
});

test("a holiday, a corrected plate and a stop can take in the whole car, in one message each", async () => {
  const { server, staff, partner } = await company();
  const daily = await regularCar(server, partner);
  const { plate, id } = daily;
  const weekly = await regularCar(server, partner, {
    plate,
    packageId: STARTER_PACKAGES[1].id,
    weekdays: [5],
  });
  expect(weekly.sameCar).toMatchObject([{ id }]);
  const path = `/staff/subscriptions/${id}`;
  for (const [call, body, result] of [
    [`PATCH ${path}`, { plate: "KA01X1", notes: "Outside only" }, { plate: "KA01X1", notes: null }],
    [
      `POST ${path}/pause`,
      { from: day(1), to: day(2) },
      { pauses: [{ from: day(1), to: day(2) }] },
    ],
    [`POST ${path}/resume`, { from: day(1) }, { pauses: [] }],
    [`POST ${path}/stop`, { lastDate: day(1) }, { status: "stopped" }],
  ]) {
    expect(
      await messagesFrom(partner, () => staff.ok(call, { ...body, wholeCar: true })),
    ).toHaveLength(1);
    expect(await staff.ok(`GET /staff/subscriptions/${weekly.id}`)).toMatchObject(result);
  }
});

test("Resume does not book a date that was cleaned regardless, or booked by hand", async () => {
  const { server, staff, partner } = await company();
  const car = await regularCar(server, partner);
  const underground = server.drive(partner, (await jobsOf(partner))[0]);
  await staff.ok(`POST /staff/subscriptions/${car.id}/pause`, { from: day(0), to: day(2) });
  await underground.perform();
  await server.booking({ plate: car.plate, date: day(1), slotStart: "05:00", slotEnd: "09:00" });
  await staff.ok(`POST /staff/subscriptions/${car.id}/resume`, {});
  expect(await statuses(server, car)).toEqual(["cancelled", "cancelled", "accepted"]);
});

test("a partner is told at once of today's date that comes back, and when they are asked again", async () => {
  const { server, staff, partner } = await company();
  const { id } = await regularCar(server, partner);
  const path = `/staff/subscriptions/${id}`;
  await staff.ok(`POST ${path}/pause`, { from: day(0), to: day(0) });
  const resumed = await messagesFrom(partner, () => staff.ok(`POST ${path}/resume`, {}));
  expect(resumed).toMatchObject([{ urgent: true, title: expect.stringContaining("10 Mar") }]);

  const today = (await jobsOf(partner)).find(({ status }) => status === "accepted");
  await server.drive(partner, today).perform();
  const asked = await messagesFrom(partner, () =>
    staff.ok(`PATCH ${path}`, { windowStart: "06:00" }),
  );
  expect(asked).toMatchObject([{ title: "Would you take a regular car?" }]);
});

test("a site's cars whose partner has been asked are counted apart from those with nobody", async () => {
  const { server, staff, partner } = await company();
  const { id: siteId } = await staff.ok("POST /staff/sites", siteInput());
  await subscribe(server, { siteId });
  await subscribe(server, { siteId, partnerId: partner.id });
  await regularCar(server, partner, { siteId });
  expect(await staff.all("/staff/sites")).toMatchObject([
    { cars: 3, carsWithoutPartner: 1, carsAsked: 1 },
  ]);
});

test("a day's bookings for five partners' cars take no more statements than for one", async () => {
  const { server, clock, partner } = await company();
  const makeNextDay = () => {
    clock.set(startOf(addDays(server.today(), 1), "00:10"));
    return countStatements(server.ctx, makeDueBookings);
  };
  await regularCar(server, partner);
  const forOne = await makeNextDay();
  await times(4, async () => regularCar(server, await server.partner()));
  expect(await makeNextDay()).toBe(forOne);
});

test("a car with two subscriptions is proposed as one car", async () => {
  const { server, staff, partner } = await company();
  const cars = await times(2, (n) =>
    subscribe(server, { plate: "KA01AB1234", packageId: STARTER_PACKAGES[n].id }),
  );
  const subscriptionIds = cars.map(({ id }) => id);
  await staff.ok("POST /staff/subscriptions/propose", { subscriptionIds, partnerId: partner.id });
  expect(await partner.all("/messages")).toMatchObject([
    { title: "Would you take a regular car?" },
  ]);
});
