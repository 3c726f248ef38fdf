// A partner who does whatever the screen asks for next, so that a kill at any moment loses no place.
import { MINUTE_MS, SECOND_MS, timeOf } from "core/time";
import { isOnScreen, openApp, pocketPhone } from "./appProcess";
import { ask, giveJob, look, pass, press, words } from "./partner";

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

export const PAY_PAISE = 18_00;

export async function giveRound(cars) {
  const timeAt = (slot) => timeOf(Date.now() + slot * 12 * MINUTE_MS);
  for (let car = 0; car < cars; car += 1) {
    const slot = { slotStart: timeAt(car), slotEnd: timeAt(car + 1) };
    await giveJob({ ...slot, bay: `B2-${car + 1}`, payoutAmountPaise: PAY_PAISE });
  }
}

export async function expectPaidOnce(cars) {
  const jobs = (await ask("GET /jobs")).items;
  const paid = { status: "completed", pay: "credited", flags: [] };
  expect(jobs).toMatchObject(Array(cars).fill(paid));
  for (const { photos } of jobs) {
    expect(photos.map(({ phase }) => phase)).toEqual(["before", "before", "after", "after"]);
  }
  const { balancePaise, entries } = await ask("GET /wallet");
  expect([balancePaise, entries.items.length]).toEqual([cars * PAY_PAISE, cars]);
}
