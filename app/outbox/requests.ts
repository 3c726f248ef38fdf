import { GENERATION_HEADER } from "core/api/common";
import type { Job } from "core/api/job";
import { api, type Request } from "core/api/request";
import type { JobEvent, PhotoEvent, StepEvent } from "core/job/events";
import { restoreInputOf } from "core/job/restore";
import type { PhotoHeader } from "core/schemas/job";
import { SECOND_MS, toInstant } from "core/time";
import type { Lane } from "./contents";
import { CALL_TIMEOUT_MS } from "./link";

/** Few enough that the longest notes still go within a call's deadline on a very slow link. */
const STEPS_PER_REQUEST = 40;
const SLOWEST_BYTES_PER_SECOND = 4096;

/** What goes in the lane's next request: one photo, or the steps up to the next photo. */
export function nextBatch({ waiting, stuck }: Lane): JobEvent[] {
  const goesPast = ({ id, type }: JobEvent) => type === "report" && id !== stuck?.eventId;
  const batch = (stuck ? waiting.filter(goesPast) : waiting).slice(0, STEPS_PER_REQUEST);
  const firstPhoto = batch.findIndex(({ type }) => type === "photo");
  return firstPhoto === -1 ? batch : batch.slice(0, Math.max(1, firstPhoto));
}

/** A restored server turns the call away unread. It would refuse for good a step whose start it has lost. */
export const forGeneration = (generation: string | null, call: Request<Job>): Request<Job> =>
  generation ? { ...call, headers: { ...call.headers, [GENERATION_HEADER]: generation } } : call;

export const restoreCall = (job: Job) =>
  api("POST /jobs/{assignmentId}/restore", {
    params: { assignmentId: job.assignmentId },
    body: restoreInputOf(job),
  });

export const stepsCall = (job: Job, events: StepEvent[], phoneMs: number) =>
  api("POST /bookings/{id}/status", {
    params: { id: job.id },
    body: { assignmentId: job.assignmentId, sentAt: toInstant(phoneMs), events },
  });

export function photoCall(job: Job, photo: PhotoEvent, bytes: Uint8Array) {
  const { id, phase, at, clockOffsetMs, fix } = photo;
  const header: PhotoHeader = { id, assignmentId: job.assignmentId, phase, at, clockOffsetMs, fix };
  return api("POST /bookings/{id}/photos", {
    params: { id: job.id },
    header,
    bytes,
    // Android's timeout covers the whole upload, however well it is going.
    timeoutMs: CALL_TIMEOUT_MS + Math.ceil(bytes.length / SLOWEST_BYTES_PER_SECOND) * SECOND_MS,
  });
}
