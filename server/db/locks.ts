import type { OperandExpression } from "kysely";
import type { Db, PartnerRow } from "./tables";

/**
 * A partner's row guards all that is theirs: duty, assignments and the ledger. It is locked in a
 * statement of its own, so that later statements see what the last holder wrote. Partners are
 * locked in order of id and before any booking, which rules out deadlock.
 */
export async function lockPartners(
  db: Db,
  ids: string[] | OperandExpression<string>,
): Promise<PartnerRow[]> {
  if (Array.isArray(ids) && ids.length === 0) return [];
  const partners = db.selectFrom("partners").selectAll().where("id", "in", ids);
  return partners.orderBy("id").forNoKeyUpdate().execute();
}
