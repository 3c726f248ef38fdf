import { type BookingFields, changesTo, isNotBegun } from "core/bookingFields";
import type { BookingEditInput } from "core/schemas/booking";
import { dateOf } from "core/time";
import { typeDate } from "core/typed/date";
import type { Context } from "../context";
import type { BookingRow } from "../db/tables";
import type { AssignedJob } from "../jobs/assignments";
import { tellAboutJobs } from "../messages/system";
import { choosablePackage } from "../packages/packages";
import { againstRule, fieldAgainstRule, refusal } from "../refusal";
import { withBooking } from "./lock";
import {
  requireNotBookedTwice,
  requireNotClosed,
  requireNotDayOff,
  requireSlotToCome,
} from "./rules";
import { editBookings } from "./store";

const touches = (changes: Partial<BookingFields>, ...names: (keyof BookingFields)[]) =>
  names.some((name) => name in changes);

async function requireAllowed(tx: Context, booking: BookingRow, changes: Partial<BookingFields>) {
  requireNotClosed(booking);
  if (!isNotBegun(booking)) throw againstRule("booking_begun");
  if (changes.date && booking.subscriptionId) throw fieldAgainstRule("date", "subscribed_date");
  const edited = { ...booking, ...changes };
  const isMoved = touches(changes, "date", "slotStart", "slotEnd");
  if (isMoved) requireSlotToCome(tx, edited);
  if (changes.date && booking.partnerId) await requireNotDayOff(tx, booking.partnerId, [edited]);
  if (changes.packageId) await choosablePackage(tx, changes.packageId);
  if (isMoved || touches(changes, "plate", "packageId")) await requireNotBookedTwice(tx, edited);
}

/** A job that leaves today is told of under today's date, which makes the message urgent. */
function tellOfEdit(tx: Context, job: AssignedJob, { date }: BookingRow) {
  return job.date !== date && date === dateOf(tx.now())
    ? tellAboutJobs(tx, [{ ...job, date }], "postponed", {
        to: typeDate(job.date),
      })
    : tellAboutJobs(tx, [job], "edited");
}

export const editBooking = (ctx: Context, id: string, input: BookingEditInput) =>
  withBooking(ctx, id, null, async (tx, booking) => {
    const changes = changesTo(booking, input);
    const names = Object.keys(changes) as (keyof BookingFields)[];
    if (names.length === 0) return;
    if (touches(changesTo(booking, input.seenFields ?? {}), ...names)) {
      throw refusal(409, "changed_meanwhile");
    }
    await requireAllowed(tx, booking, changes);
    // The cars at a site share its pin.
    if (touches(changes, "lat", "lng")) Object.assign(changes, { siteId: null, siteName: null });
    const [job] = await editBookings(tx, [{ booking, changes }]);
    if (job) await tellOfEdit(tx, job, booking);
  });
