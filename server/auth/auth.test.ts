import { RATE_LIMITS } from "core/limits";
import { DAY_MS, MINUTE_MS, toInstant } from "core/time";
import { expect, test } from "vitest";
import { PAGE_SCRIPT } from "../http/page";
import { runPeriodicWork } from "../periodic";
import { company, dump, PASSWORD, tally, times } from "../testing/fixtures";
import { accountOf } from "./tokens";

const form = (fields) => new URLSearchParams(fields);

/** Posts the hosted page's form. `redeem` gives the call that trades the reply's code. */
async function submit(server, typed, asked) {
  const { fields, verifier } = server.authorizeRequest(asked);
  const sent = form({ ...fields, intent: "sign-in", password: PASSWORD, ...typed });
  const reply = await server.anonymous.call("POST /auth/authorize", sent);
  const code = reply.headers.location && new URL(reply.headers.location).searchParams.get("code");
  const grant = { ...fields, grant_type: "authorization_code", code, code_verifier: verifier };
  return { ...reply, redeem: (changes) => ["POST /auth/token", form({ ...grant, ...changes })] };
}

test("a new account is pending, and signs in again however the number is spelt", async () => {
  const { server } = await company();
  const created = await server.signIn({ phone: "98765 43210", intent: "create" });
  const me = await created.ok("GET /me");
  expect(me).toMatchObject({ status: "pending", role: "partner", phone: "+919876543210" });
  for (const phone of ["+91-98765-43210", "09876543210", "९८७६५४३२१०"]) {
    expect((await (await server.signIn({ phone })).ok("GET /me")).id).toBe(me.id);
  }
});

test("neither a password nor a token is stored in clear", async () => {
  const { server } = await company();
  const { token } = await server.signIn({ phone: "9876543210", intent: "create" });
  const stored = JSON.stringify(await dump(server));
  expect(stored).not.toContain(token);
  expect(stored).not.toContain(PASSWORD);
});

test("the page names the cause of an error, and keeps the typed phone as text", async () => {
  const { server, partner } = await company();
  const cases = [
    [{ phone: partner.phone, password: "not the password" }, "phone number or password is wrong"],
    [{ phone: partner.phone, intent: "create" }, "already has an account"],
    [{ phone: "9876543210", password: "short", intent: "create" }, "at least 8 characters"],
    [{ phone: '"><script>12' }, "not a phone number"],
  ];
  for (const [typed, cause] of cases) {
    const { status, body } = await submit(server, typed);
    expect(status).toBe(400);
    expect(body).toContain(cause);
    expect(body).toContain(typed.phone.slice(-2));
    expect(body.replace(`<script>${PAGE_SCRIPT}</script>`, "")).not.toContain("<script");
    expect(body).not.toContain(PASSWORD);
  }
});

test("the page speaks the language of ui_locales, and offers no samples on stored data", async () => {
  const { server } = await company();
  const { fields } = server.authorizeRequest({ ui_locales: "hi-IN en", unknown: "ignored" });
  const { body, headers } = await server.anonymous.call(`GET /auth/authorize?${form(fields)}`);
  expect(body).toContain('<html lang="hi">');
  expect(body).toContain("फ़ोन नंबर");
  expect(body.match(/<form/g)).toHaveLength(1);
  expect(headers["content-security-policy"]).toMatch(/form-action 'self' partnerworkforce:/);
  expect(headers["cross-origin-opener-policy"]).toBeUndefined();
});

test("a code goes only to the app's own addresses, and only with an S256 challenge", async () => {
  const { server, partner } = await company({ listen: true });
  const local = server.url.replace("127.0.0.1", "localhost");
  for (const redirect_uri of [`${server.url}/app/auth`, `${local}/app/auth`]) {
    const { headers } = await submit(server, { phone: partner.phone }, { redirect_uri });
    expect(headers.location).toMatch(`${redirect_uri}?code=`);
    expect(new URL(headers.location).searchParams.get("state")).toBe("some state");
  }
  for (const asked of [
    { redirect_uri: "https://elsewhere.example/app/auth" },
    { redirect_uri: "partnerworkforce://auth.example" },
    { code_challenge_method: "plain" },
    { code_challenge: "" },
    { client_id: "other" },
  ]) {
    const { status, headers } = await submit(server, { phone: partner.phone }, asked);
    expect([status, headers.location]).toEqual([400, undefined]);
  }
});

test("a code works once, for five minutes, and only with its verifier", async () => {
  const { server, partner, clock } = await company();
  const { outcome, call } = server.anonymous;
  const fresh = async () => (await submit(server, { phone: partner.phone })).redeem;
  const { body, headers } = await call(...(await fresh())());
  expect(body).toEqual({ access_token: expect.any(String), token_type: "Bearer" });
  expect(headers["cache-control"]).toContain("no-store");
  const raced = await fresh();
  expect(tally(await times(5, () => outcome(...raced())))).toEqual({ 200: 1, "400 bad_grant": 4 });
  const wrong = await call(...(await fresh())({ code_verifier: "x".repeat(43) }));
  expect(wrong.body.error).toBe("invalid_grant");
  const old = await fresh();
  clock.advance(5 * MINUTE_MS);
  expect(await outcome(...old())).toBe("400 bad_grant");
});

