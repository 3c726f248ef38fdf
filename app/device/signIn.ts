import { OAUTH_CLIENT_ID } from "core/api/common";
import type { Language } from "core/language";
import { type AuthRequest, exchangeCodeAsync, loadAsync } from "expo-auth-session";
import { useEffect, useState } from "react";
import { SERVER_URL } from "./serverAddress";
import { REDIRECT_URI } from "./signInReturn";

export { finishSignInPopup } from "./signInReturn";

const TIMEOUT_MS = 15_000;
const CLIENT = { clientId: OAUTH_CLIENT_ID, redirectUri: REDIRECT_URI };
const ENDPOINTS = {
  authorizationEndpoint: `${SERVER_URL}/auth/authorize`,
  tokenEndpoint: `${SERVER_URL}/auth/token`,
};

/** The library's own request has no deadline. */
function redeem(code: string, verifier: string): Promise<string> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error("The token request timed out")), TIMEOUT_MS);
    exchangeCodeAsync({ ...CLIENT, code, extraParams: { code_verifier: verifier } }, ENDPOINTS)
      .then(({ accessToken }) => {
        if (!accessToken) throw new Error("The reply held no token");
        resolve(accessToken);
      })
      .catch(reject)
      .finally(() => clearTimeout(timer));
  });
}

export function useSignInRequest(language: Language): {
  ready: boolean;
  /** Resolves to the permission token, or to null if the page was dismissed. */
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
    const verifier = request.codeVerifier;
    const result = await request
      .promptAsync(ENDPOINTS, { preferEphemeralSession: true })
      .finally(() => setTries((count) => count + 1));
    if (result.type === "error") throw result.error ?? new Error("Sign-in was refused");
    return result.type === "success" ? redeem(result.params.code ?? "", verifier) : null;
  }

  return { ready: request !== null, signIn };
}
