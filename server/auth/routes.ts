import { APP_PATH, APP_SCHEME } from "core/api/common";
import { LANGUAGES } from "core/language";
import { LIMITS } from "core/limits";
import { problem } from "core/problem";
import * as schemas from "core/schemas/auth";
import type { FastifyRequest } from "fastify";
import type { Context } from "../context";
import { languageOf } from "../http/input";
import { route } from "../http/route";
import { badInput, checked, Refusal } from "../refusal";
import { createAccount, signIn } from "./accounts";
import { redeemCode, redirectWithCode } from "./oauth";
import { type OneTapAccount, signInPage } from "./page";
import { issueResetCode, resetPassword } from "./resetCodes";
import { hashPassword } from "./secrets";
import { signOut } from "./tokens";

const asTyped = (sent: unknown) =>
  typeof sent === "string" ? sent.slice(0, LIMITS.nameChars) : "";

/** Resolves to the id of the partner that the form has proved to be. */
async function identify(ctx: Context, request: FastifyRequest, form: { intent: string }) {
  await request.server.limit.signInsPerAddress(request);
  if (form.intent === "reset") {
    const { phone, code, password } = checked(schemas.resetSchema, form);
    return resetPassword(ctx, phone, code, password);
  }
  const { phone, password } = checked(schemas.signInSchema, form);
  if (form.intent === "sign-in") return signIn(ctx, phone, password);
  await request.server.limit.signUpsPerAddress(request);
  return createAccount(ctx, { phone }, await hashPassword(password));
}

export function authRoutes(origins: () => [string, ...string[]], oneTapAccounts: OneTapAccount[]) {
  function pageFor(request: FastifyRequest, sent: { intent?: string }) {
    const asked = checked(schemas.authorizeSchema, sent);
    const allowed = [`${APP_SCHEME}://auth`, ...origins().map((at) => `${at}${APP_PATH}auth`)];
    if (!allowed.includes(asked.redirect_uri)) {
      throw badInput({ redirect_uri: problem("not_a_choice", { choices: allowed.join(", ") }) });
    }
    const language = languageOf(request, asked.ui_locales);
    return { asked, language, resetting: sent.intent === "reset", oneTapAccounts };
  }

  return [
    route({
      call: "GET /.well-known/oauth-authorization-server",
      operationId: "readSignInSettings",
      summary: "Where and how to sign in",
      access: "public",
      handle() {
        const [issuer] = origins();
        return {
          issuer,
          authorization_endpoint: `${issuer}/auth/authorize`,
          token_endpoint: `${issuer}/auth/token`,
          revocation_endpoint: `${issuer}/auth/revoke`,
          response_types_supported: ["code"],
          grant_types_supported: ["authorization_code"],
          code_challenge_methods_supported: ["S256"],
          token_endpoint_auth_methods_supported: ["none"],
          revocation_endpoint_auth_methods_supported: ["none"],
          ui_locales_supported: LANGUAGES,
        };
      },
    }),
    route({
      call: "GET /auth/authorize",
      operationId: "readSignInPage",
      summary: "The sign-in page",
      access: "public",
      gives: "page",
      query: schemas.authorizePageSchema,
      handle: (_, { query, request, reply }) => signInPage(reply, pageFor(request, query)),
    }),
    route({
      call: "POST /auth/authorize",
      operationId: "submitSignInPage",
      summary: "Sign in, create an account or use a reset code. Success redirects with a code.",
      access: "public",
      takes: "form",
      gives: "page",
      body: schemas.authorizeFormSchema,
      async handle(ctx, { body, request, reply }) {
        const page = pageFor(request, body);
        try {
          const partnerId = await identify(ctx, request, body);
          return void reply.redirect(await redirectWithCode(ctx, page.asked, partnerId));
        } catch (refused) {
          if (!(refused instanceof Refusal)) throw refused;
          const [phone, code] = [body.phone, body.code].map(asTyped);
          return signInPage(reply, { ...page, phone, code, refused });
        }
      },
    }),
    route({
      call: "POST /auth/token",
      operationId: "redeemCode",
      summary: "Trade a code and its PKCE verifier for a token",
      access: "public",
      takes: "form",
      body: schemas.tokenSchema,
      handle: (ctx, { request, body }) => redeemCode(ctx, request, body),
    }),
    route({
      call: "POST /auth/revoke",
      operationId: "signOut",
      summary: "Sign out, which also ends a duty begun before `at`",
      access: "public",
      takes: "form",
      body: schemas.revokeSchema,
      handle: (ctx, { body }) => signOut(ctx, body).then(() => ({})),
    }),
    route({
      call: "POST /staff/partners/{id}/reset-code",
      operationId: "issueResetCode",
      summary: "Issue a partner a one-use password reset code, and end their sign-ins",
      access: "staff",
      handle: (ctx, { me, params }) => issueResetCode(ctx, params.id, me.id),
    }),
  ];
}
