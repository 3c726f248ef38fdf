import { LOCALES } from "core/locales/index";
import { distanceM } from "core/geo";
import { startOf } from "core/time";
import { expect, onTestFinished, test } from "vitest";
import { harnessOf, manualClock } from "../testing/harness";
import { ONE_TAP_ACCOUNTS } from "./accounts";
import { buildDemo } from "./demo";

const DELHI = { lat: 28.6139, lng: 77.209 };

async function demoAt(time) {
  const clock = manualClock(startOf("2027-03-10", time));
  const server = harnessOf(await buildDemo({ now: clock.now }), clock);
  onTestFinished(() => server.close());
  return server;
}

const startedJobOf = async (visitor) =>
  (await visitor.all("/jobs")).find(({ status }) => status === "in_progress");

test("the sign-in page has four one-tap accounts, each in its own state", async () => {
  const server = await demoAt("10:00");
  const page = await server.anonymous.ok(
    `GET /auth/authorize?${new URLSearchParams(server.authorizeRequest().fields)}`,
  );
  const labels = LOCALES.en.text.server.demo;
  const states = {};
  for (const account of ONE_TAP_ACCOUNTS) {
    expect(page).toContain(`>${labels[account.label]}</button>`);
    const { role, status } = await (await server.signIn(account)).ok("GET /me");
    states[labels[account.label]] = `${status} ${role}`;
  }
  expect(states).toEqual({
    "Approved partner": "approved partner",
    "New applicant": "pending partner",
    "Suspended partner": "suspended partner",
    Staff: "approved staff",
  });
  const staff = await server.signIn(ONE_TAP_ACCOUNTS[3]);
  expect(await staff.all("/staff/flags")).toHaveLength(1);
  for (const { customerName } of await staff.all("/staff/bookings"))
    expect(customerName).toContain("(sample)");
});

test.each([
  ["00:05", "2027-03-10"],
  ["12:10", "2027-03-10"],
  ["23:58", "2027-03-11"],
])("at %s, jobs appear around the visitor from %s, and can be done", async (time, firstDate) => {
  const server = await demoAt(time);
  const visitor = await server.signIn(ONE_TAP_ACCOUNTS[0]);
  await visitor.ok("POST /duty", { onDuty: true });
  await server.ping(visitor, { lat: 19.076, lng: 72.8777 });
  server.clock.advance(1000);
  await server.ping(visitor, DELHI);
  const running = await startedJobOf(visitor);
  expect(running).toMatchObject({
    status: "in_progress",
    date: server.today(),
    ...DELHI,
    photos: [{}, {}],
  });

  const offers = await visitor.all("/offers");
  expect(offers[0]).toMatchObject({ distanceKm: 0.1, date: firstDate });
  expect(
    offers.filter(({ date, slotEnd }) => startOf(date, slotEnd) <= server.clock.now()),
  ).toEqual([]);
  const outcomes = [];
  for (const { id } of offers) outcomes.push(await visitor.outcome(`POST /bookings/${id}/accept`));
  expect(outcomes).toEqual(["200", "200", "409 already_taken", "200", "200", "200"]);
  const nearest = server.drive(visitor, await visitor.ok(`POST /bookings/${offers[0].id}/accept`));
  expect((await nearest.arrive(DELHI)).flags).toEqual([]);
  expect((await server.drive(visitor, running).complete({ at: DELHI, afterMs: 0 })).pay).toBe(
    "credited",
  );

  await server.ping(visitor, DELHI);
  expect(await visitor.all("/offers")).toHaveLength(offers.length);
});

test("the started job is completed without a flag even before any ping", async () => {
  const server = await demoAt("10:00");
  const visitor = await server.signIn(ONE_TAP_ACCOUNTS[0]);
  const job = server.drive(visitor, await startedJobOf(visitor));
  expect((await job.complete({ at: DELHI, afterMs: 0 })).pay).toBe("credited");
});

test("the visitor has a round of six in one basement nearby, and is asked to take regular cars", async () => {
  const server = await demoAt("10:00");
  const visitor = await server.signIn(ONE_TAP_ACCOUNTS[0]);
  await visitor.ok("POST /duty", { onDuty: true });
  await server.ping(visitor, DELHI);
  const round = (await visitor.all("/jobs")).filter(({ siteName }) => siteName === "Sample Towers");
  expect(round.map((job) => Math.round(distanceM(job, DELHI)))).toEqual(Array(6).fill(90));
  expect((await visitor.all("/regular-cars")).map(({ status }) => status)).toEqual(
    Array(4).fill("proposed"),
  );
});

test("staff find a morning in progress, with nothing doubtful in its photos", async () => {
  const server = await demoAt("10:00");
  const staff = await server.signIn(ONE_TAP_ACCOUNTS[3]);
  const today = await staff.all(`/staff/bookings?date=${server.today()}`);
  const statuses = today
    .filter(({ siteName }) => siteName === "Sample Gardens")
    .map(({ status }) => status);
  expect(statuses).toEqual([...Array(4).fill("completed"), ...Array(6).fill("accepted")]);
  const day = await staff.ok("GET /staff/day");
  expect(day.open).toBe(3);
  expect(Object.fromEntries(day.items.map((row) => [row.partnerName, row.contact]))).toEqual({
    "Ravi (sample)": "no_signal",
    "Sunil (sample)": "no_signal_since_gate",
    "Kiran (sample)": "finished",
    "Deepa (sample)": "never_on_duty",
  });
  expect(await staff.all("/staff/notices")).toEqual([]);
});
