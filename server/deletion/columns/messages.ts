import type { MessageTables } from "../../db/tables/messages";
import { type Classed, each, PLAIN, removed } from "./classes";

export const messages: Classed<MessageTables> = {
  messages: {
    ...each(PLAIN, "id", "audienceCity", "title", "body", "urgent", "sentBy", "createdAt"),
    ...each(removed("messages"), "audience", "template"),
    serial: PLAIN,
  },
  broadcast_counter: each(PLAIN, "id", "serial"),
  inboxes: each(removed("messages"), "partnerId", "serial", "size"),
  inbox: each(removed("messages"), "partnerId", "messageId", "position", "bannerUntil", "readAt"),
};
