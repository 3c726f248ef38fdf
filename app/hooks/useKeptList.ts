import { useOutbox } from "hooks/useOutbox";
import type { Pages } from "hooks/usePages";
import { currentAt } from "state/kept";
import { pollNow } from "state/push";
import { useOnline } from "state/session";

/**
 * Shows the kept first page until the server's has come, and whenever there is no signal. `asOf` is
 * then when it was last current. Pulling the list down also polls.
 */
export function useKeptList<Item>(
  key: "wallet" | "inbox",
  { read, items }: Pages<Item>,
  kept: Item[] | undefined,
) {
  const online = useOnline();
  const asOf = useOutbox((state) => (online ? undefined : currentAt(state, key)));
  const refetch = () => pollNow().then(() => read.refetch());
  return { read: { ...read, refetch }, items: online ? (items ?? kept) : (kept ?? items), asOf };
}
