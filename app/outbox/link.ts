import type { Request } from "core/api/request";
import { SECOND_MS } from "core/time";
import { createListeners } from "./listeners";
import { resultOf, serverTimeOf } from "./replies";
import type { Link, LinkPorts, Reply, Result } from "./types";

export const CALL_TIMEOUT_MS = 15 * SECOND_MS;
/** With a probe that hangs until its timeout, a returning signal is still noticed within 20 s. */
const PROBE_GAP_MS = 5 * SECOND_MS;
/** A call that ends this long after its deadline was frozen along with the app. */
const SUSPENDED_AFTER_MS = 5 * SECOND_MS;

export function createLink({ transport, clock, onShutOut }: LinkPorts): Link {
  const { subscribe, notify } = createListeners();
  let online = true;
  let closed = false;
  let outages = 0;
  let replies = 0;
  let lastReply: ReturnType<Link["lastReply"]> = null;
  let cancelProbe = () => {};

  function setOnline(value: boolean) {
    if (closed) return;
    cancelProbe();
    if (!value) cancelProbe = clock.after(PROBE_GAP_MS, probe);
    if (online === value) return;
    online = value;
    if (!value) outages += 1;
    notify();
  }

  // The server stamped its reply at some moment during the call. An offset that agrees with that
  // is kept, so a slow reply never shifts the time.
  function learnOffset(serverMs: number, askedMs: number) {
    const least = serverMs - clock.now();
    const known = lastReply?.offsetMs ?? least;
    const offsetMs = known >= least && known <= serverMs - askedMs ? known : least;
    lastReply = { offsetMs, phoneMs: serverMs - offsetMs };
  }

  /** Resolves to a reply of ours, or to null. */
  async function exchange(call: Request & { timeoutMs: number }): Promise<Reply | null> {
    const askedMs = clock.now();
    const reply = await transport(call);
    const serverMs = serverTimeOf(reply);
    if (serverMs === null) return null;
    // An image may come from a cache, which says nothing of the time or the signal.
    if (call.wantsBytes) return reply;
    replies += 1;
    learnOffset(serverMs, askedMs);
    setOnline(true);
    return reply;
  }

  async function askHealth(): Promise<Reply | null> {
    const repliesBefore = replies;
    const reply = await exchange({ method: "GET", path: "/health", timeoutMs: CALL_TIMEOUT_MS });
    if (replies === repliesBefore) setOnline(false);
    return reply;
  }

  function probe() {
    if (!closed) void askHealth();
  }

  async function call<Body>(request: Request<Body>): Promise<Result<Body>> {
    const { timeoutMs = CALL_TIMEOUT_MS } = request;
    const before = { online, outages, ms: clock.now() };
    const reply = await exchange({ ...request, timeoutMs });
    if (reply) {
      const result = resultOf<Body>(reply);
      if (result.kind === "shut_out" && !closed) onShutOut(result.status, result.error);
      return result;
    }
    const wasSuspended = clock.now() - before.ms > timeoutMs + SUSPENDED_AFTER_MS;
    const health = online && !closed ? await askHealth() : null;
    if (!online || closed) return { kind: "offline" };
    const metOutage = !before.online || outages !== before.outages;
    const isBlameless = wasSuspended || metOutage || health?.status !== 200;
    return { kind: isBlameless ? "busy" : "failed", error: null };
  }

  return {
    call,
    isOnline: () => online && !closed,
    lastReply: () => lastReply,
    probe,
    subscribe,
    close() {
      closed = true;
      cancelProbe();
    },
  };
}
