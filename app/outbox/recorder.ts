import { distanceM } from "core/geo";
import { flagsRaisedBy } from "core/job/apply";
import type { Fix, PhotoEvent, PhotoStep, Refusal, Step, StepEvent } from "core/job/events";
import { isFresh } from "core/job/flags";
import { hasOwnGoodFix, wouldAwaitGps } from "core/job/gps";
import { pinOf } from "core/job/progress";
import { AT_THE_TAP_MS, SECOND_FAR_FIX_M } from "core/job/thresholds";
import { LIMITS } from "core/limits";
import { problem } from "core/problem";
import { check, type FieldProblems } from "core/schemas/check";
import { eventSchemas } from "core/schemas/job";
import { type Lane, withLane } from "./contents";
import type { Duty } from "./duty";
import { enqueue, inPlaceOf } from "./enqueue";
import type { Locator } from "./locator";
import type { Stamper } from "./stamps";
import type { Store } from "./store";
import type { Outbox } from "./types";
import type { JobOf } from "./view";

/** The server would refuse the form of this step or photo, so it was not stored. */
export class InvalidStepError extends Error {
  override name = "InvalidStepError";
  readonly problems: FieldProblems;

  constructor(problems: FieldProblems) {
    super(`The step cannot be sent: ${JSON.stringify(problems)}`);
    this.problems = problems;
  }
}

interface RecorderParts {
  store: Store;
  stamper: Stamper;
  duty: Duty;
  locator: Locator;
  jobOf: JobOf;
  newId(): string;
}

type Recorder = Pick<Outbox, "record" | "recordPhoto" | "flagsIfRecorded" | "lastFixFor">;

export function createRecorder(parts: RecorderParts): Recorder {
  const { store, stamper, duty, locator, jobOf, newId } = parts;

  /** A lone far fix from between the steps may be a wrong Wi-Fi position, and judges no step. */
  function ownFix(offered: Fix | undefined, at: string): Fix | undefined {
    const fix = stamper.fixFor(offered);
    const { stray } = store.contents().meta.trail;
    const isStray = fix && stray && distanceM(fix, stray) < SECOND_FAR_FIX_M;
    return isStray && Date.parse(at) - Date.parse(fix.at) > AT_THE_TAP_MS ? undefined : fix;
  }

  /** Only if tracking goes on after the step, since nothing else could confirm it. */
  function lastFixAfter(assignmentId: string, type: "arrive" | "complete"): Fix | undefined {
    const contents = store.contents();
    const bookingId = type === "complete" && contents.lanes.get(assignmentId)?.snapshot.id;
    const goesOn = duty.running(contents).some((period) => period.bookingId !== bookingId);
    return goesOn ? contents.meta.trail.lastFix : undefined;
  }

  function stamped(assignmentId: string, step: Step, id: string): StepEvent {
    const stamp = stamper.stamp();
    if (step.type !== "arrive" && step.type !== "complete") return { ...step, id, ...stamp };
    const fix = ownFix(step.fix, stamp.at);
    const lastFix = hasOwnGoodFix({ fix, ...stamp })
      ? undefined
      : lastFixAfter(assignmentId, step.type);
    return { type: step.type, id, ...stamp, ...(fix && { fix }), ...(lastFix && { lastFix }) };
  }

  function stepEvent(assignmentId: string, step: Step): StepEvent {
    const schema = eventSchemas.get(step.type);
    if (!schema) throw new InvalidStepError({ type: problem("required") });
    const checked = check<StepEvent>(schema, stamped(assignmentId, step, newId()));
    if (checked.problems) throw new InvalidStepError(checked.problems);
    return checked.value;
  }

  function photoEvent(step: PhotoStep, jpeg: Uint8Array): PhotoEvent {
    if (jpeg.length === 0 || jpeg.length > LIMITS.photoBytes) {
      const range = { min: 1, max: LIMITS.photoBytes };
      throw new InvalidStepError({ bytes: problem("out_of_range", range) });
    }
    const stamp = stamper.stamp();
    const fix = stamper.fixFor(step.fix);
    const place = fix && isFresh(fix, stamp.at) && { fix };
    const { phase, doubt } = step;
    return { id: newId(), type: "photo", phase, ...stamp, ...place, ...(doubt && { doubt }) };
  }

  /** The check and the write share one turn of the queue, so no other tap comes between them. */
  async function commit(
    assignmentId: string,
    decide: (lane: Lane) => Lane | Refusal,
    photo?: Parameters<Store["commit"]>[1],
  ): Promise<Refusal | null> {
    let refusal: Refusal | null = null;
    await store.commit((contents) => {
      const lane = contents.lanes.get(assignmentId);
      const decided = lane ? decide(lane) : "assignment_ended";
      if (typeof decided !== "string") return withLane(contents, decided);
      refusal = decided;
      return contents;
    }, photo);
    return refusal;
  }

  return {
    async record(assignmentId, step) {
      const event = stepEvent(assignmentId, step);
      const refusal = await commit(assignmentId, (lane) => enqueue(lane, jobOf(lane), event));
      if (!refusal && "fix" in step && step.fix) void locator.offerStepFix(step.fix);
      return refusal;
    },

    async recordPhoto(assignmentId, step, jpeg, replaces) {
      const photo = photoEvent(step, jpeg);
      function decide(lane: Lane) {
        const old = lane.waiting.find(({ id }) => id === replaces);
        if (old?.type !== "photo") return enqueue(lane, jobOf(lane), photo);
        // The old one's upload may yet land, so the server is told to remove it.
        const removal = stepEvent(assignmentId, { type: "remove_photo", photoId: old.id });
        return inPlaceOf(lane, old.id, [removal, { ...photo, phase: old.phase }]);
      }
      return commit(assignmentId, decide, { id: photo.id, bytes: jpeg });
    },

    flagsIfRecorded(assignmentId, step) {
      const lane = store.contents().lanes.get(assignmentId);
      return lane
        ? flagsRaisedBy(jobOf(lane), stamped(assignmentId, step, ""), pinOf(lane.snapshot))
        : [];
    },

    lastFixFor(assignmentId) {
      const lane = store.contents().lanes.get(assignmentId);
      const lastFix = lastFixAfter(assignmentId, "arrive");
      if (!lane || !lastFix) return null;
      const step = { type: "arrive" as const, lastFix, ...stamper.stamp() };
      return wouldAwaitGps(jobOf(lane), step, pinOf(lane.snapshot)) ? lastFix : null;
    },
  };
}
