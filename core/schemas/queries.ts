import type { InferType } from "yup";
import { PARTNER_STATUSES } from "../api/partner";
import { PAYOUT_STATUSES } from "../api/wallet";
import { BOOKING_STATUSES } from "../job/progress";
import { LIMITS } from "../limits";
import { problem } from "../problem";
import * as field from "./fields";
import { pointFields } from "./job";
import { city } from "./partner";

// In a query string, a blank value is the same as none.
const oneOf = <Value extends string>(values: readonly Value[]) =>
  field
    .choice(values)
    .transform((value: unknown) => (value === "" ? undefined : value))
    .optional();

const trueOrFalse = oneOf(["true", "false"]);
const search = field.omittable(field.line(LIMITS.searchChars));
const cursor = field.omittable(
  field.line(LIMITS.searchChars).matches(/^[\w:.-]*$/, { message: problem("bad_cursor") }),
);

export const pageQuery = field.record({ cursor });
export const offersQuery = field.record({ cursor: field.omittable(field.id()) });
export const jobsQuery = field.record({ cursor, since: field.omittable(field.instant()) });
export const messagesQuery = field.record({ cursor, urgentUnread: trueOrFalse });
/** `v` only tells one ID photo's address from the next one's. */
export const photoQuery = field.record({ size: oneOf(["thumb"]), v: field.omittable(field.id()) });

const coordinate = (name: "lat" | "lng", other: "lat" | "lng") =>
  field
    .numeric(pointFields[name])
    .optional()
    .test("pair", problem("required"), (value, { parent }) => {
      return value !== undefined || parent[other] === undefined;
    });

export const routeQuery = field.record({
  lat: coordinate("lat", "lng"),
  lng: coordinate("lng", "lat"),
  bookingId: field.omittable(field.id()),
});

export const partnersQuery = field.record({ cursor, search, status: oneOf(PARTNER_STATUSES) });

export const bookingsQuery = field.record({
  cursor,
  search,
  status: oneOf(BOOKING_STATUSES),
  date: field.omittable(field.date()),
});

export const payoutsQuery = field.record({
  cursor,
  partnerId: field.omittable(field.id()),
  status: oneOf(PAYOUT_STATUSES),
});

export const audienceQuery = field.record({ audienceCity: field.omittable(city) });
export const noticesQuery = field.record({ cursor, handled: trueOrFalse });

export type JobsQuery = InferType<typeof jobsQuery>;
export type MessagesQuery = InferType<typeof messagesQuery>;
export type RouteQuery = InferType<typeof routeQuery>;
export type PartnersQuery = InferType<typeof partnersQuery>;
export type BookingsQuery = InferType<typeof bookingsQuery>;
export type PayoutsQuery = InferType<typeof payoutsQuery>;
export type NoticesQuery = InferType<typeof noticesQuery>;
