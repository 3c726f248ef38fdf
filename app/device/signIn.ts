import { OAUTH_CLIENT_ID } from "core/api/common";
import type { Language } from "core/language";
import { SECOND_MS } from "core/time";
import {
  AuthRequest,
  type AuthSessionResult,
  exchangeCodeAsync,
  loadAsync,
} from "expo-auth-session";
import { useEffect, useState } from "react";
import { withDeadline } from "./deadline";
import { eraseSecret, readSecret, writeSecret } from "./secrets";
import { SERVER_URL } from "./serverAddress";
import { REDIRECT_URI } from "./signInReturn";

export { finishSignInPopup, useRedirect } from "./signInReturn";

const TIMEOUT_MS = 15 * SECOND_MS;
const CLIENT = { clientId: OAUTH_CLIENT_ID, redirectUri: REDIRECT_URI };
const ENDPOINTS = {
  authorizationEndpoint: `${SERVER_URL}/auth/authorize`,
  tokenEndpoint: `${SERVER_URL}/auth/token`,
};

/** Kept while the browser is in front, since Android may kill the app behind it. */
const ATTEMPT = "sign-in-attempt";

interface Attempt {
  state: string;
  verifier: string;
}

/** Once this run of the app has opened the browser, any redirect is for `promptAsync` to hear. */
let hasPrompted = false;

async function redeem(result: AuthSessionResult, verifier: string): Promise<string | null> {
  await eraseSecret(ATTEMPT).catch(() => {});
  if (result.type === "error") throw result.error ?? new Error("Sign-in was refused");
  if (result.type !== "success") return null;
  const code = { code: result.params.code ?? "", extraParams: { code_verifier: verifier } };
  const exchange = exchangeCodeAsync({ ...CLIENT, ...code }, ENDPOINTS);
  const { accessToken } = await withDeadline(exchange, TIMEOUT_MS);
  if (!accessToken) throw new Error("The reply held no token");
  return accessToken;
}

/** Finishes a sign-in that an earlier run of the app began. Resolves to null if there is none. */
export async function resumeSignIn(redirect: string): Promise<string | null> {
  const kept = hasPrompted ? null : await readSecret(ATTEMPT);
  if (!kept) return null;
  const { state, verifier } = JSON.parse(kept) as Attempt;
  return redeem(new AuthRequest({ ...CLIENT, state }).parseReturnUrl(redirect), verifier);
}

export function useSignInRequest(language: Language): {
  ready: boolean;
  /** Resolves to the token, or to null if the page was dismissed. */
  signIn(): Promise<string | null>;
} {
  const [request, setRequest] = useState<AuthRequest | null>(null);
  const [tries, setTries] = useState(0);

  // Made ahead of the tap, because a browser blocks a popup that opens after a wait.
  useEffect(() => {
    let wanted = true;
    void loadAsync({ ...CLIENT, extraParams: { ui_locales: language } }, ENDPOINTS).then(
      (loaded) => wanted && setRequest(loaded),
    );
    return () => {
      wanted = false;
    };
  }, [language, tries]);

  async function signIn() {
    if (!request?.codeVerifier) return null;
    const attempt: Attempt = { state: request.state, verifier: request.codeVerifier };
    const result = await prompt(request, attempt).finally(() => setTries((count) => count + 1));
    return redeem(result, attempt.verifier);
  }

  return { ready: request !== null, signIn };
}

function prompt(request: AuthRequest, attempt: Attempt): Promise<AuthSessionResult> {
  hasPrompted = true;
  // If it cannot be kept, sign-in still works for as long as the app lives.
  writeSecret(ATTEMPT, JSON.stringify(attempt)).catch(() => {});
  return request.promptAsync(ENDPOINTS, { preferEphemeralSession: true });
}
