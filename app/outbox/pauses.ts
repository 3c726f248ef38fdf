import { MINUTE_MS, SECOND_MS } from "core/time";
import type { Clock } from "./types";

export const RETRY_DELAYS_MS = [2, 8, 30].map((seconds) => seconds * SECOND_MS);
export const LONGEST_DELAY_MS = Math.max(...RETRY_DELAYS_MS);
const BUSY_DELAY_MS = 10 * SECOND_MS;
const LONGEST_BUSY_DELAY_MS = 5 * MINUTE_MS;

/** As long as a busy server asks for, within reason. */
export const busyDelay = ({ waitMs = BUSY_DELAY_MS }: { waitMs?: number }): number =>
  Math.min(waitMs, LONGEST_BUSY_DELAY_MS);

/**
 * Pauses, by key. One ends by its timer or by the clock, whichever comes first: Android stops
 * timers while another app is in front, and the clock may be set back.
 */
export function createPauses(clock: Clock, onEnd: () => void) {
  const pauses = new Map<string, { untilMs: number; cancel(): void }>();
  let closed = false;

  function end(key: string) {
    pauses.get(key)?.cancel();
    pauses.delete(key);
  }

  return {
    end,
    isPaused: (key: string) => clock.now() < (pauses.get(key)?.untilMs ?? -Infinity),
    begin(key: string, ms: number) {
      if (closed) return;
      end(key);
      const cancel = clock.after(ms, () => {
        pauses.delete(key);
        onEnd();
      });
      pauses.set(key, { untilMs: clock.now() + ms, cancel });
    },
    close() {
      closed = true;
      [...pauses.keys()].forEach(end);
    },
  };
}
