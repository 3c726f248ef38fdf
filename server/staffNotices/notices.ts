import { v7 as newId } from "uuid";
import { inChunks } from "../chunks";
import { type Context, instantNow } from "../context";
import type { StaffNoticeRow } from "../db/tables";

type NewNotice = Pick<StaffNoticeRow, "kind" | "partnerId"> & Partial<StaffNoticeRow>;

const insertNotice = (tx: Context, notice: NewNotice) =>
  tx.db.insertInto("staff_notices").values({ id: newId(), createdAt: instantNow(tx), ...notice });

export const raiseStaffNotice = (
  tx: Context,
  kind: StaffNoticeRow["kind"],
  { partnerId, bookingId }: { partnerId: string; bookingId?: string },
  text: string | null = null,
  more: Partial<Pick<StaffNoticeRow, "preset" | "assignmentId">> = {},
) => insertNotice(tx, { kind, partnerId, bookingId, text, ...more }).execute();

/** Raises the notice that `onceKey` names, or if it has been raised, makes these changes to it. */
export const raiseOnce = (
  tx: Context,
  onceKey: string,
  notice: NewNotice,
  changes: Partial<StaffNoticeRow>,
) =>
  insertNotice(tx, { ...notice, onceKey })
    .onConflict((repeat) => repeat.column("onceKey").doUpdateSet(changes))
    .execute();

/** Takes back a notice that has stopped being true, unless staff have handled it. */
export async function withdrawNotice(tx: Context, onceKey: string): Promise<void> {
  await tx.db
    .deleteFrom("staff_notices")
    .where("onceKey", "=", onceKey)
    .where("handledAt", "is", null)
    .execute();
}

const handleWaiting = (tx: Context) =>
  tx.db
    .updateTable("staff_notices")
    .set({ handledAt: instantNow(tx) })
    .where("handledAt", "is", null);

export const markHandled = (tx: Context, id: string) =>
  handleWaiting(tx).where("id", "=", id).execute();

export const handleDeletionNotice = (tx: Context, partnerId: string) =>
  handleWaiting(tx)
    .where("partnerId", "=", partnerId)
    .where("kind", "=", "deletion_request")
    .execute();

/** Staff who have decided a job's pay have looked at its proof. */
export const handleDoubtNotice = (tx: Context, assignmentId: string) =>
  handleWaiting(tx).where("onceKey", "=", doubtKey(assignmentId)).execute();

export const doubtKey = (assignmentId: string) => `doubts ${assignmentId}`;

/** Staff who close a booking for the reason that was reported have dealt with the report. */
export const handleReportsOn = (tx: Context, bookingIds: string[]) =>
  inChunks(bookingIds, (ids) =>
    handleWaiting(tx).where("kind", "=", "report").where("bookingId", "in", ids).execute(),
  );
