import { queryClient } from "api/queryClient";
import { request } from "api/request";
import type { ErrorBody } from "core/api/common";
import type { Partner } from "core/api/partner";
import { api } from "core/api/request";
import { SECOND_MS } from "core/time";
import { reportCrash } from "device/crashReports";
import { isInFront } from "device/foreground";
import { eraseSecret, readSecret, writeSecret } from "device/secrets";
import { NewerFormatError } from "outbox";
import pLimit from "p-limit";
import { AT_ONCE, eraseDueFiles, openAccountFile, toEraseWithout } from "./accountFile";
import { connect, onReconnect, withLink } from "./connect";
import { dismissPrompt } from "./prompt";
import { revokeOldToken, revokeSoon } from "./revoke";
import { type Account, isWorking, serverNow, useSession } from "./session";
import { loadSettings, saveSettings, useSettings } from "./settings";

const TOKEN = "token";
const TOKEN_RETRY_MS = 5 * SECOND_MS;

/** Opening and closing take turns, so that an account's file is never open twice. */
const inTurn = pLimit(1);

/** An approved partner's record is read when the poll says that it has changed. */
export function refreshUnlessPolled(): void {
  if (!isWorking(useSession.getState().account)) void refreshAccount();
}

async function open(token: string, partner: Partner): Promise<void> {
  const link = connect(token, {
    serverId: useSettings.getState().serverId,
    onShutOut: (status, error) => void shutOut(token, status, error),
  });
  link.subscribe(() => {
    useSession.setState({ online: link.isOnline(), otherServer: link.isOtherServer() });
  });
  onReconnect(link, () => {
    void queryClient.invalidateQueries();
    refreshUnlessPolled();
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
    file?.outbox.setAllowed(partner.status === "approved");
    useSession.setState({ account, obstacle: null, online: true, signedOutBecause: null });
    refreshUnlessPolled();
  } catch (error) {
    link.close();
    useSession.setState({
      obstacle: error instanceof NewerFormatError ? "newer_format" : "storage",
    });
  }
}

let tokenRetry: ReturnType<typeof setTimeout> | undefined;

/**
 * The keystore or the settings can fail for a moment or for good. The first failure offers Try
 * again, and the next leads to Sign in. Nothing is erased, and reading goes on, since nobody can
 * sign in underground.
 */
function onUnreadableSignIn(error: unknown): void {
  const { obstacle } = useSession.getState();
  if (obstacle === "starting") reportCrash(error);
  if (obstacle === "starting" || (obstacle && !isInFront())) {
    return useSession.setState({ obstacle: "storage" });
  }
  useSession.setState({ obstacle: null, signedOutBecause: "expired" });
  clearTimeout(tokenRetry);
  tokenRetry = setTimeout(() => void restoreAccount(), TOKEN_RETRY_MS);
}

/** Opens the account that was signed in last, unless one is open. It needs no network. */
export const restoreAccount = (): Promise<void> =>
  inTurn(async () => {
    if (useSession.getState().account) return;
    await loadSettings();
    await eraseDueFiles();
    const { partner } = useSettings.getState();
    const token = partner && (await readSecret(TOKEN));
    if (token) await open(token, partner);
    else useSession.setState({ obstacle: null });
  }).catch(onUnreadableSignIn);

export async function beginAccount(token: string): Promise<void> {
  await revokeOldToken();
  const link = connect(token);
  const partner = await withLink(link, () => request(link, api("GET /me")));
  await inTurn(async () => {
    await useSession.getState().account?.close();
    // First, so that a token which could not be read is never taken for this account's.
    await eraseSecret(TOKEN);
    await saveSettings({ partner, serverId: link.serverId(), toErase: toEraseWithout(partner.id) });
    // With a broken keystore the sign-in lasts until the app closes.
    await writeSecret(TOKEN, token).catch(reportCrash);
    await open(token, partner);
  });
}

/** Takes in the account's record as the server last gave it. */
export function updatePartner(partner: Partner): void {
  const { account } = useSession.getState();
  if (account?.partner.id !== partner.id) return;
  account.outbox?.setAllowed(partner.status === "approved");
  useSession.setState({ account: { ...account, partner } });
  void saveSettings({ partner });
}

/** Reads the account and the operator again, and resolves to whether that worked. */
export async function refreshAccount(): Promise<boolean> {
  const { account } = useSession.getState();
  if (!account) return false;
  const [me, operator] = await Promise.all([
    account.link.call(api("GET /me")),
    account.link.call(api("GET /operator")),
  ]);
  if (operator.kind === "ok") void saveSettings({ operator: operator.body });
  if (me.kind !== "ok" || useSession.getState().account?.token !== account.token) return false;
  // A sign-in from the first release learns its server here.
  void saveSettings({ serverId: account.link.serverId() });
  updatePartner(me.body);
  await account.outbox?.absorbPartner(me.body);
  void inTurn(() => eraseDueFiles(serverNow()));
  return operator.kind === "ok";
}

async function shutOut(token: string, status: 401 | 403, { code }: ErrorBody): Promise<void> {
  const { account } = useSession.getState();
  if (account?.token !== token) return;
  if (status === 401) {
    account.outbox?.setAllowed(false);
    const deleted = code === "account_deleted";
    return end(account, deleted ? "deleted" : "expired", deleted ? AT_ONCE : null);
  }
  // Tracking stops now, and the reason follows with the account's record.
  if (code === "account_suspended") updatePartner({ ...account.partner, status: "suspended" });
  await refreshAccount();
}

/** `eraseAtMs` is when the account's file may go. With null it stays for the next sign-in. */
function end(
  account: Account,
  signedOutBecause: "expired" | "deleted" | null,
  eraseAtMs: number | null,
) {
  const { id } = account.partner;
  const unsent = eraseAtMs === null ? (account.outbox?.getState().unsent.jobs ?? 0) : 0;
  // Sign-in may say that the file is erased, so it waits until that is so.
  useSession.setState({ account: null, online: true, otherServer: false, obstacle: "starting" });
  queryClient.clear();
  dismissPrompt();
  const waitingJobs = { ...useSettings.getState().waitingJobs, [id]: unsent };
  const toErase = toEraseWithout(id);
  if (account.outbox && eraseAtMs !== null) toErase[id] = eraseAtMs;
  const saved = saveSettings({ partner: null, applicationDraft: null, waitingJobs, toErase });
  return inTurn(async () => {
    await Promise.allSettled([saved, eraseSecret(TOKEN), account.close()]);
    await eraseDueFiles();
    useSession.setState({ obstacle: null, signedOutBecause });
  });
}

/**
 * Ends duty and signs out, without waiting for the server. Whatever is unsent stays on the phone
 * for this account's next sign-in, and so does the sent work that a restored server would need.
 */
export async function endAccount(account: Account): Promise<void> {
  const { outbox, token } = account;
  const state = outbox?.getState();
  await outbox?.setDuty(false);
  outbox?.setAllowed(false);
  await revokeSoon(token, outbox?.stamp() ?? null);
  const hasUnsent = state?.unsent.jobs || state?.unsentOther || state?.awaitingGps;
  await end(account, null, hasUnsent ? null : (outbox?.keepOnlyWork() ?? AT_ONCE));
}
