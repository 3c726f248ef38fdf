import { createTransport } from "api/transport";
import { createLink } from "outbox/link";
import type { Link, LinkPorts } from "outbox/types";
import { phoneClock } from "utils/clock";

export const connect = (token: string | null, onShutOut: LinkPorts["onShutOut"]): Link =>
  createLink({ transport: createTransport(token), clock: phoneClock, onShutOut });

/** A link for a call or two outside a signed-in session. */
export async function withLink<Value>(
  token: string | null,
  run: (link: Link) => Promise<Value>,
): Promise<Value> {
  const link = connect(token, () => undefined);
  return run(link).finally(() => link.close());
}
