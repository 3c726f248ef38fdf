import { createPhone } from "../app/outbox/testing/phone";
import { createTimeline } from "../app/outbox/testing/timeline";
import { runPeriodicWork } from "../server/periodic";
import { inMemory } from "../server/storage";
import { backupInMemory } from "../server/testing/backups";
import { HOME, NO_RATE_LIMITS, START_MS, startServer } from "../server/testing/harness";

export const PIN = HOME;

/** The real server, in memory and on simulated time, with phones that reach it. */
export async function createWorld() {
  const timeline = createTimeline(START_MS);
  let storage, server, staff;

  async function start(stored) {
    storage = stored;
    // The limits count on the real clock.
    server = await startServer({ storage, clock: world, rateLimits: NO_RATE_LIMITS });
    staff = await server.staff();
    Object.assign(world, { db: server.ctx.db, photos: server.ctx.photos });
  }

  const world = {
    timeline,
    /** How far the server's clock is ahead. */
    skewMs: 0,
    now: () => timeline.now() + world.skewMs,
    /** Runs after each call, before anything else can happen. */
    onReply: () => {},

    async serve(call, token) {
      const { method, path, body, headers } = call;
      const reply = await server.client(token).call(`${method} ${path}`, body, headers);
      await world.onReply(call, reply);
      return reply;
    },

    asStaff: (method, path, body) => world.serve({ method, path, body }, staff.token),
    book: (details) => server.booking(details),
    addPartner: (details) => server.partner(details),
    addPhone: (newId) => createPhone(timeline, world.serve, newId),
    signInAgain: async (account) => ({ ...account, ...(await server.signIn(account)) }),
    runPeriodicWork: () => runPeriodicWork(server.ctx),
    backUp: () => backupInMemory(storage, world.now()),

    async restore(backup) {
      await server.close();
      await start(backup);
      await world.asStaff("POST", "/staff/restore/checked", {});
    },

    close: () => server.close(),
  };
  await start(inMemory());
  return world;
}
