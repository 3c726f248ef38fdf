import { MINUTE_MS, SECOND_MS, timeOf } from "core/time";
import { expect, onTestFinished } from "vitest";
import { readServer } from "./audit";
import { isPhotoCall } from "./calls";
import { SMALL_JPEG } from "./pictures";
import { createWorld, PIN } from "./world";

/** One approved partner with the app open and so many jobs, and the steps of their work. */
export async function startMorning(jobCount = 1, { disk } = {}) {
  const world = await createWorld();
  onTestFinished(world.close);
  const { timeline } = world;
  const account = await world.addPartner();
  for (let index = 1; index <= jobCount; index++) {
    const [slotStart, slotEnd] = [index, index + 1].map((n) =>
      timeOf(timeline.now() + n * 15 * MINUTE_MS),
    );
    const { id } = await world.book({ slotStart, slotEnd });
    await world.asStaff("POST", `/staff/bookings/${id}/reassign`, { partnerId: account.id });
  }
  const phone = world.addPhone();
  if (disk) phone.disks.set(account.id, disk);
  await phone.open(account);
  await timeline.until(() => phone.state().loaded);

  const record = (job, step) => phone.outbox.record(job.assignmentId, step);
  const take = async (job, step) => expect(await record(job, step)).toBeNull();
  const arrive = (job) => take(job, { type: "arrive", fix: phone.fixAt(PIN) });
  const complete = (job) => take(job, { type: "complete", fix: phone.fixAt(PIN) });

  /** Resolves to the photo's id. */
  async function shoot(job, phase, bytes = SMALL_JPEG, replaces = undefined) {
    const known = phone.view(job).job.photos.map(({ id }) => id);
    const step = { type: "photo", phase, fix: phone.fixAt(PIN) };
    expect(await phone.outbox.recordPhoto(job.assignmentId, step, bytes, replaces)).toBeNull();
    return phone.view(job).job.photos.find(({ id }) => !known.includes(id)).id;
  }

  async function begin(job, bytes) {
    await arrive(job);
    await shoot(job, "before", bytes);
    await shoot(job, "before", bytes);
    await take(job, { type: "start" });
  }

  /** From Start up to, but not including, Complete. */
  async function wash(job, bytes, takesMs = 11 * MINUTE_MS) {
    await timeline.advance(takesMs);
    for (const item of job.checklist) await take(job, { type: "tick", item, done: true });
    await shoot(job, "after", bytes);
    await shoot(job, "after", bytes);
  }

  async function doJob(job, bytes, takesMs) {
    await begin(job, bytes);
    await wash(job, bytes, takesMs);
    await complete(job);
  }

  /** A fix every so often, as the location task delivers them. */
  async function standStill(forMs, everyMs = MINUTE_MS) {
    for (let ms = 0; ms < forMs; ms += everyMs) {
      await phone.outbox.offerFix(phone.fixAt(PIN));
      await timeline.advance(everyMs);
    }
  }

  const jobs = phone.state().jobs.map(({ job }) => job);
  const server = () => readServer(world.db);
  return {
    ...{ world, timeline, account, phone, network: phone.network, jobs, job: jobs[0], server },
    ...{ record, take, arrive, shoot, begin, wash, complete, doJob, standStill },
    onServer: async (job) => (await server()).assignments.find(({ id }) => id === job.assignmentId),
    credits: async () => (await server()).entries.filter(({ type }) => type === "job_credit"),
    allSent: () => timeline.until(() => phone.state().unsent.jobs === 0),
    untilStuck: (job) => timeline.until(() => phone.view(job).stuck),
    onPhotos: (fate) => (phone.network.fateOf = (call) => (isPhotoCall(call) ? fate : undefined)),
    mendLink: () => Object.assign(phone.network, { hasSignal: true, fateOf: () => undefined }),
    async loseSignal() {
      await timeline.advance(SECOND_MS);
      phone.network.hasSignal = false;
    },
  };
}
