const BURST_MS = 450;

/** A wet thumb taps several times. A guard is not state, since a tap must not redraw every button. */
export function createTapGuard() {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const isResting = () => timer !== undefined;
  function rest() {
    clearTimeout(timer);
    timer = setTimeout(() => (timer = undefined), BURST_MS);
  }
  return {
    isResting,
    rest,
    /** Acts on the first tap of a burst, and ignores the rest. */
    admit(act: () => unknown) {
      if (isResting()) return;
      rest();
      act();
    },
  };
}

/** The next step's button appears under the thumb at once, so all buttons rest together. */
export const buttonGuard = createTapGuard();
