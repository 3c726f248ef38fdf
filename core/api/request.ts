import type { Api, CallName, Method, ParamOf, ReplyOf } from "./calls";
import { PHOTO_HEADER } from "./common";

type Params<Name> = [ParamOf<Name>] extends [never]
  ? unknown
  : { params: Record<ParamOf<Name>, string> };

type Query<Call> = Call extends { query: infer Fields }
  ? { query?: { [Field in keyof Fields]: Fields[Field] | null } }
  : unknown;

/** What a caller gives. A query's blank values are left out. */
export type InputOf<Name extends CallName> = Params<Name> &
  Query<Api[Name]> &
  Omit<Api[Name], "query" | "reply">;

/** The input as the last argument, which may be left out where the call needs none. */
export type InputArgument<Name extends CallName, Options = unknown> =
  object extends InputOf<Name>
    ? [input?: InputOf<Name> & Options]
    : [input: InputOf<Name> & Options];

export interface Request<Body = unknown> {
  method: Method;
  /** With its query string. */
  path: string;
  /** A `Uint8Array` goes as it is, and anything else as JSON. */
  body?: unknown;
  headers?: Record<string, string>;
  /** Whether the reply is a file and not JSON. */
  wantsBytes?: boolean;
  timeoutMs?: number;
  /** Never set. It carries the reply's type to whoever sends the request. */
  reply?: Body;
}

export type Delivery = Pick<Request, "headers" | "wantsBytes" | "timeoutMs">;

/** The input of any call. */
export interface AnyInput extends Delivery {
  params?: Record<string, string>;
  query?: Record<string, unknown>;
  header?: unknown;
  body?: unknown;
  bytes?: Uint8Array;
}

/** For code that passes on a call whose input has been checked already. */
export function toRequest<Name extends CallName>(
  name: Name,
  input: AnyInput = {},
): Request<ReplyOf<Name>> {
  const {
    params = {},
    query = {},
    header,
    bytes,
    body = bytes,
    headers,
    wantsBytes,
    timeoutMs,
  } = input;
  const [method, pattern] = name.split(" ") as [Method, string];
  const path = pattern.replace(/\{(\w+)\}/g, (_, param: string) =>
    encodeURIComponent(params[param] ?? ""),
  );
  const pairs = Object.entries(query).flatMap(([field, value]): [string, string][] =>
    value === null || value === undefined || value === "" ? [] : [[field, String(value)]],
  );
  return {
    method,
    path: pairs.length ? `${path}?${new URLSearchParams(pairs).toString()}` : path,
    body,
    headers: header ? { ...headers, [PHOTO_HEADER]: JSON.stringify(header) } : headers,
    wantsBytes,
    timeoutMs,
  };
}

export const api = <Name extends CallName>(name: Name, ...[input]: InputArgument<Name, Delivery>) =>
  toRequest(name, input as AnyInput);
