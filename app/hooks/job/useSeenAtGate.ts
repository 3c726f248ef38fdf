import { toInstant } from "core/time";
import { useMinute } from "hooks/useNow";
import { useOutbox } from "hooks/useOutbox";
import { ageMs } from "state/position";
import { useSession } from "state/session";
import { formatClock } from "utils/format";

/** The time of the fix that would prove this job's place with no GPS, once it is `minAgeMs` old. */
export function useSeenAtGate(assignmentId: string, minAgeMs = 0): string | null {
  const outbox = useSession((session) => session.account?.outbox);
  // The fix grows old with no event to say so.
  useMinute();
  return useOutbox(() => {
    const fix = outbox?.lastFixFor(assignmentId);
    if (!outbox || !fix || ageMs(fix) < minAgeMs) return null;
    return formatClock(toInstant(outbox.now() - ageMs(fix)));
  });
}
