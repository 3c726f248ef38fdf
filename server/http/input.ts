import { parse as parseForm } from "node:querystring";
import { type Language, pickLanguage } from "core/language";
import { LIMITS } from "core/limits";
import { problem } from "core/problem";
import { PILED_MARKS } from "core/schemas/fields";
import type { FastifyRequest } from "fastify";
import Negotiator from "negotiator";
import { badInput, refusal } from "../refusal";

export const MEDIA_TYPES = {
  json: "application/json",
  form: "application/x-www-form-urlencoded",
};

/** Refuses what would be slow even to check against a schema. */
function requireTame(value: unknown, source: string, depth = 0): void {
  if (typeof value === "string" && PILED_MARKS.test(value)) {
    throw badInput({ [source]: problem("unprintable") });
  }
  if (typeof value !== "object" || value === null) return;
  if (depth === LIMITS.jsonDepth) {
    throw badInput({ [source]: problem("too_deep", { max: LIMITS.jsonDepth }) });
  }
  for (const inner of Object.values(value)) requireTame(inner, source, depth + 1);
}

/** `source` names the body or the header in a refusal. */
export function readJson(text: string, source: string): unknown {
  let value: unknown;
  try {
    value = JSON.parse(text);
  } catch {
    throw badInput({ [source]: problem(text ? "bad_json" : "required") });
  }
  requireTame(value, source);
  return value;
}

/** A route that takes a form takes the same fields as JSON too. */
export function readBody(request: FastifyRequest, bytes: Buffer, kind: "json" | "form"): unknown {
  const is = (type: string) => request.headers["content-type"]?.toLowerCase().startsWith(type);
  if (kind === "form" && is(MEDIA_TYPES.form)) {
    const form = { ...parseForm(bytes.toString()) };
    requireTame(form, "body");
    return form;
  }
  if (bytes.length === 0 || is(MEDIA_TYPES.json)) return readJson(bytes.toString(), "body");
  throw refusal(415, "wrong_content_type", { type: MEDIA_TYPES[kind] });
}

/** `asked` is a page's own choice of language, which comes before the browser's. */
export const languageOf = (request: FastifyRequest, asked?: unknown): Language =>
  pickLanguage([
    ...(typeof asked === "string" ? asked.split(" ") : []),
    ...new Negotiator(request).languages(),
  ]);
