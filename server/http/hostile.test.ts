import fc from "fast-check";
import { sql } from "kysely";
import { expect, test } from "vitest";
import { COLUMNS } from "../deletion/columns";
import { everyCall } from "../testing/everyCall";
import { company, dump, onPostgres, PASSWORD } from "../testing/fixtures";
import { NO_RATE_LIMITS, startServer } from "../testing/harness";
import { hostileCalls } from "../testing/hostile";

const SEED = Number(process.env.HOSTILE_SEED ?? 1);
const CALLS_PER_INPUT = 25;
/** The sign-in page ends with a script of its own. */
const OWN_SCRIPT = /<script>[^<]*<\/script><\/main><\/body>\s*<\/html>\s*$/;

const described = await startServer();
const { paths, components } = await described.anonymous.ok("GET /openapi.json");
await described.close();
const operations = Object.entries(paths).flatMap(([path, methods]) =>
  Object.entries(methods).map(([method, each]) => [`${method.toUpperCase()} ${path}`, path, each]),
);

// Counting a wrong guess is the one thing that a refusal is meant to store.
const TABLES = Object.keys(COLUMNS).filter((table) => table !== "sign_in_tries");
const AS_TEXT = sql.raw(
  TABLES.map((table) => `select '${table}', t::text from ${table} t`).join(" union all "),
);

/** It is read after every call, so PostgreSQL is asked once and not for each table. */
const everyRow = async (server) =>
  onPostgres
    ? (await AS_TEXT.execute(server.ctx.db)).rows
    : { ...(await dump(server)), sign_in_tries: null };

function publicCall(call, server, { phone }) {
  const { fields, verifier } = server.authorizeRequest();
  const { client_id, redirect_uri } = fields;
  const grant = { grant_type: "authorization_code", code: "c", code_verifier: verifier };
  const forms = {
    "POST /auth/authorize": { ...fields, phone, password: PASSWORD, intent: "sign-in" },
    "POST /auth/token": { ...grant, client_id, redirect_uri },
    "POST /auth/revoke": { token: "t", client_id },
  };
  if (call === "GET /auth/authorize") return [`${call}?${new URLSearchParams(fields)}`];
  return [call, forms[call] && new URLSearchParams(forms[call])];
}

test.each(operations)(
  "hostile input to %s gives no 5xx, stays text, and stores nothing when refused",
  async (call, path, operation) => {
    const { server, staff, partner, photoFiles } = await company({ rateLimits: NO_RATE_LIMITS });
    const sound = (await everyCall(server, partner)).get(call) ?? publicCall(call, server, partner);
    const access = operation["x-access"];
    const applicant = await server.account();
    await applicant.ok(
      "PUT /me/id-photo",
      await partner.ok(`GET /partners/${partner.id}/id-photo`),
    );
    const client = { public: server.anonymous, staff, applicant }[access] ?? partner;
    const stored = async () => JSON.stringify([await everyRow(server), photoFiles()]);

    const inputs = operation.parameters.length + (operation.requestBody ? 5 : 0);
    // Each sheet is read by a process of its own.
    const numRuns = call.endsWith("/import") ? CALLS_PER_INPUT : 10 + CALLS_PER_INPUT * inputs;
    const calls = hostileCalls(path, operation, sound, components);
    let before = await stored();
    for (const request of fc.sample(calls, { seed: SEED, numRuns })) {
      const { status, headers, body } = await client.call(...request);
      const sent = JSON.stringify([request[0], String(request[1]), request]).slice(0, 1500);
      expect(status, sent).toBeLessThan(500);
      expect(headers, sent).not.toHaveProperty("set-cookie");
      if (headers["content-type"]?.includes("html"))
        expect(body.replace(OWN_SCRIPT, ""), sent).not.toContain("<script");
      const after = await stored();
      if (status >= 400) expect(after === before, sent).toBe(true);
      before = after;
    }

    // What was taken must not break those who read it.
    for (const list of ["partners", "bookings", "flags", "notices", "payouts", "packages"]) {
      await staff.all(`/staff/${list}`);
    }
  },
);
