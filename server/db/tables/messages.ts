import type { Instant } from "core/time";
import type { Json, YesOrNo } from "./values";

export interface MessageRow {
  id: string;
  /** "all", "city:" and a city's key, or "partner:" and an id. */
  audience: string;
  audienceCity: string | null;
  title: string;
  body: string;
  /** For an automatic message: a `Template`, which is worded when it is read. */
  template: Json | null;
  urgent: YesOrNo;
  sentBy: string | null;
  createdAt: Instant;
  /** Broadcasts are numbered in the order in which they commit. */
  serial: number | null;
}

export interface MessageTables {
  messages: MessageRow;
  /** One row, from the first broadcast on. */
  broadcast_counter: { id: number; serial: number };
  /** How far each partner's inbox has got: the last broadcast looked at, and its number of rows. */
  inboxes: { partnerId: string; serial: number; size: number };
  inbox: {
    partnerId: string;
    messageId: string;
    /** The order of arrival, with leading zeros, since a list's cursor is text. */
    position: string;
    /** Null unless the message is urgent. */
    bannerUntil: Instant | null;
    readAt: Instant | null;
  };
}
