import type { Partner } from "core/api/partner";
import { PING_INTERVAL_MS } from "core/duty";
import type { Fix } from "core/job/events";
import { isFresh } from "core/job/flags";
import { SECOND_MS, toInstant } from "core/time";
import { type Contents, isDutyChange, type Ping, withMemo } from "./contents";
import type { Gate } from "./gate";
import { serverMsOf, type Stamper } from "./stamps";
import type { Store } from "./store";
import { hasTimedOut, isRunning, openWatches } from "./tracking";
import type { OutboxPorts } from "./types";
import type { JobOf } from "./view";

/** The system's once-a-minute fix may come a little early, and must not be missed for that. */
const PING_SLACK_MS = 5 * SECOND_MS;

interface DutyParts extends Pick<OutboxPorts, "clock" | "newId" | "dutyFlag"> {
  store: Store;
  stamper: Stamper;
  gate: Gate;
  jobOf: JobOf;
}

export type Duty = Awaited<ReturnType<typeof openDuty>>;

/** Duty works like a job: the flag is the server's last word, and waiting changes go on top. */
export async function openDuty({ store, stamper, gate, jobOf, clock, newId, dutyFlag }: DutyParts) {
  let flagMs = Date.parse((await dutyFlag.read()) ?? "") || null;
  let lastAskedMs = 0;
  let pingDueMs = -Infinity;

  async function setFlag(startMs: number | null) {
    if (startMs === flagMs) return;
    flagMs = startMs;
    await dutyFlag.write(startMs === null ? "" : toInstant(startMs)).catch(() => {});
  }

  function watches(contents: Contents = store.contents()) {
    const change = contents.dutyLane.filter(isDutyChange).pop();
    const startMs = change ? (change.onDuty ? serverMsOf(change) : null) : flagMs;
    return openWatches(startMs, [...contents.lanes.values()].map(jobOf));
  }

  const running = (contents: Contents) =>
    watches(contents).filter((watch) => isRunning(watch, stamper.now()));

  function takePingTurn(): boolean {
    const lateMs = clock.now() - pingDueMs;
    const clockWentBack = lateMs < -PING_INTERVAL_MS - PING_SLACK_MS;
    if (lateMs < -PING_SLACK_MS && !clockWentBack) return false;
    pingDueMs = (Math.abs(lateMs) <= PING_SLACK_MS ? pingDueMs : clock.now()) + PING_INTERVAL_MS;
    return true;
  }

  async function adopt({ dutyStartAt }: Partner) {
    // A duty that timed out stays in the flag, which is how the partner comes to be told.
    if (!dutyStartAt && flagMs !== null && hasTimedOut(flagMs, stamper.lastReplyMs())) return;
    await setFlag(dutyStartAt ? Date.parse(dutyStartAt) : null);
  }

  return {
    watches,
    adopt,

    async setDuty(onDuty: boolean) {
      function change(contents: Contents) {
        // A duty that only a wrong clock has timed out would come back unless the server is told.
        const known = onDuty ? running(contents) : watches(contents);
        const duty = known.find(({ reason }) => reason === "duty");
        if (Boolean(duty) === onDuty) return contents;
        // The server ignores a change that is dated before the duty began.
        const item = { id: newId(), onDuty, ...stamper.stamp(duty?.from) };
        if (onDuty) pingDueMs = -Infinity;
        return { ...contents, dutyLane: [...contents.dutyLane, item] };
      }
      if (onDuty) return store.commit(change);
      // Not even a full disk may keep location running, now or after a restart.
      await store.remember(change);
      await setFlag(null);
    },

    /** Resolves to whether a ping was stored. */
    async offerFix(offered: Fix): Promise<boolean> {
      let isStored = false;
      await store.remember((contents) => {
        const active = gate.isOpen() ? running(contents) : [];
        const fix = active.length ? stamper.fixFor(offered) : undefined;
        if (!fix || !isFresh(fix, stamper.stamp().at) || !takePingTurn()) return contents;
        const { lat, lng, accuracyM } = fix;
        const stamp = stamper.stamp(active[0]?.from);
        const bookingId = active.find(({ reason }) => reason === "job")?.bookingId;
        const ping: Ping = { id: newId(), lat, lng, accuracyM, bookingId, ...stamp };
        isStored = true;
        const lastPingAt = toInstant(serverMsOf(stamp));
        return withMemo({ ...contents, dutyLane: [...contents.dutyLane, ping] }, { lastPingAt });
      });
      return isStored;
    },

    absorbPartner: (partner: Partner, askedMs: number) =>
      store.remember(async (contents) => {
        const askedServerMs = askedMs + stamper.offsetMs();
        const isOvertaken =
          askedServerMs <= contents.memo.dutyConfirmedMs || askedServerMs < lastAskedMs;
        if (isOvertaken || askedMs > clock.now()) return contents;
        lastAskedMs = Math.min(askedServerMs, stamper.lastReplyMs());
        await adopt(partner);
        return contents;
      }),

    dismissTimedOut: () =>
      store.remember((contents) => {
        const ends = watches(contents).filter((watch) => !isRunning(watch, stamper.now()));
        if (ends.length === 0) return contents;
        return withMemo(contents, { timeoutsSeenMs: Math.max(...ends.map(({ to }) => to)) });
      }),
  };
}
