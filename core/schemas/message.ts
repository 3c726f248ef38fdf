import type { InferType } from "yup";
import * as field from "./fields";
import { cursor, trueOrFalse } from "./queries";

export const messagesQuery = field.record({
  cursor,
  urgentUnread: trueOrFalse,
  versions: trueOrFalse,
});

export type MessagesQuery = InferType<typeof messagesQuery>;
