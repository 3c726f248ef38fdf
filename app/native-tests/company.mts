// The real server, in a process of its own. Each request sets its clock, and its parent makes records.
import { manualClock, startServer } from "../../server/testing/harness";

const clock = manualClock();
let server;

async function start(port) {
  server = await startServer({ clock, listen: port });
  server.app.server.prependListener("request", ({ headers: { now } }) => {
    if (now) clock.set(Number(now));
  });
  return server.url;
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
  async replace() {
    const { port } = new URL(server.url);
    server.app.server.closeAllConnections();
    await server.close();
    return start(Number(port));
  },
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
