import { useIsFocused } from "@react-navigation/native";
import type { Fix } from "core/job/events";
import { FIX_WAIT_MS } from "core/job/thresholds";
import { watchFixes } from "device/location";
import { useEffect } from "react";
import { create } from "zustand";
import { useLocationAccess } from "./locationAccess";
import { useOutbox } from "./useOutbox";

/** The newest fix, kept in memory only. */
export const usePosition = create<{ fix?: Fix }>(() => ({}));

const keep = (fix: Fix) => usePosition.setState({ fix });

/** Keeps a fix ready while a job's screen is in front, but only on duty or in an active job. */
export function useWarmFix(): void {
  const tracking = useOutbox((state) => state.tracking !== null);
  const granted = useLocationAccess((location) => location.access === "granted");
  const wanted = useIsFocused() && tracking && granted;
  useEffect(() => (wanted ? watchFixes(keep) : undefined), [wanted]);
}

/** Watches until a fix is good enough, or the wait is over, and gives the newest that there is. */
export function awaitFix(isGood: (fix: Fix) => boolean): Promise<Fix | undefined> {
  return new Promise((resolve) => {
    const timer = setTimeout(finish, FIX_WAIT_MS - 500);
    const stop = watchFixes((fix) => {
      keep(fix);
      if (isGood(fix)) finish();
    });
    function finish() {
      clearTimeout(timer);
      stop();
      resolve(usePosition.getState().fix);
    }
  });
}
