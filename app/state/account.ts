import { queryClient } from "api/queryClient";
import { request } from "api/request";
import type { ErrorBody } from "core/api/common";
import type { Partner } from "core/api/partner";
import { api } from "core/api/request";
import { eraseSecret, readSecret, writeSecret } from "device/secrets";
import { NewerFormatError } from "outbox";
import { eraseAccountFile, openAccountFile } from "./accountFile";
import { connect, withLink } from "./connect";
import { dismissPrompt } from "./prompt";
import { revokeOldTokens, revokeToken } from "./revoke";
import { type Account, useSession } from "./session";
import { saveSettings, useSettings } from "./settings";

const TOKEN = "token";

async function open(token: string, partner: Partner): Promise<void> {
  const link = connect(token, (status, error) => void shutOut(token, status, error));
  link.subscribe(() => {
    useSession.setState({ online: link.isOnline() });
    if (link.isOnline()) void Promise.all([queryClient.invalidateQueries(), refreshAccount()]);
  });
  try {
    const onBusy = () => useSession.setState({ obstacle: "other_tab" });
    const file =
      partner.role === "partner" ? await openAccountFile(partner.id, link, onBusy) : null;
    const close = async () => {
      link.close();
      await file?.close();
    };
    const account = { token, partner, link, outbox: file?.outbox ?? null, close };
    useSession.setState({ account, obstacle: null, online: true, signedOutBecause: null });
    file?.outbox.setAllowed(partner.status === "approved");
    void refreshAccount();
  } catch (error) {
    link.close();
    useSession.setState({
      obstacle: error instanceof NewerFormatError ? "newer_format" : "storage",
    });
  }
}

/** Opens the account that was signed in last. It needs no network. */
export async function restoreAccount(): Promise<void> {
  const token = await readSecret(TOKEN);
  const { partner } = useSettings.getState();
  if (token && partner) await open(token, partner);
  else useSession.setState({ obstacle: null });
}

export async function beginAccount(token: string): Promise<void> {
  // Revoking ends duty, so it must not come after this sign-in's duty has begun.
  await revokeOldTokens();
  const partner = await withLink(token, (link) => request(link, api("GET /me")));
  await saveSettings({ partner });
  await writeSecret(TOKEN, token);
  await open(token, partner);
}

/** Takes in the account's record as the server last gave it. */
export function updatePartner(partner: Partner): void {
  const { account } = useSession.getState();
  if (account?.partner.id !== partner.id) return;
  useSession.setState({ account: { ...account, partner } });
  account.outbox?.setAllowed(partner.status === "approved");
  void saveSettings({ partner });
}

/** Reads the account and the operator again. If that fails, the last copies stand. */
export async function refreshAccount(): Promise<void> {
  const { account } = useSession.getState();
  if (!account) return;
  const askedMs = Date.now();
  const [me, operator] = await Promise.all([
    account.link.call(api("GET /me")),
    account.link.call(api("GET /operator")),
  ]);
  if (operator.kind === "ok") void saveSettings({ operator: operator.body });
  if (me.kind !== "ok" || useSession.getState().account?.token !== account.token) return;
  updatePartner(me.body);
  await account.outbox?.absorbPartner(me.body, askedMs).catch(() => undefined);
}

async function shutOut(token: string, status: 401 | 403, { code }: ErrorBody): Promise<void> {
  const { account } = useSession.getState();
  if (account?.token !== token) return;
  if (status === 401) {
    const deleted = code === "account_deleted";
    return end(account, deleted ? "deleted" : "expired", deleted);
  }
  // Tracking stops now, and the reason follows with the account's record.
  if (code === "account_suspended") updatePartner({ ...account.partner, status: "suspended" });
  return refreshAccount();
}

async function end(
  account: Account,
  signedOutBecause: "expired" | "deleted" | null,
  erase: boolean,
) {
  const { id } = account.partner;
  const unsent = erase ? 0 : (account.outbox?.getState().unsent.jobs ?? 0);
  // Sign-in is held back until the file is closed, since the same account may open it again.
  useSession.setState({ account: null, signedOutBecause, online: true, obstacle: "starting" });
  queryClient.clear();
  dismissPrompt();
  try {
    await eraseSecret(TOKEN);
    const waitingJobs = { ...useSettings.getState().waitingJobs, [id]: unsent };
    await saveSettings({ partner: null, applicationDraft: null, waitingJobs });
    await account.close();
    if (erase && account.outbox) await eraseAccountFile(id);
  } finally {
    useSession.setState({ obstacle: null });
  }
}

/** Ends duty and signs out. Unsent work stays on the phone for this account's next sign-in. */
export async function endAccount(account: Account): Promise<void> {
  const { outbox, token } = account;
  if (outbox?.getState().dutyStartAt) await outbox.setDuty(false).catch(() => undefined);
  await outbox?.flushDuty();
  outbox?.setAllowed(false);
  const revoked = await revokeToken(token);
  await end(account, null, revoked && !outbox?.getState().unsent.jobs);
}
