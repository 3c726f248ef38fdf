import { randomUUID } from "node:crypto";
import { MINUTE_MS, toInstant } from "core/time";

/** Takes an accepted job through its steps, as its partner. Each step gives the Job that came back. */
export function jobDriver(partner, job, clock, makeJpeg) {
  const { id, assignmentId } = job;
  const pin = { lat: job.lat, lng: job.lng };
  const stamp = () => ({ id: randomUUID(), at: toInstant(clock.now()) });
  const fix = ({ lat, lng }) => ({ lat, lng, accuracyM: 10, at: toInstant(clock.now()) });

  const driver = {
    id,
    assignmentId,
    accepted: job,
    read: () => partner.ok(`GET /jobs/${assignmentId}`),

    /** The arguments of a call that sends these steps, so that it can be repeated or raced. */
    stepsCall: (...steps) => [
      `POST /bookings/${id}/status`,
      { assignmentId, events: steps.map((step) => ({ ...stamp(), ...step })) },
    ],
    photoCall: (phase, bytes, extra = {}) => [
      `POST /bookings/${id}/photos`,
      bytes,
      { "job-photo": JSON.stringify({ ...stamp(), assignmentId, phase, ...extra }) },
    ],

    send: (...steps) => partner.ok(...driver.stepsCall(...steps)),
    photo: async (phase, extra) => partner.ok(...driver.photoCall(phase, await makeJpeg(), extra)),
    arrive: (at = pin) => driver.send({ type: "arrive", fix: fix(at) }),

    /** Arrives, takes the before photos and starts. */
    async start(at) {
      await driver.arrive(at);
      await driver.photo("before");
      await driver.photo("before");
      return driver.send({ type: "start" });
    },

    /** Moves a manual clock on, takes the after photos, ticks everything and completes. */
    async complete({ at = pin, afterMs = 30 * MINUTE_MS } = {}) {
      clock.advance?.(afterMs);
      await driver.photo("after");
      await driver.photo("after");
      const ticks = job.checklist.map((item) => ({ type: "tick", item, done: true }));
      return driver.send(...ticks, { type: "complete", fix: fix(at) });
    },

    /** The whole job, from arrival to completion. */
    async perform(options = {}) {
      await driver.start(options.at);
      return driver.complete(options);
    },
  };
  return driver;
}
