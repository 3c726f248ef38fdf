import type { PartOf } from "core/api/calls";
import type { Context } from "../context";
import { assign } from "../jobs/assignments";
import { tellAboutJobs } from "../messages/system";
import { withBooking } from "./lock";
import {
  needsCancelling,
  requireAssignable,
  requireBookingAsSeen,
  requireNotClosed,
} from "./rules";
import { cancelBookings, takeBack } from "./store";

export const reassignBooking = (
  ctx: Context,
  id: string,
  { partnerId, ...seen }: PartOf<"POST /staff/bookings/{id}/reassign", "body">,
) =>
  withBooking(ctx, id, partnerId, async (tx, booking, partner) => {
    const isAlreadySo = booking.partnerId === partnerId;
    if (!isAlreadySo) requireBookingAsSeen(seen, booking);
    requireNotClosed(booking);
    if (isAlreadySo) return;
    if (partnerId) await requireAssignable(tx, [booking], partner);
    await tellAboutJobs(tx, await takeBack(tx, [booking], "reassigned"), "reassigned");
    if (partnerId) await tellAboutJobs(tx, [await assign(tx, booking, partnerId)], "assigned");
  });

export const cancelBooking = (
  ctx: Context,
  id: string,
  { reason, ...seen }: PartOf<"POST /staff/bookings/{id}/cancel", "body">,
) =>
  withBooking(ctx, id, null, async (tx, booking) => {
    if (!needsCancelling(booking, reason, seen)) return;
    const jobs = await cancelBookings(tx, [booking], reason);
    await tellAboutJobs(tx, jobs, "staff_cancelled", { reason });
  });
