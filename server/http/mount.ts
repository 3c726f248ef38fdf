import { PHOTO_HEADER } from "core/api/common";
import { LIMITS } from "core/limits";
import * as field from "core/schemas/fields";
import type { FastifyInstance } from "fastify";
import type { Context } from "../context";
import { checked } from "../refusal";
import { hangUpSignal } from "./bodies";
import { readBody, readJson } from "./input";
import { partsOf, type Route } from "./route";

const NO_BYTES = Buffer.alloc(0);

/** Serves a route, checking each of its inputs before its handler runs. */
export function mount(app: FastifyInstance, ctx: Context, route: Route): void {
  const { method, path, params } = partsOf(route);
  const { access, takes = "json", query, header, body } = route;
  const ids = field.record(Object.fromEntries(params.map((name) => [name, field.id()])));
  const isFile = takes === "image" || takes === "sheet";
  app.route({
    method,
    url: path.replace(/\{(\w+)\}/g, ":$1"),
    config: { access },
    bodyLimit: isFile ? LIMITS.photoBytes : LIMITS.jsonBytes,
    async handler(request, reply) {
      const bytes = (request.body as Buffer | undefined) ?? NO_BYTES;
      const headerText = header && String(request.headers[PHOTO_HEADER.toLowerCase()] ?? "");
      const caller = isFile ? { id: request.account!.id, signal: hangUpSignal(reply) } : undefined;
      return route.handle(caller ? { ...ctx, caller } : ctx, {
        me: request.account ?? undefined,
        params: params.length > 0 ? checked(ids, { ...(request.params as object) }) : {},
        query: query && checked(query, { ...(request.query as object) }),
        header: header && checked(header, readJson(headerText ?? "", PHOTO_HEADER)),
        body: body && !isFile && checked(body, readBody(request, bytes, takes)),
        bytes,
        request,
        reply,
      });
    },
  });
}
