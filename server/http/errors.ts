import { randomInt } from "node:crypto";
import type { ErrorBody } from "core/api/common";
import type { Language } from "core/language";
import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";
import { outageOf } from "../db/outage";
import { refusal, Refusal } from "../refusal";
import { languageOf, MEDIA_TYPES } from "./input";
import { sayProblem } from "./text";

const FIELDS_NAMED = 20;
const OUTAGE_RETRY_S = 5;
/** Phones that were turned away together must not come back together. */
const BUSY_SPREAD_S = 30;

/** Any failure as the caller should hear of it. Those that are the server's own are logged. */
export function asRefusal(error: Error & Partial<FastifyError>, request: FastifyRequest): Refusal {
  if (error instanceof Refusal) return error;
  const status = error.statusCode ?? 500;
  if (status === 413) {
    return refusal(413, "too_large", { max: request.routeOptions.bodyLimit / 1024 });
  }
  if (status === 415) return refusal(415, "wrong_content_type", { type: MEDIA_TYPES.json });
  if (status >= 400 && status < 500) return refusal(400, "bad_request");
  const outage = outageOf(error);
  request.log.error({ err: error, route: request.routeOptions.url }, outage ?? "request failed");
  return outage ? refusal(503, outage) : refusal(500, "server_error");
}

export function errorBody({ problem, fields }: Refusal, language: Language): ErrorBody {
  const { code } = problem;
  if (!fields) return { code, message: sayProblem(language, problem) };
  const worded = Object.entries(fields)
    .slice(0, FIELDS_NAMED)
    .map(([field, cause]) => [field, sayProblem(language, cause)] as const);
  const details = worded.map(([field, text]) => (field ? `${field}: ${text}` : text)).join(" ");
  return {
    code,
    message: sayProblem(language, { code, values: { details, ...problem.values } }),
    fields: Object.fromEntries(worded),
  };
}

export function startRefusing(reply: FastifyReply, { status, problem }: Refusal): FastifyReply {
  if (status === 401) reply.header("www-authenticate", "Bearer");
  if (status === 429) reply.header("retry-after", problem.values?.seconds);
  if (status === 503) {
    const spread = problem.code === "server_busy" ? randomInt(BUSY_SPREAD_S) : 0;
    reply.header("retry-after", OUTAGE_RETRY_S + spread);
  }
  return reply.code(status).header("cache-control", "no-store");
}

export function sendError(error: Error, request: FastifyRequest, reply: FastifyReply): void {
  const refused = asRefusal(error, request);
  const body = errorBody(refused, languageOf(request));
  // OAuth clients look for the cause under names of their own.
  const forOAuth = request.routeOptions.url?.startsWith("/auth/") && {
    error: body.code === "bad_grant" ? "invalid_grant" : "invalid_request",
    error_description: body.message,
  };
  startRefusing(reply, refused)
    .type(MEDIA_TYPES.json)
    .send({ ...body, ...forOAuth });
}
