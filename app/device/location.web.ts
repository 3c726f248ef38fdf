import type { Fix } from "core/job/events";
import { toFix } from "./fix";
import type * as Native from "./location";

const REFRESH_MS = 5000;
const SEARCH_MS = 30_000;

/** Safari reports "prompt" even after an answer. */
let answer: Native.LocationPermission = "undetermined";

export const locationPermission: typeof Native.locationPermission = async () => {
  const { state } = await navigator.permissions.query({ name: "geolocation" });
  return state === "prompt" ? answer : state;
};

export const askForLocation: typeof Native.askForLocation = async () => {
  answer = await new Promise((resolve) =>
    navigator.geolocation.getCurrentPosition(
      () => resolve("granted"),
      (error) => resolve(error.code === error.PERMISSION_DENIED ? "denied" : "granted"),
      // The timeout starts only once the prompt is answered.
      { maximumAge: Infinity, timeout: 200 },
    ),
  );
  return answer;
};

const listeners = new Set<{ onFix(fix: Fix): void }>();
let watch = 0;
let timer: ReturnType<typeof setTimeout> | undefined;

function stop() {
  clearTimeout(timer);
  navigator.geolocation.clearWatch(watch);
}

/**
 * A browser reports only changes, and measures afresh only when no other watch is open. So all
 * listeners share one watch, which starts again whenever it falls silent.
 */
function restart() {
  stop();
  timer = setTimeout(restart, SEARCH_MS);
  watch = navigator.geolocation.watchPosition(
    (position) => {
      clearTimeout(timer);
      timer = setTimeout(restart, REFRESH_MS);
      const fix = toFix(position, Date.now());
      for (const listener of listeners) listener.onFix(fix);
    },
    null,
    { enableHighAccuracy: true, maximumAge: 0 },
  );
}

export const watchFixes: typeof Native.watchFixes = (onFix) => {
  const listener = { onFix };
  listeners.add(listener);
  restart();
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) stop();
  };
};
