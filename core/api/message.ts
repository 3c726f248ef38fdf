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
  /** In an inbox, for an urgent message: how long it has a banner, and for which unfinished jobs. */
  banner: { until: Instant; assignmentIds: string[] } | null;
  audienceCity: string | null;
  sentBy: string | null;
  createdAt: Instant;
  readAt: Instant | null;
}

/** Each changes when the reply of its call would. They can be compared only for equality. */
export interface Versions {
  /** `GET /jobs` */
  jobs: string;
  /** `GET /wallet` */
  wallet: string;
  /** `GET /messages` */
  inbox: string;
  /** `GET /me`, with duty but without the last location, and `GET /operator` */
  account: string;
}

/**
 * `GET /messages`, newest first. The poll is `?urgentUnread=true&versions=true`, which gives only
 * the newest message that has a banner, and tells what else is worth reading again.
 */
export interface MessagePage extends Page<Message> {
  unread: number;
  versions?: Versions;
}

export interface MessageCalls {
  "GET /messages": { query: InferType<typeof messagesQuery>; reply: MessagePage };
  "GET /messages/{id}": { reply: Message };
  "POST /messages/{id}/read": { reply: Message };
}
