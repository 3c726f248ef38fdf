import type { FastifyReply, FastifyRequest } from "fastify";
import type { Context } from "../context";
import type { PartnerRow } from "../db/tables";
import type { Checker } from "../refusal";
import type { Access } from "./access";

type Method = "GET" | "POST" | "PUT" | "PATCH";

type ParamsOf<Path> = Path extends `${string}{${infer Name}}${infer Rest}`
  ? Name | ParamsOf<Rest>
  : never;

/** One route, as data: the server, the OpenAPI description and the access test all read it. */
export interface Route<
  Path extends string = string,
  Who extends Access = Access,
  Body = unknown,
  Query = unknown,
  Header = unknown,
> {
  /** Such as "POST /bookings/{id}/accept". Every path parameter is an id. */
  call: `${Method} ${Path}`;
  summary: string;
  access: Who;
  query?: Checker<Query>;
  /** A header that holds JSON. */
  header?: { name: string; schema: Checker<Header> };
  /** What the request's body is, if not JSON. */
  takes?: "image" | "form";
  body?: Checker<Body>;
  /** What the reply is, if not JSON. */
  gives?: "image" | "page";
  handle(
    ctx: Context,
    call: {
      me: Who extends "public" ? undefined : PartnerRow;
      params: Record<ParamsOf<Path>, string>;
      query: Query;
      header: Header;
      body: Body;
      bytes: Buffer;
      request: FastifyRequest;
      reply: FastifyReply;
    },
  ): unknown;
}

export const route = <Path extends string, Who extends Access, Body, Query, Header>(
  definition: Route<Path, Who, Body, Query, Header>,
) => definition as Route;

export function partsOf({ call }: Route) {
  const [method, path] = call.split(" ") as [Method, string];
  return { method, path, params: [...path.matchAll(/\{(\w+)\}/g)].map(([, name]) => name!) };
}
