import { setImmediate } from "node:timers/promises";
import { expect, test } from "vitest";
import { inTurn } from "./queue";

const LARGE = { pixels: 50_000_000, isLarge: true };
const callerOf = (id, hangUp = new AbortController()) => ({ id, signal: hangUp.signal });

/** Keeps the lane of large images busy until the returned function is called. */
function occupied() {
  let finish;
  const done = new Promise((resolve) => (finish = resolve));
  void inTurn({ ...LARGE, isUrgent: false }, () => done);
  return finish;
}

test("job photos go before ID photos, small ones wait for no large one, and abandoned ones are dropped", async () => {
  const finish = occupied();
  const [order, hangUp] = [[], new AbortController()];
  const add = (name, turn) =>
    inTurn({ ...LARGE, caller: callerOf(name), ...turn }, async () => order.push(name));
  const all = Promise.allSettled([
    add("id", { isUrgent: false }),
    add("abandoned", { isUrgent: true, caller: callerOf("gone", hangUp) }),
    add("job", { isUrgent: true }),
    add("small", { isUrgent: false, isLarge: false }),
  ]);
  await setImmediate();
  expect(order).toEqual(["small"]);
  hangUp.abort();
  finish();
  await all;
  expect(order).toEqual(["small", "job", "id"]);
});

test("an account with too many pixels in line is told to wait, and others are not", async () => {
  const finish = occupied();
  const add = (id) =>
    inTurn({ ...LARGE, isUrgent: true, caller: callerOf(id) }, async () => "done").catch(
      ({ problem }) => problem.code,
    );
  const outcomes = Promise.all([..."aaaaab"].map(add));
  finish();
  expect(await outcomes).toEqual(["done", "done", "done", "done", "server_busy", "done"]);
  expect(await add("a")).toBe("done");
});
