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
