import { dateOf } from "core/time";
import { type Context, instantNow } from "../context";
import { NEVER } from "../db/tables";
import { readAssignedJob, selectAssignedJobs } from "../jobs/assignments";

/** A partner's unfinished jobs, and today's finished ones, as the route needs them. */
export async function dayJobs(ctx: Context, partnerId: string) {
  const rows = await selectAssignedJobs(ctx)
    .where("assignments.partnerId", "=", partnerId)
    .where("listedUntil", ">", instantNow(ctx))
    .where((eb) => eb("listedUntil", "=", NEVER).or("bookings.date", "=", dateOf(ctx.now())))
    .execute();
  return rows.map((row) => {
    const { id, bookingId, lat, lng, date, slotStart, slotEnd, progress } = readAssignedJob(row);
    const place = { lat, lng, placeKey: `${lat},${lng}` };
    return { ...progress, ...place, id: bookingId, assignmentId: id, date, slotStart, slotEnd };
  });
}
