import { groupBy } from "core/groupBy";
import { changesOf } from "core/subscription/terms";
import { dateOf } from "core/time";
import { cancelBookings, editBookings, takeBack } from "../bookings/store";
import { inChunks } from "../chunks";
import type { Context } from "../context";
import type { BookingRow } from "../db/tables";
import { assignAsPlaced, insertAsPlaced, missingDates } from "./book";
import { type Change, type Effect, effectsOf } from "./effects";
import { carReader, layOut } from "./layout";
import { aboutJobs, type News } from "./news";
import { updateSubscription } from "./store";

async function storeChanges(tx: Context, changes: Change[], effects: Effect[]) {
  const isWithheld = ({ status, booking }: Effect) =>
    status === "cancelled" || (status === "kept" && booking.status === "cancelled");
  const withheld = groupBy(effects.filter(isWithheld), ({ after }) => after);
  for (const { before, after } of changes) {
    const own = withheld.get(after) ?? [];
    await updateSubscription(tx, {
      ...after,
      rev: before.rev + 1,
      withheldDates: own.map(({ booking }) => booking.date),
      madeOn: dateOf(tx.now()),
    });
  }
}

const bookingsOf = (effects: Effect[]) => effects.map(({ booking }) => booking);

const reopen = (tx: Context, bookings: BookingRow[]) =>
  inChunks(bookings, (chunk) =>
    tx.db
      .updateTable("bookings")
      .set({ status: "open", cancelReason: null })
      .where(
        "id",
        "in",
        chunk.map(({ id }) => id),
      )
      .returningAll()
      .execute(),
  );

/**
 * Stores the changes, and carries them to the dates not yet begun. `bookings` are the
 * subscriptions' own from today on, as `withSubscriptions` gives them.
 */
export async function applyChanges(
  tx: Context,
  changes: Change[],
  bookings: BookingRow[],
): Promise<News[]> {
  const effects = await effectsOf(tx, changes, bookings);
  const having = (status: Effect["status"]) => effects.filter((each) => each.status === status);
  await storeChanges(tx, changes, effects);
  const cancelled = await cancelBookings(tx, bookingsOf(having("cancelled")), null);

  const carOf = await carReader(tx);
  const missing = await missingDates(
    tx,
    changes.map(({ after }) => after),
  );
  const retimed = effects
    .filter(({ needsSlot }) => needsSlot)
    .map(({ after, booking: { id, date }, partnerId }) => ({
      ...carOf(after),
      id,
      date,
      partnerId,
    }));
  const placed = await layOut(tx, [...retimed, ...missing]);

  const losesPartner = ({ booking, partnerId }: Effect) =>
    booking.partnerId !== null &&
    booking.partnerId !== (placed.get(booking.id) ?? { partnerId }).partnerId;
  const takenBack = await takeBack(
    tx,
    bookingsOf(having("kept").filter(losesPartner)),
    "reassigned",
  );

  const edits = effects.map((effect) => {
    const { booking, status, fields } = effect;
    const isHeld = status === "kept" && !losesPartner(effect);
    return {
      booking: isHeld ? booking : { ...booking, partnerId: null, assignmentId: null },
      changes: changesOf(booking, { ...fields, ...placed.get(booking.id)?.slot }),
    };
  });
  const edited = await editBookings(
    tx,
    edits.filter((edit) => Object.keys(edit.changes).length > 0),
  );

  const revived = await assignAsPlaced(tx, await reopen(tx, bookingsOf(having("revived"))), placed);
  const added = await insertAsPlaced(tx, missing, placed);
  return [
    ...aboutJobs("dates_cancelled", cancelled),
    ...aboutJobs("dates_taken_back", takenBack),
    ...aboutJobs("dates_changed", edited),
    ...aboutJobs("dates_added", [...revived, ...added]),
  ];
}
