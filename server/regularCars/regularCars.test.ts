import { addDays, startOf } from "core/time";
import { expect, test } from "vitest";
import { company, HOME, northOfHome, tally, times } from "../testing/fixtures";
import { manualClock } from "../testing/harness";
import {
  acceptProposed,
  bookingsOf,
  nextDay,
  regularCar,
  subscribe,
} from "../testing/subscriptions";

const day = (n) => addDays("2027-03-10", n);
const beforeDawn = () => company({ clock: manualClock(startOf(day(0), "04:00")) });
const holders = async (server, car) =>
  (await bookingsOf(server, car)).map(({ partnerId }) => partnerId);
const answer = (partner, { id }, accept, more) =>
  partner.outcome("POST /regular-cars", { subscriptionIds: [id], accept, ...more });
const notices = async (staff) => (await staff.all("/staff/notices")).map(({ kind }) => kind);

test("a partner is asked once, sees no more than an offer shows, and is told what does not fit", async () => {
  const { server, staff, partner } = await beforeDawn();
  const cars = await times(22, () => subscribe(server, { ...northOfHome(1200), bay: "B1" }));
  const proposal = { subscriptionIds: cars.map(({ id }) => id), partnerId: partner.id };
  const replies = await times(2, () => staff.ok("POST /staff/subscriptions/propose", proposal));
  expect(replies).toEqual([{ doNotFit: 2 }, { doNotFit: 2 }]);
  const asked = await partner.all("/regular-cars");
  expect(
    tally(asked.map(({ status, slot, distanceKm }) => `${status} ${slot !== null} ${distanceKm}`)),
  ).toEqual({
    "proposed true 1.2": 20,
    "proposed false 1.2": 2,
  });
  expect(JSON.stringify([asked, await partner.all("/messages")])).not.toMatch(
    /KA|Asha|98123|Test Street|Nexon|"B1"|12\.98/,
  );
  expect(await partner.all("/jobs")).toEqual([]);

  await times(2, () =>
    partner.ok("POST /regular-cars", { subscriptionIds: proposal.subscriptionIds, accept: true }),
  );
  await nextDay(server);
  const jobs = await partner.all("/jobs");
  expect(tally(jobs.map(({ date }) => date))).toEqual({
    [day(0)]: 20,
    [day(1)]: 20,
    [day(2)]: 20,
    [day(3)]: 20,
  });
  expect(new Set(jobs.map(({ date, slotStart }) => date + slotStart)).size).toBe(80);
  expect(await staff.all(`/staff/bookings?date=${day(3)}&status=open`)).toHaveLength(2);
  expect(await partner.all("/messages")).toMatchObject([
    { title: "Would you take 22 regular cars?", urgent: false },
  ]);
});

test("accepting takes only the dates still open, on the terms that were seen", async () => {
  const { server, staff, partner } = await beforeDawn();
  const other = await server.partner({ at: HOME });
  const car = await subscribe(server, { partnerId: partner.id });
  await other.ok(`POST /bookings/${(await bookingsOf(server, car))[1].id}/accept`);
  expect(await answer(other, car, true)).toBe("404 not_proposed");

  const { rev } = await staff.ok(`PATCH /staff/subscriptions/${car.id}`, {
    payoutAmountPaise: 5_00,
  });
  expect(await answer(partner, car, true, { seenRevs: [car.rev] })).toBe("409 changed_meanwhile");
  for (let n = 0; n < 2; n++)
    expect(await answer(partner, car, true, { seenRevs: [rev] })).toBe("200");
  expect(await holders(server, car)).toEqual([partner.id, other.id, partner.id]);
});

test("declining and giving up cost nothing, tell staff, and leave the dates on offer", async () => {
  const { server, staff, partner } = await beforeDawn();
  const declined = await subscribe(server, { partnerId: partner.id });
  const givenUp = await regularCar(server, partner);
  for (const car of [declined, givenUp, givenUp])
    expect(await answer(partner, car, false)).toBe("200");
  expect((await notices(staff)).sort()).toEqual(["cars_declined", "cars_given_up"]);
  expect(await partner.all("/regular-cars")).toEqual([]);
  await nextDay(server);
  expect(await holders(server, givenUp)).toEqual([null, null, null, null]);
  expect(await answer(partner, declined, true)).toBe("409 not_proposed");

  const edit = (body) => staff.ok(`PATCH /staff/subscriptions/${declined.id}`, body);
  expect(await edit({ windowEnd: "08:00" })).toMatchObject({ partnerAnswer: "declined" });
  expect(await edit({ partnerId: partner.id })).toMatchObject({ partnerAnswer: "proposed" });
});

