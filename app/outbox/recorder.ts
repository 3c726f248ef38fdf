import { flagsRaisedBy } from "core/job/apply";
import type { PhotoEvent, PhotoStep, Refusal, Step, StepEvent } from "core/job/events";
import { isFresh } from "core/job/flags";
import { pinOf } from "core/job/progress";
import { LIMITS } from "core/limits";
import { problem } from "core/problem";
import { check, type FieldProblems } from "core/schemas/check";
import { eventSchemas } from "core/schemas/job";
import { type Lane, withLane } from "./contents";
import { enqueue, inPlaceOf } from "./enqueue";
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
  jobOf: JobOf;
  newId(): string;
}

export function createRecorder({
  store,
  stamper,
  jobOf,
  newId,
}: RecorderParts): Pick<Outbox, "record" | "recordPhoto" | "flagsIfRecorded"> {
  function stamped(step: Step, id: string): StepEvent {
    const fix = "fix" in step && { fix: stamper.fixFor(step.fix) };
    return { ...step, ...fix, id, ...stamper.stamp() };
  }

  function stepEvent(step: Step): StepEvent {
    const schema = eventSchemas.get(step.type);
    if (!schema) throw new InvalidStepError({ type: problem("required") });
    const checked = check<StepEvent>(schema, stamped(step, newId()));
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
    return { id: newId(), type: "photo", phase: step.phase, ...stamp, ...place };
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
      const event = stepEvent(step);
      return commit(assignmentId, (lane) => enqueue(lane, jobOf(lane), event));
    },

    async recordPhoto(assignmentId, step, jpeg, replaces) {
      const photo = photoEvent(step, jpeg);
      function decide(lane: Lane) {
        const old = lane.waiting.find(({ id }) => id === replaces);
        if (old?.type !== "photo") return enqueue(lane, jobOf(lane), photo);
        // The old one's upload may yet land, so the server is told to remove it.
        const removal = stepEvent({ type: "remove_photo", photoId: old.id });
        return inPlaceOf(lane, jobOf(lane), old.id, [removal, { ...photo, phase: old.phase }]);
      }
      return commit(assignmentId, decide, { id: photo.id, bytes: jpeg });
    },

    flagsIfRecorded(assignmentId, step) {
      const lane = store.contents().lanes.get(assignmentId);
      return lane ? flagsRaisedBy(jobOf(lane), stamped(step, ""), pinOf(lane.snapshot)) : [];
    },
  };
}
