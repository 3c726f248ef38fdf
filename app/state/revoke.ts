import { api } from "core/api/request";
import { eraseSecret, readSecret, writeSecret } from "device/secrets";
import pLimit from "p-limit";
import { connect, withLink } from "./connect";
import { saveSettings, type SignOutTime, useSettings } from "./settings";

// Sign-out never waits for the server: it leaves its token here. The next sign-in, which needs a
// signal, sends it first, so there is never a second.
const UNREVOKED = "unrevoked-token";

const inTurn = pLimit(1);

async function revoke(token: string): Promise<void> {
  const { serverId, signedOutAt } = useSettings.getState();
  const { kind } = await withLink(connect(token, { serverId }), (link) =>
    link.call(api("POST /auth/revoke", { body: { token, ...signedOutAt } })),
  );
  const isTold = kind === "ok" || kind === "shut_out";
  if (isTold && (await readSecret(UNREVOKED)) === token) await eraseSecret(UNREVOKED);
}

/** The server ends a duty as of `signedOutAt`, however late it hears. */
export async function revokeSoon(token: string, signedOutAt: SignOutTime | null): Promise<void> {
  await saveSettings({ signedOutAt });
  await writeSecret(UNREVOKED, token).catch(() => {});
  inTurn(() => revoke(token)).catch(() => {});
}

/** If it fails, the next start or change of network tries again. */
export const revokeOldToken = (): Promise<void> =>
  inTurn(async () => {
    const token = await readSecret(UNREVOKED);
    if (token) await revoke(token);
  }).catch(() => {});
