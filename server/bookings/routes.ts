import {
  bookingEditSchema,
  bookingSchema,
  bookingsQuery,
  cancelSchema,
  moveSchema,
  reassignSchema,
} from "core/schemas/booking";
import { route } from "../http/route";
import { cancelBooking, reassignBooking } from "./changes";
import { createBooking } from "./create";
import { editBooking } from "./edit";
import { moveBookings } from "./move";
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
    summary: "Create a booking, or with a repeat a subscription and its first booking",
    access: "staff",
    body: bookingSchema,
    async handle(ctx, { me, body }) {
      await createBooking(ctx, body, me.id);
      return bookingDetail(ctx, body.id);
    },
  }),
  route({
    call: "PATCH /staff/bookings/{id}",
    operationId: "editBooking",
    summary: "Change a booking that is not yet begun. Accepted pay is never lowered.",
    access: "staff",
    body: bookingEditSchema,
    async handle(ctx, { params, body }) {
      await editBooking(ctx, params.id, body);
      return bookingDetail(ctx, params.id);
    },
  }),
  route({
    call: "POST /staff/bookings/move",
    operationId: "moveBookings",
    summary: "Give bookings to a partner. A slot that has ended or would overlap gets a new time.",
    access: "staff",
    body: moveSchema,
    handle: (ctx, { body }) => moveBookings(ctx, body),
  }),
  route({
    call: "POST /staff/bookings/{id}/reassign",
    operationId: "reassignBooking",
    summary: "Give a booking to a partner, or with null reopen it",
    access: "staff",
    body: reassignSchema,
    async handle(ctx, { params, body }) {
      await reassignBooking(ctx, params.id, body);
      return bookingDetail(ctx, params.id);
    },
  }),
  route({
    call: "POST /staff/bookings/{id}/cancel",
    operationId: "cancelBooking",
    summary: "Cancel a booking at any status before completed",
    access: "staff",
    body: cancelSchema,
    async handle(ctx, { params, body }) {
      await cancelBooking(ctx, params.id, body);
      return bookingDetail(ctx, params.id);
    },
  }),
];
