import type { JobEvent } from "core/job/events";
import { bySlot, toInstant } from "core/time";
import { type Contents, isDutyChange, type Lane, lanesOf } from "./contents";
import { awaitsThisPhone } from "./places";
import { isRunning, type TrackingPeriod } from "./tracking";
import type { JobView, OutboxState } from "./types";
import type { JobOf } from "./view";

export interface Facts {
  contents: Contents;
  periods: TrackingPeriod[];
  nowMs: number;
  mayTrack: boolean;
  refreshFailed: boolean;
  sending(assignmentId: string): JobEvent[] | undefined;
}

/** The old value if the new one is no different, so that screens do not draw again. */
function reused<Value extends object>(old: Value | undefined, next: Value): Value {
  const keys = Object.keys(next) as (keyof Value)[];
  const isSame = old && Object.keys(old).length === keys.length;
  return isSame && keys.every((key) => old[key] === next[key]) ? old : next;
}

function unsentOf(lanes: Lane[]): OutboxState["unsent"] {
  const unsent = { jobs: 0, photos: 0, steps: 0 };
  for (const { waiting } of lanes) {
    const photos = waiting.filter(({ type }) => type === "photo").length;
    unsent.jobs += Math.min(1, waiting.length);
    unsent.photos += photos;
    unsent.steps += waiting.length - photos;
  }
  return unsent;
}

/** Returns a function from the facts to the state, in which all that is unchanged keeps its identity. */
export function createStateBuilder(jobOf: JobOf) {
  const views = new WeakMap<Lane, { view: JobView; sending: JobEvent[] | undefined }>();
  let state: OutboxState | undefined;

  function viewOf(lane: Lane, sending: JobEvent[] | undefined): JobView {
    const known = views.get(lane);
    if (known && known.sending === sending) return known.view;
    const stateOf = (event: JobEvent) =>
      event.id === lane.stuck?.eventId ? "retry" : sending?.includes(event) ? "sending" : "waiting";
    const waiting = lane.waiting.map((event) => ({ event, state: stateOf(event) }) as const);
    const view = { job: jobOf(lane), waiting, stuck: lane.stuck };
    views.set(lane, { view, sending });
    return view;
  }

  return ({ contents, periods, nowMs, mayTrack, refreshFailed, sending }: Facts): OutboxState => {
    const { meta, dutyLane, kept } = contents;
    const lanes = lanesOf(contents);
    const jobs = lanes
      .map((lane) => viewOf(lane, sending(lane.snapshot.assignmentId)))
      .sort((a, b) => bySlot(a.job, b.job));
    const running = periods.filter((period) => isRunning(period, nowMs));
    const duty = running.find(({ reason }) => reason === "duty");
    const timedOut = periods.find(
      (period) => !running.includes(period) && period.to > meta.timeoutsSeenMs,
    );
    return (state = reused(state, {
      jobs: reused(state?.jobs, jobs),
      loaded: meta.since !== null,
      refreshFailed,
      unsent: reused(state?.unsent, unsentOf(lanes)),
      unsentOther: dutyLane.length > 0 || meta.unsentReads.length > 0,
      dutyStartAt: duty ? toInstant(duty.from) : null,
      tracking: (mayTrack && running[0]?.reason) || null,
      timedOut: timedOut?.reason ?? null,
      dutyEndedBy: meta.dutyEndedBy,
      dutyChanges: reused(state?.dutyChanges, dutyLane.filter(isDutyChange)),
      lastPingAt: meta.lastPingAt,
      lastSentPingAt: meta.lastSentPingAt,
      lastFix: meta.trail.lastFix ?? null,
      awaitingGps: lanes.filter((lane) => awaitsThisPhone(lane, jobOf(lane))).length,
      confirmed: meta.confirmed,
      kept,
      readMessageIds: meta.readMessageIds,
      unsentReads: meta.unsentReads,
    }));
  };
}
