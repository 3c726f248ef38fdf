import type { Page } from "core/api/common";
import type { StaffNotice } from "core/api/staffNotice";
import { doubtsOf } from "core/job/doubts";
import type { StaffNoticesQuery } from "core/schemas/staffNotice";
import type { InferResult } from "kysely";
import type { Context } from "../context";
import { mapPage, newestFirst, pageOf } from "../db/paging";
import { readProgress } from "../jobs/storedProgress";
import { photosView } from "../jobs/views";
import { found } from "../refusal";

const selectNotices = (ctx: Context) =>
  ctx.db
    .selectFrom("staff_notices as notice")
    .innerJoin("partners", "partners.id", "notice.partnerId")
    .leftJoin("bookings", "bookings.id", "notice.bookingId")
    .leftJoin("assignments", "assignments.id", "notice.assignmentId")
    .selectAll("notice")
    .select(["partners.fullName as partnerName", "plate", "date", "progress"]);

type Row = InferResult<ReturnType<typeof selectNotices>>[number];

function proofOf({ kind, assignmentId, progress: stored, date }: Row) {
  if (!assignmentId || !stored || !date) return { doubts: [], photos: [] };
  const progress = readProgress(stored);
  const photos = photosView({ id: assignmentId, progress });
  return kind === "report"
    ? { doubts: [], photos: photos.filter(({ phase, damage }) => phase === "report" || damage) }
    : { doubts: doubtsOf(progress, date), photos: photos.filter(({ doubt }) => doubt) };
}

function noticeView(row: Row): StaffNotice {
  const { id, kind, partnerId, partnerName, bookingId, assignmentId, plate, preset, text } = row;
  return {
    ...{ id, kind, partnerId, partnerName, bookingId, assignmentId, plate, preset, text },
    ...proofOf(row),
    overlap: row.figures ? JSON.parse(row.figures) : null,
    createdAt: row.createdAt,
    handledAt: row.handledAt,
  };
}

export async function listStaffNotices(
  ctx: Context,
  { handled, cursor }: StaffNoticesQuery,
): Promise<Page<StaffNotice>> {
  let query = selectNotices(ctx);
  if (handled) query = query.where("handledAt", handled === "true" ? "is not" : "is", null);
  return mapPage(await pageOf(query, newestFirst("notice"), cursor), noticeView);
}

export const readStaffNotice = async (ctx: Context, id: string): Promise<StaffNotice> =>
  noticeView(found(await selectNotices(ctx).where("notice.id", "=", id).executeTakeFirst()));
