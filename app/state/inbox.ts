import { createPollingChannel } from "api/pushChannel";
import { queryClient } from "api/queryClient";
import type { Message, MessagePage } from "core/api/message";
import { api } from "core/api/request";
import { announce } from "device/announce";
import { vibrate } from "device/haptics";
import { useEffect } from "react";
import { AppState } from "react-native";
import { create } from "zustand";
import { updatePartner } from "./account";
import { call, useOnline, useSession } from "./session";
import { useSettings } from "./settings";
import { write } from "./write";

interface Inbox {
  unread: number;
  /** The newest urgent message that has not been read. */
  urgent: Message | null;
}

const EMPTY: Inbox = { unread: 0, urgent: null };

export const useInbox = create<Inbox>(() => EMPTY);

async function poll(): Promise<MessagePage> {
  const page = await call(api("GET /messages", { query: { urgentUnread: "true" } }));
  if (page.unread > useInbox.getState().unread) {
    // A new message often tells of a job that was moved, or of pay.
    void useSession.getState().account?.outbox?.refresh();
    void queryClient.invalidateQueries({ queryKey: ["GET /messages"] });
  }
  useInbox.setState({ unread: page.unread, urgent: page.items[0] ?? null });
  return page;
}

async function savePushToken(pushToken: string) {
  if (useSession.getState().account?.partner.pushToken === pushToken) return;
  updatePartner(await call(api("PATCH /me", { body: { pushToken } })));
}

/** Listens for messages for as long as an approved partner is signed in and has a signal. */
export function usePushChannel(): void {
  const online = useOnline();
  useEffect(() => {
    if (!online) return undefined;
    const channel = createPollingChannel(`poll:${useSettings.getState().installId}`, poll);
    channel.onMessage((message) => {
      vibrate("warning");
      announce(message.title);
    });
    // A token that cannot be saved now is saved at the next opening.
    channel
      .register()
      .then(savePushToken)
      .catch(() => undefined);
    const returns = AppState.addEventListener("change", (state) => {
      if (state === "active") void channel.checkNow();
    });
    return () => {
      returns.remove();
      channel.unregister();
    };
  }, [online]);
  useEffect(() => () => useInbox.setState(EMPTY), []);
}

/** With no signal the message simply stays unread. */
export function markRead(id: string): void {
  write("POST /messages/{id}/read", { params: { id } })
    .then(poll)
    .catch(() => undefined);
}

/** A message that the banner or the Inbox has already read from the server. */
export function knownMessage(id: string): Message | undefined {
  const lists = queryClient.getQueriesData<{ pages: MessagePage[] }>({
    queryKey: ["GET /messages"],
  });
  const listed = lists.flatMap(([, list]) => list?.pages.flatMap((page) => page.items) ?? []);
  const { urgent } = useInbox.getState();
  return [...listed, ...(urgent ? [urgent] : [])].find((message) => message.id === id);
}
