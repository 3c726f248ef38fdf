import type { Request } from "core/api/request";
import type { Contents } from "./contents";
import { busyDelay, createPauses, LONGEST_DELAY_MS, RETRY_DELAYS_MS } from "./pauses";
import type { Permit } from "./permit";
import type { Store } from "./store";
import type { Clock } from "./types";

const PAUSE = "pause";

/** One call to make, and how the file changes once it is answered. */
export interface Errand<Body = unknown> {
  call: Request<Body>;
  /** Takes it out of the file. There is no `reply` if the server refused it. */
  done(contents: Contents, reply?: Body): Contents | Promise<Contents>;
}

/** Sends what has no Retry button, one call at a time: a failure is tried for ever, and a refusal is dropped. */
export function createSerialSender(
  { store, permit, clock }: { store: Store; permit: Permit; clock: Clock },
  nextErrand: (contents: Contents) => Errand | null,
) {
  const pauses = createPauses(clock, send);
  let inFlight: Promise<void> | null = null;
  let failedTries = 0;

  async function run(errand: Errand) {
    const result = await permit.call(errand.call);
    if (result.kind === "busy") return pauses.begin(PAUSE, busyDelay(result));
    if (result.kind === "failed") {
      return pauses.begin(PAUSE, RETRY_DELAYS_MS[failedTries++] ?? LONGEST_DELAY_MS);
    }
    failedTries = 0;
    if (result.kind === "ok") await store.update((contents) => errand.done(contents, result.body));
    if (result.kind === "refused") await store.update((contents) => errand.done(contents));
  }

  function send() {
    if (inFlight || !permit.canSend() || pauses.isPaused(PAUSE)) return;
    const errand = nextErrand(store.contents());
    if (!errand) return;
    inFlight = run(errand).finally(() => {
      inFlight = null;
      send();
    });
  }

  return { send, inFlight: () => (inFlight ? [inFlight] : []), close: pauses.close };
}
