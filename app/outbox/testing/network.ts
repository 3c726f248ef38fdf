const HEADER_BYTES = 400;

/** One direction of a link, shared evenly by whatever is crossing it. */
function createPipe(timeline, bytesPerMs) {
  const crossing = new Set();
  let sinceMs = 0;
  let cancel = () => {};

  function change(alter) {
    const moved = ((timeline.now() - sinceMs) * bytesPerMs()) / crossing.size;
    for (const transfer of crossing) transfer.left -= moved;
    sinceMs = timeline.now();
    alter();
    cancel();
    const [first] = [...crossing].sort((a, b) => a.left - b.left);
    if (!first) return;
    cancel = timeline.after((first.left * crossing.size) / bytesPerMs(), () => {
      change(() => crossing.delete(first));
      first.onEnd();
    });
  }

  return (bytes, onEnd) => {
    if (bytesPerMs() === Infinity) return (onEnd(), () => {});
    const transfer = { left: bytes, onEnd };
    change(() => crossing.add(transfer));
    return () => change(() => crossing.delete(transfer));
  };
}

const sizeOf = (body) =>
  HEADER_BYTES + (body instanceof Uint8Array ? body.length : (JSON.stringify(body)?.length ?? 0));

/**
 * The air between one phone and `serve(call, token)`. `fateOf(call)` may return:
 * - `lose`: "request" or "reply"
 * - `lateMs`, `replyLateMs`: a delay each way. A request lands even after the phone gave up.
 * - `repeatsMs`: when further copies of the request land
 * - `reply`: an answer given in the server's place
 */
export function createNetwork(timeline, serve) {
  const network = {
    hasSignal: true,
    /** With no signal a call fails at once, or else hangs until its deadline. */
    hangs: false,
    kbitPerS: Infinity,
    roundTripMs: 40,
    fateOf: () => undefined,
    calls: [],
    sentBytes: 0,
    transportFor: (token) => (call) => new Promise((resolve) => carry(call, token, resolve)),
  };
  const up = createPipe(timeline, () => network.kbitPerS / 8);
  const down = createPipe(timeline, () => network.kbitPerS / 8);

  function carry(call, token, onEnd) {
    const logged = { ...call, token, atMs: timeline.now() };
    network.calls.push(logged);
    const resolve = (reply) => {
      logged.endedWithSignal = network.hasSignal;
      onEnd(reply);
    };
    if (!network.hasSignal) {
      return void timeline.after(network.hangs ? call.timeoutMs : 5, () => resolve(null));
    }
    const fate = network.fateOf(call) || {};
    const oneWayMs = network.roundTripMs / 2;
    let abort = () => {};
    const cancelDeadline = timeline.after(call.timeoutMs, () => {
      abort();
      resolve(null);
    });

    async function land() {
      for (const ms of fate.repeatsMs ?? []) timeline.after(ms, () => serve(call, token));
      const reply = fate.reply ?? (await serve(call, token));
      if (fate.lose === "reply") return;
      const arrive = () => {
        if (!network.hasSignal) return;
        cancelDeadline();
        resolve(reply);
      };
      down(sizeOf(reply.body), () => timeline.after(oneWayMs + (fate.replyLateMs ?? 0), arrive));
    }

    const bytes = sizeOf(call.body) + sizeOf(call.headers) - HEADER_BYTES;
    network.sentBytes += bytes;
    abort = up(bytes, () => {
      if (fate.lose !== "request") timeline.after(oneWayMs + (fate.lateMs ?? 0), land);
    });
  }

  return network;
}

export const ourReply = (timeline, status, body) => ({
  status,
  body,
  headers: { "server-time": String(timeline.now()), "content-type": "application/json" },
});

export const ourError = (timeline, status, code = "server_error") =>
  ourReply(timeline, status, { code, message: `Refused with ${code}.` });

export const WIFI_LOGIN_PAGE = { status: 200, body: "<h1>Free Wi-Fi</h1>", headers: {} };
export const PROXY_ERROR = { status: 502, body: "Bad Gateway", headers: {} };
