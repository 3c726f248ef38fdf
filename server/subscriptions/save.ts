import { isDeepStrictEqual } from "node:util";
import { endsBefore } from "core/subscription/dates";
import { isWithPartner } from "core/subscription/terms";
import { dateOf } from "core/time";
import type { Context } from "../context";
import type { BookingRow } from "../db/tables";
import { applyChanges } from "./carry";
import type { Change } from "./effects";
import { aboutCar, type News } from "./news";
import { regularPartnerOf } from "./store";

export const changesAnything = ({ before, after }: Change) => !isDeepStrictEqual(before, after);

/** What the regular partners should hear of a change, if it reaches none of their jobs. */
function newsOfCar(tx: Context, { before, after }: Change): News[] {
  const today = dateOf(tx.now());
  if (endsBefore(before, today) && endsBefore(after, today)) return [];
  const asked = after.partnerAnswer === "proposed" && !endsBefore(after, today);
  const wasAsked = before.partnerAnswer === "proposed" && before.partnerId === after.partnerId;
  const isWithdrawn = isWithPartner(before) && before.partnerId !== after.partnerId;
  if (isWithdrawn || (asked && !wasAsked)) {
    return [
      ...(isWithdrawn ? aboutCar(tx, "cars_withdrawn", before) : []),
      ...(asked ? aboutCar(tx, "cars_proposed", after) : []),
    ];
  }
  if (!regularPartnerOf(after)) return [];
  if (after.stopped && after.endDate !== before.endDate) {
    return aboutCar(tx, "car_stopped", after, [after.endDate!, after.endDate!]);
  }
  if (isDeepStrictEqual(before.pauses, after.pauses)) return aboutCar(tx, "cars_edited", after);
  const added = after.pauses.find(
    (pause) => pause.to >= today && !before.pauses.some((old) => isDeepStrictEqual(old, pause)),
  );
  return added
    ? aboutCar(tx, "car_paused", after, [added.from, added.to])
    : aboutCar(tx, "car_resumed", after);
}

/** Saves the changes that change anything, and gives what partners should be told. */
export async function saveChanges(tx: Context, changes: Change[], bookings: BookingRow[]) {
  const real = changes.filter(changesAnything);
  const news = await applyChanges(tx, real, bookings);
  return [...news, ...real.flatMap((change) => newsOfCar(tx, change))];
}
