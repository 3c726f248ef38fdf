// The real server, in a process of its own. Each request sets its clock, and its parent makes records.
import { inMemory } from "../../server/storage";
import { backupInMemory } from "../../server/testing/backups";
import { manualClock, startServer } from "../../server/testing/harness";

const clock = manualClock();
let server, storage, backup;

async function start(port, stored = inMemory()) {
  storage = stored;
  server = await startServer({ clock, listen: port, storage });
  server.app.server.prependListener("request", ({ headers: { now } }) => {
    if (now) clock.set(Number(now));
  });
  return server.url;
}

async function restart(stored) {
  const { port } = new URL(server.url);
  server.app.server.closeAllConnections();
  await server.close();
  return start(Number(port), stored);
}

const commands = {
  async partner() {
    const { id, phone, password, token } = await server.partner();
    return { id, phone, password, token };
  },
  booking: (details) => server.booking(details),
  staff: async (...call) => (await server.staff()).ok(...call),
  list: async (path) => (await server.staff()).all(path),
  as: (token, ...call) => server.client(token).ok(...call),
  /** An empty company takes its address. */
  replace: () => restart(inMemory()),
  backUp: async () => void (backup = await backupInMemory(storage, clock.now())),
  restore: () => restart(backup),
};

process.on("message", async ({ nowMs, name, details }) => {
  clock.set(nowMs);
  try {
    process.send({ value: await commands[name](...details) });
  } catch (error) {
    process.send({ error: String(error) });
  }
});
process.on("disconnect", () => process.exit());
process.send({ value: await start(true) });
