import * as field from "./fields";
import { cursor } from "./queries";

const id = field.omittable(field.id());

export const historyQuery = field.record({ partnerId: id, bookingId: id, payoutId: id, cursor });
