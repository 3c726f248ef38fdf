import { MINUTE_MS, timeOf } from "core/time";
import type { FastifyBaseLogger } from "fastify";
import { deleteExpiredSignIns } from "./auth/tokens";
import type { Context } from "./context";
import { deleteOldPings } from "./duty/pings";
import { endOverdueDuties } from "./duty/sessions";

const INTERVAL_MS = 15 * MINUTE_MS;

/** After the evening's work, and well before the first rounds. */
const isInSmallHours = (nowMs: number) => timeOf(nowMs) >= "01:00" && timeOf(nowMs) < "03:00";

/** Safe to repeat, and to run in several processes at once. */
export async function runPeriodicWork(ctx: Context): Promise<void> {
  await endOverdueDuties(ctx);
  await deleteOldPings(ctx);
  await deleteExpiredSignIns(ctx);
  if (isInSmallHours(ctx.now())) await ctx.vacuumIfOwed();
}

/** Runs it now and then at intervals. The returned function stops it, and waits for a run in hand. */
export function schedulePeriodicWork(ctx: Context, log: FastifyBaseLogger): () => Promise<void> {
  let running = Promise.resolve();
  const run = () => {
    running = running
      .then(() => runPeriodicWork(ctx))
      .catch((err: unknown) => log.error({ err }, "periodic work failed"));
  };
  const timer = setInterval(run, INTERVAL_MS);
  run();
  return () => {
    clearInterval(timer);
    return running;
  };
}
