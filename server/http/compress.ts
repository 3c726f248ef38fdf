import { gzipSync } from "node:zlib";
import type { FastifyReply, FastifyRequest } from "fastify";
import Negotiator from "negotiator";

const COMPRESS_FROM_CHARS = 1400;
const LEVEL = 2;

/**
 * Compresses JSON and pages in place. A stream would cost several times as much, and would wait its
 * turn on the thread pool behind photos. The web app's files are compressed when they are built.
 */
export function compressed(request: FastifyRequest, reply: FastifyReply, payload: unknown) {
  if (typeof payload !== "string" || payload.length < COMPRESS_FROM_CHARS) return payload;
  reply.header("vary", "accept-encoding");
  if (!new Negotiator(request).encoding(["gzip"])) return payload;
  reply.header("content-encoding", "gzip");
  return gzipSync(payload, { level: LEVEL });
}
