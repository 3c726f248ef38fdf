import type { Schema, SchemaFieldDescription, SchemaObjectDescription } from "yup";

export interface JsonSchema {
  type?: string | string[];
  properties?: Record<string, JsonSchema>;
  required?: string[];
  [keyword: string]: unknown;
}

const BOUNDS: Record<string, { min: string; max: string }> = {
  string: { min: "minLength", max: "maxLength" },
  number: { min: "minimum", max: "maximum" },
  array: { min: "minItems", max: "maxItems" },
};

/** `lazy` stands for any part that yup chooses only when it sees the value. */
function convert(field: SchemaFieldDescription, lazy: JsonSchema): JsonSchema {
  if (!("tests" in field)) return lazy;
  const { type, tests, oneOf, nullable, meta } = field;
  const has = (name: string) => tests.some((test) => test.name === name);
  const jsonType = has("integer") ? "integer" : type === "mixed" ? "string" : type;
  const schema: JsonSchema = { type: nullable ? [jsonType, "null"] : jsonType, ...meta };
  for (const { name, params = {} } of tests) {
    if (name === "min" || name === "max") schema[BOUNDS[type]![name]] = params[name];
    if (params.regex instanceof RegExp) schema.pattern = params.regex.source;
  }
  if (oneOf.length > 0) schema.enum = oneOf;
  if ("innerType" in field) schema.items = convert(field.innerType as SchemaFieldDescription, lazy);
  if (type === "object") {
    const fields = Object.entries((field as SchemaObjectDescription).fields);
    schema.properties = Object.fromEntries(
      fields.map(([name, inner]) => [name, convert(inner, lazy)]),
    );
    schema.required = fields.flatMap(([name, inner]) =>
      "optional" in inner && inner.optional ? [] : name,
    );
  }
  return schema;
}

export const jsonSchemaOf = (schema: unknown, lazy: JsonSchema = {}): JsonSchema =>
  convert((schema as Schema).describe(), lazy);
