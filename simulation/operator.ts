import { DAY_MS, HOUR_MS, MINUTE_MS } from "core/time";

/** What befalls the server. Few seeds meet a restore, since each starts a second server. */
export function createOperator({ random, world, witness }) {
  const restores = random.chance(0.25) ? 1 : 0;
  const steps = random.chance(0.2) ? 1 : 0;
  let backup = null;

  async function backUpOrRestore() {
    if (!backup) return void (backup = await world.backUp());
    witness.serverRestored();
    await world.restore(backup);
    backup = null;
  }

  function stepClock() {
    witness.clockChanged = witness.serverClockChanged = true;
    const ms = random.pick([-HOUR_MS, -3 * MINUTE_MS, HOUR_MS, DAY_MS]);
    world.skewMs += ms;
    if (ms === DAY_MS) world.timeline.after(MINUTE_MS, () => (world.skewMs -= ms));
  }

  return {
    actions: [
      [3.5 * restores, backUpOrRestore],
      [2 * steps, stepClock],
    ],
    close: () => backup?.database.db.destroy(),
  };
}
