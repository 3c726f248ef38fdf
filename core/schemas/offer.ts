import type { InferType } from "yup";
import { LIMITS } from "../limits";
import { jobPay } from "./booking";
import * as field from "./fields";

export const offersQuery = field.record({ cursor: field.omittable(field.id()) });

const seenOffer = field.record({
  id: field.id(),
  date: field.date(),
  slotStart: field.time(),
  payoutAmountPaise: jobPay,
});

/** Staff can edit an open booking, so `seen` gives the terms that the partner is agreeing to. */
export const acceptSchema = field.record({
  bookingIds: field.list(field.id(), 1, LIMITS.offersPerAccept),
  seen: field.list(seenOffer, 0, LIMITS.offersPerAccept).optional(),
});

export type SeenOffer = InferType<typeof seenOffer>;
export type AcceptInput = InferType<typeof acceptSchema>;
