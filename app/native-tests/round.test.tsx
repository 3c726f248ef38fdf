import { MINUTE_MS, SECOND_MS } from "core/time";
import { createRandom } from "../../simulation/random";
import { killApp } from "./appProcess";
import { ask, goOnDuty, look, pass, pings, setLink, signIn, tap, words } from "./partner";
import { gps } from "./phone/location";
import { network } from "./phone/network";
import { cachedFiles, camera } from "./phone/pictures";
import { system } from "./phone/process";
import { keystore } from "./phone/system";
import { company } from "./server";
import { expectPaidOnce, giveRound, PAY_PAISE, workUntilDone } from "./work";

test("a partner accepts a job, proves it with no signal, and is paid", async () => {
  await company("booking", { payoutAmountPaise: PAY_PAISE });
  await signIn();
  await goOnDuty();
  await tap(/^Offers/, "tab");
  await tap("Accept");
  await tap(/^Today/, "tab");
  await setLink("down");
  await workUntilDone(1);
  expect(words()).toContain("Done, waiting to send");

  await setLink("up");
  expect(words()).toContain("₹18.00 added to your wallet");
  await expectPaidOnce(1);
  expect(cachedFiles()).toEqual([]);
  await tap("Back to Today");
  await tap("On duty", "switch");
  expect([...gps.tasks, ...gps.watches]).toEqual([]);
  const server = process.env.EXPO_PUBLIC_SERVER_URL;
  expect(network.calls.filter((call) => !call.includes(` ${server}/`))).toEqual([]);
});

test("a shot that is never answered holds up no step", async () => {
  await giveRound(1);
  await signIn();
  await goOnDuty();
  await tap("Open job");
  await pass(10 * SECOND_MS);
  await tap("Mark arrived");
  await tap("Take photo");
  await tap("Take photo");
  camera.drops = () => true;
  await tap("Take photo");
  await tap("Start");
  await pass(15 * SECOND_MS);
  if (look()("OK")) await tap("OK");
  expect((await ask("GET /jobs")).items).toMatchObject([{ status: "in_progress" }]);
});

const SEEDS = Array.from({ length: Number(process.env.PHONE_SEEDS ?? 1) }, (_, index) => index + 1);

test.each(SEEDS)("a round survives kills, lost shots and a bad signal, seed %i", async (seed) => {
  const cars = 3;
  const random = createRandom(seed);
  await giveRound(cars);
  await signIn();
  await goOnDuty();
  let kills = 0;
  camera.drops = () => random.chance(0.1);
  await workUntilDone(cars, async () => {
    if (!system.process) kills += 1;
    // The kill then falls between two native calls: in a write, a shot, an upload or a start.
    if (random.chance(0.2)) system.callsToLive = random.between(1, 60);
    if (random.chance(0.1)) await setLink(random.pick(["up", "up", "down", "hanging"]));
    if (random.chance(0.05) && !keystore.failures) keystore.failures = 1;
  });
  expect(kills).toBeGreaterThan(2);

  await killApp();
  await setLink("up", { unnoticed: true });
  await pass(3 * MINUTE_MS);
  await expectPaidOnce(cars);
  const times = await pings();
  const gaps = times.slice(1).map((ms, index) => (ms - times[index]) / SECOND_MS);
  // A fix comes every 10 s, and a kill can cost one or two.
  expect(gaps.filter((seconds) => seconds < 50 || seconds > 80)).toEqual([]);
  expect(times.length).toBeGreaterThan(cars * 10);
});
