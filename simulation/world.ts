import { createPhone } from "../app/outbox/testing/phone";
import { createTimeline } from "../app/outbox/testing/timeline";
import { HOME, NO_RATE_LIMITS, START_MS, startServer } from "../server/testing/harness";

export const PIN = HOME;

/** The real server, in memory and on simulated time, with phones that reach it. */
export async function createWorld() {
  const timeline = createTimeline(START_MS);
  // The limits count on the real clock.
  const server = await startServer({ clock: timeline, rateLimits: NO_RATE_LIMITS });
  const staff = await server.staff();

  const serve = ({ method, path, body, headers }, token) =>
    server.client(token).call(`${method} ${path}`, body, headers);

  return {
    timeline,
    serve,
    db: server.ctx.db,
    photos: server.ctx.photos,
    asStaff: (method, path, body) => serve({ method, path, body }, staff.token),
    book: server.booking,
    addPartner: server.partner,
    addPhone: (newId) => createPhone(timeline, serve, newId),
    signInAgain: async (account) => ({ ...account, ...(await server.signIn(account)) }),
    close: () => server.close(),
  };
}
