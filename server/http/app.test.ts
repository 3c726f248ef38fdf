import { randomUUID } from "node:crypto";
import { LIMITS } from "core/limits";
import { composeNotice, NOTICE_IDS } from "core/notices/index";
import { eventSchemas } from "core/schemas/job";
import { sql } from "kysely";
import Mustache from "mustache";
import { expect, onTestFinished, test } from "vitest";
import { everyCall } from "../testing/everyCall";
import { company, HOME, makeJpeg, onPostgres, times } from "../testing/fixtures";
import { startPostgres } from "../testing/postgres";
import { say } from "./text";

test("every reply carries the server's time, and errors come in the request's language", async () => {
  const { server, partner, clock } = await company();
  for (const line of [
    "GET /health",
    "GET /nowhere",
    "GET /%zz",
    "GET /privacy",
    "GET /",
    "GET /staff/flags",
  ]) {
    expect((await partner.call(line)).headers["server-time"], line).toBe(String(clock.now()));
  }
  expect(
    (await server.anonymous.call("GET /me", undefined, { "accept-language": "ta, hi;q=0.9" })).body,
  ).toEqual({
    code: "unauthorized",
    message: "आगे बढ़ने के लिए साइन इन करें।",
  });
});

test("a call that takes no body works with any Content-Type", async () => {
  const { partner } = await company();
  for (const type of ["application/json", "application/x-www-form-urlencoded"]) {
    expect(
      await partner.outcome("POST /deletion-requests", undefined, { "content-type": type }),
    ).toBe("200");
  }
});

test("a body that is too large or too deep is refused with its limit", async () => {
  const { partner } = await company();
  expect((await partner.call("POST /pings", "x".repeat(LIMITS.jsonBytes))).body.message).toContain(
    "256 KB",
  );
  const deep = Buffer.from("[".repeat(100_000) + "]".repeat(100_000));
  const { body } = await partner.call("POST /pings", deep, { "content-type": "application/json" });
  expect(body.message).toContain("8 levels");
});

test("an account or an address over its rate is told to wait, and others are not", async () => {
  const few = { max: 5, minutes: 1 };
  const rateLimits = { callsPerAccount: few, publicCallsPerAddress: few };
  const { server, staff, partner } = await company({
    rateLimits,
    publicUrl: "https://partners.example",
  });
  await times(few.max, () => partner.call("GET /me"));
  const { status, headers } = await partner.call("GET /me");
  expect([status, Number(headers["retry-after"]) > 0]).toEqual([429, true]);
  expect(headers["strict-transport-security"]).toBeDefined();
  expect(await staff.outcome("GET /me")).toBe("200");

  // The proxy is on loopback, so the address that it reports is the one counted.
  const from = (address) =>
    server.anonymous.outcome("GET /operator", undefined, { "x-forwarded-for": address });
  expect(await times(6, (n) => from(`10.0.0.${n}, 192.0.2.1`))).toContain("429 too_many_requests");
  expect(await from("192.0.2.2")).toBe("200");
});

test("a full disk gives a clear error and acknowledges nothing", async () => {
  const { server, partner } = await company();
  const job = await server.job(partner);
  const { rev } = await job.arrive();
  const photo = job.photoCall("before", await makeJpeg());
  const { photos, db } = server.ctx;
  const { put } = photos;
  photos.put = () => Promise.reject(Object.assign(new Error("no space"), { code: "ENOSPC" }));
  expect(await partner.outcome(...photo)).toBe("503 disk_full");
  photos.put = put;
  if (!onPostgres) {
    await sql`pragma max_page_count = 1`.execute(db);
    const notes = Array(100).fill({ type: "note", text: "n".repeat(300) });
    expect(await partner.outcome(...job.stepsCall(...notes))).toBe("503 disk_full");
    await sql`pragma max_page_count = 100000`.execute(db);
  }
  expect(await partner.ok(...photo)).toMatchObject({
    rev: rev + 1,
    photos: [{}],
    statusUpdates: [],
  });
});

test.runIf(onPostgres)(
  "the server answers 503 while its database is down, and then goes on",
  async () => {
    const cluster = await startPostgres();
    onTestFinished(cluster.remove);
    const { server, partner } = await company({ databaseUrl: cluster.url });
    cluster.stop();
    for (const line of ["GET /health", "GET /me", "GET /offers"]) {
      expect(await partner.outcome(line)).toBe("503 database_down");
    }
    cluster.start();
    expect(await server.ping(partner, HOME)).toEqual({ kept: 1 });
  },
);

