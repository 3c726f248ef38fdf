import { slotsOverlap } from "core/time";
import { ensure, hasRepeats } from "./invariants";
import { creditsArePlaced, payIsRight } from "./pay";

const TWELVE_HOURS_MS = 12 * 3_600_000;
const pairsOf = (items) => items.flatMap((a, index) => items.slice(index + 1).map((b) => [a, b]));

/** The server's tables, read directly so that no rule under test stands between. */
export async function readServer(db) {
  const all = (table) => db.selectFrom(table).selectAll().execute();
  const assignments = await all("assignments");
  return {
    assignments: assignments.map((row) => ({ ...row, ...JSON.parse(row.progress) })),
    events: (await all("job_events")).sort((a, b) => a.position - b.position),
    bookings: await all("bookings"),
    entries: await all("wallet_entries"),
    pings: await all("pings"),
    duties: await all("duty_sessions"),
  };
}

function nothingIsLost({ server, witness, phone }) {
  const held = new Set(server.events.map(({ id }) => id));
  for (const disk of phone.disks.values()) {
    const photoIds = disk.photoIds();
    // Until the phone hears of a restore, it holds the lost events as sent.
    for (const event of [...disk.waiting(), ...(witness.restores ? disk.sent() : [])]) {
      if (event.type !== "photo" || photoIds.includes(event.id)) held.add(event.id);
    }
  }
  for (const [id, { event }] of witness.recorded) {
    // A full disk does not hold this one back. If a kill loses it, the next fix makes another.
    if (event.type === "located" && witness.hadFullDisk) continue;
    ensure(1, held.has(id) || witness.removed.has(id), `The ${event.type} ${id} is nowhere.`);
  }
}

function outcomesAreRight({ server, witness }) {
  ensure(2, !hasRepeats(server.events.map(({ id }) => id)), "An event is stored twice.");
  const lastOrder = new Map();
  for (const { id, assignmentId, outcome } of server.events) {
    const recorded = witness.recorded.get(id);
    const assignment = server.assignments.find((row) => row.id === assignmentId);
    ensure(2, recorded?.assignmentId === assignmentId, `${id} is under the wrong assignment.`);
    ensure(2, recorded.partnerId === assignment.partnerId, `${id} is under the wrong account.`);
    const { type } = recorded.event;
    ensure(2, assignment.outcomes[id] === outcome, `The ${type} ${id} has two outcomes.`);
    const isAccepted = outcome === "applied" || outcome === "removed";
    ensure(
      3,
      isAccepted || witness.interfered || (witness.restores && assignment.endedReason),
      `The ${type} ${id} was refused: ${outcome}.`,
    );
    // These take a stuck photo's place, go past it, or land after their own removal.
    const mayJump = type === "report" || type === "remove_photo";
    if (mayJump || witness.retakes.has(id) || witness.removed.has(id)) continue;
    ensure(2, recorded.order > (lastOrder.get(assignmentId) ?? -1), `The ${type} ${id} came late.`);
    lastOrder.set(assignmentId, recorded.order);
  }
}

async function completedIsProved({ server, world }) {
  for (const job of server.assignments.filter(({ status }) => status === "completed")) {
    ensure(
      5,
      job.checklist.every((item) => job.ticked.includes(item)),
      "A tick is missing.",
    );
    const stored = { before: 0, after: 0 };
    for (const { id, phase } of job.photos) {
      const { photoFile } = server.events.find((event) => event.id === id) ?? {};
      if (photoFile && (await world.photos.get(photoFile))) stored[phase] += 1;
    }
    ensure(5, stored.before >= 2 && stored.after >= 2, `Stored: ${JSON.stringify(stored)}.`);
  }
}

function assignmentsAreApart({ server }) {
  const live = server.assignments.filter(({ endedReason }) => !endedReason);
  ensure(6, !hasRepeats(live.map(({ bookingId }) => bookingId)), "A booking has two.");
  const slotOf = ({ bookingId }) => server.bookings.find(({ id }) => id === bookingId);
  for (const [a, b] of pairsOf(live.filter(({ status }) => status !== "completed"))) {
    ensure(6, a.partnerId !== b.partnerId || !slotsOverlap(slotOf(a), slotOf(b)), "Slots overlap.");
  }
}

function pingsAreCovered({ server, witness }) {
  // A moved clock shifts the dates themselves. The witness still checks those seeds, on the phone.
  if (witness.clockChanged) return;
  const within = (at, from, to) =>
    from && from <= at && at <= (to ?? at) && Date.parse(at) - Date.parse(from) <= TWELVE_HOURS_MS;
  for (const { at, partnerId } of server.pings) {
    const isOwn = (row) => row.partnerId === partnerId;
    const isCovered =
      server.duties.some((duty) => isOwn(duty) && within(at, duty.startAt, duty.endAt)) ||
      server.assignments.some(
        (job) => isOwn(job) && within(at, job.arrivedAt, job.completedAt ?? job.endedAt),
      );
    ensure(9, isCovered, `The server holds a ping dated ${at}.`);
  }
}

/** The invariants that hold at every moment. */
export async function audit(run) {
  run.witness.check();
  const facts = { ...run, server: await readServer(run.world.db) };
  nothingIsLost(facts);
  outcomesAreRight(facts);
  await completedIsProved(facts);
  assignmentsAreApart(facts);
  payIsRight(facts);
  creditsArePlaced(facts);
  pingsAreCovered(facts);
  return facts.server;
}
