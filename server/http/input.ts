import { parse as parseForm } from "node:querystring";
import { type Language, pickLanguage } from "core/language";
import { LIMITS } from "core/limits";
import { problem } from "core/problem";
import type { FastifyRequest } from "fastify";
import Negotiator from "negotiator";
import { badInput, refusal } from "../refusal";

export const MEDIA_TYPES = {
  json: "application/json",
  form: "application/x-www-form-urlencoded",
};

const isTooDeep = (value: unknown, levelsLeft: number): boolean =>
  typeof value === "object" &&
  value !== null &&
  (levelsLeft === 0 || Object.values(value).some((inner) => isTooDeep(inner, levelsLeft - 1)));

/** `source` names the body or the header in a refusal. */
export function readJson(text: string, source: string): unknown {
  let value: unknown;
  try {
    value = JSON.parse(text);
  } catch {
    throw badInput({ [source]: problem(text ? "bad_json" : "required") });
  }
  if (isTooDeep(value, LIMITS.jsonDepth)) {
    throw badInput({ [source]: problem("too_deep", { max: LIMITS.jsonDepth }) });
  }
  return value;
}

/** A route that takes a form takes the same fields as JSON too. */
export function readBody(request: FastifyRequest, bytes: Buffer, kind: "json" | "form"): unknown {
  const is = (type: string) => request.headers["content-type"]?.toLowerCase().startsWith(type);
  if (kind === "form" && is(MEDIA_TYPES.form)) return { ...parseForm(bytes.toString()) };
  if (bytes.length === 0 || is(MEDIA_TYPES.json)) return readJson(bytes.toString(), "body");
  throw refusal(415, "wrong_content_type", { type: MEDIA_TYPES[kind] });
}

/** `asked` is a page's own choice of language, which comes before the browser's. */
export const languageOf = (request: FastifyRequest, asked?: unknown): Language =>
  pickLanguage([
    ...(typeof asked === "string" ? asked.split(" ") : []),
    ...new Negotiator(request).languages(),
  ]);
