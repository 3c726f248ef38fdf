import { MINUTE_MS } from "core/time";
import { killApp, openApp, pocketPhone } from "./appProcess";
import { goOnDuty, partner, pass, setLink, signIn, tap, words } from "./partner";
import { GATE } from "./server";
import { expectPaidOnce, giveRound, workUntilDone } from "./work";

test("a basement round is paid with no flag, with the screen off at the exit", async () => {
  const cars = 20;
  await giveRound(cars);
  await signIn();
  await goOnDuty();
  partner.place = null;
  await setLink("down");
  await pass(3 * MINUTE_MS);
  let steps = 0;
  await workUntilDone(cars, () => (steps += 1) === 90 && killApp());
  await tap("Back to Today");
  await tap(/^Earnings/, "tab");
  expect(words()).toContain("Waiting for GPS | ₹360.00");

  await pocketPhone();
  partner.place = GATE;
  await setLink("up", { unnoticed: true });
  await pass(MINUTE_MS);
  await expectPaidOnce(cars);
  await openApp();
  await tap(/^Today/, "tab");
  expect(words()).toContain("20 cars confirmed, ₹360.00");
});
