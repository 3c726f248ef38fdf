import { setImmediate } from "node:timers/promises";
import { isDeepStrictEqual } from "node:util";
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from "core/time";
import { audit } from "./audit";
import { createFaults } from "./faults";
import { ensure } from "./invariants";
import { createOperator } from "./operator";
import { createPartner } from "./partner";
import { finishedWorkIsPaidOrSeen, watchLateWork } from "./pay";
import { createRandom } from "./random";
import { createStaff } from "./staff";
import { createWitness } from "./witness";
import { createWorld } from "./world";

const ACTIONS = 100;
const AUDIT_EVERY = 20;
/** The middle two overlap. */
const SLOTS = [
  ["07:00", "07:30"],
  ["07:30", "08:15"],
  ["08:00", "08:30"],
];
/** Longer than every delay, deadline and retry in a row. */
const SETTLE_MS = 30 * MINUTE_MS;

const PAUSES = [
  [30, 0],
  [30, 300],
  [25, 3 * SECOND_MS],
  [13, 40 * SECOND_MS],
  [2, 11 * MINUTE_MS],
];

async function setUp(random, world) {
  const accounts = [await world.addPartner(), await world.addPartner()];
  const bookings = [];
  for (const [slotStart, slotEnd] of SLOTS) {
    bookings.push(await world.book({ id: random.id(), slotStart, slotEnd }));
  }
  const phone = world.addPhone(random.id);
  phone.skewMs = random.pick([0, 0, -5, 90]) * MINUTE_MS;
  // Long waits would otherwise be mostly reads that find nothing.
  phone.pollMs = 10 * MINUTE_MS;
  const witness = createWitness(phone);

  async function open(account = phone.account) {
    // The app may be killed again while it starts.
    do await Promise.race([phone.open(account), setImmediate()]);
    while (!phone.outbox);
    witness.watch();
  }

  const run = { random, world, accounts, bookings, phone, witness, open, restart: () => open() };
  const partner = createPartner(run);
  for (const account of [...accounts].reverse()) {
    await open(account);
    await world.timeline.advance(SECOND_MS);
    await partner.setDuty(true);
    await partner.offerFix();
    await world.timeline.advance(SECOND_MS);
  }
  watchLateWork(run);
  const others = { staff: createStaff(run), operator: createOperator(run) };
  return { ...run, ...others, partner, faults: createFaults(run) };
}

async function work(run) {
  const { random, world, phone, accounts, partner, staff, operator, faults, open } = run;

  /** A sign-out with nothing unsent erases all but the work, and then either account signs in. */
  async function handOver() {
    const { unsent, awaitingGps } = phone.state();
    if (!unsent.jobs && !awaitingGps) phone.outbox.keepOnlyWork();
    await setImmediate();
    await open(random.weighted(accounts.map((account, i) => [2 - i, account])));
  }

  const actions = [partner, staff, operator, faults].flatMap((actor) => actor.actions);
  actions.push([1.5, handOver]);
  for (let count = 1; count <= ACTIONS; count++) {
    if (!phone.outbox) await open();
    await random.weighted(actions)();
    await world.timeline.advance(random.between(0, random.weighted(PAUSES)));
    if (count % AUDIT_EVERY) continue;
    // A write that was killed after its commit is first seen when the app starts again.
    if (!phone.outbox) await open();
    await audit(run);
  }
}

const isIdle = ({ waiting, stuck }) =>
  waiting.every(({ event }) => stuck && (event.type !== "report" || event.id === stuck.eventId));

/** With the faults gone, all goes by itself but what is stuck. Then Retry sends the rest. */
async function drain(run, account) {
  const { world, phone, partner, open } = run;
  const dutyLane = phone.diskOf(account).sqlite.prepare("SELECT id FROM duty_lane");
  const isSettled = () => phone.state().jobs.every(isIdle) && !dutyLane.get();
  await open(account);
  // Only a reply tells the phone of a restore.
  await world.timeline.finish(phone.outbox.refresh());
  if (run.random.chance(0.5)) {
    await partner.passGate(false);
    const { awaitingGps } = phone.state();
    ensure(13, !awaitingGps || run.witness.clockChanged, `${awaitingGps} await GPS at the gate.`);
  }
  ensure(8, await world.timeline.advance(SETTLE_MS, isSettled), "Work waits that is not stuck.");
  run.faults.cure();
  for (let round = 0; phone.state().unsent.jobs; round++) {
    ensure(10, round < 30, `Still unsent: ${JSON.stringify(phone.state().unsent)}.`);
    await partner.freeEveryJob();
    await world.timeline.advance(SETTLE_MS, isSettled);
  }
}

async function compare({ world, phone, witness, open }, account, server) {
  const { body: me } = await world.serve({ method: "GET", path: "/me" }, account.token);
  ensure(10, !me.onDuty || witness.mayBeOnDuty.get(account.id), "The server is still on duty.");
  await open(account);
  await world.timeline.finish(phone.outbox.refresh());
  for (const { id } of server.assignments.filter(({ partnerId }) => partnerId === account.id)) {
    const { body } = await world.serve({ method: "GET", path: `/jobs/${id}` }, account.token);
    const job = phone.view({ assignmentId: id })?.job;
    ensure(10, isDeepStrictEqual(job, body), `${JSON.stringify(job)}\n${JSON.stringify(body)}`);
  }
}

/** The phone is never heard from again. */
async function fallSilent(run) {
  const { world, phone } = run;
  phone.kill();
  await world.timeline.advance(2 * DAY_MS + HOUR_MS);
  await world.runPeriodicWork();
  const server = await audit(run);
  const waiting = server.assignments.filter((job) => job.awaitingGps.length && !job.credited);
  ensure(13, waiting.length === 0, `Still waiting: ${JSON.stringify(waiting)}`);
  await finishedWorkIsPaidOrSeen(run, server);
  return server;
}

/** One morning. Rejects if an invariant breaks, and resolves to the server's tables otherwise. */
export async function simulate(seed) {
  const world = await createWorld();
  try {
    const run = await setUp(createRandom(seed), world);
    await work(run);
    await run.operator.close();
    run.faults.stop();
    await run.staff.reinstateAll();
    // Long enough for a suspension to be lifted.
    await world.timeline.advance(2 * MINUTE_MS);
    for (const account of run.accounts) await drain(run, account);
    // Stray copies of old requests land meanwhile.
    run.phone.kill();
    await world.timeline.advance(SETTLE_MS);
    const server = await audit(run);
    for (const account of run.accounts) await compare(run, account, server);
    return await fallSilent(run);
  } catch (error) {
    error.message = `Seed ${seed} (rerun with SIMULATION_SEED=${seed})\n${error.message}`;
    throw error;
  } finally {
    await world.close();
  }
}
