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
      const checkbox = target.closest("[role=checkbox]");
      if (checkbox) pause(checkbox);
      else if (target.closest("[data-testid=pill]")) pause(document.body);
    },
    { capture: true },
  );
}
