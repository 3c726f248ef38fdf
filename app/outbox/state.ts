import type { JobEvent } from "core/job/events";
import { bySlot, toInstant } from "core/time";
import type { Contents, Lane } from "./contents";
import { isRunning, type Watch } from "./tracking";
import type { JobView, OutboxState } from "./types";
import type { JobOf } from "./view";

export interface Facts {
  contents: Contents;
  watches: Watch[];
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

function unsentOf(jobs: JobView[]): OutboxState["unsent"] {
  const events = jobs.flatMap(({ waiting }) => waiting);
  const photos = events.filter(({ event }) => event.type === "photo").length;
  const unsentJobs = jobs.filter(({ waiting }) => waiting.length).length;
  return { jobs: unsentJobs, photos, steps: events.length - photos };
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

  return ({ contents, watches, nowMs, mayTrack, refreshFailed, sending }: Facts): OutboxState => {
    const { since, timeoutsSeenMs, lastPingAt, lastSentPingAt } = contents.memo;
    const jobs = [...contents.lanes]
      .map(([assignmentId, lane]) => viewOf(lane, sending(assignmentId)))
      .sort((a, b) => bySlot(a.job, b.job));
    const running = watches.filter((watch) => isRunning(watch, nowMs));
    const duty = running.find(({ reason }) => reason === "duty");
    const news = watches.find((watch) => !running.includes(watch) && watch.to > timeoutsSeenMs);
    return (state = reused(state, {
      jobs: reused(state?.jobs, jobs),
      loaded: since !== null,
      refreshFailed,
      unsent: reused(state?.unsent, unsentOf(jobs)),
      dutyStartAt: duty ? toInstant(duty.from) : null,
      tracking: (mayTrack && running[0]?.reason) || null,
      timedOut: news?.reason ?? null,
      lastPingAt,
      lastSentPingAt,
    }));
  };
}
