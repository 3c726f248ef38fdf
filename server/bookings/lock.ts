import { type Context, inTransaction } from "../context";
import { inChunks } from "../chunks";
import { lockPartners } from "../db/locks";
import type { BookingRow, PartnerRow } from "../db/tables";
import { found } from "../refusal";

const unique = (ids: (string | null)[]) => [...new Set(ids)].filter((id) => id !== null).sort();

/**
 * Runs `work` with these bookings locked, along with their partners and any others named. An id
 * that is not a booking's is left out.
 */
export async function withBookings<Result>(
  ctx: Context,
  ids: string[],
  otherPartnerIds: (string | null)[],
  work: (tx: Context, bookings: BookingRow[], partners: PartnerRow[]) => Promise<Result>,
): Promise<Result> {
  const done = await inTransaction(ctx, async (tx) => {
    const some = (chunk: string[]) => tx.db.selectFrom("bookings").where("id", "in", chunk);
    const holders = await inChunks(unique(ids), (chunk) =>
      some(chunk).select("partnerId").execute(),
    );
    const partnerIds = unique([...holders.map(({ partnerId }) => partnerId), ...otherPartnerIds]);
    const partners = await lockPartners(tx.db, partnerIds);
    const bookings = await inChunks(unique(ids), (chunk) =>
      some(chunk).selectAll().orderBy("id").forNoKeyUpdate().execute(),
    );
    const locked = new Set(partnerIds);
    if (bookings.some(({ partnerId }) => partnerId && !locked.has(partnerId))) return null;
    return { result: await work(tx, bookings, partners) };
  });
  // One changed hands before the locks were taken, so the wrong partner was locked.
  return done ? done.result : withBookings(ctx, ids, otherPartnerIds, work);
}

/** The same for one booking, which must exist. `other` is the partner named, if there is one. */
export const withBooking = <Result>(
  ctx: Context,
  id: string,
  otherId: string | null,
  work: (tx: Context, booking: BookingRow, other?: PartnerRow) => Promise<Result>,
) =>
  withBookings(ctx, [id], [otherId], (tx, [booking], partners) =>
    work(
      tx,
      found(booking),
      partners.find((partner) => partner.id === otherId),
    ),
  );
