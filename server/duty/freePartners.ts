import type { Db } from "../db/tables";

/** Locks those of the partners whom no other transaction holds, so that a batch never waits for one. */
export const lockFreePartners = (db: Db, ids: string[]) =>
  db.selectFrom("partners").where("id", "in", ids).forNoKeyUpdate().skipLocked();
