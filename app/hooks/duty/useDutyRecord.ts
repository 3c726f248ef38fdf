import { withChanges } from "core/duty";
import { MINUTE_MS } from "core/time";
import { useKept } from "hooks/useKept";
import { useNow } from "hooks/useNow";
import { useOutbox } from "hooks/useOutbox";
import { usePages } from "hooks/usePages";
import { DUTY_RECORD, type DutyRecord } from "outbox/dutyRecord";

/** The partner's duty hours as last read, with the changes that wait on top. */
export function useDutyRecord() {
  const { read, items: paged = [] } = usePages("GET /duty-sessions");
  const kept = useKept<DutyRecord>(DUTY_RECORD, read.data?.pages[0], read.dataUpdatedAt);
  const changes = useOutbox((state) => state.dutyChanges);
  const now = useNow(MINUTE_MS);
  const newest = kept?.value.items ?? [];
  const older = paged.filter((session) => newest.every(({ startAt }) => session.startAt < startAt));
  const spans = withChanges([...newest, ...older], changes, now);
  return { pages: { read, items: kept || spans.length ? spans : undefined }, readAt: kept?.readAt };
}
