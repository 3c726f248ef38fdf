import { shifted } from "core/geo";
import { HOUR_MS } from "core/time";
import { PIN } from "./world";

/** Where the phone is, and what it sees there. Only some seeds have a basement. */
export function createWhereabouts({ random, world, phone, open }, attempt) {
  const basement = random.chance(0.6) ? 1 : 0;
  let isUnderground = false;
  const farAway = (metres = random.between(300, 900)) => phone.fixAt(shifted(PIN, metres, 0));
  const offer = (fix) => fix && phone.outbox && attempt(phone.outbox.offerFix(fix));

  function fix() {
    if (!isUnderground) return random.chance(0.05) ? farAway() : phone.fixAt(PIN);
    return random.weighted([
      [85, undefined],
      [12, { ...farAway(), accuracyM: 1500 }],
      [3, farAway()],
    ]);
  }

  async function passGate(goesDown) {
    await offer(phone.fixAt(PIN));
    isUnderground = goesDown;
  }

  async function surfaceElsewhere() {
    isUnderground = false;
    await offer(farAway(500));
    await offer(farAway(600));
  }

  async function leavePhoneOff() {
    phone.kill();
    await world.timeline.advance(5 * HOUR_MS);
    await open();
  }

  return {
    fix,
    passGate,
    offerFix: () => offer(fix()),
    actions: [
      [6, () => offer(fix())],
      [5 * basement, () => passGate(random.chance(0.75))],
      [0.4 * basement, surfaceElsewhere],
      [0.2 * basement, () => offer({ ...phone.fixAt(PIN), mocked: true })],
      [0.2 * basement, () => attempt(phone.outbox.locationLost())],
      [0.1 * basement, leavePhoneOff],
    ],
  };
}
