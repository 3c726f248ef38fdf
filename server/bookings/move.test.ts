import { randomUUID } from "node:crypto";
import { isPastWindow, seenMove } from "core/moveCars";
import { MINUTE_MS, startOf } from "core/time";
import { expect, test } from "vitest";
import { company, HOME, times } from "../testing/fixtures";
import { bookingsOf, subscribe } from "../testing/subscriptions";

const MOVE = "POST /staff/bookings/move";

const slotsOf = async (partner) =>
  (await partner.all("/jobs"))
    .filter(({ status }) => status === "accepted")
    .map(({ slotStart, slotEnd }) => `${slotStart}-${slotEnd}`)
    .sort();

/** At 7:02, a partner's three cars are to go to another, who is busy from 7:15 to 8:00. */
async function sickPartner() {
  const { server, staff, partner: sick, clock } = await company();
  const cover = await server.partner({ at: HOME });
  const jobs = [];
  for (const slot of ["06:00-06:15", "07:30-07:45", "08:00-08:15"]) {
    const [slotStart, slotEnd] = slot.split("-");
    jobs.push(await server.job(sick, { slotStart, slotEnd }));
  }
  await server.job(cover, { slotStart: "07:15", slotEnd: "08:00" });
  clock.set(startOf(server.today(), "07:02"));
  const move = { bookingIds: jobs.map(({ id }) => id), partnerId: cover.id };
  async function shown() {
    const { at, moves } = await staff.ok(MOVE, { ...move, preview: true });
    return { ...move, seenPlan: { at, moves: moves.map(seenMove) } };
  }
  return { server, staff, clock, sick, cover, jobs, move, shown };
}

test("cars move to the next free times, with one message each way, however often it is sent", async () => {
  const { staff, sick, cover, move } = await sickPartner();
  await times(2, () => staff.ok(MOVE, move));
  expect(await slotsOf(cover)).toEqual([
    "07:15-08:00",
    "08:00-08:15",
    "08:15-08:30",
    "08:30-08:45",
  ]);
  expect(await slotsOf(sick)).toEqual([]);
  expect(await sick.all("/messages")).toMatchObject([{ title: "3 jobs taken back, Wed, 10 Mar" }]);
  expect(await cover.all("/messages")).toMatchObject([
    { title: "3 new jobs, Wed, 10 Mar", urgent: true },
  ]);
});

test("a preview stores nothing, and its times stand a few minutes later", async () => {
  const { server, staff, clock, sick, move, shown } = await sickPartner();
  const idle = await server.partner();
  move.partnerId = idle.id;
  const agreed = await shown();
  expect(await slotsOf(sick)).toHaveLength(3);
  clock.advance(4 * MINUTE_MS);
  await times(2, () => staff.ok(MOVE, agreed));
  expect(await slotsOf(idle)).toEqual(["07:05-07:20", "07:30-07:45", "08:00-08:15"]);
});

test("a plan tells which new times end after the customer's window", async () => {
  const { server, staff, move } = await sickPartner();
  for (const [plate, windowEnd] of [
    ["KA01AB0001", "07:30"],
    ["KA01AB0002", "10:00"],
  ]) {
    const [today] = await bookingsOf(server, await subscribe(server, { plate, windowEnd }));
    move.bookingIds.push(today.id);
  }
  const { moves } = await staff.ok(MOVE, { ...move, preview: true });
  const planned = move.bookingIds.map((id) => moves.find(({ bookingId }) => bookingId === id));
  expect(planned.map((each) => [each.windowEnd, isPastWindow(each)])).toEqual([
    ["06:15", true],
    ["07:45", true],
    ["08:15", false],
    ["07:30", false],
    ["10:00", false],
  ]);
  expect(planned[4].slotStart).not.toBe(planned[4].before.slotStart);
});

test("a move is refused whole if a car or the free time changed after the preview", async () => {
  const { server, staff, sick, cover, jobs, shown } = await sickPartner();
  const beforeAccepting = await shown();
  await server.job(cover, { slotStart: "08:15", slotEnd: "08:30" });
  expect(await staff.outcome(MOVE, beforeAccepting)).toBe("409 changed_meanwhile");
  const beforeStarting = await shown();
  await jobs[0].start();
  expect(await staff.outcome(MOVE, beforeStarting)).toBe("409 changed_meanwhile");
  expect(await slotsOf(sick)).toHaveLength(2);
});

test("a move that cannot be made says why, and changes nothing", async () => {
  const { server, staff, clock, sick, jobs, move } = await sickPartner();
  const outcome = (change) => staff.outcome(MOVE, { ...move, ...change });
  expect(await outcome({ partnerId: (await server.account()).id })).toBe("422 not_approved");
  expect(await outcome({ bookingIds: [jobs[0].id, randomUUID()] })).toBe("404 not_found");
  clock.set(startOf(server.today(), "23:30"));
  expect(await outcome()).toBe("422 no_free_time");
  clock.advance(60 * MINUTE_MS);
  expect(await outcome()).toBe("422 date_in_past");
  await staff.ok(`POST /staff/bookings/${jobs[0].id}/cancel`, { reason: "Away" });
  clock.advance(-10 * 60 * MINUTE_MS);
  expect(await outcome()).toBe("422 booking_closed");
  expect(await slotsOf(sick)).toHaveLength(2);
});

test("no move, assignment or new date gives a partner work on their day off", async () => {
  const { server, staff, cover } = await sickPartner();
  const date = "2027-03-11";
  const { id } = await server.booking({ date });
  const theirs = await server.job(cover, { slotStart: "12:00", slotEnd: "12:15" });
  await cover.ok("POST /days-off", { date, off: true });
  expect([
    await staff.outcome(MOVE, { bookingIds: [id], partnerId: cover.id }),
    await staff.outcome(`POST /staff/bookings/${id}/reassign`, { partnerId: cover.id }),
    await staff.outcome(`PATCH /staff/bookings/${theirs.id}`, { date }),
  ]).toEqual(Array(3).fill("422 partner_day_off"));
});

test("moves that cross each other leave every car with one partner", async () => {
  const { server, staff, sick, cover, move } = await sickPartner();
  const partners = [sick, cover, await server.partner()];
  const outcomes = await times(9, (n) =>
    staff.outcome(MOVE, { ...move, partnerId: partners[n % 3].id }),
  );
  expect(outcomes).toEqual(Array(9).fill("200"));
  expect((await Promise.all(partners.map(slotsOf))).flat()).toHaveLength(4);
});
