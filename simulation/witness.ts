import { eventIdsOf } from "./calls";
import { ensure, hasRepeats } from "./invariants";

const STATUS_ORDER = ["accepted", "arrived", "in_progress", "completed", "cancelled"];
const TRIES = 4;
const idsOf = (items) => items.map(({ id }) => id);

/** Watches every state that the phone shows, and remembers what the partner was led to believe. */
export function createWitness(phone) {
  /** By account: whether the partner last left duty on. */
  const mayBeOnDuty = new Map();
  /** Jobs whose last view may not have reached a full disk. */
  const unsaved = new Set();
  let failure = null;

  const witness = {
    /** Event id to `{event, assignmentId, partnerId, order}`. */
    recorded: new Map(),
    removed: new Set(),
    retakes: new Set(),
    /** Assignment id to the last view of it. */
    seen: new Map(),
    mayBeOnDuty,
    interfered: false,
    /** The assignments that staff have cleared or deducted from. */
    judged: new Set(),
    restores: 0,
    clockChanged: false,
    serverClockChanged: false,
    hadFullDisk: false,

    serverRestored() {
      witness.restores += 1;
    },

    /** Keeps a failure for `check`. Thrown at once, it would surface inside the outbox. */
    watching(look) {
      try {
        look();
      } catch (error) {
        failure ??= error;
      }
    },

    diskFilled() {
      witness.hadFullDisk = true;
      unsaved.add(phone.account.id);
    },

    setDuty(onDuty, stage) {
      if (onDuty || stage === "done") mayBeOnDuty.set(phone.account.id, onDuty);
    },

    expectRecorded(countBefore) {
      witness.check();
      ensure(1, witness.recorded.size > countBefore, "A photo was taken and is not in the queue.");
    },

    /** Call it each time the app starts. */
    watch() {
      const { outbox, account } = phone;
      if (unsaved.has(account.id)) {
        for (const [id, seen] of witness.seen) witness.seen.set(id, { ...seen, isUnsaved: true });
        if (!phone.diskOf(account).isFull) unsaved.delete(account.id);
        mayBeOnDuty.set(account.id, true);
      }
      let { lastPingAt } = outbox.getState();
      const look = () =>
        witness.watching(() => {
          const state = outbox.getState();
          state.jobs.forEach((view) => lookAt(view, account.id));
          if (state.lastPingAt !== lastPingAt) checkPing(state, account.id);
          ({ lastPingAt } = state);
        });
      outbox.subscribe(look);
      look();
    },

    check() {
      if (failure) throw failure;
    },
  };

  function checkPing({ jobs }, partnerId) {
    const isActive = ({ job }) =>
      ["arrived", "in_progress"].includes(job.status) && !job.cannotDoAt;
    ensure(9, mayBeOnDuty.get(partnerId) || jobs.some(isActive), "The phone stored a ping.");
  }

  function checkProgress(before, { job, waiting }) {
    const rank = ({ status }) => STATUS_ORDER.indexOf(status);
    // A restore forgets revs, and brings back a job that staff had ended.
    const isRestored = witness.restores > 0;
    ensure(4, isRestored || job.rev >= before.rev, `rev went from ${before.rev} to ${job.rev}.`);
    ensure(
      4,
      rank(job) >= rank(before) || (isRestored && before.endedReason),
      `${before.status} became ${job.status}.`,
    );
    for (const { id } of before.photos) {
      ensure(4, witness.removed.has(id) || idsOf(job.photos).includes(id), `Photo ${id} vanished.`);
    }
    for (const list of ["statusUpdates", "reports"]) {
      ensure(4, job[list].length >= before[list].length, `One of the ${list} vanished.`);
    }
    for (const item of before.ticked.filter((item) => !job.ticked.includes(item))) {
      const isUnticked = waiting.some(({ event }) => event.item === item && !event.done);
      ensure(4, isUnticked, `The tick on "${item}" vanished.`);
    }
  }

  /** After a restore, the call that puts the job back goes first, and its failure is a try too. */
  function checkTries(assignmentId, eventId) {
    const isTry = (call) =>
      eventIdsOf(call)[0] === eventId || call.path === `/jobs/${assignmentId}/restore`;
    const tries = phone.network.calls.filter((call) => call.endedWithSignal && isTry(call));
    ensure(8, tries.length >= TRIES, `Retry shows after ${tries.length} tries with a signal.`);
  }

  function lookAt(view, partnerId) {
    const { job, waiting, stuck } = view;
    const { assignmentId } = job;
    const before = witness.seen.get(assignmentId);
    if (before?.view === view) return;
    ensure(2, !before || before.partnerId === partnerId, "One account sees another's job.");
    const added = waiting.filter(({ event }) => !witness.recorded.has(event.id));
    for (const { event } of added) {
      // Only a retake records two events at once: the old photo's removal and the new photo.
      if (added.length > 1) witness.retakes.add(event.id);
      const order = witness.recorded.size;
      witness.recorded.set(event.id, { event, assignmentId, partnerId, order });
      if (event.type === "remove_photo") witness.removed.add(event.photoId);
    }
    const shown = [job.photos, job.statusUpdates, job.reports].flatMap(idsOf);
    ensure(4, !hasRepeats(shown), "A photo, note or report shows twice.");
    ensure(4, !shown.some((id) => witness.removed.has(id)), "A removed photo shows.");
    if (before && !before.isUnsaved) checkProgress(before.view.job, view);
    if (stuck && !stuck.permanent && !before?.view.stuck) checkTries(assignmentId, stuck.eventId);
    witness.seen.set(assignmentId, { view, partnerId });
  }

  return witness;
}
