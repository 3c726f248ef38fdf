import OAuth2Server from "@node-oauth/oauth2-server";
import type { Token } from "core/api/auth";
import { OAUTH_CLIENT_ID } from "core/api/common";
import type { AuthorizeRequest, TokenRequest } from "core/schemas/auth";
import { MINUTE_MS, toInstant } from "core/time";
import type { FastifyRequest } from "fastify";
import { type Context, instantNow } from "../context";
import { NEVER } from "../db/tables";
import { refusal } from "../refusal";
import { digestOf, newSecret } from "./secrets";
import { issueToken } from "./tokens";

const CODE_LIFE_MS = 5 * MINUTE_MS;
const CLIENT = { id: OAUTH_CLIENT_ID, grants: ["authorization_code"] };

/** The address that takes a signed-in partner back to the app, with a one-use code. */
export async function redirectWithCode(ctx: Context, asked: AuthorizeRequest, partnerId: string) {
  const code = newSecret();
  await ctx.db
    .insertInto("auth_codes")
    .values({
      hash: digestOf(code),
      partnerId,
      redirectUri: asked.redirect_uri,
      codeChallenge: asked.code_challenge,
      expiresAt: toInstant(ctx.now() + CODE_LIFE_MS),
    })
    .execute();
  const query = new URLSearchParams({ code, ...(asked.state && { state: asked.state }) });
  return `${asked.redirect_uri}?${query}`;
}

const modelFor = (ctx: Context): Partial<OAuth2Server.AuthorizationCodeModel> => ({
  getClient: async (id) => id === CLIENT.id && CLIENT,
  // Reading a code deletes it, so only one of two racing redemptions finds it.
  async getAuthorizationCode(authorizationCode) {
    const code = await ctx.db
      .deleteFrom("auth_codes")
      .where("hash", "=", digestOf(authorizationCode))
      .where("expiresAt", ">", instantNow(ctx))
      .returningAll()
      .executeTakeFirst();
    if (!code) return false;
    // The library would judge expiry by the system's clock, and ours has judged it already.
    const expiresAt = new Date(NEVER);
    const user = { id: code.partnerId };
    return {
      ...code,
      authorizationCode,
      codeChallengeMethod: "S256",
      expiresAt,
      client: CLIENT,
      user,
    };
  },
  revokeAuthorizationCode: async () => true,
  saveToken: async (_, client, user) => ({
    accessToken: await issueToken(ctx, user.id),
    client,
    user,
  }),
});

export async function redeemCode(ctx: Context, request: FastifyRequest, body: TokenRequest) {
  const model = modelFor(ctx) as OAuth2Server.AuthorizationCodeModel;
  const response = new OAuth2Server.Response();
  try {
    await new OAuth2Server({ model, requirePKCE: true }).token(
      new OAuth2Server.Request({ method: "POST", headers: request.headers, query: {}, body }),
      response,
    );
  } catch (error) {
    const { inner, message } = error as OAuth2Server.OAuthError;
    if (error instanceof OAuth2Server.ServerError) throw inner ?? error;
    throw refusal(400, "bad_grant", { cause: message });
  }
  return response.body as Token;
}
