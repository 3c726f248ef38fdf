import type { Instant } from "core/time";
import type { Json, YesOrNo } from "./values";

export interface MessageRow {
  id: string;
  /** "all", "city:" and a city's key, or "partner:" and an id. */
  audience: string;
  audienceCity: string | null;
  title: string;
  body: string;
  /** For a system message: its kind and values, which are worded when it is read. */
  template: Json | null;
  urgent: YesOrNo;
  sentBy: string | null;
  createdAt: Instant;
}

export interface MessageTables {
  messages: MessageRow;
  inbox: {
    partnerId: string;
    messageId: string;
    urgent: YesOrNo;
    createdAt: Instant;
    readAt: Instant | null;
  };
}
