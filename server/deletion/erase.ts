import type { JobProgress } from "core/job/progress";
import { type Kysely, type RawBuilder, sql } from "kysely";
import { digestOf } from "../auth/secrets";
import { retireTokens } from "../auth/tokens";
import { type Context, instantNow } from "../context";
import type { PartnerRow, Tables } from "../db/tables";
import { endDuty } from "../duty/sessions";
import { readProgress } from "../jobs/storedProgress";
import { partnerAudience } from "../messages/audiences";
import { idPhotoFolder, updatePartner } from "../partners/profile";
import { COLUMNS } from "./columns";
import type { ColumnClass } from "./columns/classes";

type AnyTables = Record<string, Record<string, string | number | null>>;

/** Removes the rows and blanks the columns that the classing says to. */
async function eraseAsClassed(tx: Context, id: string, signInPhone: string) {
  const db = tx.db as unknown as Kysely<AnyTables>;
  const ownRows: Partial<Record<keyof Tables, RawBuilder<boolean>>> = {
    partners: sql`id = ${id}`,
    sign_in_tries: sql`"phoneHash" = ${digestOf(signInPhone)}`,
    job_events: sql`"assignmentId" in (select id from assignments where "partnerId" = ${id})`,
    messages: sql`audience = ${partnerAudience(id)}`,
  };
  for (const [table, classes] of Object.entries(COLUMNS)) {
    const rows = ownRows[table as keyof Tables] ?? sql<boolean>`"partnerId" = ${id}`;
    const columns = Object.entries<ColumnClass>(classes);
    const blanks = columns.flatMap(([name, kind]) => ("blank" in kind ? [[name, kind.blank]] : []));
    if (columns.some(([, kind]) => "atDeletion" in kind && kind.atDeletion === "row_removed")) {
      await db.deleteFrom(table).where(rows).execute();
    } else if (blanks.length > 0) {
      await db.updateTable(table).set(Object.fromEntries(blanks)).where(rows).execute();
    }
  }
}

async function eraseWordsFromJobs(tx: Context, partnerId: string) {
  const worded = await tx.db
    .selectFrom("assignments")
    .select(["id", "progress"])
    .where("partnerId", "=", partnerId)
    // Notes and reports are the only parts of a job's progress that have this key.
    .where((eb) => eb("progress", "like", '%"createdAt"%').or("endedAt", "is not", null))
    .execute();
  for (const { id, progress } of worded) {
    const job = readProgress(progress);
    const wordless: JobProgress = {
      ...job,
      statusUpdates: job.statusUpdates.map((update) => ({ ...update, text: "" })),
      reports: job.reports.map((report) => ({ ...report, reason: "" })),
      cancelReason: null,
    };
    await tx.db
      .updateTable("assignments")
      .set({ progress: JSON.stringify(wordless) })
      .where("id", "=", id)
      .execute();
  }
}

/** A reference proves a payment, so it stays. One that is a UPI address or a name does not. */
async function eraseFromReferences(tx: Context, partner: PartnerRow, signInPhone: string) {
  const numbers = [partner.phone, signInPhone].map((phone) => phone.slice(-10));
  const names = partner.fullName.toLowerCase().match(/[\p{L}\p{M}]{3,}/gu) ?? [];
  const payouts = await tx.db
    .selectFrom("payouts")
    .select(["id", "providerRef"])
    .where("partnerId", "=", partner.id)
    .execute();
  for (const { id, providerRef } of payouts) {
    const squeezed = providerRef?.toLowerCase().replace(/[\s-]/g, "") ?? "";
    if (![...numbers, ...names].some((trace) => squeezed.includes(trace))) continue;
    await tx.db.updateTable("payouts").set({ providerRef: null }).where("id", "=", id).execute();
  }
}

/** Call it with the partner's lock held, once nothing of theirs is left to settle. */
export async function erasePartner(tx: Context, partner: PartnerRow): Promise<void> {
  const { phone } = await tx.db
    .selectFrom("credentials")
    .select("phone")
    .where("partnerId", "=", partner.id)
    .executeTakeFirstOrThrow();
  await endDuty(tx, partner.id, tx.now());
  await retireTokens(tx, partner.id);
  await eraseWordsFromJobs(tx, partner.id);
  await eraseFromReferences(tx, partner, phone);
  await eraseAsClassed(tx, partner.id, phone);
  await updatePartner(tx, partner.id, { status: "suspended", deletedAt: instantNow(tx) });
  // Before the commit, so that a crash cannot leave a finished deletion with its photo.
  await tx.photos.remove(idPhotoFolder(partner.id));
}
