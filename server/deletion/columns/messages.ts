import type { MessageTables } from "../../db/tables/messages";
import { type Classed, each, PLAIN, removed } from "./classes";

export const messages: Classed<MessageTables> = {
  messages: {
    ...each(PLAIN, "id", "audienceCity", "title", "body", "urgent", "sentBy", "createdAt"),
    ...each(removed("messages"), "audience", "template"),
  },
  inbox: each(removed("messages"), "partnerId", "messageId", "urgent", "createdAt", "readAt"),
};
