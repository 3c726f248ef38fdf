import { PING_INTERVAL_MS } from "core/duty";
import type { Fix } from "core/job/events";
import { SECOND_MS, toInstant } from "core/time";
import { type Contents, type Ping, withMeta } from "./contents";
import { serverMsOf, type Stamper } from "./stamps";
import type { TrackingPeriod } from "./tracking";
import type { OutboxPorts } from "./types";

/** The system's once-a-minute fix may come a little early, and must not be missed for that. */
const PING_SLACK_MS = 5 * SECOND_MS;

interface PingParts extends Pick<OutboxPorts, "clock" | "newId"> {
  stamper: Stamper;
}

/** When the ping after this one is due, or null if this one is not due yet. */
function nextPingAfter(nowMs: number, dueMs: number | null): number | null {
  const lateMs = dueMs === null ? Infinity : nowMs - dueMs;
  const clockWentBack = lateMs < -PING_INTERVAL_MS - PING_SLACK_MS;
  if (lateMs < -PING_SLACK_MS && !clockWentBack) return null;
  return nowMs - (Math.abs(lateMs) <= PING_SLACK_MS ? lateMs : 0) + PING_INTERVAL_MS;
}

/** With a ping made from the fix, if one is due. */
export function withPing(
  contents: Contents,
  { lat, lng, accuracyM }: Fix,
  running: TrackingPeriod[],
  { clock, stamper, newId }: PingParts,
): Contents {
  const nextPingMs = nextPingAfter(clock.now(), contents.meta.nextPingMs);
  if (nextPingMs === null) return contents;
  const stamp = stamper.stamp(running[0]?.from);
  const bookingId = running.find(({ reason }) => reason === "job")?.bookingId;
  const ping: Ping = { id: newId(), lat, lng, accuracyM, bookingId, ...stamp };
  const queued = { ...contents, dutyLane: [...contents.dutyLane, ping] };
  return withMeta(queued, { nextPingMs, lastPingAt: toInstant(serverMsOf(stamp)) });
}
