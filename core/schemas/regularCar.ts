import type { InferType } from "yup";
import * as field from "./fields";
import { seenRevs, subscriptionIds } from "./subscription";

/** False declines a proposed car, or gives up an accepted one. */
export const answerSchema = field.record({
  subscriptionIds,
  accept: field.yesOrNo(),
  seenRevs,
});
export type Answer = InferType<typeof answerSchema>;

export const dayOffSchema = field.record({ date: field.date(), off: field.yesOrNo() });
export type DayOffInput = InferType<typeof dayOffSchema>;
