import { PHOTO_HEADER } from "core/api/common";
import { eventSchemas } from "core/schemas/job";
import { version } from "../../package.json";
import { MEDIA_TYPES } from "./input";
import { jsonSchemaOf } from "./jsonSchema";
import { partsOf, route, type Route } from "./route";

/** The build derives these from the map of calls. */
export interface Replies {
  calls: Record<string, object>;
  schemas: Record<string, object>;
}

/** Put here by the bundler. Run from source, the server has none. */
declare const BUILT_REPLIES: Replies | undefined;

const builtReplies = () =>
  typeof BUILT_REPLIES === "undefined" ? { calls: {}, schemas: {} } : BUILT_REPLIES;
const SHEET_TYPE = "application/octet-stream";
const REPLY_TYPES = {
  json: MEDIA_TYPES.json,
  image: "image/jpeg",
  sheet: SHEET_TYPE,
  page: "text/html",
};
const UPLOAD_TYPES = ["image/jpeg", "image/png", "image/webp"];
const reference = (name: string) => ({ $ref: `#/components/schemas/${name}` });
const content = (type: string, schema: object) => ({ content: { [type]: { schema } } });

function parametersOf(described: Route) {
  const { query, header } = described;
  const { properties = {}, required = [] } = query ? jsonSchemaOf(query) : {};
  const id = { type: "string", format: "uuid" };
  const headers = header ? [header] : [];
  return [
    ...partsOf(described).params.map((name) => ({ name, in: "path", required: true, schema: id })),
    ...Object.entries(properties).map(([name, schema]) => ({
      name,
      in: "query",
      required: required.includes(name),
      schema,
    })),
    ...headers.map((schema) => ({
      name: PHOTO_HEADER,
      in: "header",
      required: true,
      ...content(MEDIA_TYPES.json, jsonSchemaOf(schema)),
    })),
  ];
}

function requestBodyOf({ takes, body }: Route) {
  if (takes === "image") {
    return { required: true, content: Object.fromEntries(UPLOAD_TYPES.map((type) => [type, {}])) };
  }
  if (takes === "sheet") return { required: true, ...content(SHEET_TYPE, {}) };
  const schema = body && jsonSchemaOf(body, reference("Event"));
  return schema && { required: true, ...content(MEDIA_TYPES[takes ?? "json"], schema) };
}

function operationOf(described: Route, replies: Replies) {
  const { call, operationId, summary, access, gives } = described;
  const error =
    gives === "page"
      ? content(REPLY_TYPES.page, {})
      : content(REPLY_TYPES.json, reference("Error"));
  return {
    operationId,
    summary,
    "x-access": access,
    security: access === "public" ? [] : [{ bearer: [] }],
    parameters: parametersOf(described),
    requestBody: requestBodyOf(described),
    responses: {
      200: {
        description: "Success",
        ...content(REPLY_TYPES[gives ?? "json"], (!gives && replies.calls[call]) || {}),
      },
      default: { description: "A refusal or failure, with its cause", ...error },
    },
  };
}

function describe(routes: Route[], replies: Replies) {
  const paths: Record<string, Record<string, unknown>> = {};
  for (const each of routes) {
    const { method, path } = partsOf(each);
    paths[path] = { ...paths[path], [method.toLowerCase()]: operationOf(each, replies) };
  }
  const text = { type: "string" };
  return {
    openapi: "3.1.0",
    info: { title: "Service Partner API", version },
    paths,
    components: {
      securitySchemes: { bearer: { type: "http", scheme: "bearer" } },
      schemas: {
        ...replies.schemas,
        Event: { oneOf: [...eventSchemas.values()].map((schema) => jsonSchemaOf(schema)) },
        Error: {
          type: "object",
          required: ["code", "message"],
          properties: {
            code: text,
            message: text,
            fields: { type: "object", additionalProperties: text },
          },
        },
      },
    },
  };
}

/** Made from the same routes and schemas that serve requests, so it cannot fall behind them. */
export function openApiRoute(routes: Route[]): Route {
  let description: object | undefined;
  return route({
    call: "GET /openapi.json",
    operationId: "readOpenApi",
    summary: "This description",
    access: "public",
    handle: () => (description ??= describe(routes, builtReplies())),
  });
}