test("a day off reopens what is not begun, counts as one cancellation, and can be taken back", async () => {
  const { server, staff, partner, clock } = await beforeDawn();
  const cars = await times(4, () => subscribe(server, { partnerId: partner.id }));
  await acceptProposed(partner);
  const begun = (await partner.all("/jobs")).find(({ date }) => date === day(0));
  await server.drive(partner, begun).start();
  const takeOff = (n, off = true) => (
    clock.advance(1000),
    partner.ok("POST /days-off", { date: day(n), off })
  );
  const held = async () =>
    tally((await partner.all("/jobs")).filter(({ endedAt }) => !endedAt).map(({ date }) => date));

  for (const n of [0, 0, 3, 1]) await takeOff(n);
  expect(await held()).toEqual({ [day(0)]: 1, [day(2)]: 4 });
  expect(await notices(staff)).toEqual([]);
  expect(await takeOff(2)).toEqual({ dates: [0, 1, 2, 3].map(day) });
  expect(await notices(staff)).toEqual(["cancellations"]);

  await nextDay(server);
  expect((await holders(server, cars[0]))[3]).toBeNull();
  await takeOff(3, false);
  expect(await held()).toEqual({ [day(0)]: 1, [day(3)]: 4 });
  expect(await partner.outcome("POST /days-off", { date: day(0), off: true })).toBe(
    "400 invalid_input",
  );
});

test("another regular partner takes over the dates, and each of the two gets one message", async () => {
  const { server, staff, partner } = await beforeDawn();
  const other = await server.partner();
  const cars = [await regularCar(server, partner), await regularCar(server, partner)];
  const subscriptionIds = cars.map(({ id }) => id);
  await staff.ok("POST /staff/subscriptions/propose", { subscriptionIds, partnerId: other.id });
  expect((await partner.all("/messages")).map(({ urgent }) => urgent)).toEqual([
    true,
    false,
    false,
  ]);
  expect(await other.all("/messages")).toHaveLength(1);
  await acceptProposed(other);
  expect(await holders(server, cars[1])).toEqual([other.id, other.id, other.id]);
});

test("a suspension ends the arrangement for good", async () => {
  const { server, staff, partner } = await beforeDawn();
  const car = await regularCar(server, partner);
  await staff.ok(`POST /staff/partners/${partner.id}/status`, {
    status: "suspended",
    reason: "Papers",
  });
  await staff.ok(`POST /staff/partners/${partner.id}/status`, { status: "approved" });
  await nextDay(server);
  expect(await holders(server, car)).toEqual([null, null, null, null]);
  expect(await staff.ok(`GET /staff/subscriptions/${car.id}`)).toMatchObject({ partnerId: null });
});

test("accepts, offers, edits and the periodic work that race never overlap a partner's slots", async () => {
  const { server, staff, partner } = await beforeDawn();
  const other = await server.partner({ at: HOME });
  const cars = await times(8, () => subscribe(server, { partnerId: partner.id }));
  const offers = await staff.all(`/staff/bookings?date=${day(1)}`);
  const single = await server.booking({ date: day(1), slotStart: "05:00", slotEnd: "06:00" });
  const outcomes = await Promise.all([
    ...cars.map((car) => answer(partner, car, true)),
    ...offers.map(({ id }) => other.outcome(`POST /bookings/${id}/accept`)),
    ...cars.map(({ id }) => staff.outcome(`PATCH /staff/subscriptions/${id}`, { bay: "B9" })),
    partner.outcome(`POST /bookings/${single.id}/accept`),
    partner.outcome("POST /days-off", { date: day(2), off: true }),
  ]);
  expect(outcomes.filter((outcome) => outcome >= "500")).toEqual([]);
  for (const each of [partner, other]) {
    const jobs = (await each.all("/jobs")).filter(({ endedAt }) => !endedAt);
    const overlaps = (a) =>
      jobs.some(
        (b) => a !== b && a.date === b.date && a.slotStart < b.slotEnd && b.slotStart < a.slotEnd,
      );
    expect(jobs.filter(overlaps)).toEqual([]);
    expect(jobs.filter(({ date }) => date === day(2))).toEqual([]);
  }
});

test("a car with two subscriptions counts once in what staff are told", async () => {
  const { server, staff, partner } = await beforeDawn();
  const car = { partnerId: partner.id, plate: "KA01AB1234" };
  const both = [
    await subscribe(server, { ...car, weekdays: [1] }),
    await subscribe(server, { ...car, weekdays: [2] }),
  ];
  await partner.ok("POST /regular-cars", {
    subscriptionIds: both.map(({ id }) => id),
    accept: false,
  });
  expect(await staff.all("/staff/notices")).toMatchObject([{ kind: "cars_declined", text: "1" }]);
});
