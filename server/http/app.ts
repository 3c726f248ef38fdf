import { GENERATION_HEADER, SERVER_ID_HEADER, SERVER_TIME_HEADER } from "core/api/common";
import { LIMITS } from "core/limits";
import { MINUTE_MS } from "core/time";
import Fastify, {
  type FastifyInstance,
  type FastifyReply,
  type FastifyRequest,
  LogController,
} from "fastify";
import type { Context } from "../context";
import type { PartnerRow } from "../db/tables";
import { refusal } from "../refusal";
import { type Access, requireAccess } from "./access";
import { admissionLine } from "./admission";
import { boundBodies } from "./bodies";
import { compressed } from "./compress";
import { sendError } from "./errors";
import { loggerOptions, type LogOptions, logReplies } from "./logging";
import { addRateLimits, type RateLimits } from "./rateLimits";

declare module "fastify" {
  interface FastifyContextConfig {
    access?: Access;
  }
  interface FastifyRequest {
    account: PartnerRow | null;
  }
}

export interface HttpOptions {
  /** The origin that people reach the server at. Left out, it is the address listened on. */
  publicUrl?: string;
  /** The addresses of proxies whose X-Forwarded-For is believed. */
  trustProxy?: string;
  /** Silent if left out. */
  log?: LogOptions;
  rateLimits?: Partial<RateLimits>;
}

interface HttpPorts extends Pick<Context, "now" | "installation"> {
  accountOf(token: string): Promise<PartnerRow | undefined>;
  hasAccounts(): Promise<boolean>;
  noteHeard(account: PartnerRow): Promise<unknown>;
}

// Long enough for the largest photo that the app takes, on the slowest link.
const REQUEST_TIMEOUT_MS = 10 * MINUTE_MS;

/** A Fastify instance with no routes yet, on which every route must say who may call it. */
export async function createHttp(options: HttpOptions, ports: HttpPorts): Promise<FastifyInstance> {
  const overTls = options.publicUrl?.startsWith("https:");
  // Polls are most of a partner's data use, so JSON carries only the headers that matter for it.
  function stamp(reply: FastifyReply) {
    reply.header(SERVER_TIME_HEADER, ports.now()).header("x-content-type-options", "nosniff");
    const { id, generation } = ports.installation;
    reply.header(SERVER_ID_HEADER, id).header(GENERATION_HEADER, generation);
    if (!reply.hasHeader("cache-control")) reply.header("cache-control", "no-store");
    if (overTls) reply.header("strict-transport-security", "max-age=31536000");
    return reply;
  }

  const app = Fastify({
    logger: options.log ? loggerOptions(options.log) : false,
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: options.trustProxy ?? "loopback",
    bodyLimit: LIMITS.jsonBytes,
    requestTimeout: REQUEST_TIMEOUT_MS,
    // Fastify's own 503 would lack our headers, and the database stays open until the last reply.
    return503OnClosing: false,
    frameworkErrors: (error, request, reply) => sendError(error, request, stamp(reply)),
  });
  app.decorateRequest("account", null);
  app.setErrorHandler(sendError);
  app.setNotFoundHandler((request, reply) => sendError(refusal(404, "not_found"), request, reply));
  // Each route reads its own body. A call that takes none then works with any Content-Type.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser("*", { parseAs: "buffer" }, (_request, body, done) => done(null, body));
  await addRateLimits(app, options.rateLimits);
  if (options.log) logReplies(app);

  async function admit(request: FastifyRequest, access?: Exclude<Access, "public">) {
    const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? "")?.[1];
    const account = token && (await ports.accountOf(token));
    if (!account || !access) {
      await app.limit.publicCallsPerAddress(request);
      // A 401 would sign the phone out, when it is the server's data that is missing.
      if (token && !(await ports.hasAccounts())) throw refusal(503, "not_set_up");
      throw refusal(401, "unauthorized");
    }
    request.account = account;
    await app.limit.callsPerAccount(request);
    requireAccess(account, access);
    // A step that follows work lost in a restore would be refused for good.
    const knownGeneration = request.headers[GENERATION_HEADER] ?? ports.installation.generation;
    if (knownGeneration !== ports.installation.generation) throw refusal(409, "restored");
    await ports.noteHeard(account);
  }

  const inLine = admissionLine();
  app.addHook("onRoute", ({ url, config }) => {
    if (!config?.access) throw new Error(`${url} does not say who may call it.`);
  });
  app.addHook("onRequest", async (request) => {
    const { access } = request.routeOptions.config;
    if (request.is404 || access === "public") return app.limit.publicCallsPerAddress(request);
    await inLine(() => admit(request, access));
  });
  boundBodies(app);
  app.addHook("onSend", (request, reply, payload, done) => {
    done(null, compressed(request, stamp(reply), payload));
  });
  return app;
}

/** The server's own origins. The first is the one to print and publish. */
export function originsOf(app: FastifyInstance, publicUrl?: string): [string, ...string[]] {
  if (publicUrl) return [publicUrl];
  const [listening] = app.addresses();
  if (typeof listening !== "object") return ["http://127.0.0.1", "http://localhost"];
  const { address, family, port } = listening;
  const origin = (host: string) => new URL(`http://${host}:${port}`).origin;
  const isEveryAddress = address === "0.0.0.0" || address === "::";
  const host = isEveryAddress ? "127.0.0.1" : family === "IPv6" ? `[${address}]` : address;
  return [origin(host), origin("localhost")];
}
