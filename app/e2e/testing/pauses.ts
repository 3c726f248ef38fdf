/**
 * Runs in the page. The app ignores a wet thumb's repeats for 450 ms, and Playwright taps sooner
 * than a person would. It waits for what is marked disabled, so this marks the pause for it.
 */
export function pauseAfterTaps() {
  function pause(element) {
    element.ariaDisabled = "true";
    // Starts once the app has heard the tap, so that it ends after the app's own pause.
    setTimeout(() => {
      clearTimeout(element.pause);
      element.pause = setTimeout(() => (element.ariaDisabled = null), 460);
    });
  }
  addEventListener(
    "click",
    ({ target }) => {
      const toggle = target.closest("[role=checkbox], [role=switch]");
      const camera = target.closest("[data-testid=camera-controls]");
      const unticked = document.querySelectorAll("[role=checkbox][aria-checked=false]");
      const isLastTick = unticked.length === 1 && unticked[0] === toggle;
      if (isLastTick || target.closest("[data-testid=pill]")) pause(document.body);
      else if (camera || toggle) pause(camera ?? toggle);
    },
    { capture: true },
  );
}
