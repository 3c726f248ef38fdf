import { type Instant, toInstant } from "core/time";
import { useEffect } from "react";
import { serverNow, useSession } from "state/session";
import { useOutbox } from "./useOutbox";

interface Kept<Value> {
  value: Value;
  readAt: Instant;
}

/**
 * Keeps each `fresh` reply in the account's file, and gives the newest that there is, also offline
 * after a restart. `freshMs` is when it was read: react-query's `dataUpdatedAt`.
 */
export function useKept<Value>(
  key: string,
  fresh: Value | undefined,
  freshMs?: number,
): Kept<Value> | undefined {
  const outbox = useSession((session) => session.account?.outbox);
  const kept = useOutbox((state) => state.kept[key]) as Kept<Value> | undefined;
  useEffect(() => {
    if (fresh !== undefined) void outbox?.keep(key, fresh, freshMs);
  }, [outbox, key, fresh, freshMs]);
  return (
    kept ?? (fresh === undefined ? undefined : { value: fresh, readAt: toInstant(serverNow()) })
  );
}
