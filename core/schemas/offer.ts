import { LIMITS } from "../limits";
import * as field from "./fields";

export const offersQuery = field.record({ cursor: field.omittable(field.id()) });

export const acceptSchema = field.record({
  bookingIds: field.list(field.id(), 1, LIMITS.offersPerAccept),
});
