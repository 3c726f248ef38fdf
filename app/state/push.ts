import { createPollingChannel, type PollingChannel } from "api/pushChannel";
import type { Message } from "core/api/message";
import { api } from "core/api/request";
import { announce } from "device/announce";
import { isInFront } from "device/foreground";
import { vibrate } from "device/haptics";
import { notify } from "device/notifications";
import { i18n } from "i18n";
import { updatePartner } from "./account";
import { onReconnect } from "./connect";
import { keptIn } from "./kept";
import { poll } from "./poll";
import { isWorking, useSession, type WorkingAccount } from "./session";
import { useSettings } from "./settings";

let channel: PollingChannel | null = null;

export const pollNow = async (): Promise<void> => channel?.checkNow();

export const pollIfDue = async (): Promise<void> => channel?.checkIfDue();

async function alert(message: Message): Promise<void> {
  if (!isInFront()) return notify(message, i18n.t("inbox.urgentKind"));
  vibrate("warning");
  announce(message.title);
}

/** A token that cannot be saved now is saved at the next opening. */
async function savePushToken({ partner, link }: WorkingAccount, pushToken: string) {
  if (partner.pushToken === pushToken) return;
  const result = await link.call(api("PATCH /me", { body: { pushToken } }));
  if (result.kind === "ok") updatePartner(result.body);
}

/** Polls at once when the phone's own sending has changed the wallet or the inbox. */
function pollAfterSending({ outbox }: WorkingAccount): () => void {
  const count = () => {
    const { jobs, unsentReads } = outbox.getState();
    const credited = jobs.filter(({ job }) => job.pay === "credited").length;
    return { credited, reads: unsentReads.length };
  };
  let before = count();
  return outbox.subscribe(() => {
    const now = count();
    if (now.credited > before.credited || now.reads < before.reads) void pollNow();
    before = now;
  });
}

/** Returns a function that stops listening. */
function listen(account: WorkingAccount): () => void {
  const own = createPollingChannel({
    token: `poll:${useSettings.getState().installId}`,
    poll: () => poll(account),
    lastPolledMs: keptIn(account.outbox.getState(), "poll")?.value.askedMs ?? 0,
  });
  channel = own;
  const stops = [
    own.onMessage(alert),
    onReconnect(account.link, () => void pollNow()),
    pollAfterSending(account),
    own.unregister,
  ];
  void own.register().then((token) => savePushToken(account, token));
  if (isInFront()) void pollNow();
  return () => {
    stops.forEach((stop) => stop());
    channel = null;
  };
}

/** Listens for as long as an approved partner is signed in, with or without a screen. */
export function followMessages(): void {
  let stop: (() => void) | null = null;
  useSession.subscribe(({ account }, { account: before }) => {
    if (isWorking(account) && isWorking(before) && account.link === before.link) return;
    stop?.();
    stop = isWorking(account) ? listen(account) : null;
  });
  // Automatic messages come in the language of the request.
  i18n.on("languageChanged", () => void pollNow());
}
