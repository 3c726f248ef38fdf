import { GENERATION_HEADER, SERVER_ID_HEADER } from "core/api/common";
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
/** A new link that stays silent this long is offline. A deadline and then a probe would take 30 s. */
const FIRST_REPLY_MS = 10 * SECOND_MS;

export function createLink({ transport, clock, onShutOut, serverId = null }: LinkPorts): Link {
  const { subscribe, notify } = createListeners();
  let online = true;
  let closed = false;
  let outages = 0;
  let replies = 0;
  let lastReply: ReturnType<Link["lastReply"]> = null;
  let isOtherServer = false;
  let generation: string | null = null;
  let generationsHeard = 0;
  let cancelProbe = () => {};
  let cancelFirstWait: (() => void) | undefined;

  function setOnline(value: boolean) {
    if (closed) return;
    cancelProbe();
    cancelFirstWait?.();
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

  /** Whether the reply is from the server that this account belongs to. */
  function recognise({ headers }: Reply): boolean {
    const id = headers[SERVER_ID_HEADER];
    if (!id) return true;
    serverId ??= id;
    if (isOtherServer !== (id !== serverId)) {
      isOtherServer = id !== serverId;
      if (isOtherServer) setOnline(false);
      notify();
    }
    return !isOtherServer;
  }

  /** Resolves to a reply of ours, or to null. */
  async function exchange(call: Request & { timeoutMs: number }): Promise<Reply | null> {
    const asked = { ms: clock.now(), generationsHeard };
    cancelFirstWait ??= clock.after(FIRST_REPLY_MS, () => setOnline(false));
    const reply = await transport(call);
    const serverMs = serverTimeOf(reply);
    if (!reply || serverMs === null) return null;
    // An image may come from a cache, which says nothing of the server, its time or the signal.
    if (call.wantsBytes && reply.status === 200) return reply;
    if (!recognise(reply)) return null;
    const heard = reply.headers[GENERATION_HEADER] ?? generation;
    const isNew = heard !== generation;
    // It left the server before a restore that a faster reply has told of.
    if (isNew && asked.generationsHeard !== generationsHeard) return null;
    if (isNew) generationsHeard += 1;
    generation = heard;
    replies += 1;
    // A reply from beyond its deadline was frozen along with the app, and its time is long past.
    if (clock.now() - asked.ms <= call.timeoutMs) learnOffset(serverMs, asked.ms);
    setOnline(true);
    if (isNew && !closed) notify();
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
    serverId: () => serverId,
    isOtherServer: () => isOtherServer,
    generation: () => generation,
    probe,
    subscribe,
    close() {
      closed = true;
      cancelProbe();
      cancelFirstWait?.();
    },
  };
}
