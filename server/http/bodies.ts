import { SECOND_MS } from "core/time";
import type { FastifyInstance, FastifyReply, FastifyRequest } from "fastify";
import { refusal } from "../refusal";

const MB = 1024 * 1024;
/** A body this small costs less than its connection, and is not counted. */
const TRIVIAL_BYTES = 16 * 1024;
/** Well above a photo from the app. */
const USUAL_BYTES = MB;
const BYTES_A_CALLER = 20 * MB;
/** A body is let in while all that is held stays under its ceiling, so job photos go first. */
const CEILINGS = { unapproved: 12 * MB, large: 22 * MB, usual: 24 * MB };
/** A sender that is silent for this long has lost its signal, and gives up its room. */
const SILENCE_MS = 60 * SECOND_MS;

/** Runs `then` when the reply has gone or the caller has hung up. */
function whenClosed({ raw }: FastifyReply, then: () => void) {
  if (raw.closed) then();
  else raw.once("close", then);
}

export function hangUpSignal(reply: FastifyReply): AbortSignal {
  const hangUp = new AbortController();
  whenClosed(reply, () => hangUp.abort());
  return hangUp.signal;
}

function sizeOf({ headers, routeOptions: { bodyLimit } }: FastifyRequest): number {
  if (headers["transfer-encoding"]) return bodyLimit;
  const declared = Number(headers["content-length"] ?? 0);
  // One that is over the route's limit is refused unread.
  return declared > bodyLimit ? 0 : declared;
}

function ceilingOf({ account }: FastifyRequest, bytes: number): number {
  if (account?.status !== "approved") return CEILINGS.unapproved;
  return bytes > USUAL_BYTES ? CEILINGS.large : CEILINGS.usual;
}

/** Bounds the bytes of requests in memory. One that would not fit is told to wait, unread. */
export function boundBodies(app: FastifyInstance): void {
  const heldBy = new Map<string, number>();
  let heldInAll = 0;

  function hold(caller: string, bytes: number) {
    const held = (heldBy.get(caller) ?? 0) + bytes;
    if (held > 0) heldBy.set(caller, held);
    else heldBy.delete(caller);
    heldInAll += bytes;
  }

  app.addHook("onRequest", (request, reply, done) => {
    const bytes = sizeOf(request);
    if (bytes <= TRIVIAL_BYTES) return done();
    const caller = request.account?.id ?? request.ip;
    const fitsCaller = (heldBy.get(caller) ?? 0) + bytes <= BYTES_A_CALLER;
    if (!fitsCaller || heldInAll + bytes > ceilingOf(request, bytes)) {
      return done(refusal(503, "server_busy"));
    }
    hold(caller, bytes);
    whenClosed(reply, () => hold(caller, -bytes));
    reply.raw.setTimeout(SILENCE_MS, () => request.raw.complete || request.raw.destroy());
    done();
  });
}