test("guessing is slowed per phone number, even when the guesses come together", async () => {
  const { server, partner, staff, clock } = await company();
  const { max, minutes } = RATE_LIMITS.guessesPerPhone;
  const guesses = await times(max + 5, (n) =>
    submit(server, { phone: partner.phone, password: `a guess ${n}` }),
  );
  expect(tally(guesses.map(({ status }) => status))).toEqual({ 400: max, 429: 5 });
  const blocked = await submit(server, { phone: partner.phone });
  expect([blocked.status, blocked.headers["retry-after"]]).toEqual([429, String(minutes * 60)]);
  expect((await submit(server, { phone: staff.phone })).status).toBe(302);
  clock.advance(minutes * MINUTE_MS);
  expect((await submit(server, { phone: partner.phone })).status).toBe(302);
});

test("a token lasts while it is used, and ends after 30 idle days", async () => {
  const { server, partner, clock } = await company();
  for (let use = 0; use < 3; use++) {
    clock.advance(29 * DAY_MS);
    expect(await partner.outcome("GET /me")).toBe("200");
  }
  clock.advance(30 * DAY_MS);
  expect(await partner.outcome("GET /me")).toBe("401 unauthorized");
  await runPeriodicWork(server.ctx);
  expect((await dump(server)).tokens).toEqual([]);
});

test.each([
  ["a form", form],
  ["JSON", (fields) => fields],
])("signing out with %s revokes the token and ends duty", async (_, encode) => {
  const { server, partner, staff } = await company();
  await server.anonymous.ok(
    "POST /auth/revoke",
    encode({ token: partner.token, client_id: "partner-app" }),
  );
  expect(await partner.outcome("GET /me")).toBe("401 unauthorized");
  expect((await staff.ok(`GET /staff/partners/${partner.id}`)).onDuty).toBe(false);
});

test("a reset code sets a new password once, and ends old sign-ins", async () => {
  const { server, partner, staff, clock } = await company();
  const issue = () => staff.ok(`POST /staff/partners/${partner.id}/reset-code`);
  const reset = { phone: partner.phone, intent: "reset", password: "a new password" };
  const { code } = await issue();
  expect(await partner.outcome("GET /me")).toBe("401 unauthorized");
  expect((await submit(server, { ...reset, code: "0" })).body).toContain("This code is wrong");

  const spaced = `${code.slice(0, 4)} ${code.slice(4)}`;
  expect((await (await server.signIn({ ...reset, code: spaced })).ok("GET /me")).id).toBe(
    partner.id,
  );
  expect((await submit(server, { ...reset, code })).status).toBe(400);
  expect((await submit(server, { phone: partner.phone })).status).toBe(400);
  expect((await submit(server, { ...reset, intent: "sign-in" })).status).toBe(302);

  const stale = await issue();
  clock.advance(DAY_MS);
  expect((await submit(server, { ...reset, code: stale.code })).status).toBe(400);
});

test("racing sign-ups for one number make one account", async () => {
  const { server } = await company();
  const replies = await times(6, () => submit(server, { phone: "9876543210", intent: "create" }));
  expect(tally(replies.map(({ status }) => status))).toEqual({ 302: 1, 400: 5 });
  expect((await dump(server)).partners).toHaveLength(3);
});

test("the page keeps a typed reset code, and unseen characters do not count in a password", async () => {
  const { server, partner } = await company();
  const typed = { phone: partner.phone, intent: "reset", code: "1234 5678", password: "short" };
  expect((await submit(server, typed)).body).toContain('value="1234 5678"');
  const pasted = { phone: partner.phone, password: `\u202a${PASSWORD}\u202c` };
  expect((await submit(server, pasted)).status).toBe(302);
});

test("a sign-out that waited offline ends the old duty as of then, and not the new one", async () => {
  const { server, partner, clock } = await company();
  clock.advance(10 * MINUTE_MS);
  const at = toInstant(clock.now());
  clock.advance(10 * MINUTE_MS);
  const otherPhone = await server.signIn(partner);
  await otherPhone.ok("POST /duty", { onDuty: true });
  clock.advance(10 * MINUTE_MS);
  const late = form({ token: partner.token, at, clockOffsetMs: "0" });
  await server.anonymous.ok("POST /auth/revoke", late);
  expect(await partner.outcome("GET /me")).toBe("401 unauthorized");
  expect(await otherPhone.all("/duty-sessions")).toMatchObject([{ endAt: null }, { endAt: at }]);
});

test("a read is answered when its token cannot be renewed", async () => {
  const { server, partner, clock } = await company();
  clock.advance(DAY_MS);
  const db = server.ctx.db.withPlugin({
    transformQuery({ node }) {
      if (node.kind === "UpdateQueryNode") throw new Error("database or disk is full");
      return node;
    },
    transformResult: async ({ result }) => result,
  });
  expect(await accountOf({ ...server.ctx, db }, partner.token)).toMatchObject({ id: partner.id });
});
