import { bookingSchema, bookingsQuery, reassignSchema } from "core/schemas/booking";
import { reasonSchema } from "core/schemas/reason";
import { route } from "../http/route";
import { cancelBooking, reassignBooking } from "./changes";
import { createBookings } from "./create";
import { bookingDetail, listBookings } from "./queries";

export const bookingRoutes = [
  route({
    call: "GET /staff/bookings",
    operationId: "listBookings",
    summary: "Bookings, newest first, or one date's in slot order",
    access: "staff",
    query: bookingsQuery,
    handle: (ctx, { query }) => listBookings(ctx, query),
  }),
  route({
    call: "GET /staff/bookings/{id}",
    operationId: "readBooking",
    summary: "One booking, with the proof of each assignment",
    access: "staff",
    handle: (ctx, { params }) => bookingDetail(ctx, params.id),
  }),
  route({
    call: "POST /staff/bookings",
    operationId: "createBooking",
    summary: "Create a booking, or repeat one on chosen weekdays. The reply is the first.",
    access: "staff",
    body: bookingSchema,
    async handle(ctx, { me, body }) {
      await createBookings(ctx, body, me.id);
      return bookingDetail(ctx, body.id);
    },
  }),
  route({
    call: "POST /staff/bookings/{id}/reassign",
    operationId: "reassignBooking",
    summary: "Give a booking to a partner, or with null reopen it",
    access: "staff",
    body: reassignSchema,
    async handle(ctx, { params, body }) {
      await reassignBooking(ctx, params.id, body.partnerId);
      return bookingDetail(ctx, params.id);
    },
  }),
  route({
    call: "POST /staff/bookings/{id}/cancel",
    operationId: "cancelBooking",
    summary: "Cancel a booking at any status before completed",
    access: "staff",
    body: reasonSchema,
    async handle(ctx, { params, body }) {
      await cancelBooking(ctx, params.id, body.reason);
      return bookingDetail(ctx, params.id);
    },
  }),
];
