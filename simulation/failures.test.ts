import { HOUR_MS, MINUTE_MS, SECOND_MS } from "core/time";
import { describe, expect, test } from "vitest";
import { InvalidStepError } from "../app/outbox";
import { ourError, ourReply, WIFI_LOGIN_PAGE } from "../app/outbox/testing/network";
import { eventIdsOf, isPhotoCall, isStepsCall } from "./calls";
import { startMorning } from "./morning";
import { NOT_A_PHOTO, SMALL_JPEG } from "./pictures";

const idsOf = ({ photos }) => photos.map(({ id }) => id);

/** Start has been tapped, behind a first photo that the server will never take. */
async function stuckBehindABadPhoto(goodPhotos, jobCount = 1) {
  const m = await startMorning(jobCount);
  await m.arrive(m.job);
  const bad = await m.shoot(m.job, "before", NOT_A_PHOTO);
  for (let count = 0; count < goodPhotos; count++) await m.shoot(m.job, "before");
  await m.take(m.job, { type: "start" });
  await m.untilStuck(m.job);
  return { ...m, bad };
}

describe("a photo that can never upload", () => {
  test("shows its cause after one try, and holds up no other job", async () => {
    const m = await stuckBehindABadPhoto(1, 2);
    await m.doJob(m.jobs[1]);
    await m.timeline.advance(MINUTE_MS);
    const stuck = { eventId: m.bad, permanent: true, error: { code: "photo_format" } };
    expect(m.phone.view(m.job).stuck).toMatchObject(stuck);
    expect(m.network.calls.filter((call) => eventIdsOf(call).includes(m.bad))).toHaveLength(1);
    expect(await m.credits()).toMatchObject([{ bookingId: m.jobs[1].id }]);
  });

  test("can be retaken in its place, even after Complete", async () => {
    const m = await stuckBehindABadPhoto(1);
    await m.wash(m.job);
    await m.complete(m.job);
    const retake = await m.shoot(m.job, "after", SMALL_JPEG, m.bad);
    await m.allSent();
    const job = await m.onServer(m.job);
    expect(job).toMatchObject({ status: "completed", credited: 1 });
    expect(job.photos[0]).toMatchObject({ id: retake, phase: "before" });
    expect(await m.phone.outbox.photoBytes(m.bad)).toBeNull();
  });

  test("can be removed when two others remain, and Start then goes", async () => {
    const m = await stuckBehindABadPhoto(2);
    await m.take(m.job, { type: "remove_photo", photoId: m.bad });
    await m.allSent();
    expect((await m.onServer(m.job)).status).toBe("in_progress");
  });

  test("cannot be removed when Start rests on it", async () => {
    const m = await stuckBehindABadPhoto(1);
    const before = m.phone.view(m.job);
    const removal = { type: "remove_photo", photoId: m.bad };
    expect(await m.record(m.job, removal)).toBe("needs_before_photos");
    expect(m.phone.view(m.job)).toBe(before);
  });

  test("lets a report past, which stops the job's tracking for good", async () => {
    const m = await stuckBehindABadPhoto(1);
    await m.timeline.advance(MINUTE_MS);
    await m.take(m.job, { type: "report", reason: "The camera is broken", cannotDo: true });
    await m.timeline.advance(SECOND_MS);
    expect((await m.onServer(m.job)).reports).toMatchObject([{ reason: "The camera is broken" }]);
    expect(m.phone.view(m.job).stuck.eventId).toBe(m.bad);
    expect(m.phone.state().tracking).toBeNull();
  });
});

describe("removing a photo", () => {
  test("one that was still waiting is never sent", async () => {
    const m = await startMorning();
    await m.loseSignal();
    await m.arrive(m.job);
    await m.take(m.job, { type: "remove_photo", photoId: await m.shoot(m.job, "before") });
    expect(m.phone.diskOf(m.account).photoIds()).toEqual([]);
    m.mendLink();
    await m.allSent();
    expect(m.network.calls.filter(isPhotoCall)).toEqual([]);
  });

  test("one whose upload lands after its removal stays removed", async () => {
    const m = await startMorning();
    await m.arrive(m.job);
    await m.allSent();
    m.onPhotos({ lateMs: MINUTE_MS });
    const photoId = await m.shoot(m.job, "before");
    await m.timeline.advance(SECOND_MS);
    await m.take(m.job, { type: "remove_photo", photoId });
    await m.timeline.advance(3 * MINUTE_MS);
    expect(idsOf(await m.onServer(m.job))).toEqual([]);
    expect(idsOf(m.phone.view(m.job).job)).toEqual([]);
  });

  test("is refused once its phase has ended", async () => {
    const m = await startMorning();
    await m.loseSignal();
    await m.begin(m.job);
    const [photoId] = idsOf(m.phone.view(m.job).job);
    expect(await m.record(m.job, { type: "remove_photo", photoId })).toBe("wrong_status");
  });
});

