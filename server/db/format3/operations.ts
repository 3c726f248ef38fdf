import { createHash, randomBytes } from "node:crypto";
import { toInstant } from "core/time";
import type { MigratingDb, Migration } from "../migration";

async function addInstallation(db: MigratingDb, nowMs: number) {
  const random = (bytes: number) => randomBytes(bytes).toString("base64url");
  const first = await db
    .selectFrom("partners")
    .select("id")
    .orderBy("id")
    .limit(1)
    .executeTakeFirst();
  // From the first account, so that a company and its older backups come to the same id.
  const seed = String(first?.id ?? random(32));
  await db
    .insertInto("installation")
    .values({
      id: createHash("sha256").update(seed).digest("base64url").slice(0, 8),
      generation: random(6),
      secret: random(32),
      upgradedAt: first ? toInstant(nowMs) : null,
      straysRemovedUntil: toInstant(nowMs),
    })
    .execute();
}

export const operations: Migration = (text) => [
  `create table installation (
    id ${text} primary key, generation ${text} not null, secret ${text} not null,
    "backupAt" ${text}, "upgradedAt" ${text}, "straysRemovedUntil" ${text} not null)`,
  addInstallation,
  `create index job_events_by_file on job_events ("photoFile") where "photoFile" is not null`,
  `create table restores (
    id ${text} primary key, "backupAt" ${text} not null, "restoredAt" ${text} not null,
    "checkedAt" ${text})`,
  `create index restores_by_time on restores ("restoredAt")`,
  `create index restores_unchecked on restores ("backupAt") where "checkedAt" is null`,

  `create table staff_history (
    id ${text} primary key, at ${text} not null,
    "staffId" ${text} not null references partners (id), action ${text} not null,
    "recordId" ${text}, "partnerId" ${text}, "bookingId" ${text}, "payoutId" ${text},
    status ${text}, "amountPaise" bigint, fields ${text} not null)`,
  `create index staff_history_newest on staff_history (at, id)`,
  `create table staff_history_subjects (
    "subjectId" ${text} not null, at ${text} not null,
    "entryId" ${text} not null references staff_history (id),
    primary key ("subjectId", at, "entryId"))`,
];
