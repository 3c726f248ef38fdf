import type { Fix } from "core/job/events";
import { watchFixes } from "./location";
import type * as Native from "./tracking";

let handler: ((fix: Fix) => Promise<void>) | undefined;
let stop: (() => void) | undefined;

export const tracksWhileClosed: typeof Native.tracksWhileClosed = false;

export const onTrackedFix: typeof Native.onTrackedFix = (next) => {
  handler = next;
};

/** A browser has no foreground service: fixes come only while the page is open. */
export const startTracking: typeof Native.startTracking = async () => {
  stop?.();
  stop = watchFixes((fix) => void handler?.(fix));
};

export const stopTracking: typeof Native.stopTracking = async () => {
  stop?.();
  stop = undefined;
};
