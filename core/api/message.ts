import type { InferType } from "yup";
import type { messagesQuery } from "../schemas/message";
import type { Instant } from "../time";
import type { Page } from "./common";

/** A message that the system wrote has no `sentBy`, and comes in the request's language. */
export interface Message {
  id: string;
  title: string;
  body: string;
  urgent: boolean;
  audienceCity: string | null;
  sentBy: string | null;
  createdAt: Instant;
  readAt: Instant | null;
}

/** `GET /messages`, newest first. `?urgentUnread=true`, the poll, gives only the newest such one. */
export interface MessagePage extends Page<Message> {
  unread: number;
}

export interface MessageCalls {
  "GET /messages": { query: InferType<typeof messagesQuery>; reply: MessagePage };
  "POST /messages/{id}/read": { reply: Message };
}
