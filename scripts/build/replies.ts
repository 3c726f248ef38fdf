import { join } from "node:path";
import { LANGUAGES } from "core/language";
import type { Replies } from "server/http/openapi";
import {
  AnyType,
  type CompletedConfig,
  createFormatter,
  createParser,
  createProgram,
  DEFAULT_CONFIG,
  EnumType,
  SchemaGenerator,
  StringType,
  type SubNodeParser,
  ts,
} from "ts-json-schema-generator";
import { ROOT } from "../tools";

const CONFIG: CompletedConfig = {
  ...DEFAULT_CONFIG,
  path: join(ROOT, "core/api/calls.ts"),
  tsconfig: join(ROOT, "tsconfig.json"),
  skipTypeCheck: true,
  topRef: false,
  // A later version may add fields to a reply.
  additionalProperties: true,
  encodeRefs: false,
};

function referenceTo(name: string) {
  const lastPart = (path: ts.EntityName) => (ts.isIdentifier(path) ? path : path.right).text;
  return (node: ts.Node) => ts.isTypeReferenceNode(node) && lastPart(node.typeName) === name;
}

const OWN_PARSERS: SubNodeParser[] = [
  // Inputs are described by their own schemas, which know the limits too.
  { supportsNode: referenceTo("InferType"), createType: () => new AnyType() },
  // The library cannot follow these two through the imported translations.
  { supportsNode: referenceTo("Language"), createType: () => new EnumType("Language", LANGUAGES) },
  { supportsNode: referenceTo("ProblemCode"), createType: () => new StringType() },
];

interface Generated {
  properties: Record<string, { properties: { reply: object } }>;
  definitions: Replies["schemas"];
}

/** The JSON Schema of each call's reply, from the map of calls. */
export function describeReplies(): Replies {
  const program = createProgram(CONFIG);
  const parser = createParser(program, CONFIG, (chain) =>
    OWN_PARSERS.forEach((own) => chain.addNodeParser(own)),
  );
  const api = new SchemaGenerator(program, parser, createFormatter(CONFIG), CONFIG).createSchema(
    "Api",
  );
  // OpenAPI keeps named schemas elsewhere, and allows no angle brackets in their names.
  const forOpenApi = JSON.stringify(api)
    .replaceAll("#/definitions/", "#/components/schemas/")
    .replace(/\b(\w+)<(\w+)>/g, "$1_$2");
  const { properties, definitions } = JSON.parse(forOpenApi) as Generated;
  const calls = Object.entries(properties).map(([call, parts]) => [call, parts.properties.reply]);
  return { calls: Object.fromEntries(calls), schemas: definitions };
}
