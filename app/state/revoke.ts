import { api } from "core/api/request";
import { eraseSecret, readSecret, writeSecret } from "device/secrets";
import { withLink } from "./connect";

// A sign-out with no signal leaves its token here. There is never a second, since signing in needs a signal.
const UNREVOKED = "unrevoked-token";

/** Resolves to whether the server was told. */
export async function revokeToken(token: string): Promise<boolean> {
  const body = { token };
  const { kind } = await withLink(token, (link) => link.call(api("POST /auth/revoke", { body })));
  const told = kind === "ok" || kind === "shut_out";
  await (told ? eraseSecret(UNREVOKED) : writeSecret(UNREVOKED, token));
  return told;
}

export async function revokeOldTokens(): Promise<void> {
  const token = await readSecret(UNREVOKED);
  if (token) await revokeToken(token);
}
