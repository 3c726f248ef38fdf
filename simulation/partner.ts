import { setImmediate } from "node:timers/promises";
import { isUnfinished, unticked } from "core/job/progress";
import { MIN_JOB_MS } from "core/job/thresholds";
import { currentPhase, photosMissing } from "core/job/transitions";
import { NOT_A_PHOTO, SMALL_JPEG } from "./pictures";
import { createWhereabouts } from "./whereabouts";

/** Whoever holds the phone. They mostly do the next right thing, and sometimes anything at all. */
export function createPartner(run) {
  const { random, world, phone, witness, bookings } = run;
  const damageOdds = random.pick([0, 0, 0.1]);
  const jobs = () => phone.state().jobs;
  let notes = 0;

  /** A kill leaves the write unanswered, and a full disk refuses it. */
  const attempt = (write) =>
    Promise.race([write, setImmediate("killed")]).catch((error) => {
      if (!error.message.includes("disk is full")) throw error;
      return "full";
    });

  const whereabouts = createWhereabouts(run, attempt);
  const { fix, offerFix, passGate } = whereabouts;

  async function record({ assignmentId }, step) {
    const taps = random.chance(0.15) ? [step, step, step] : [step];
    await Promise.all(taps.map((tap) => attempt(phone.outbox.record(assignmentId, tap))));
  }

  async function shoot(job, phase, replaces, odds = damageOdds) {
    const bytes = random.chance(odds) ? NOT_A_PHOTO : SMALL_JPEG;
    const step = { type: "photo", phase, fix: fix() };
    const before = witness.recorded.size;
    const write = phone.outbox.recordPhoto(job.assignmentId, step, bytes, replaces);
    if ((await attempt(write)) === null) witness.expectRecorded(before);
  }

  function nextStep(job) {
    const phase = currentPhase(job);
    if (!phase)
      return record(job, { type: "arrive", fix: random.chance(0.95) ? fix() : undefined });
    if (photosMissing(job, phase) || random.chance(0.15)) return shoot(job, phase);
    if (phase === "before") return record(job, { type: "start" });
    const [item] = unticked(job);
    return item ? record(job, { type: "tick", item, done: true }) : complete(job);
  }

  async function complete(job) {
    if (random.chance(0.7)) await world.timeline.advance(MIN_JOB_MS);
    if (phone.outbox) await record(job, { type: "complete", fix: fix() });
  }

  function remove(job) {
    const photo = random.chance(0.7) ? job.photos.at(-1) : random.pick(job.photos);
    return photo && record(job, { type: "remove_photo", photoId: photo.id });
  }

  /** A blurred shot, removed while its upload is on its way. */
  async function shootAndRemove(job) {
    await shoot(job, currentPhase(job) ?? "before");
    await world.timeline.advance(random.between(0, 100));
    const photo = phone.outbox && phone.view(job).job.photos.at(-1);
    if (photo) await record(job, { type: "remove_photo", photoId: photo.id });
  }

  /** The read races the step's reply. */
  function readAndStep(job) {
    void phone.outbox.refresh();
    return world.timeline.advance(30).then(() => phone.outbox && nextStep(job));
  }

  const anyStep = (job) =>
    record(
      job,
      random.pick([
        { type: "start" },
        { type: "complete" },
        { type: "tick", item: random.pick(job.checklist), done: random.chance(0.5) },
        { type: "note", text: `Note ${++notes}` },
        { type: "cancel", reason: "Car not there" },
        { type: "report", reason: `Report ${++notes}`, cannotDo: random.chance(0.3) },
      ]),
    );

  const onSomeJob = (act) => () => {
    const unfinished = jobs().filter(({ job }) => isUnfinished(job));
    const begun = unfinished.filter(({ job }) => job.arrivedAt);
    const likely = begun.length && random.chance(0.7) ? begun.slice(0, 1) : unfinished;
    const view = random.pick(likely.length && random.chance(0.95) ? likely : jobs());
    return view && act(view.job);
  };

  function retake({ job, stuck, waiting }, odds) {
    const { event } = waiting.find(({ event }) => event.id === stuck.eventId);
    return event.type === "photo" && shoot(job, event.phase, event.id, odds);
  }

  function unstick() {
    const view = random.pick(jobs().filter(({ stuck }) => stuck));
    if (!view) return undefined;
    return random.pick([
      () => attempt(phone.outbox.retry(view.job.assignmentId)),
      () => retake(view),
      () => record(view.job, { type: "remove_photo", photoId: view.stuck.eventId }),
      () => record(view.job, { type: "report", reason: `Stuck ${++notes}`, cannotDo: true }),
    ])();
  }

  async function setDuty(onDuty) {
    witness.setDuty(onDuty, "asked");
    const outcome = await attempt(phone.outbox.setDuty(onDuty));
    if (outcome === undefined) witness.setDuty(onDuty, "done");
  }

  /** The calls that screens make beside the outbox. Nobody waits for them. */
  function inBackground(call, take) {
    const { link, outbox } = phone;
    void link.call(call).then((result) => result.kind === "ok" && take(outbox, result.body));
  }

  function accept() {
    const path = `/bookings/${random.pick(bookings).id}/accept`;
    inBackground({ method: "POST", path }, (outbox, job) => outbox.absorb(job));
  }

  function readMe() {
    inBackground({ method: "GET", path: "/me" }, (outbox, me) => outbox.absorbPartner(me));
  }

  return {
    actions: [
      [32, onSomeJob(nextStep)],
      [8, onSomeJob(readAndStep)],
      [6, onSomeJob(shootAndRemove)],
      [2, onSomeJob(remove)],
      [7, onSomeJob(anyStep)],
      [3, unstick],
      [7, accept],
      ...whereabouts.actions,
      [3, () => setDuty(random.chance(0.75))],
      [2, readMe],
      [2, () => void phone.outbox.refresh()],
    ],
    setDuty,
    offerFix,
    passGate,
    async freeEveryJob() {
      for (const view of jobs().filter(({ stuck }) => stuck)) {
        await (view.stuck.permanent ? retake(view, 0) : phone.outbox.retry(view.job.assignmentId));
      }
    },
  };
}
