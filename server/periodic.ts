import { MINUTE_MS, timeOf } from "core/time";
import type { FastifyBaseLogger } from "fastify";
import { deleteExpiredSignIns } from "./auth/tokens";
import type { Context } from "./context";
import { deleteOldPings } from "./duty/pings";
import { endOverdueDuties } from "./duty/sessions";
import { endOverdueGpsWaits } from "./jobs/periodic";
import { removeExpiredPhotos, removeStrayPhotos } from "./photos/upkeep";
import { makeDueBookings } from "./subscriptions/due";

const INTERVAL_MS = 15 * MINUTE_MS;

/** After the evening's work, and well before the first rounds. */
const isInSmallHours = (nowMs: number) => timeOf(nowMs) >= "01:00" && timeOf(nowMs) < "03:00";

const CHORES: ((ctx: Context) => Promise<unknown>)[] = [
  makeDueBookings,
  endOverdueDuties,
  endOverdueGpsWaits,
  deleteOldPings,
  deleteExpiredSignIns,
  removeExpiredPhotos,
  removeStrayPhotos,
  async (ctx) => isInSmallHours(ctx.now()) && ctx.vacuumIfOwed(),
];

/** Safe to repeat, and to run in several processes at once. A chore that fails stops no other. */
export async function runPeriodicWork(ctx: Context): Promise<void> {
  const failures: unknown[] = [];
  for (const chore of CHORES) await chore(ctx).catch((error: unknown) => failures.push(error));
  if (failures.length > 0) throw failures[0];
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