test("logs hold no token, phone number, name, query string or coordinates", async () => {
  const lines = [];
  const log = { level: "debug", stream: { write: (line) => lines.push(line) } };
  const { server, staff, partner } = await company({ log });
  for (const [call, request] of await everyCall(server, partner)) {
    await (call.includes("/staff/") ? staff : partner).call(...request);
  }
  await server.signIn(partner);
  await staff.call("GET /staff/bookings?search=Asha");
  await staff.call("GET /Asha%zz");
  await staff.call(`GET /nowhere/Asha?lat=${HOME.lat}`);
  server.ctx.photos.put = () => Promise.reject(new Error(`Asha at ${HOME.lat}`));
  expect(await (await server.account()).outcome("PUT /me/id-photo", await makeJpeg())).toBe(
    "500 server_error",
  );
  const logged = lines.join("");
  expect(logged).toContain("/staff/bookings/:id");
  expect(logged).toContain("request failed");
  const secrets = [
    staff.token,
    partner.token,
    partner.phone.slice(3),
    "Asha",
    "Test Partner",
    "12.97",
    "77.59",
  ];
  expect(secrets.filter((secret) => logged.includes(secret))).toEqual([]);
});

test("the replies to an idle hour on duty take under 100 KB with their headers", async () => {
  const { server, partner, clock } = await company({ publicUrl: "https://partners.example" });
  await times(12, () => server.job(partner));
  clock.advance(60_000);
  const { since } = await partner.ok("GET /jobs");
  const size = async (...request) => JSON.stringify(await partner.call(...request)).length;
  const pings = [{ id: randomUUID(), ...HOME, accuracyM: 5, at: since }];
  const minute =
    (await size("POST /pings", { pings })) +
    (await size(`GET /jobs?since=${since}`)) +
    (await size("GET /messages?urgentUnread=true")) * 2;
  expect(minute * 60).toBeLessThan(100_000);
  const gzip = { authorization: `Bearer ${partner.token}`, "accept-encoding": "gzip" };
  const encodingOf = async (url) =>
    (await server.app.inject({ url, headers: gzip })).headers["content-encoding"];
  expect([await encodingOf("/jobs"), await encodingOf("/health")]).toEqual(["gzip", undefined]);
});

test.each(["en", "hi"])(
  "the privacy page holds every sentence of both notices in %s",
  async (language) => {
    const operator = { name: "Shine <b>& Co", contact: "080 1234", pingRetentionDays: 90 };
    const { server } = await company({ operator });
    const page = await server.anonymous.ok(`GET /privacy?lang=${language}`);
    for (const id of NOTICE_IDS) {
      const notice = composeNotice(id, operator, (key, values) =>
        say(language, `notices:${key}`, values),
      );
      const sentences = notice.sections.flatMap(({ lines, kinds }) => [
        ...lines,
        ...kinds.flatMap(({ facts }) => facts.map(({ text }) => text)),
      ]);
      for (const sentence of [notice.point, ...sentences])
        expect(page).toContain(Mustache.escape(sentence));
    }
    expect(page).toContain("Shine &lt;b&gt;");
    expect(await server.anonymous.ok("GET /operator")).toEqual(operator);
  },
);

test("the OpenAPI description has every route, with its fields and limits", async () => {
  const { server } = await company();
  const { paths, components } = await server.anonymous.ok("GET /openapi.json");
  const described = Object.entries(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map((method) => `${method.toUpperCase()} ${path}`),
  );
  expect(described.sort()).toEqual(server.routes.map(({ call }) => call).sort());
  expect(
    paths["/staff/messages"].post.requestBody.content["application/json"].schema,
  ).toMatchObject({
    required: ["id", "title", "body", "urgent"],
    properties: { id: { format: "uuid" }, body: { type: "string", maxLength: 1000 } },
  });
  expect(components.schemas.Event.oneOf).toHaveLength(eventSchemas.size);
});

test("piled-up accents are refused before any schema sees them, in JSON and in forms", async () => {
  const { server, partner } = await company();
  const piled = (count) => `a${"\u0316".repeat(count)}`;
  const save = (pushToken) => partner.call("PATCH /me", { pushToken });
  expect((await save(piled(LIMITS.marksOnALetter))).status).toBe(200);
  const tooMany = piled(LIMITS.marksOnALetter + 1);
  const form = new URLSearchParams({ token: tooMany });
  for (const { body } of [
    await save(tooMany),
    await server.anonymous.call("POST /auth/revoke", form),
  ]) {
    expect(body.fields).toEqual({ body: expect.stringContaining("cannot be printed") });
  }
});
