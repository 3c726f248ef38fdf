import type { Message, MessagePage, Versions } from "core/api/message";
import type { Wallet } from "core/api/wallet";
import type { Instant } from "core/time";
import type { OutboxState } from "outbox/types";

export interface LastPoll {
  /** On the phone's clock. */
  askedMs: number;
  urgent: Message | null;
  /** The latest urgent messages that the partner has been alerted to. */
  alertedIds: string[];
  /** A part is left out while the phone's copy of it is behind. */
  versions: Partial<Versions>;
}

/** The replies that are kept in the account's file, so that they show with no signal. */
interface KeptReads {
  poll: LastPoll;
  wallet: Wallet;
  inbox: MessagePage;
}

export const keptIn = <Key extends keyof KeptReads>(state: OutboxState, key: Key) =>
  state.kept[key] as { value: KeptReads[Key]; readAt: Instant } | undefined;

/** When a kept reply was last known to be current. */
export function currentAt(state: OutboxState, key: "wallet" | "inbox"): Instant | undefined {
  const poll = keptIn(state, "poll");
  return poll?.value.versions[key] ? poll.readAt : keptIn(state, key)?.readAt;
}
