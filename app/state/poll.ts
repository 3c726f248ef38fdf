import { queryClient } from "api/queryClient";
import type { ReadName } from "core/api/calls";
import type { Message, Versions } from "core/api/message";
import { api } from "core/api/request";
import { refreshAccount } from "./account";
import { keptIn, type LastPoll } from "./kept";
import type { WorkingAccount } from "./session";

const ALERTS_REMEMBERED = 20;

const ofCalls = (...names: string[]) => ({
  predicate: ({ queryKey }: { queryKey: readonly unknown[] }) => names.includes(`${queryKey[0]}`),
});

async function keepReply(
  { link, outbox }: WorkingAccount,
  key: "wallet" | "inbox",
  name: "GET /wallet" | "GET /messages",
  lists: ReadName[],
): Promise<boolean> {
  const result = await link.call<unknown>(api(name));
  if (result.kind !== "ok") return false;
  await outbox.keep(key, result.body);
  // A list that was read earlier must not show in place of this newer reply.
  void queryClient.resetQueries(ofCalls(...lists));
  return true;
}

/** How each part is read again. Each resolves to whether that worked. */
const READS: Record<keyof Versions, (account: WorkingAccount) => Promise<boolean>> = {
  account: refreshAccount,
  jobs: ({ outbox }) => outbox.refresh(),
  wallet: (account) =>
    keepReply(account, "wallet", "GET /wallet", ["GET /wallet/entries", "GET /wallet/payouts"]),
  inbox(account) {
    // Staff's changes to regular cars always come with a message.
    void queryClient.invalidateQueries(ofCalls("GET /regular-cars"));
    return keepReply(account, "inbox", "GET /messages", ["GET /messages"]);
  },
};

/**
 * The app's one poll. It reads again whatever the reply says has changed, and resolves to the
 * urgent messages that are new.
 */
export async function poll(account: WorkingAccount): Promise<Message[]> {
  const { link, outbox } = account;
  if (!link.isOnline()) return [];
  const askedMs = Date.now();
  const query = { urgentUnread: "true", versions: "true" } as const;
  const result = await link.call(api("GET /messages", { query }));
  if (result.kind !== "ok" || !result.body.versions) return [];
  const { items, versions: latest } = result.body;

  const { alertedIds = [], versions = {} } = keptIn(outbox.getState(), "poll")?.value ?? {};
  const fresh = items.filter(({ id }) => !alertedIds.includes(id));
  const parts = Object.keys(READS) as (keyof Versions)[];
  const behind = new Set(parts.filter((part) => versions[part] !== latest[part]));
  const keep = (alerted: Message[]) =>
    outbox.keep("poll", {
      askedMs,
      urgent: items[0] ?? null,
      alertedIds: [...alertedIds, ...alerted.map(({ id }) => id)].slice(-ALERTS_REMEMBERED),
      versions: Object.fromEntries(
        parts.filter((part) => !behind.has(part)).map((part) => [part, latest[part]]),
      ),
    } satisfies LastPoll);

  // The banner does not wait for the reads.
  if (behind.size > 0) await keep([]);
  await Promise.all(
    [...behind].map(async (part) => (await READS[part](account)) && behind.delete(part)),
  );
  await keep(fresh);
  return fresh;
}
