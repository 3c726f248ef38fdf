import type { Db, PartnerRow } from "./tables";

/**
 * A partner's row guards all that is theirs: duty, assignments and the ledger. It is locked in a
 * statement of its own, so that later statements see what the last holder wrote. Partners are
 * locked in order of id and before any booking, which rules out deadlock.
 */
export const lockPartners = (db: Db, ids: string[]): Promise<PartnerRow[]> =>
  ids.length === 0
    ? Promise.resolve([])
    : db
        .selectFrom("partners")
        .selectAll()
        .where("id", "in", ids)
        .orderBy("id")
        .forNoKeyUpdate()
        .execute();
