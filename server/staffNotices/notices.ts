import type { Page } from "core/api/common";
import type { StaffNotice } from "core/api/staffNotice";
import type { StaffNoticesQuery } from "core/schemas/staffNotice";
import { v7 as newId } from "uuid";
import { type Context, instantNow } from "../context";
import { newestFirst, pageOf } from "../db/paging";
import { found } from "../refusal";

export const raiseStaffNotice = (
  tx: Context,
  kind: StaffNotice["kind"],
  { partnerId, bookingId }: { partnerId: string; bookingId?: string },
  text: string | null = null,
) =>
  tx.db
    .insertInto("staff_notices")
    .values({ id: newId(), kind, partnerId, bookingId, text, createdAt: instantNow(tx) })
    .execute();

const selectNotices = (ctx: Context) =>
  ctx.db
    .selectFrom("staff_notices as notice")
    .innerJoin("partners", "partners.id", "notice.partnerId")
    .leftJoin("bookings", "bookings.id", "notice.bookingId")
    .selectAll("notice")
    .select(["partners.fullName as partnerName", "plate"]);

export function listStaffNotices(
  ctx: Context,
  { handled, cursor }: StaffNoticesQuery,
): Promise<Page<StaffNotice>> {
  let query = selectNotices(ctx);
  if (handled) query = query.where("handledAt", handled === "true" ? "is not" : "is", null);
  return pageOf(query, newestFirst("notice"), cursor);
}

const handleWaiting = (ctx: Context) =>
  ctx.db
    .updateTable("staff_notices")
    .set({ handledAt: instantNow(ctx) })
    .where("handledAt", "is", null);

export async function markHandled(ctx: Context, id: string): Promise<StaffNotice> {
  await handleWaiting(ctx).where("id", "=", id).execute();
  return found(await selectNotices(ctx).where("notice.id", "=", id).executeTakeFirst());
}

export const handleDeletionNotice = (tx: Context, partnerId: string) =>
  handleWaiting(tx)
    .where("partnerId", "=", partnerId)
    .where("kind", "=", "deletion_request")
    .execute();
