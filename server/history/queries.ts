import type { Page } from "core/api/common";
import type { HistoryEntry } from "core/api/history";
import type { historyQuery } from "core/schemas/history";
import type { InferResult } from "kysely";
import type { InferType } from "yup";
import type { Context } from "../context";
import { mapPage, pageOf } from "../db/paging";

/** Newest first. Given several records, it lists what was done to all of them together. */
export async function listHistory(
  ctx: Context,
  { partnerId, bookingId, payoutId, cursor }: InferType<typeof historyQuery>,
): Promise<Page<HistoryEntry>> {
  const entries = ctx.db
    .selectFrom("staff_history as entry")
    .innerJoin("partners as staff", "staff.id", "entry.staffId")
    .leftJoin("partners", "partners.id", "entry.partnerId")
    .leftJoin("bookings", "bookings.id", "entry.bookingId")
    .selectAll("entry")
    .select(["staff.fullName as staffName", "partners.fullName as partnerName", "bookings.plate"]);
  const view = (row: InferResult<typeof entries>[number]): HistoryEntry => ({
    ...row,
    fields: JSON.parse(row.fields) as string[],
  });

  const [subjectId, ...others] = [payoutId, bookingId, partnerId].flatMap((id) => id || []);
  if (!subjectId) {
    const order = { by: ["entry.at", "entry.id"], direction: "desc" as const };
    return mapPage(await pageOf(entries, order, cursor), view);
  }
  let ofSubject = entries
    .innerJoin("staff_history_subjects as subject", "subject.entryId", "entry.id")
    .select("subject.entryId")
    .where("subject.subjectId", "=", subjectId);
  for (const otherId of others) {
    ofSubject = ofSubject.where(({ exists, selectFrom }) =>
      exists(
        selectFrom("staff_history_subjects as other")
          .select("other.entryId")
          .where("other.subjectId", "=", otherId)
          .whereRef("other.at", "=", "entry.at")
          .whereRef("other.entryId", "=", "entry.id"),
      ),
    );
  }
  const order = { by: ["subject.at", "subject.entryId"], direction: "desc" as const };
  return mapPage(await pageOf(ofSubject, order, cursor), ({ entryId, ...row }) => view(row));
}
