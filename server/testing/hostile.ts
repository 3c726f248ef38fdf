import fc from "fast-check";

const TEXTS = [
  "",
  " ",
  "\0",
  "\ud800",
  "\u202e\u200b",
  "😀".repeat(40),
  "'; drop table partners; --",
  "%_\\",
  '"><script>alert(1)</script>',
  "a\r\nSet-Cookie: injected=1",
  "{{max}} $t(problems.required)",
  "../../photos",
  "__proto__",
  "constructor",
  "a_b",
  "\0_\0_\0",
  "1e999",
  "x".repeat(5000),
];
const NUMBERS = [0, -1, 0.5, 1e-320, 2 ** 31, 2 ** 53, 1e308, -1e308];
const SHAPES = [null, true, [], [[]], [null], {}, { toString: 1 }, JSON.parse('{"__proto__":1}')];
const FORMATS = {
  uuid: ["00000000-0000-0000-0000-000000000000", "FFFFFFFF-FFFF-FFFF-FFFF-FFFFFFFFFFFF"],
  date: ["0000-01-01", "0100-01-01", "9999-12-31", "2027-02-30", "2027-03-11"],
  "date-time": [
    "0100-01-01T00:00:00+23:59",
    "1970-01-01T00:00:00Z",
    "9999-12-31T23:59:59-23:59",
    "2027-03-10T24:00:00Z",
  ],
};

const anything = fc.oneof(
  { arbitrary: fc.constantFrom(...TEXTS, ...NUMBERS, ...SHAPES), weight: 4 },
  fc.string({ unit: "binary" }),
  fc.jsonValue({ maxDepth: 3 }),
);

/** Values on and just past what a schema allows, which get further in than plain rubbish. */
function edgesOf({ format, enum: choices = [], minimum, maximum, maxLength }) {
  const edges = [...(FORMATS[format] ?? []), ...choices];
  if (maximum !== undefined) edges.push(minimum, minimum - 1, maximum, maximum + 1);
  if (maxLength) edges.push("क".repeat(maxLength), "x".repeat(maxLength + 1), ...TEXTS);
  return edges;
}

/** Values for a schema of the OpenAPI description: `sound` with one part spoilt, or made afresh. */
function hostile(schema, sound, components) {
  const inner = (part, value) => hostile(part, value, components);
  if (schema.$ref) return inner(components.schemas[schema.$ref.split("/").at(-1)], sound);
  if (schema.oneOf) {
    const shared = { id: sound?.id, at: sound?.at };
    return fc.oneof(
      ...schema.oneOf.map((choice) => {
        const [type] = choice.properties.type.enum ?? [];
        return inner(choice, !type || type === sound?.type ? sound : { ...shared, type });
      }),
    );
  }
  const deeper = Object.entries(schema.properties ?? {}).map(([name, part]) =>
    inner(part, sound?.[name]).map((value) => ({ ...sound, [name]: value })),
  );
  if (schema.items) {
    const item = inner(schema.items, sound?.at(-1));
    const lengths = fc.constantFrom(1, 1, 1, 2, schema.maxItems, schema.maxItems + 1);
    deeper.push(fc.tuple(item, lengths).map(([value, length]) => Array(length).fill(value)));
  }
  const edges = edgesOf(schema);
  if (edges.length > 0) deeper.push(fc.constantFrom(...edges));
  const shallow = fc.option(anything, { nil: undefined, freq: 10 });
  if (deeper.length === 0) return shallow;
  return fc.oneof(shallow, { arbitrary: fc.oneof(...deeper), weight: edges.length > 0 ? 2 : 8 });
}

const asText = (value) => (typeof value === "string" ? value : (JSON.stringify(value) ?? ""));
const inUrl = (value) => encodeURIComponent(asText(value).toWellFormed().slice(0, 3000));
const asHeader = (value) => asText(value).replace(/[^ -~]/g, "?");
const asForm = (value) =>
  new URLSearchParams(Object.entries(Object(value)).map(([name, each]) => [name, asText(each)]));

/** Calls of one operation, each differing from the sound one in one place. */
export function hostileCalls(path, operation, [line, body, headers = {}], components) {
  const [method, url] = line.split(" ");
  const { pathname, searchParams } = new URL(url, "http://server");
  const spoil = (schema, sound) => hostile(schema, sound, components);
  const withHeader = (name) => (value) => [line, body, { ...headers, [name]: asHeader(value) }];

  const kinds = operation.parameters.map(({ name, in: place, schema, content }) => {
    if (place === "header") {
      const sound = JSON.parse(headers[name.toLowerCase()]);
      return spoil(content["application/json"].schema, sound).map(withHeader(name.toLowerCase()));
    }
    return spoil(schema).map((value) => {
      const query = new URLSearchParams(searchParams);
      const parts = pathname.split("/");
      if (place === "path") parts[path.split("/").indexOf(`{${name}}`)] = inUrl(value);
      else query.set(name, asText(value));
      return [`${method} ${parts.join("/")}?${query}`, body, headers];
    });
  });
  const [[type, { schema } = {}] = []] = Object.entries(operation.requestBody?.content ?? {});
  if (schema && !Buffer.isBuffer(body)) {
    const isForm = body instanceof URLSearchParams;
    const bodies = spoil(schema, isForm ? Object.fromEntries(body) : body);
    const calls = bodies.map((value) => [line, isForm ? asForm(value) : value, headers]);
    kinds.push({ arbitrary: calls, weight: 10 });
  }
  if (type) {
    const start = Buffer.isBuffer(body) ? body : Buffer.from(asText(body));
    const cut = fc.tuple(fc.nat(start.length), fc.uint8Array({ maxLength: 40 }));
    const damaged = cut.map(([at, noise]) => Buffer.concat([start.subarray(0, at), noise]));
    kinds.push(damaged.map((bytes) => [line, bytes, { ...headers, "content-type": type }]));
  }
  const names = fc.constantFrom(
    "accept-language",
    "accept-encoding",
    "content-type",
    "authorization",
    "x-forwarded-for",
  );
  kinds.push(fc.tuple(names, anything).map(([name, value]) => withHeader(name)(value)));
  return fc.oneof(...kinds);
}
