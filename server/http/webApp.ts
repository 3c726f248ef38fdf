import { existsSync } from "node:fs";
import { join, resolve } from "node:path";
import helmet from "@fastify/helmet";
import staticFiles from "@fastify/static";
import { APP_PATH } from "core/api/common";
import type { FastifyInstance } from "fastify";
import { refusal } from "../refusal";

export interface WebAppOptions {
  /** The folder of the built web app. */
  webDir?: string;
  sentryDsn?: string;
}

const HASHED_NAME = /[.-][0-9a-f]{8,}(@\dx)?\.\w+$/;
const PUBLIC = { config: { access: "public" } } as const;

/** For every HTML reply. A same-origin opener policy would cut the sign-in popup off from the app. */
export const HTML_HEADERS = { crossOriginOpenerPolicy: false, strictTransportSecurity: false };

export async function serveWebApp(app: FastifyInstance, { webDir, sentryDsn }: WebAppOptions) {
  const local = ["'self'", "data:", "blob:"];
  await app.register(helmet, {
    ...HTML_HEADERS,
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        workerSrc: ["'self'", "blob:"],
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: local,
        fontSrc: local,
        mediaSrc: local,
        connectSrc: sentryDsn ? [...local, new URL(sentryDsn).origin] : local,
        objectSrc: ["'none'"],
        baseUri: ["'self'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
      },
    },
  });
  const root = webDir && existsSync(webDir) ? resolve(webDir) : undefined;
  await app.register(staticFiles, {
    root,
    serve: false,
    preCompressed: true,
    cacheControl: false,
  });

  for (const url of ["/", "/app"]) app.get(url, PUBLIC, (_, reply) => reply.redirect(APP_PATH));
  app.get<{ Params: { "*": string } }>(`${APP_PATH}*`, PUBLIC, (request, reply) => {
    if (!root || !existsSync(join(root, "index.html"))) throw refusal(404, "app_not_built");
    // A name with no extension is one of the app's own pages.
    const file = /\.\w+$/.test(request.params["*"]) ? request.params["*"] : "index.html";
    const forGood = HASHED_NAME.test(file);
    reply.header("cache-control", forGood ? "public, max-age=31536000, immutable" : "no-cache");
    return reply.header("vary", "accept-encoding").sendFile(file);
  });
}
