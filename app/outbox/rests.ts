import { SECOND_MS } from "core/time";
import type { Clock } from "./types";

export const RETRY_DELAYS_MS = [2, 8, 30].map((seconds) => seconds * SECOND_MS);
export const LONGEST_DELAY_MS = Math.max(...RETRY_DELAYS_MS);
export const BUSY_DELAY_MS = 10 * SECOND_MS;

/**
 * Pauses, by key. One ends by its timer or by the clock, whichever comes first: Android stops
 * timers while another app is in front, and the clock may be set back.
 */
export function createRests(clock: Clock, onEnd: () => void) {
  const rests = new Map<string, { untilMs: number; cancel(): void }>();
  let closed = false;

  function end(key: string) {
    rests.get(key)?.cancel();
    rests.delete(key);
  }

  return {
    end,
    isPaused: (key: string) => clock.now() < (rests.get(key)?.untilMs ?? -Infinity),
    begin(key: string, ms: number) {
      if (closed) return;
      end(key);
      const cancel = clock.after(ms, () => {
        rests.delete(key);
        onEnd();
      });
      rests.set(key, { untilMs: clock.now() + ms, cancel });
    },
    close() {
      closed = true;
      [...rests.keys()].forEach(end);
    },
  };
}
