import type { FastifyReply } from "fastify";
import { MEDIA_TYPES } from "./input";

/** A reply that has been written as JSON already. */
export type Written<Body> = string & { body?: Body };

/** Typed as the body that it holds, since the API's description is read from the handlers' types. */
export function sendWritten<Body>(reply: FastifyReply, json: Written<Body>): Body {
  reply.type(MEDIA_TYPES.json);
  return json as Body;
}
