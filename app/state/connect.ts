import { createTransport } from "api/transport";
import { createLink } from "outbox/link";
import type { Link, LinkPorts } from "outbox/types";
import { phoneClock } from "utils/clock";

type Options = Partial<Pick<LinkPorts, "onShutOut" | "serverId">>;

export const connect = (token: string | null, options: Options = {}): Link =>
  createLink({
    transport: createTransport(token),
    clock: phoneClock,
    onShutOut: () => {},
    serverId: null,
    ...options,
  });

/** Closes a link after a call or two outside a signed-in session. */
export const withLink = <Value>(link: Link, run: (link: Link) => Promise<Value>): Promise<Value> =>
  run(link).finally(() => link.close());

/** Hears when what was read may be out of date: the signal is back, or the server was restored. */
export function onReconnect(link: Link, listener: () => void): () => void {
  let before = { online: link.isOnline(), generation: link.generation() };
  return link.subscribe(() => {
    const now = { online: link.isOnline(), generation: link.generation() };
    const isRestored = before.generation !== null && before.generation !== now.generation;
    if (now.online && (!before.online || isRestored)) listener();
    before = now;
  });
}