describe("failures", () => {
  test.each([
    ["429", (timeline) => ourError(timeline, 429)],
    ["503", (timeline) => ourError(timeline, 503)],
    ["a Wi-Fi login page", () => WIFI_LOGIN_PAGE],
  ])("an hour of %s never leads to Retry", async (_name, replyAt) => {
    const m = await startMorning();
    m.network.fateOf = () => ({ reply: replyAt(m.timeline) });
    await m.doJob(m.job, SMALL_JPEG, HOUR_MS);
    m.mendLink();
    await m.allSent();
    expect(await m.credits()).toHaveLength(1);
  });

  test("a success that names no outcome deletes nothing, and ends in Retry", async () => {
    const m = await startMorning();
    const reply = ourReply(m.timeline, 200, {});
    m.network.fateOf = (call) => (isStepsCall(call) ? { reply } : undefined);
    await m.arrive(m.job);
    await m.untilStuck(m.job);
    expect(m.phone.view(m.job).waiting).toMatchObject([{ state: "retry" }]);
  });

  test("a suspended partner's work waits, and goes as late work after reinstatement", async () => {
    const m = await startMorning();
    const setStatus = (body) =>
      m.world.asStaff("POST", `/staff/partners/${m.account.id}/status`, body);
    await m.phone.outbox.setDuty(true);
    await m.loseSignal();
    await m.doJob(m.job);
    await setStatus({ status: "suspended", reason: "A complaint" });
    m.mendLink();
    await m.timeline.advance(10 * MINUTE_MS);
    expect(m.phone.shutOuts[0]).toEqual({ status: 403, code: "account_suspended" });
    expect(m.phone.state()).toMatchObject({ tracking: null, unsent: { photos: 4 } });
    await setStatus({ status: "approved" });
    await m.allSent();
    const { job } = m.phone.view(m.job);
    expect(job).toMatchObject({ endedReason: "suspended", pay: "under_review" });
    expect(job.photos).toHaveLength(4);
  });

  test("a phone that has run out of space still sends the work that it holds", async () => {
    const m = await startMorning();
    await m.loseSignal();
    await m.doJob(m.job);
    m.phone.diskOf(m.account).isFull = true;
    m.mendLink();
    await m.allSent();
    await m.phone.open();
    await m.allSent();
    expect(await m.credits()).toHaveLength(1);
  });

  test("nothing is sent or tracked until the account is allowed", async () => {
    const m = await startMorning();
    await m.phone.open(m.account, { allowed: false });
    m.network.calls.length = 0;
    await m.arrive(m.job);
    await m.standStill(5 * MINUTE_MS);
    expect([m.network.calls, m.phone.state().tracking]).toEqual([[], null]);
    m.phone.outbox.setAllowed(true);
    await m.allSent();
  });
});

describe("what the server could never take is not queued", () => {
  test.each([
    [{ type: "note", text: "x".repeat(301) }, { text: { code: "too_long" } }],
    [{ type: "note", text: `a${"\u0316".repeat(31)}` }, { text: { code: "unprintable" } }],
    [{ type: "cancel", reason: "  " }, { reason: { code: "required" } }],
  ])("%j", async (step, problems) => {
    const m = await startMorning();
    await expect(m.record(m.job, step)).rejects.toMatchObject({ problems });
    expect(m.phone.state().unsent.steps).toBe(0);
  });

  test("an empty photo", async () => {
    const m = await startMorning();
    await m.arrive(m.job);
    await expect(m.shoot(m.job, "before", new Uint8Array())).rejects.toThrow(InvalidStepError);
  });

  test("a malformed fix counts as none, and the arrival still goes", async () => {
    const m = await startMorning();
    await m.take(m.job, { type: "arrive", fix: { ...m.phone.fixAt(m.job), accuracyM: -1 } });
    await m.allSent();
    expect((await m.onServer(m.job)).flagDetails).toMatchObject([{ reason: "no_fix" }]);
  });
});
