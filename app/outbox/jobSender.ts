import type { Job } from "core/api/job";
import type { JobEvent } from "core/job/events";
import { bySlot, SECOND_MS } from "core/time";
import { absorbJob } from "./absorb";
import { type Lane, withStuck } from "./contents";
import type { Gate } from "./gate";
import { nextBatch, photoCall, stepsCall } from "./requests";
import { BUSY_DELAY_MS, createRests, LONGEST_DELAY_MS, RETRY_DELAYS_MS } from "./rests";
import type { Store } from "./store";
import type { Clock, Result } from "./types";

/** With the duty lane and a refresh, this stays within the five that Android runs per host. */
const MOST_IN_FLIGHT = 3;
const MOST_ALIKE = 2;
/**
 * On a link that took a photo this quickly, a second one fills the pause after each. On a slower
 * one they go singly, so that a dropped signal wastes less.
 */
const QUICK_PHOTO_MS = 10 * SECOND_MS;

const isPhoto = (batch: JobEvent[]) => batch[0]?.type === "photo";

interface SenderParts {
  store: Store;
  gate: Gate;
  clock: Clock;
  /** Called when a request or a pause ends. It must call `send` again. */
  onChange(): void;
}

/** Sends each assignment's events in order, one request at a time for each. */
export function createJobSender({ store, gate, clock, onChange }: SenderParts) {
  const inFlight = new Map<string, JobEvent[]>();
  const failedTries = new Map<string, number>();
  const rests = createRests(clock, onChange);
  let isQuick = false;

  async function request(job: Job, first: JobEvent, batch: JobEvent[]): Promise<Result<Job>> {
    if (first.type !== "photo")
      return gate.call(
        stepsCall(
          job,
          batch.filter((event) => event.type !== "photo"),
          clock.now(),
        ),
      );
    const bytes = await store.photoBytes(first.id).catch(() => null);
    if (!bytes) return { kind: "failed", error: null };
    const askedMs = clock.now();
    const result = await gate.call(photoCall(job, first, bytes));
    isQuick = result.kind === "ok" && clock.now() - askedMs < QUICK_PHOTO_MS;
    return result;
  }

  function hasRoomFor(batch: JobEvent[]): boolean {
    const alike = [...inFlight.values()].filter((other) => isPhoto(other) === isPhoto(batch));
    const most = isPhoto(batch) && !isQuick ? 1 : MOST_ALIKE;
    return inFlight.size < MOST_IN_FLIGHT && alike.length < most;
  }

  async function fail(assignmentId: string, stuck: NonNullable<Lane["stuck"]>) {
    const lane = store.contents().lanes.get(assignmentId);
    if (!lane?.waiting.some(({ id }) => id === stuck.eventId)) return;
    // This was a report going past the queue. It keeps trying, as no button would retry it.
    if (lane.stuck) return rests.begin(assignmentId, LONGEST_DELAY_MS);
    const tries = failedTries.get(stuck.eventId) ?? 0;
    const delayMs = stuck.permanent ? undefined : RETRY_DELAYS_MS[tries];
    if (delayMs === undefined) {
      failedTries.delete(stuck.eventId);
      await store.remember((contents) => withStuck(contents, assignmentId, stuck));
    } else {
      failedTries.set(stuck.eventId, tries + 1);
      rests.begin(assignmentId, delayMs);
    }
  }

  async function settle(assignmentId: string, eventId: string, result: Result<Job>) {
    switch (result.kind) {
      case "ok":
        if (!result.body?.outcomes?.[eventId]) {
          return fail(assignmentId, { eventId, permanent: false, error: null });
        }
        failedTries.delete(eventId);
        return store.remember((contents) => absorbJob(contents, result.body));
      case "failed":
      case "refused": {
        const permanent = result.kind === "refused";
        return fail(assignmentId, { eventId, permanent, error: result.error });
      }
      case "busy":
        return rests.begin(assignmentId, BUSY_DELAY_MS);
      case "offline":
        // What failed just before the signal went most likely failed for that reason too.
        return failedTries.clear();
      case "shut_out":
        return;
    }
  }

  async function fly(job: Job, first: JobEvent, batch: JobEvent[]) {
    inFlight.set(job.assignmentId, batch);
    await settle(job.assignmentId, first.id, await request(job, first, batch));
    inFlight.delete(job.assignmentId);
    onChange();
  }

  return {
    /** Starts every request that can start now, the earliest job first. */
    send() {
      if (!gate.canSend()) return;
      const lanes = [...store.contents().lanes.values()].filter((lane) => lane.waiting.length);
      for (const lane of lanes.sort((a, b) => bySlot(a.snapshot, b.snapshot))) {
        const { assignmentId } = lane.snapshot;
        if (inFlight.has(assignmentId) || rests.isPaused(assignmentId)) continue;
        const batch = nextBatch(lane);
        if (batch[0] && hasRoomFor(batch)) void fly(lane.snapshot, batch[0], batch);
      }
    },
    sending: (assignmentId: string) => inFlight.get(assignmentId),
    async retry(assignmentId: string) {
      rests.end(assignmentId);
      await store.remember((contents) => withStuck(contents, assignmentId, null));
    },
    close: rests.close,
  };
}
