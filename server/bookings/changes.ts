import type { Context } from "../context";
import { assign } from "../jobs/assignments";
import { tellAboutJobs } from "../messages/system";
import { againstRule, found } from "../refusal";
import { withBooking } from "./lock";
import { cancelBookings, takeBack } from "./store";

export const reassignBooking = (ctx: Context, id: string, partnerId: string | null) =>
  withBooking(ctx, id, partnerId, async (tx, booking, partner) => {
    if (booking.status === "completed" || booking.status === "cancelled") {
      throw againstRule("booking_closed");
    }
    if (booking.partnerId === partnerId) return;
    await tellAboutJobs(tx, await takeBack(tx, [booking], "reassigned"), "reassigned");
    if (!partnerId) return;
    const { role, status } = found(partner);
    if (role !== "partner" || status !== "approved") throw againstRule("not_approved");
    await tellAboutJobs(tx, [await assign(tx, booking, partnerId)], "assigned");
  });

export const cancelBooking = (ctx: Context, id: string, reason: string) =>
  withBooking(ctx, id, null, async (tx, booking) => {
    if (booking.status === "cancelled") return;
    if (booking.status === "completed") throw againstRule("booking_closed");
    const jobs = await cancelBookings(tx, [booking], reason);
    await tellAboutJobs(tx, jobs, "staff_cancelled", { reason });
  });
