import type { Fix, Stamp } from "core/job/events";
import { check } from "core/schemas/check";
import { photoHeaderSchema } from "core/schemas/job";
import { toInstant } from "core/time";
import type { Store } from "./store";
import type { Clock, Link } from "./types";

const fixSchema = photoHeaderSchema.pick(["fix"]);

export const serverMsOf = ({ at, clockOffsetMs = 0 }: Stamp): number =>
  Date.parse(at) + clockOffsetMs;

export type Stamper = ReturnType<typeof createStamper>;

/** Dates things by the phone's clock, and never before the last reply of the server. */
export function createStamper(clock: Clock, link: Link, store: Store) {
  const lastReply = () => link.lastReply() ?? store.contents().meta.lastReply;
  const offsetMs = () => lastReply()?.offsetMs ?? 0;
  const phoneMs = () => Math.max(clock.now(), lastReply()?.phoneMs ?? 0);

  return {
    offsetMs,
    now: () => phoneMs() + offsetMs(),
    /** The server's own time at its last reply, which no change of the phone's clock can move. */
    lastReplyMs: () => (lastReply()?.phoneMs ?? 0) + offsetMs(),

    /** `notBeforeMs` is on the server's clock. */
    stamp(notBeforeMs = 0): Stamp {
      const at = toInstant(Math.max(phoneMs(), notBeforeMs - offsetMs()));
      return lastReply() ? { at, clockOffsetMs: offsetMs() } : { at };
    },

    /** The fix as it goes with a stamp made now, at its true age. A malformed one counts as none. */
    fixFor(fix: Fix | undefined): Fix | undefined {
      const ms = Date.parse(fix?.at ?? "") + Math.max(0, phoneMs() - clock.now());
      if (!fix || Number.isNaN(ms)) return undefined;
      const { lat, lng, accuracyM, mocked } = fix;
      const dated = { lat, lng, accuracyM, at: toInstant(ms), ...(mocked && { mocked }) };
      return check(fixSchema, { fix: dated }).problems ? undefined : dated;
    },
  };
}
