import { expect, test } from "vitest";
import { everyCall } from "../testing/everyCall";
import { company, dump, HOME } from "../testing/fixtures";

// Written out here, apart from what the routes declare, so that a wrong declaration is caught.
const PUBLIC = [
  "GET /.well-known/oauth-authorization-server",
  "GET /auth/authorize",
  "GET /health",
  "GET /openapi.json",
  "GET /operator",
  "GET /privacy",
  "POST /auth/authorize",
  "POST /auth/revoke",
  "POST /auth/token",
];
const IN_EVERY_STATUS = ["GET /me", "GET /deletion-requests", "POST /deletion-requests"];
const WHILE_SUSPENDED = ["GET /wallet", "GET /wallet/entries", "GET /wallet/payouts"];
const WHILE_PENDING = [
  "GET /cities",
  "PATCH /me",
  "PUT /me/id-photo",
  "POST /application",
  "GET /partners/{id}/id-photo",
];
const ALSO_FOR_STAFF = [
  ...IN_EVERY_STATUS,
  "GET /cities",
  "PATCH /me",
  "GET /partners/{id}/id-photo",
  "GET /jobs/{assignmentId}/photos/{photoId}",
];
/** Lists that always come whole, and take a cursor only so that they can be read like others. */
const ONE_PAGE = ["GET /regular-cars"];
const isForStaff = (call) => call.includes(" /staff/");

test("every route answers a stranger, each status of partner, another partner and staff as it should", async () => {
  const { server, staff, partner } = await company();
  const calls = await everyCall(server, partner);
  expect(
    server.routes
      .map(({ call }) => call)
      .filter((call) => !calls.has(call))
      .sort(),
  ).toEqual(PUBLIC);

  const blocked = (status) => (call) =>
    IN_EVERY_STATUS.includes(call) ? "let in" : `403 account_${status}`;
  const asPartner = (call) => (isForStaff(call) ? "403 wrong_role" : "let in");
  const asOther = (call) => {
    if (call.endsWith("{id}/accept")) return "409 already_taken";
    if (call === "POST /regular-cars") return "404 not_proposed";
    return call.includes("{") && !isForStaff(call) ? "404 not_found" : asPartner(call);
  };
  const callers = {
    stranger: [server.anonymous, () => "401 unauthorized"],
    "unknown token": [server.client("made-up"), () => "401 unauthorized"],
    pending: [
      await server.account(),
      (call) => (WHILE_PENDING.includes(call) ? asOther : blocked("pending"))(call),
    ],
    rejected: [await server.account({ status: "rejected" }), blocked("rejected")],
    suspended: [
      await server.account({ status: "suspended" }),
      (call) => (WHILE_SUSPENDED.includes(call) ? "let in" : blocked("suspended")(call)),
    ],
    "suspended staff": [
      await server.staff({ status: "suspended" }),
      (call) => (WHILE_SUSPENDED.includes(call) ? "403 wrong_role" : blocked("suspended")(call)),
    ],
    "another partner": [await server.partner({ at: HOME }), asOther],
    owner: [partner, asPartner],
    staff: [
      staff,
      (call) => (isForStaff(call) || ALSO_FOR_STAFF.includes(call) ? "let in" : "403 wrong_role"),
    ],
  };
  for (const [who, [client, expected]] of Object.entries(callers)) {
    const seen = {};
    for (const [call, request] of calls) {
      seen[call] = (await client.outcome(...request)).replace(/^(200|422).*/, "let in");
    }
    expect(seen, who).toEqual(
      Object.fromEntries([...calls.keys()].map((call) => [call, expected(call)])),
    );
  }
});

/** Copies of `value`, each with one part of it replaced by something that no field takes. */
function* spoilt(value) {
  yield* [{ toString: 1 }, [[]], "\u0000", -1e300];
  if (typeof value !== "object" || value === null) return;
  for (const [key, inner] of Object.entries(value)) {
    for (const bad of spoilt(inner)) yield Object.assign(structuredClone(value), { [key]: bad });
  }
}

test("bad input on any route gets a 4xx that names the cause, and stores nothing", async () => {
  const { server, staff, partner } = await company();
  const calls = await everyCall(server, partner);
  const { paths } = await server.anonymous.ok("GET /openapi.json");
  const before = await dump(server);
  let tried = 0;

  for (const [call, [line, body, headers]] of calls) {
    const client = isForStaff(call) ? staff : partner;
    const [method, path] = call.split(" ");
    const bad = [];
    if (call.includes("{")) bad.push([line.replace(/[\w-]{36}/, "1'or'1"), body, headers]);
    for (const parameter of paths[path][method.toLowerCase()].parameters) {
      if (parameter.in !== "query") continue;
      const { name } = parameter;
      bad.push(
        [`${line}?${name}=%00`],
        [`${line}?${name}=a&${name}=b`],
        [`${line}?${name}=${"9".repeat(999)}`],
      );
      if (name === "cursor" && !ONE_PAGE.includes(call)) bad.push([`${line}?cursor=a_b_c_d`]);
    }
    if (headers?.["job-photo"]) {
      for (const header of spoilt(JSON.parse(headers["job-photo"]))) {
        bad.push([line, body, { "job-photo": JSON.stringify(header) }]);
      }
      bad.push([line, body], [line, body, { "job-photo": "{" }]);
    } else if (body && !Buffer.isBuffer(body)) {
      for (const each of [...spoilt(body), null, undefined, { ...body, extra: 1 }])
        bad.push([line, each]);
      bad.push(
        [line, Buffer.from("{"), { "content-type": "application/json" }],
        [line, Buffer.from("{}")],
      );
    }
    for (const request of bad) {
      const { status, body: error } = await client.call(...request);
      const named = status === 415 ? error.message : Object.values(error.fields ?? {})[0];
      expect([400, 415], JSON.stringify(request).slice(0, 400)).toContain(status);
      expect(named).toMatch(/^[A-Z][^{]*\.$/);
      expect(error.message).toContain(named);
      tried++;
    }
  }
  expect(tried).toBeGreaterThan(500);
  expect(await dump(server)).toEqual(before);
});

test("bad input to sign-in gets a 4xx", async () => {
  const { server, partner } = await company();
  const { fields, verifier } = server.authorizeRequest();
  const { client_id, redirect_uri } = fields;
  const bodies = {
    "POST /auth/authorize": {
      ...fields,
      intent: "reset",
      phone: partner.phone,
      password: "a password",
      code: "1",
    },
    "POST /auth/token": {
      client_id,
      redirect_uri,
      grant_type: "authorization_code",
      code: "1",
      code_verifier: verifier,
    },
  };
  for (const [call, body] of Object.entries(bodies)) {
    for (const bad of [...spoilt(body), null, new URLSearchParams("code=1&code=2")]) {
      expect((await server.anonymous.call(call, bad)).status, JSON.stringify(bad)).toBe(400);
    }
  }
});
