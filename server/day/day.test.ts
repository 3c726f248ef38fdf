import { DAY_MS, MINUTE_MS, startOf, toInstant } from "core/time";
import { expect, test } from "vitest";
import { company, HOME, northOfHome, times } from "../testing/fixtures";

const CLOSE = "POST /staff/day/close";
const SIX = { slotStart: "06:00", slotEnd: "06:15" };
const SEVEN = { slotStart: "07:00", slotEnd: "07:15" };
const NINE = { slotStart: "09:00", slotEnd: "09:15" };

/** The morning at 7:30, with a partner in each case that the day tells apart. */
async function morning() {
  const { server, staff, clock } = await company();
  async function named(fullName, at, ...slots) {
    const partner = await server.partner({ fullName, at });
    const jobs = [];
    for (const slot of slots) {
      const { id } = await server.booking(slot);
      const body = { partnerId: partner.id };
      const { assignmentId } = await staff.ok(`POST /staff/bookings/${id}/reassign`, body);
      jobs.push({ id, assignmentId });
    }
    const drive = async (n) =>
      server.drive(partner, await partner.ok(`GET /jobs/${jobs[n].assignmentId}`));
    return { ...partner, jobs, drive };
  }
  const people = {
    absent: await named("Absent", null, SIX, NINE),
    basement: await named("Basement", HOME, SIX, SEVEN),
    early: await named("Early", null, NINE),
    finished: await named("Finished", HOME, SIX),
    left: await named("Left", HOME, SEVEN),
    lost: await named("Lost", northOfHome(3000), SEVEN),
    working: await named("Working", HOME, SIX, SEVEN, NINE),
  };
  const open = [await server.booking(SIX), await server.booking(NINE)];
  const cancelled = await server.booking(SIX);
  await staff.ok(`POST /staff/bookings/${cancelled.id}/cancel`, { reason: "Away" });
  await server.booking({ date: "2027-03-11" });
  const gateAt = toInstant(clock.now());

  await (await people.finished.drive(0)).perform();
  await people.left.ok("POST /duty", { onDuty: false });
  clock.set(startOf(server.today(), "07:30"));
  const missing = await people.working.drive(0);
  await missing.send({ type: "report", preset: "car_missing", cannotDo: true });
  return { server, staff, clock, people, open, gateAt };
}

const namesOf = ({ items }) => items.map(({ partnerName }) => partnerName);

test("the day counts each partner's cars, and tells no signal from never on duty", async () => {
  const { staff, people, gateAt } = await morning();
  const day = await staff.ok("GET /staff/day?date=2027-03-10");
  expect(day).toMatchObject({
    open: 2,
    totals: { total: 13, done: 1, late: 6, reported: 1, partners: 7 },
    needs: { not_on_duty: 2, late: 4, reported: 1, underground: 1 },
    undone: 8,
  });
  expect(day.items).toMatchObject([
    { partnerId: people.absent.id, total: 2, done: 0, late: 1, contact: "never_on_duty" },
    { total: 2, late: 2, contact: "no_signal_since_gate", lastHeardAt: gateAt },
    { total: 1, late: 0, contact: "not_due", nextAt: "09:00" },
    { total: 1, done: 1, late: 0, contact: "finished", place: "12 Test Street" },
    { total: 1, late: 1, contact: "went_off_duty" },
    { total: 1, late: 1, contact: "no_signal" },
    { total: 3, late: 1, reported: 1, contact: "in_touch" },
  ]);
  expect(await staff.ok("GET /staff/day")).toEqual(day);
  expect(namesOf(await staff.ok("GET /staff/day?need=not_on_duty"))).toEqual(["Absent", "Left"]);
  expect(await staff.ok("GET /staff/day?date=2027-03-11")).toMatchObject({ items: [], open: 1 });
});

