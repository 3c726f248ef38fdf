import { restoreInputOf } from "core/job/restore";
import { DAY_MS, MINUTE_MS, toInstant } from "core/time";
import { expect, onTestFinished, test } from "vitest";
import { storedIn } from "../storage";
import { backupInMemory } from "../testing/backups";
import { balanceOf, HOME, scratchStorage } from "../testing/fixtures";
import { manualClock, startServer } from "../testing/harness";

/** A job is accepted after a backup, which is then served. `booked` puts its booking in the backup. */
async function restored({ booked = true, finished = false } = {}) {
  const clock = manualClock();
  const { dataDir, databaseUrl } = await scratchStorage();
  const storage = storedIn(dataDir, databaseUrl);
  const old = await startServer({ storage, clock });
  onTestFinished(() => old.close());
  const [first, second] = [await old.partner({ at: HOME }), await old.partner({ at: HOME })];
  const early = booked && (await old.booking());
  const backup = await backupInMemory(storage, clock.now());
  clock.advance(MINUTE_MS);
  const accepted = await first.ok(`POST /bookings/${(early || (await old.booking())).id}/accept`);
  const snapshot = finished ? await old.drive(first, accepted).perform() : accepted;

  const server = await startServer({ storage: backup, clock });
  onTestFinished(() => server.close());
  const [partner, rival] = [first, second].map(({ id, token }) => ({
    id,
    ...server.client(token),
  }));
  const staff = await server.staff();
  const { id, assignmentId } = accepted;
  const line = `POST /jobs/${assignmentId}/restore`;
  return {
    ...{ server, staff, partner, rival, clock, line, snapshot },
    job: server.drive(partner, accepted),
    putBack: () => partner.ok(line, restoreInputOf(snapshot)),
    booking: () => staff.ok(`GET /staff/bookings/${id}`),
    clear: () => staff.ok(`POST /staff/flags/${assignmentId}/clear`),
  };
}

test("a job accepted after the backup comes back, keeps its booking, and is paid and closed by staff", async () => {
  const { staff, partner, rival, snapshot, job, putBack, booking, clear } = await restored();
  expect(await partner.outcome(`GET /jobs/${job.assignmentId}`)).toBe("404 not_found");
  const back = await putBack();
  expect(back).toMatchObject({ id: job.id, status: "accepted", acceptedAt: snapshot.acceptedAt });
  expect(await putBack()).toEqual(back);
  expect(await rival.outcome(`POST /bookings/${job.id}/accept`)).toBe("409 already_taken");

  expect(await job.perform()).toMatchObject({ status: "completed", pay: "under_review" });
  expect((await booking()).status).toBe("in_progress");
  expect(await staff.all("/staff/flags")).toMatchObject([{ restored: true, flags: [] }]);
  await clear();
  expect([(await booking()).status, await balanceOf(partner)]).toEqual(["completed", 500_00]);
});

test("if another partner has taken the booking, the work waits for staff and closes nothing", async () => {
  const { rival, job, putBack, booking, clear } = await restored();
  await rival.ok(`POST /bookings/${job.id}/accept`);
  expect(await putBack()).toMatchObject({ endedReason: "restored" });
  expect((await job.perform()).pay).toBe("under_review");
  expect(await booking()).toMatchObject({ status: "accepted", partnerId: rival.id });
  await clear();
  expect((await booking()).status).toBe("completed");
});

test("finished work that staff cancel before deciding stays on Flags, as late work", async () => {
  const { staff, job, putBack } = await restored();
  await putBack();
  await job.perform();
  await staff.ok(`POST /staff/bookings/${job.id}/cancel`, { reason: "Moved away" });
  expect(await job.read()).toMatchObject({
    pay: "under_review",
    lateCompletedAt: expect.any(String),
  });
});

test.each([true, false])(
  "if the booking is gone too, staff get the plate, date, pay and photos (finished: %s)",
  async (finished) => {
    const { staff, partner, snapshot, job, putBack, clear } = await restored({
      booked: false,
      finished,
    });
    await putBack();
    await job.perform();
    const { plate, date } = snapshot;
    expect(await staff.all("/staff/flags")).toMatchObject([
      { plate, date, payoutAmountPaise: 500_00, photos: [{}, {}, {}, {}], flags: [] },
    ]);
    expect(await staff.all("/staff/bookings?status=open")).toEqual([]);
    await clear();
    expect(await balanceOf(partner)).toBe(500_00);
  },
);

test("the phone's word is not taken for another time, a new booking, another's job, or a booking's pay", async () => {
  const { server, partner, rival, clock, line, snapshot } = await restored();
  const copy = restoreInputOf(snapshot);
  for (const days of [-3, 3]) {
    const acceptedAt = toInstant(clock.now() + days * DAY_MS);
    expect(await partner.outcome(line, { ...copy, acceptedAt })).toBe("404 not_found");
  }
  clock.advance(8 * DAY_MS);
  const bookingId = (await server.booking()).id;
  expect(await partner.outcome(line, { ...copy, bookingId })).toBe("404 not_found");
  const back = await partner.ok(line, { ...copy, payoutAmountPaise: 9000_00 });
  expect(back.payoutAmountPaise).toBe(500_00);
  expect(await rival.outcome(line, copy)).toBe("404 not_found");
});
