import type { DutyState } from "core/api/duty";
import { toInstant } from "core/time";
import { type Contents, type DutyChange, isDutyChange, lanesOf, withMeta } from "./contents";
import { serverMsOf, type Stamper } from "./stamps";
import type { Store } from "./store";
import { hasTimedOut, isRunning, openPeriods } from "./tracking";
import type { OutboxPorts } from "./types";
import type { JobOf } from "./view";

interface DutyParts extends Pick<OutboxPorts, "newId" | "dutyFlag"> {
  store: Store;
  stamper: Stamper;
  jobOf: JobOf;
}

export type Duty = Awaited<ReturnType<typeof openDuty>>;

const lastChangeOf = ({ dutyLane }: Contents) => dutyLane.filter(isDutyChange).pop();

/** As with a job, waiting changes go on top of what the server last said: the start, in the flag. */
export async function openDuty({ store, stamper, jobOf, newId, dutyFlag }: DutyParts) {
  let flagMs = Date.parse((await dutyFlag.read()) ?? "") || null;

  async function setFlag(startMs: number | null) {
    if (startMs === flagMs) return;
    flagMs = startMs;
    await dutyFlag.write(startMs === null ? "" : toInstant(startMs)).catch(() => {});
  }

  function periods(contents: Contents) {
    const change = lastChangeOf(contents);
    const startMs = change ? (change.onDuty ? serverMsOf(change) : null) : flagMs;
    return openPeriods(startMs, lanesOf(contents).map(jobOf));
  }

  const running = (contents: Contents) =>
    periods(contents).filter((period) => isRunning(period, stamper.now()));

  /** Takes in the server's state of duty, which may be its reply to `answered`. */
  async function adopt(contents: Contents, onServer: DutyState, answered?: DutyChange) {
    const { dutyStartAt, dutyRev } = onServer;
    if (dutyRev < contents.meta.dutyRev) return contents;
    // A duty that timed out stays in the flag, which is how the partner comes to be told.
    const timedOut = !dutyStartAt && flagMs !== null && hasTimedOut(flagMs, stamper.lastReplyMs());
    const change = lastChangeOf(contents);
    const wasOn = change ? change === answered && change.onDuty : flagMs !== null && !timedOut;
    if (!timedOut) await setFlag(dutyStartAt ? Date.parse(dutyStartAt) : null);
    const dutyEndedBy = dutyStartAt || wasOn ? onServer.dutyEndedBy : contents.meta.dutyEndedBy;
    const isKnown = dutyRev === contents.meta.dutyRev && dutyEndedBy === contents.meta.dutyEndedBy;
    return isKnown ? contents : withMeta(contents, { dutyRev, dutyEndedBy });
  }

  return {
    periods,
    running,
    adopt,
    isOnByServer: () => flagMs !== null,

    async setDuty(onDuty: boolean) {
      function change(contents: Contents) {
        // A duty that only a wrong clock has timed out would come back unless the server is told.
        const known = onDuty ? running(contents) : periods(contents);
        const duty = known.find(({ reason }) => reason === "duty");
        if (Boolean(duty) === onDuty) return contents;
        // The server ignores a change that is dated before the duty began.
        const item = { id: newId(), onDuty, ...stamper.stamp(duty?.from) };
        const queued = { ...contents, dutyLane: [...contents.dutyLane, item] };
        if (!onDuty) return queued;
        return withMeta(queued, { nextPingMs: null, dutyEndedBy: null, confirmed: null });
      }
      if (onDuty) return store.commit(change);
      // Not even a full disk may keep location running, now or after a restart.
      await store.update(change);
      await setFlag(null);
    },

    dismissTimedOut: () =>
      store.update((contents) => {
        const ended = periods(contents).filter((period) => !isRunning(period, stamper.now()));
        const timeoutsSeenMs = Math.max(contents.meta.timeoutsSeenMs, ...ended.map(({ to }) => to));
        return withMeta(contents, { timeoutsSeenMs, dutyEndedBy: null });
      }),
  };
}
