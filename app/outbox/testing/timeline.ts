import { setImmediate } from "node:timers/promises";

/**
 * Time that moves only when told to. One thing happens at a time, and all that it sets off runs to
 * its end before the next, so a run repeats exactly.
 */
export function createTimeline(startMs) {
  let nowMs = startMs;
  /** Soonest last. */
  const due = [];

  function after(ms, run) {
    const entry = { atMs: nowMs + Math.max(0, Math.ceil(ms)), run };
    due.splice(due.findLastIndex(({ atMs }) => atMs > entry.atMs) + 1, 0, entry);
    return () => {
      if (due.includes(entry)) due.splice(due.indexOf(entry), 1);
    };
  }

  async function advance(ms, isDone = () => false) {
    const endMs = nowMs + ms;
    await setImmediate();
    while (!isDone() && due.at(-1)?.atMs <= endMs) {
      const { atMs, run } = due.pop();
      nowMs = atMs;
      await run();
      await setImmediate();
    }
    if (!isDone()) nowMs = endMs;
    return isDone();
  }

  /** Runs until `isDone`, and resolves to the time that took. */
  async function until(isDone, limitMs = 3_600_000) {
    const fromMs = nowMs;
    if (!(await advance(limitMs, isDone))) throw new Error(`Not so after ${limitMs} ms: ${isDone}`);
    return nowMs - fromMs;
  }

  /** Runs until the promise settles, and resolves as it does. */
  async function finish(promise) {
    let isSettled = false;
    promise.finally(() => (isSettled = true)).catch(() => {});
    await until(() => isSettled);
    return promise;
  }

  return { now: () => nowMs, after, advance, until, finish };
}
