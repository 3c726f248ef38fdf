import type { Operator } from "core/api/common";
import { UNNAMED_OPERATOR } from "core/notices/index";
import type { Pace } from "core/route/pace";
import type { FastifyInstance } from "fastify";
import type { OneTapAccount } from "./auth/page";
import { accountOf } from "./auth/tokens";
import type { Context } from "./context";
import { migrate } from "./db/migrate";
import { ONE } from "./db/paging";
import { heardRecorder } from "./duty/heard";
import { recorded } from "./history/record";
import { createHttp, type HttpOptions, originsOf } from "./http/app";
import { mount } from "./http/mount";
import { openApiRoute } from "./http/openapi";
import { servePages } from "./http/page";
import type { Route } from "./http/route";
import { serveWebApp, type WebAppOptions } from "./http/webApp";
import { namedPhotos } from "./photos/upkeep";
import { openInstallation } from "./restore/generations";
import { allRoutes } from "./routes";
import type { Storage } from "./storage";

export interface ServerOptions extends HttpOptions, WebAppOptions {
  now?: () => number;
  operator?: Operator;
  pace?: Pace;
  oneTapAccounts?: OneTapAccount[];
}

export interface Server {
  /** Not yet listening. Closing it closes the database. */
  app: FastifyInstance;
  ctx: Context;
  routes: Route[];
  /** The address to open, once listening. */
  origin(): string;
}

/** Brings the storage to the current format, and gives what actions need. */
export async function openContext(storage: Storage, options: ServerOptions = {}): Promise<Context> {
  const { database, photos } = storage;
  const { db, wipeRemnants, vacuumIfOwed } = database;
  const { now = () => Date.now(), operator = UNNAMED_OPERATOR, pace } = options;
  try {
    await migrate(database, now());
    const { secret, ...installation } = await openInstallation(db, now());
    await photos.prepare(!!(await namedPhotos(db).limit(ONE).executeTakeFirst()));
    return {
      ...{ db, wipeRemnants, vacuumIfOwed, photos, now, operator, pace, installation, secret },
      transaction: (work) => db.transaction().execute(work),
    };
  } catch (error) {
    await db.destroy();
    throw error;
  }
}

export async function buildServer(storage: Storage, options: ServerOptions = {}): Promise<Server> {
  const ctx = await openContext(storage, options);
  const app = await createHttp(options, {
    now: ctx.now,
    installation: ctx.installation,
    accountOf: (token) => accountOf(ctx, token),
    hasAccounts: async () =>
      !!(await ctx.db
        .selectFrom("partners")
        .select("id")
        .orderBy("id")
        .limit(ONE)
        .executeTakeFirst()),
    noteHeard: heardRecorder(ctx),
  });
  app.addHook("onClose", async () => {
    await ctx.vacuumIfOwed().catch((err: unknown) => app.log.error({ err }, "vacuum failed"));
    await ctx.db.destroy();
  });
  const origins = () => originsOf(app, options.publicUrl);

  const routes = allRoutes(ctx, origins, options.oneTapAccounts);
  routes.push(openApiRoute(routes));
  for (const route of routes) if (route.gives !== "page") mount(app, ctx, recorded(route));
  await app.register(async (pages) => {
    await servePages(pages, origins);
    for (const route of routes) if (route.gives === "page") mount(pages, ctx, route);
  });
  await app.register((scope) => serveWebApp(scope, options));
  return { app, ctx, routes, origin: () => origins()[0] };
}
