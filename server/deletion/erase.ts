import { type Kysely, type RawBuilder, sql } from "kysely";
import { voidCodesIssuedBy } from "../auth/resetCodes";
import { digestOf } from "../auth/secrets";
import { keepTokensAsDeleted } from "../auth/tokens";
import { type Context, instantNow } from "../context";
import type { PartnerRow, Tables } from "../db/tables";
import { endDuty } from "../duty/sessions";
import { partnerAudience } from "../messages/audiences";
import { idPhotoFolder } from "../partners/profile";
import { updatePartner } from "../partners/rows";
import { endRegularCars } from "../regularCars/end";
import { COLUMNS } from "./columns";
import type { ColumnClass } from "./columns/classes";
import { eraseWords } from "./eraseWords";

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

/** Call it with the partner's lock held, once nothing of theirs is left to settle. */
export async function erasePartner(tx: Context, partner: PartnerRow): Promise<void> {
  await endDuty(tx, partner.id, "suspension");
  await endRegularCars(tx, partner.id);
  await keepTokensAsDeleted(tx, partner.id);
  if (partner.role === "staff") await voidCodesIssuedBy(tx, partner.id);
  await eraseWords(tx, partner.id);
  await eraseAsClassed(tx, partner.id, partner.signInPhone ?? partner.phone);
  await updatePartner(tx, partner.id, { status: "suspended", deletedAt: instantNow(tx) });
  // Before the commit, so that a crash cannot leave a finished deletion with its photo.
  await tx.photos.remove(idPhotoFolder(partner.id));
}
