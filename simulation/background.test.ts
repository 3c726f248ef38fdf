import { MINUTE_MS, SECOND_MS } from "core/time";
import { expect, test } from "vitest";
import { ourError } from "../app/outbox/testing/network";
import { isPhotoCall } from "./calls";
import { startMorning } from "./morning";
import { PIN } from "./world";

const drain = (m) => m.timeline.finish(m.phone.outbox.drain());

test("with timers stopped, a drain finds the signal and ends when all is sent", async () => {
  const m = await startMorning(2);
  m.phone.timersStopped = true;
  await m.loseSignal();
  for (const job of m.jobs) await m.doJob(job);
  expect(await drain(m)).toBe(false);
  m.mendLink();
  expect(await drain(m)).toBe(true);
  expect(await m.credits()).toHaveLength(2);
});

test("a process that is started for each fix makes one ping a minute, and no other call", async () => {
  const m = await startMorning();
  await m.phone.outbox.setDuty(true);
  await drain(m);
  m.network.calls.length = 0;
  for (let fixes = 0; fixes < 30; fixes++) {
    const fromMs = m.timeline.now();
    await m.phone.open(m.account, { polls: false });
    await m.phone.outbox.offerFix(m.phone.fixAt(PIN));
    await drain(m);
    m.phone.kill();
    await m.timeline.advance(fromMs + 10 * SECOND_MS - m.timeline.now());
  }
  expect(m.network.calls.map(({ path }) => path)).toEqual(Array(5).fill("/pings"));
});

test("told to wait, the phone holds back every photo for that long and loses no try", async () => {
  const m = await startMorning(3);
  await m.loseSignal();
  for (const job of m.jobs) await m.doJob(job);
  m.mendLink();
  const reply = ourError(m.timeline, 503, "server_busy");
  m.onPhotos({ reply: { ...reply, headers: { ...reply.headers, "retry-after": "60" } } });
  expect(await drain(m)).toBe(false);
  await m.timeline.advance(9.5 * MINUTE_MS);
  expect(m.network.calls.filter(isPhotoCall)).toHaveLength(10);
  m.mendLink();
  await m.allSent();
  expect(await m.credits()).toHaveLength(3);
});

test("a reply that is kept only after a long freeze shows its true age", async () => {
  const m = await startMorning();
  await m.loseSignal();
  const lostMs = m.timeline.now();
  await m.timeline.advance(60 * MINUTE_MS);
  await m.phone.outbox.keep("wallet", { balancePaise: 100 });
  const { readAt } = m.phone.state().kept.wallet;
  expect(Date.parse(readAt)).toBeLessThanOrEqual(lostMs);
  expect(Date.parse(readAt)).toBeGreaterThan(lostMs - 5 * MINUTE_MS);
});

test("a message read offline is marked on the server later, and kept reads outlast a restart", async () => {
  const m = await startMorning();
  const [{ id }] = (await m.account.ok("GET /messages")).items;
  await m.loseSignal();
  await m.phone.outbox.markRead(id);
  await m.phone.outbox.keep("wallet", { balancePaise: 100 });
  await m.phone.outbox.keep("wallet", { balancePaise: 50 }, m.phone.now() - MINUTE_MS);
  await m.phone.open();
  const kept = { wallet: { value: { balancePaise: 100 } } };
  expect(m.phone.state()).toMatchObject({ unsentReads: [id], unsentOther: true, kept });
  expect(await drain(m)).toBe(false);
  m.mendLink();
  await drain(m);
  expect(m.phone.state()).toMatchObject({ unsentReads: [], readMessageIds: [id] });
  expect((await m.account.ok("GET /messages")).unread).toBe(0);
});
