import type { RestoreInput } from "core/schemas/job";
import { insertBookings } from "../bookings/store";
import type { Context } from "../context";
import { ONE } from "../db/paging";
import type { BookingRow } from "../db/tables";

/** The package may have been lost too. The booking keeps its name and checklist in any case. */
const packageLike = (tx: Context, name: string) =>
  tx.db
    .selectFrom("packages")
    .select("id")
    .orderBy((eb) => eb("name", "=", name), "desc")
    .limit(ONE)
    .executeTakeFirstOrThrow();

/** Makes a booking that a restore lost again, from the little that a phone knows of it. */
export async function remakeBooking(
  tx: Context,
  partnerId: string,
  copy: RestoreInput,
  status: "open" | "cancelled",
): Promise<BookingRow> {
  const { bookingId: id, packageName, checklist } = copy;
  const { plate = "", carMake = "", carModel = "", address = "", lat = 0, lng = 0 } = copy;
  const known = { ...copy, plate, carMake, carModel, address, lat, lng };
  const packageId = (await packageLike(tx, packageName)).id;
  await insertBookings(tx, [
    { ...known, id, packageId, customerName: "", customerPhone: "", createdBy: partnerId },
  ]);
  return tx.db
    .updateTable("bookings")
    .set({ packageName, checklist: JSON.stringify(checklist), status })
    .where("id", "=", id)
    .returningAll()
    .executeTakeFirstOrThrow();
}
