import type { Point } from "core/geo";
import type { Fix } from "core/job/events";
import { FIX_WAIT_MS } from "core/job/thresholds";
import { POSITION_MAX_AGE_MS } from "core/route/plan";
import { watchFixes } from "device/location";
import { create } from "zustand";
import { useSession } from "./session";

/** The newest fix, kept in memory only. */
export const usePosition = create<{ fix?: Fix }>(() => ({}));

export const forgetPosition = () => usePosition.setState({ fix: undefined });

export const ageMs = (fix: Fix): number => Math.abs(Date.now() - Date.parse(fix.at));

/** The newest fix, if it can still pass for where the partner is. */
export const recentFix = ({ fix } = usePosition.getState()): Fix | undefined =>
  fix && ageMs(fix) <= POSITION_MAX_AGE_MS ? fix : undefined;

/** That position to about 100 m, so that the day's order follows the partner and not each fix. */
export function recentPlace(): Point | null {
  const fix = recentFix();
  return fix ? { lat: Number(fix.lat.toFixed(3)), lng: Number(fix.lng.toFixed(3)) } : null;
}

/** Every fix comes through here, so that the outbox can ping and confirm a place with it. */
export async function keepFix(fix: Fix): Promise<void> {
  usePosition.setState({ fix });
  await useSession.getState().account?.outbox?.offerFix(fix);
}

/** Takes in fixes until the returned function is called. */
export const watchPosition = (onFix?: () => void) =>
  watchFixes((fix) => {
    void keepFix(fix);
    onFix?.();
  });

/** Watches until the position is good enough or the wait is over, and resolves to whether it is. */
export function awaitFix(isGood: () => boolean): Promise<boolean> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => finish(false), FIX_WAIT_MS - 500);
    const stop = watchPosition(() => isGood() && finish(true));
    function finish(came: boolean) {
      clearTimeout(timer);
      stop();
      resolve(came);
    }
  });
}
