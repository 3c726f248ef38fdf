import type { Job } from "core/api/job";
import type { JobEvent } from "core/job/events";
import { bySlot, SECOND_MS } from "core/time";
import { absorbJob } from "./absorb";
import { type Lane, lanesOf, withStuck } from "./contents";
import { busyDelay, createPauses, LONGEST_DELAY_MS, RETRY_DELAYS_MS } from "./pauses";
import type { Permit } from "./permit";
import { forGeneration, nextBatch, photoCall, restoreCall, stepsCall } from "./requests";
import { withLostJobEnded } from "./restore";
import type { Store } from "./store";
import type { Clock, Link, Result } from "./types";

/** With the duty lane and a refresh, this stays within the five that Android runs per host. */
const MOST_IN_FLIGHT = 3;
/** Of photos, or of steps, so that neither kind takes every place. */
const MOST_ALIKE = 2;
/**
 * On a link that took a photo this quickly, a second one fills the pause after each. On a slower
 * one they go singly, so that a dropped signal wastes less.
 */
const QUICK_PHOTO_MS = 10 * SECOND_MS;
const ALL_PHOTOS = "all photos";

const isPhoto = (batch: JobEvent[]) => batch[0]?.type === "photo";

interface SenderParts {
  store: Store;
  permit: Permit;
  link: Link;
  clock: Clock;
  /** Called when a request or a pause ends. It must call `send` again. */
  onChange(): void;
}

/** Sends each assignment's events in order, one request at a time for each. */
export function createJobSender({ store, permit, link, clock, onChange }: SenderParts) {
  const inFlight = new Map<string, { batch: JobEvent[]; ended: Promise<void> }>();
  const failedTries = new Map<string, number>();
  const pauses = createPauses(clock, onChange);
  let isQuick = false;

  /** Whether the link has heard of a restore that the file has yet to take in. */
  const isOutdated = (generation: string | null) =>
    generation !== null && generation !== (link.generation() ?? generation);

  /** An empty batch asks a restored server for the job, or gives it back. */
  async function request(job: Job, batch: JobEvent[]): Promise<Result<Job>> {
    const { generation } = store.contents().meta;
    const [first] = batch;
    if (!first) return permit.call(restoreCall(job));
    if (first.type !== "photo") {
      const steps = batch.filter((event) => event.type !== "photo");
      return permit.call(forGeneration(generation, stepsCall(job, steps, clock.now())));
    }
    const bytes = await store.photoBytes(first.id).catch(() => null);
    if (!bytes) return { kind: "failed", error: null };
    const askedMs = clock.now();
    const result = await permit.call(forGeneration(generation, photoCall(job, first, bytes)));
    isQuick = result.kind === "ok" && clock.now() - askedMs < QUICK_PHOTO_MS;
    return result;
  }

  function hasRoomFor(batch: JobEvent[]): boolean {
    if (isPhoto(batch) && pauses.isPaused(ALL_PHOTOS)) return false;
    const alike = [...inFlight.values()].filter((other) => isPhoto(other.batch) === isPhoto(batch));
    const most = isPhoto(batch) && !isQuick ? 1 : MOST_ALIKE;
    return inFlight.size < MOST_IN_FLIGHT && alike.length < most;
  }

  async function fail(assignmentId: string, stuck: NonNullable<Lane["stuck"]>) {
    const lane = store.contents().lanes.get(assignmentId);
    if (!lane?.waiting.some(({ id }) => id === stuck.eventId)) return;
    // This was a report going past the queue. It keeps trying, as no button would retry it.
    if (lane.stuck) return pauses.begin(assignmentId, LONGEST_DELAY_MS);
    const tries = failedTries.get(stuck.eventId) ?? 0;
    const delayMs = stuck.permanent ? undefined : RETRY_DELAYS_MS[tries];
    if (delayMs === undefined) {
      failedTries.delete(stuck.eventId);
      await store.update((contents) => withStuck(contents, assignmentId, stuck));
    } else {
      failedTries.set(stuck.eventId, tries + 1);
      pauses.begin(assignmentId, delayMs);
    }
  }

  async function settle(lane: Lane, batch: JobEvent[], result: Result<Job>) {
    const { assignmentId } = lane.snapshot;
    const eventId = (batch[0] ?? lane.waiting[0])?.id;
    switch (result.kind) {
      case "ok":
        if (batch[0] && !result.body?.outcomes?.[batch[0].id]) {
          return fail(assignmentId, { eventId: batch[0].id, permanent: false, error: null });
        }
        if (eventId) failedTries.delete(eventId);
        return store.update((contents) => absorbJob(contents, result.body));
      case "failed":
      case "refused": {
        const permanent = result.kind === "refused";
        if (eventId) return fail(assignmentId, { eventId, permanent, error: result.error });
        if (permanent) return store.update((contents) => withLostJobEnded(contents, assignmentId));
        return pauses.begin(assignmentId, LONGEST_DELAY_MS);
      }
      case "busy":
        if (!isPhoto(batch)) return pauses.begin(assignmentId, busyDelay(result));
        // Every other photo would be turned away too. When they go on, another job's goes first.
        pauses.begin(ALL_PHOTOS, busyDelay(result));
        return pauses.begin(assignmentId, busyDelay(result) + SECOND_MS);
      case "offline":
        // What failed just before the signal went most likely failed for that reason too.
        return failedTries.clear();
      case "shut_out":
        return;
    }
  }

  async function sendBatch(lane: Lane, batch: JobEvent[]) {
    const { generation } = store.contents().meta;
    const result = await request(lane.snapshot, batch);
    // After a restore all is sent again from the start, and a failure says nothing.
    if (!isOutdated(generation)) await settle(lane, batch, result);
    inFlight.delete(lane.snapshot.assignmentId);
    onChange();
  }

  return {
    /** Starts every request that can start now, the earliest job first. */
    send() {
      if (!permit.canSend() || isOutdated(store.contents().meta.generation)) return;
      const lanes = lanesOf(store.contents()).filter(
        ({ waiting, predatesRestore }) => waiting.length > 0 || predatesRestore,
      );
      for (const lane of lanes.sort((a, b) => bySlot(a.snapshot, b.snapshot))) {
        if (inFlight.size === MOST_IN_FLIGHT) return;
        const { assignmentId } = lane.snapshot;
        if (inFlight.has(assignmentId) || pauses.isPaused(assignmentId)) continue;
        const batch = lane.predatesRestore ? [] : nextBatch(lane);
        const isDue = lane.predatesRestore ? !lane.stuck : batch.length > 0;
        if (!isDue || !hasRoomFor(batch)) continue;
        inFlight.set(assignmentId, { batch, ended: sendBatch(lane, batch) });
      }
    },
    sending: (assignmentId: string) => inFlight.get(assignmentId)?.batch,
    inFlight: () => [...inFlight.values()].map(({ ended }) => ended),
    async retry(assignmentId: string) {
      pauses.end(assignmentId);
      await store.update((contents) => withStuck(contents, assignmentId, null));
    },
    close: pauses.close,
  };
}
