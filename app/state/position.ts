import type { Fix } from "core/job/events";
import { FIX_WAIT_MS } from "core/job/thresholds";
import { watchFixes } from "device/location";
import { create } from "zustand";

/** The newest fix, kept in memory only. */
export const usePosition = create<{ fix?: Fix }>(() => ({}));

export const keepFix = (fix: Fix) => usePosition.setState({ fix });

/** Watches until a fix is good enough, or the wait is over, and gives the newest that there is. */
export function awaitFix(isGood: (fix: Fix) => boolean): Promise<Fix | undefined> {
  return new Promise((resolve) => {
    const timer = setTimeout(finish, FIX_WAIT_MS - 500);
    const stop = watchFixes((fix) => {
      keepFix(fix);
      if (isGood(fix)) finish();
    });
    function finish() {
      clearTimeout(timer);
      stop();
      resolve(usePosition.getState().fix);
    }
  });
}