test("on the next day, whatever was not done or reported is late", async () => {
  const { staff, clock } = await morning();
  clock.advance(DAY_MS);
  const { totals, undone } = await staff.ok("GET /staff/day?date=2027-03-10");
  expect([totals.late, undone]).toEqual([9, 12]);
});

test("a partner is due, and was on duty, by the date in India", async () => {
  const { server, staff, clock, partner } = await company();
  await server.job(partner, { date: "2027-03-11", slotStart: "00:00", slotEnd: "00:15" });
  const contact = async () => (await staff.ok("GET /staff/day?date=2027-03-11")).items[0].contact;
  await partner.ok("POST /duty", { onDuty: false });
  clock.set(startOf("2027-03-10", "23:59"));
  expect(await contact()).toBe("not_due");
  clock.advance(MINUTE_MS);
  expect(await contact()).toBe("never_on_duty");
  await partner.ok("POST /duty", { onDuty: true });
  clock.advance(MINUTE_MS);
  await partner.ok("POST /duty", { onDuty: false });
  expect(await contact()).toBe("went_off_duty");
});

test("a long day comes in pages that hold each partner once", async () => {
  const { server, staff } = await company();
  await times(60, async (n) =>
    server.job(await server.partner({ at: HOME, fullName: `Namesake ${n % 2}` })),
  );
  const rows = await staff.all("/staff/day");
  expect([rows.length, new Set(rows.map(({ partnerId }) => partnerId)).size]).toEqual([60, 60]);
});

test("open bookings are listed by place", async () => {
  const { server, staff, open } = await morning();
  await server.booking({ ...NINE, ...northOfHome(900), address: "Far Towers" });
  expect((await staff.ok("GET /staff/day/unassigned")).items).toMatchObject([
    { count: 2, slotStart: "06:00", slotEnd: "09:15", bookingIds: open.map(({ id }) => id) },
    { count: 1, place: "Far Towers" },
  ]);
});

const toClose = ({ id, status, assignmentId, cannotDo }) => ({
  bookingId: id,
  reason: cannotDo?.preset ?? "Not done",
  seenStatus: status,
  seenAssignmentId: assignmentId,
});

test("closing the day keeps each car's reason, and tells a partner once", async () => {
  const { staff, people } = await morning();
  const { items } = await staff.ok("GET /staff/day/undone");
  const atWork = items.filter(({ mayBeDone }) => mayBeDone).map((car) => car.partnerName);
  expect(atWork.sort()).toEqual(["Basement", "Basement", "Lost", "Working"]);

  const cars = items.filter((car) => !car.mayBeDone || car.partnerName === "Working").map(toClose);
  expect(await times(2, () => staff.ok(CLOSE, { cars }))).toEqual([{ closed: 5 }, { closed: 5 }]);
  expect(await staff.all(`/staff/bookings?status=cancelled`)).toHaveLength(6);
  const jobs = (await people.working.all("/jobs")).map((job) => job.cancelReason);
  expect(jobs.sort()).toEqual(["Not done", "car_missing", null]);
  const titles = (await people.working.all("/messages")).map(({ title }) => title);
  expect(titles.filter((title) => /cancelled/.test(title))).toEqual([
    "2 jobs cancelled, Wed, 10 Mar",
  ]);
  expect(await staff.ok("GET /staff/day")).toMatchObject({ undone: 3, needs: { reported: 0 } });
  const reports = (await staff.all("/staff/notices")).filter(({ kind }) => kind === "report");
  expect(reports).toMatchObject([{ handledAt: expect.any(String) }]);
});

test("nothing is closed if one of the cars was begun after the list was read", async () => {
  const { staff, clock, people } = await morning();
  const { items } = await staff.ok("GET /staff/day/undone");
  clock.advance(MINUTE_MS);
  await (await people.working.drive(1)).start();
  expect(await staff.outcome(CLOSE, { cars: items.map(toClose) })).toBe("409 changed_meanwhile");
  expect(await staff.ok("GET /staff/day")).toMatchObject({ undone: 8 });
});
