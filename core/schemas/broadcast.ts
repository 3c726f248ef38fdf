import type { InferType } from "yup";
import { LIMITS } from "../limits";
import * as field from "./fields";
import { city } from "./partner";

export const broadcastSchema = field.record({
  id: field.id(),
  title: field.line(LIMITS.messageTitleChars),
  body: field.paragraph(LIMITS.messageBodyChars),
  urgent: field.yesOrNo(),
  audienceCity: field.omittable(city),
});

export type BroadcastInput = InferType<typeof broadcastSchema>;

export const audienceQuery = field.record({ audienceCity: field.omittable(city) });
