import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from "core/time";
import { ourError, PROXY_ERROR, WIFI_LOGIN_PAGE } from "../app/outbox/testing/network";
import { eventIdsOf, isPhotoCall } from "./calls";

/** What goes wrong for the phone. Each seed draws its own mix, so that some meet few faults. */
export function createFaults({ random, world, phone, witness, restart }) {
  const { network } = phone;
  const trouble = random.pick([0, 0.1, 0.3, 0.5]);
  const sometimes = (weight) => (random.chance(0.5) ? weight : 0);
  const doomOdds = sometimes(0.1);
  const isDoomed = new Map();
  const delay = () => random.between(0, random.pick([2, 14, 90]) * SECOND_MS);

  const fates = [
    () => ({ lose: "request" }),
    () => ({ lose: "reply" }),
    () => ({ lateMs: delay() }),
    () => ({ lateMs: 16 * SECOND_MS + delay() }),
    () => ({ lateMs: random.between(17, 60) * SECOND_MS }),
    () => ({ replyLateMs: delay() }),
    () => ({ replyLateMs: random.between(2, 14) * SECOND_MS }),
    () => ({ repeatsMs: [delay(), random.between(0, 20 * MINUTE_MS)] }),
    () => ({ reply: ourError(world, random.pick([429, 500, 503])) }),
    () => ({ reply: random.pick([WIFI_LOGIN_PAGE, PROXY_ERROR]) }),
  ];

  /** Some photos meet a 500 on every try, until they are cured. */
  function doom(call) {
    if (!isPhotoCall(call)) return undefined;
    const [id] = eventIdsOf(call);
    if (!isDoomed.has(id)) isDoomed.set(id, random.chance(doomOdds));
    return isDoomed.get(id) ? { reply: ourError(world, 500) } : undefined;
  }

  network.fateOf = (call) => doom(call) ?? (random.chance(trouble) ? random.pick(fates)() : {});

  function toggleSignal() {
    network.hasSignal = !network.hasSignal || random.chance(0.3);
    network.hangs = random.chance(0.5);
  }

  function killAmidWrites() {
    let left = random.between(1, 12);
    const disk = phone.diskOf(phone.account);
    disk.onStatement = () => void (--left === 0 && phone.kill());
  }

  function changeClock() {
    witness.clockChanged = true;
    phone.skewMs += random.pick([-1, 1]) * random.pick([3 * MINUTE_MS, HOUR_MS, 2 * DAY_MS]);
  }

  function toggleDisk() {
    const disk = phone.diskOf(phone.account);
    disk.isFull = !disk.isFull && random.chance(0.5);
    if (disk.isFull) witness.diskFilled();
  }

  return {
    actions: [
      [sometimes(6), toggleSignal],
      [sometimes(2), restart],
      [sometimes(3), killAmidWrites],
      [sometimes(1), changeClock],
      [sometimes(1), toggleDisk],
    ],
    stop() {
      Object.assign(network, { hasSignal: true, fateOf: doom });
      for (const disk of phone.disks.values()) {
        Object.assign(disk, { isFull: false, onStatement: () => {} });
      }
    },
    cure: () => (network.fateOf = () => undefined),
  };
}
