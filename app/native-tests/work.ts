// A partner who does whatever the screen asks for next, so that a kill at any moment loses no place.
import { MINUTE_MS, SECOND_MS } from "core/time";
import { isOnScreen, openApp, pocketPhone } from "./appProcess";
import { look, pass, press, words } from "./partner";

const CLEANING_MS = 10 * MINUTE_MS + 10 * SECOND_MS;
const MOST_STEPS_A_CAR = 80;
const ONWARD =
  /^(Mark arrived|Take (before|after) photos|Start|Complete|Open job|Continue job)$|^(Next job:|Current job:|Next car)/;

/** Resolves once no car is left. `beforeStep` may strike the phone. */
export async function workUntilDone(cars, beforeStep = () => {}) {
  let isClean = false;

  async function clean() {
    await pocketPhone();
    await pass(CLEANING_MS);
    isClean = true;
  }

  /** Gives nothing when there is nothing to do. */
  function nextStep() {
    const button = look();
    const question = button(/^(OK|Try again)$/);
    if (question) return press(question);
    if (button("Mark arrived")) isClean = false;
    const shutter = button("Take photo");
    if (shutter && !words().includes("2 of 2")) return press(shutter);
    const unticked = !shutter && look("checkbox", { checked: false })(/./);
    if (unticked) return isClean ? press(unticked) : clean();
    if (button(ONWARD)) return press(button(ONWARD));
    return button("Back to Today") || look("switch")("On duty") ? null : pass(5 * SECOND_MS);
  }

  for (let steps = 0; steps < cars * MOST_STEPS_A_CAR; steps += 1) {
    await beforeStep();
    const step = isOnScreen() ? nextStep() : openApp();
    if (!step) return;
    await step;
  }
  throw new Error(`The round is stuck at: ${words()}`);
}
