import { useEffect, useState } from "react";
import { create } from "zustand";

const BURST_MS = 450;

/**
 * A wet thumb taps several times. The next step's button appears under it at once, often on another
 * screen, so all guarded buttons rest together for a moment after any one of them is tapped.
 */
export const useTapGuard = create(() => ({ resting: false }));

let timer: ReturnType<typeof setTimeout> | undefined;

export function restButtons(): void {
  useTapGuard.setState({ resting: true });
  clearTimeout(timer);
  timer = setTimeout(() => useTapGuard.setState({ resting: false }), BURST_MS);
}

/** For a control that a second tap would undo, and whose neighbours may be tapped at once. */
export function useOwnRest() {
  const [resting, setResting] = useState(false);
  useEffect(() => {
    const wake = resting ? setTimeout(() => setResting(false), BURST_MS) : undefined;
    return () => clearTimeout(wake);
  }, [resting]);
  return {
    resting: useTapGuard((guard) => guard.resting) || resting,
    rest: () => setResting(true),
  };
}
