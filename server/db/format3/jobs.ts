import { RECENT_JOB_DAYS } from "core/job/thresholds";
import { DAY_MS, toInstant } from "core/time";
import type { MigratingDb, Migration } from "../migration";
import { NEVER } from "../tables";

/** A deduction stays in the partner's list, to be questioned, for 7 days from when it was made. */
async function relistRecentDeductions(db: MigratingDb, nowMs: number) {
  const listedMs = RECENT_JOB_DAYS * DAY_MS;
  const recent = await db
    .selectFrom("assignments")
    .select(["id", "payDecidedAt"])
    .where("deductionPaise", "is not", null)
    .where("payDecidedAt", ">", toInstant(nowMs - listedMs))
    .execute();
  for (const { id, payDecidedAt } of recent) {
    const listedUntil = toInstant(Date.parse(String(payDecidedAt)) + listedMs);
    await db.updateTable("assignments").set({ listedUntil }).where("id", "=", id!).execute();
  }
}

async function copyCannotDo(db: MigratingDb) {
  const unfinished = await db
    .selectFrom("assignments")
    .select(["id", "progress"])
    .where("listedUntil", "=", NEVER)
    .execute();
  for (const { id, progress } of unfinished) {
    const { cannotDoAt } = JSON.parse(String(progress)) as { cannotDoAt: string | null };
    if (!cannotDoAt) continue;
    await db.updateTable("assignments").set({ cannotDoAt }).where("id", "=", id!).execute();
  }
}

export const jobs: Migration = (text) => [
  `alter table assignments add column "payPaise" bigint not null default 0`,
  ...["payDecidedAt", "payNote", "closedBookingAt", "cannotDoAt", "gpsDueAt"].map(
    (column) => `alter table assignments add column "${column}" ${text}`,
  ),
  `update assignments set
    "payPaise" = (select "payoutAmountPaise" from bookings where id = assignments."bookingId"),
    "payDecidedAt" =
      (select "createdAt" from wallet_entries where "onceKey" = 'credit ' || assignments.id)`,
  // A held job stays listed until its pay is decided.
  `update assignments set "listedUntil" = '9998-12-31T00:00:00.000Z' where "heldPaise" > 0`,
  relistRecentDeductions,
  copyCannotDo,
  `create index assignments_cannot_do on assignments ("bookingId") where "cannotDoAt" is not null`,
  `create index assignments_gps_due on assignments ("gpsDueAt", id) where "gpsDueAt" is not null`,
  `create index assignments_awaiting_gps on assignments ("partnerId", "gpsDueAt")
    where "gpsDueAt" is not null`,

  `alter table job_events add column "lastFix" ${text}`,
  `alter table job_events add column "pixelHash" ${text}`,
  `create index photos_by_pixels on job_events ("pixelHash") where "pixelHash" is not null`,

  ...["assignmentId", "preset", "figures", "onceKey"].map(
    (column) => `alter table staff_notices add column "${column}" ${text}`,
  ),
  `create unique index notices_once on staff_notices ("onceKey")`,
  // So that counting those that wait reads no others.
  `create index notices_by_handling on staff_notices ("handledAt")`,
];
