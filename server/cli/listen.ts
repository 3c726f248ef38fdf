import { APP_PATH } from "core/api/common";
import { schedulePeriodicWork } from "../periodic";
import type { Server } from "../server";
import type { Settings } from "./settings";

/** How long requests in hand get to finish at a stop. A phone sends a cut-off one again. */
const GRACE_MS = 10_000;

/** Every phone of a large company may connect in the same second. Beyond this, one waits to try again. */
const WAITING_CONNECTIONS = 4096;

const LISTEN_FAILURES: Record<string, string> = {
  EADDRINUSE: "it is already in use. Set PORT to another",
  EACCES: "this user may not use that port. Set PORT to another",
  EADDRNOTAVAIL: "HOST is not an address of this machine",
  ENOTFOUND: "HOST is not an address of this machine",
};

/** Serves until SIGINT or SIGTERM, and then finishes the requests in hand. */
export async function listen({ app, ctx, origin }: Server, { host, port }: Settings) {
  try {
    // Fastify would log the address too, in the midst of the lines meant for a person.
    const { level } = app.log;
    app.log.level = "warn";
    await app.listen({ host, port, backlog: WAITING_CONNECTIONS });
    app.log.level = level;
  } catch (error) {
    await app.close();
    const { code = "", message } = error as NodeJS.ErrnoException;
    const why = LISTEN_FAILURES[code] ?? message;
    throw new Error(`Cannot listen on ${host}, port ${port}: ${why}.`, { cause: error });
  }
  const stopPeriodicWork = schedulePeriodicWork(ctx, app.log);

  let stopping = false;
  async function stop() {
    // Under npm, Ctrl+C arrives twice.
    if (stopping) return;
    stopping = true;
    setTimeout(() => app.server.closeAllConnections(), GRACE_MS).unref();
    await stopPeriodicWork();
    await app.close();
  }
  for (const signal of ["SIGINT", "SIGTERM"]) process.on(signal, () => void stop());
  console.log(`Open ${origin()}${APP_PATH}`);
}
