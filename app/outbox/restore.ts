import { endProgress, isUnfinished } from "core/job/progress";
import { toInstant } from "core/time";
import { type Contents, type DutyChange, type Lane, lanesOf, withLane, withMeta } from "./contents";
import { serverMsOf } from "./stamps";

const requeued = (lane: Lane): Lane => ({
  ...lane,
  waiting: [...lane.sent, ...lane.waiting],
  sent: [],
  stuck: null,
  predatesRestore: true,
});

/** The backup may be from before the last change of duty, or from before whatever undid it. */
function dutyToPutBack(
  { lastSentDutyChange: last, lastSentPingAt }: Contents["meta"],
  isOnDuty: boolean,
): DutyChange[] {
  if (last?.onDuty === isOnDuty) return [last];
  if (!last?.onDuty) return [];
  // Dated by its last sign of life, so that it cannot end a later duty on another phone.
  const endMs = Math.max(serverMsOf(last), Date.parse(lastSentPingAt ?? "") || 0);
  return [{ id: last.id, onDuty: false, at: toInstant(endMs), clockOffsetMs: 0 }];
}

/**
 * A new generation means that the server is back at an older backup. What the phone had read may
 * be false and what it had sent may be gone, so all is read and sent again.
 */
export function inGeneration(contents: Contents, generation: string, isOnDuty: boolean): Contents {
  const { meta, dutyLane } = contents;
  if (meta.generation === generation) return contents;
  if (meta.generation === null) return withMeta(contents, { generation });

  const lanes = lanesOf(contents)
    .map(requeued)
    .filter(({ snapshot, waiting }) => waiting.length > 0 || isUnfinished(snapshot));
  return {
    ...contents,
    lanes: new Map(lanes.map((lane) => [lane.snapshot.assignmentId, lane])),
    dutyLane: [...dutyToPutBack(meta, isOnDuty), ...dutyLane],
    meta: {
      ...meta,
      generation,
      since: null,
      dutyRev: 0,
      dutyRecordRev: 0,
      lastSentDutyChange: null,
    },
  };
}

/** For a job with no work on it that the restored server will not take back. */
export function withLostJobEnded(contents: Contents, assignmentId: string): Contents {
  const lane = contents.lanes.get(assignmentId);
  if (!lane?.predatesRestore || lane.waiting.length > 0) return contents;
  const snapshot = endProgress(lane.snapshot, "restored", lane.snapshot.acceptedAt, null);
  return withLane(contents, { ...lane, snapshot, predatesRestore: false });
}
