import type { Message } from "core/api/message";
import { isUnfinished } from "core/job/progress";
import { hasBanner } from "core/message";
import { findJob, useOutbox } from "hooks/useOutbox";
import type { OutboxState } from "outbox/types";
import { useSyncExternalStore } from "react";
import { keptIn } from "state/kept";
import { followOutbox, serverNow, useSession } from "state/session";

/** Those that show with no signal: the newest page, and the urgent one, which may be older. */
function keptMessages(state: OutboxState): Message[] {
  const urgent = keptIn(state, "poll")?.value.urgent;
  const page = keptIn(state, "inbox")?.value.items ?? [];
  return urgent && !page.some(({ id }) => id === urgent.id) ? [urgent, ...page] : page;
}

function unreadCount(state: OutboxState | undefined): number {
  const page = state && keptIn(state, "inbox")?.value;
  if (!page) return 0;
  const readHere = ({ id, readAt }: Message) => !readAt && state.readMessageIds.includes(id);
  return page.unread - page.items.filter(readHere).length;
}

export const useUnreadCount = (): number =>
  useSyncExternalStore(followOutbox, () =>
    unreadCount(useSession.getState().account?.outbox?.getState()),
  );

export const useKeptMessage = (id: string): Message | undefined =>
  useOutbox((state) => keptMessages(state).find((message) => message.id === id));

/** The newest message that has a banner. */
export const useUrgentMessage = (): Message | undefined =>
  useOutbox((state) => {
    // A job that the phone has yet to read is a new one.
    const isOpenJob = (assignmentId: string) => {
      const view = findJob(state, assignmentId);
      return !view || isUnfinished(view.job);
    };
    return keptMessages(state).find(
      (message) =>
        !state.readMessageIds.includes(message.id) && hasBanner(message, isOpenJob, serverNow()),
    );
  });
