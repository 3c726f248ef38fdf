import type { CallName, Method, ParamOf, PartOf, ReplyOf } from "core/api/calls";
import type { FastifyReply, FastifyRequest } from "fastify";
import type { Context } from "../context";
import type { PartnerRow } from "../db/tables";
import type { Checker } from "../refusal";
import type { Access } from "./access";

interface Handled<Me, Params, Query, Header, Body> {
  me: Me;
  params: Params;
  query: Query;
  header: Header;
  body: Body;
  bytes: Buffer;
  request: FastifyRequest;
  reply: FastifyReply;
}

/** One route, as data: the server, the OpenAPI description and the access test all read it. */
export interface Route {
  /** Such as "POST /bookings/{id}/accept". Every path parameter is an id. */
  call: CallName;
  operationId: string;
  summary: string;
  access: Access;
  query?: Checker<unknown>;
  /** A header that holds JSON. */
  header?: Checker<unknown>;
  /** What the request's body is, if not JSON. */
  takes?: "image" | "sheet" | "form";
  body?: Checker<unknown>;
  /** What the reply is, if not JSON. */
  gives?: "image" | "sheet" | "page";
  handle(ctx: Context, call: Handled<unknown, unknown, unknown, unknown, unknown>): unknown;
}

type Input = "query" | "header" | "body";

/** A schema for each input that the call has, and for no other. */
type Schema<Name extends CallName, Part extends Input> =
  PartOf<Name, Part> extends undefined
    ? { [Key in Part]?: never }
    : Record<Part, Checker<PartOf<Name, Part>>>;

/** A file may be streamed. */
type Answer<Body> = Body extends Uint8Array ? Body | NodeJS.ReadableStream : Body;

export const route = <Name extends CallName, Who extends Access>(
  definition: Omit<Route, Input | "handle"> &
    Schema<Name, "query"> &
    Schema<Name, "header"> &
    Schema<Name, "body"> & {
      call: Name;
      access: Who;
      handle(
        ctx: Context,
        call: Handled<
          Who extends "public" ? undefined : PartnerRow,
          Record<ParamOf<Name>, string>,
          PartOf<Name, "query">,
          PartOf<Name, "header">,
          PartOf<Name, "body">
        >,
      ): NoInfer<Answer<ReplyOf<Name>> | Promise<Answer<ReplyOf<Name>>>>;
    },
) => definition as Route;

export function partsOf({ call }: Route) {
  const [method, path] = call.split(" ") as [Method, string];
  return { method, path, params: [...path.matchAll(/\{(\w+)\}/g)].map(([, name]) => name!) };
}
