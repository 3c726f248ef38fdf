import { randomUUID } from "node:crypto";
import { STARTER_PACKAGES } from "core/starterPackages";
import { startOf } from "core/time";
import { expect, test } from "vitest";
import { company, tally, times } from "../testing/fixtures";

test("a repeat makes one subscription and its first booking, however often it is sent", async () => {
  const { server, staff } = await company();
  const input = server.bookingInput({ repeatWeekdays: [1, 5], repeatUntil: "2027-03-22" });
  const replies = await times(4, () => staff.ok("POST /staff/bookings", input));
  const first = { id: input.id, subscriptionId: input.id, date: "2027-03-12", assignments: [] };
  expect(replies).toMatchObject(Array(4).fill(first));
  expect(await staff.all("/staff/bookings")).toHaveLength(1);
  expect(await staff.all("/staff/subscriptions")).toMatchObject([
    { id: input.id, weekdays: [1, 5], endDate: "2027-03-22" },
  ]);
});

test("a booking's bay and colour reach its partner", async () => {
  const { server, partner } = await company();
  const job = await server.job(partner, { bay: " B2-14 ", carColour: "White" });
  expect(await job.read()).toMatchObject({ bay: "B2-14", carColour: "White", siteName: null });
});

test("a past date or an unknown package is refused at its field", async () => {
  const { server, staff } = await company();
  for (const wrong of [{ date: "2027-03-09" }, { packageId: randomUUID() }]) {
    const { status, body } = await staff.call("POST /staff/bookings", server.bookingInput(wrong));
    expect([status, Object.keys(body.fields)]).toEqual([400, Object.keys(wrong)]);
  }
});

test("a slot that has ended is refused, but not one that is running or was saved in time", async () => {
  const { server, staff, clock } = await company();
  const book = (slotStart, slotEnd) =>
    staff.call("POST /staff/bookings", server.bookingInput({ slotStart, slotEnd }));
  const inTime = server.bookingInput();
  await staff.ok("POST /staff/bookings", inTime);
  clock.set(startOf(server.today(), "15:00"));
  expect(await book("06:30", "07:30")).toMatchObject({
    status: 400,
    body: { fields: { slotEnd: expect.stringMatching(/has ended.*read as am/) } },
  });
  expect((await book("14:00", "15:00")).body.fields).toEqual({ slotEnd: "That slot has ended." });
  expect((await book("14:00", "15:01")).status).toBe(200);
  expect(await staff.outcome("POST /staff/bookings", inTime)).toBe("200");
});

test("one car is not booked twice for a package at one time, and the refusal names the first", async () => {
  const { server, staff } = await company();
  const car = { plate: "KA01AB1234", slotStart: "09:00", slotEnd: "10:00" };
  const first = await server.booking(car);
  const book = (change) =>
    staff.call("POST /staff/bookings", server.bookingInput({ ...car, ...change }));
  expect(
    await book({ plate: "ka-01 ab 1234", slotStart: "09:59", slotEnd: "11:00" }),
  ).toMatchObject({
    status: 422,
    body: {
      code: "already_booked",
      message: expect.stringMatching(/KA 01 AB 1234.*09:00 – 10:00.*Asha Rao/),
    },
  });
  for (const other of [
    { slotStart: "10:00", slotEnd: "11:00" },
    { date: "2027-03-11" },
    { packageId: STARTER_PACKAGES[1].id },
  ]) {
    expect((await book(other)).status, JSON.stringify(other)).toBe(200);
  }
  await staff.ok(`POST /staff/bookings/${first.id}/cancel`, { reason: "Wrong" });
  expect((await book()).status).toBe(200);
});

test("of racing bookings and edits for one car and time, one wins", async () => {
  const { server, staff } = await company();
  for (let round = 0; round < 10; round++) {
    const slot = { slotStart: "09:00", slotEnd: "10:00" };
    const plate = `KA09ZZ${round}`;
    const { id } = await server.booking(slot);
    const outcomes = await Promise.all([
      staff.outcome(`PATCH /staff/bookings/${id}`, { plate }),
      ...["A", "B", "C"].map((customerName) =>
        staff.outcome(
          "POST /staff/bookings",
          server.bookingInput({ ...slot, plate, customerName }),
        ),
      ),
    ]);
    expect(tally(outcomes)).toEqual({ 200: 1, "422 already_booked": 3 });
  }
});

test("a known id with any other content is refused, also when the two race", async () => {
  const { server, staff } = await company();
  const create = (input) => staff.outcome("POST /staff/bookings", input);
  const repeat = { repeatWeekdays: [1, 5], repeatUntil: "2027-03-22" };
  const input = server.bookingInput({ ...repeat, notes: "Gate 2" });
  expect(await create(input)).toBe("200");
  for (const change of [
    { payoutAmountPaise: 1_00 },
    { notes: undefined },
    { lat: 13 },
    { repeatUntil: "2027-03-19" },
    { repeatWeekdays: [1, 2, 5] },
    { repeatWeekdays: undefined, repeatUntil: undefined, date: "2027-03-12" },
  ]) {
    expect(await create({ ...input, ...change }), JSON.stringify(change)).toBe("422 id_in_use");
  }
  const raced = server.bookingInput();
  const outcomes = await times(4, (n) => create({ ...raced, plate: `KA0${n}` }));
  expect(outcomes.sort()).toEqual(["200", ...Array(3).fill("422 id_in_use")]);
  expect(await staff.all("/staff/bookings")).toHaveLength(2);
});
