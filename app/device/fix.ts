import type { Fix } from "core/job/events";
import { toInstant } from "core/time";

/** A position with no stated accuracy must not pass for a good one. */
const UNKNOWN_ACCURACY_M = 9999;

interface Position {
  coords: { latitude: number; longitude: number; accuracy: number | null };
  mocked?: boolean;
}

/** `atMs` is on the phone's own clock. */
export const toFix = ({ coords, mocked }: Position, atMs: number): Fix => ({
  lat: coords.latitude,
  lng: coords.longitude,
  // iOS marks an invalid position with a negative accuracy.
  accuracyM:
    coords.accuracy !== null && coords.accuracy >= 0 ? coords.accuracy : UNKNOWN_ACCURACY_M,
  at: toInstant(atMs),
  ...(mocked && { mocked }),
});
