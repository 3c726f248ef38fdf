import { distanceM } from "core/geo";
import { ensure, hasRepeats } from "./invariants";
import { PIN } from "./world";

const FRESH_MS = 120_000;
const isNear = (fix) => fix && !fix.mocked && distanceM(fix, PIN) <= 200;
const isGood = (fix) => isNear(fix) && fix.accuracyM <= 100;
const isFresh = ({ fix, at }) => Math.abs(Date.parse(at) - Date.parse(fix.at)) <= FRESH_MS;

const isProved = ({ photos, checklist, ticked }) =>
  ticked.length === checklist.length &&
  ["before", "after"].every((kind) => photos.filter(({ phase }) => phase === kind).length >= 2);

export function payIsRight({ server }) {
  // These staff never confirm a second credit.
  const paidBookings = server.assignments.flatMap((job) => (job.credited ? job.bookingId : []));
  ensure(11, !hasRepeats(paidBookings), "One car is paid twice.");
  for (const job of server.assignments) {
    const { bookingId, partnerId, status, flagDetails, awaitingGps, credited } = job;
    const isSame = (row) => row.bookingId === bookingId && row.partnerId === partnerId;
    const credits = server.entries.filter((entry) => entry.type === "job_credit" && isSame(entry));
    const paid = server.assignments.filter((row) => row.credited && isSame(row));
    ensure(7, credits.length === paid.length, `${credits.length} credits for ${paid.length} jobs.`);
    const isFlagged = flagDetails.some(({ settled }) => !settled);
    ensure(7, !(credited && isFlagged), "A flagged job is credited.");
    const isHeld = isFlagged || awaitingGps.length > 0 || job.restored;
    ensure(7, credited || isHeld || status !== "completed", "A clean job is not credited.");
    const own = server.entries.filter((entry) => entry.partnerId === partnerId);
    ensure(
      7,
      own.reduce((sum, entry) => sum + entry.amountPaise, 0) >= 0,
      "A balance is negative.",
    );
  }
}

/** Judged from the events as the phone recorded them. */
export function creditsArePlaced({ server, witness }) {
  for (const job of server.assignments) {
    if (!job.credited || witness.judged.has(job.id)) continue;
    const events = server.events
      .filter(({ assignmentId }) => assignmentId === job.id)
      .map(({ id }) => witness.recorded.get(id).event);
    for (const type of ["arrive", "complete"]) {
      const index = events.findIndex((event) => event.type === type);
      const step = events[index];
      const isAtTheStep = (type === "arrive" ? isGood : isNear)(step.fix) && isFresh(step);
      const next = events.slice(index + 1).filter((event) => event.type !== "photo");
      const isOnBothSides = isGood(step.lastFix) && next.some(({ fix }) => isGood(fix));
      ensure(12, isAtTheStep || isOnBothSides, `No ${type} fix: ${JSON.stringify(events)}`);
    }
  }
}

/** Checks the late-work rule at the moment when it applies, since staff may reopen a booking later. */
export function watchLateWork({ world, witness }) {
  const checked = new Set();
  const rowsOf = (table, column, id) =>
    world.db.selectFrom(table).selectAll().where(column, "=", id).execute();

  world.onReply = async ({ method, path }, { status, body: job }) => {
    // After a restore, a repeat may tell of work that was finished before the backup.
    if (witness.restores > 0) return;
    if (method !== "POST" || status !== 200 || !job.lateCompletedAt) return;
    const isSettled = path.startsWith("/staff/flags/") && job.pay === "credited";
    const isClean = isProved(job) && !job.flagDetails.length && !job.awaitingGps.length;
    const key = `${job.assignmentId} ${isSettled}`;
    const isJustNow = isSettled || path.endsWith("/status");
    if (!(isSettled || isClean) || !isJustNow || checked.has(key)) return;
    checked.add(key);

    const [{ bookingId }] = await rowsOf("assignments", "id", job.assignmentId);
    const [booking] = await rowsOf("bookings", "id", bookingId);
    const isToDo = booking.status === "open" || booking.status === "accepted";
    witness.watching(() =>
      ensure(11, !isToDo, `The car is done, and its booking is ${booking.status}.`),
    );
  };
}

/** For the end, when every phone has sent all that it holds. */
export async function finishedWorkIsPaidOrSeen({ world, witness }, server) {
  const { body: flags } = await world.asStaff("GET", "/staff/flags");
  for (const { event, assignmentId } of witness.recorded.values()) {
    if (event.type !== "complete") continue;
    const job = server.assignments.find(({ id }) => id === assignmentId);
    const isListed = flags.items.some((item) => item.assignmentId === assignmentId);
    ensure(14, job?.credited || isListed, `Unpaid and unseen: ${JSON.stringify(job)}`);
  }
}
