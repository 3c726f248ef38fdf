import type { InferType } from "yup";
import type { audienceQuery, broadcastSchema } from "../schemas/broadcast";
import type { Message } from "./message";

export interface Audience {
  recipients: number;
}

export interface BroadcastCalls {
  "GET /staff/messages/audience": { query: InferType<typeof audienceQuery>; reply: Audience };
  "POST /staff/messages": { body: InferType<typeof broadcastSchema>; reply: Message };
}
