const BURST_MS = 450;

/** A wet thumb taps several times. This lives outside React, so that a tap redraws no other button. */
export function createTapGuard() {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const isPaused = () => timer !== undefined;
  function pause() {
    clearTimeout(timer);
    timer = setTimeout(() => (timer = undefined), BURST_MS);
  }
  return {
    isPaused,
    pause,
    /** Acts on the first tap of a burst, and ignores the rest. */
    admit(act: () => unknown) {
      if (isPaused()) return;
      pause();
      act();
    },
  };
}

/** The next step's button appears under the thumb at once, so all buttons pause together. */
export const buttonGuard = createTapGuard();
