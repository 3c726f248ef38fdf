import type { KyselyPlugin, QueryId } from "kysely";
import { v7 as newId } from "uuid";
import { type Context, instantNow } from "../context";
import type { Db, PartnerRow } from "../db/tables";
import { partsOf, type Route } from "../http/route";
import { subjectsOf, type Written } from "./subjects";

const WRITES = ["InsertQueryNode", "UpdateQueryNode", "DeleteQueryNode"];

/** Calls `onChange` after each statement that has changed a row. */
function watchingChanges(onChange: () => void): KyselyPlugin {
  const writes = new WeakSet<QueryId>();
  return {
    transformQuery({ node, queryId }) {
      if (WRITES.includes(node.kind)) writes.add(queryId);
      return node;
    },
    async transformResult({ queryId, result }) {
      // SQLite gives no count for a write that returns rows.
      if (result.numAffectedRows || (writes.has(queryId) && result.rows.length > 0)) onChange();
      return result;
    },
  };
}

interface StaffWrite extends Written {
  staffId: string;
  action: string;
}

async function addEntry(tx: Context, { staffId, action, ...written }: StaffWrite) {
  const { details, subjectIds } = await subjectsOf(tx.db, written);
  const [id, at] = [newId(), instantNow(tx)];
  await tx.db
    .insertInto("staff_history")
    .values({ id, at, staffId, action, details: JSON.stringify(details) })
    .execute();
  if (subjectIds.length === 0) return;
  await tx.db
    .insertInto("staff_history_subjects")
    .values(subjectIds.map((subjectId) => ({ subjectId, at, entryId: id })))
    .execute();
}

/** A context whose first transaction that changes a row also records the write. */
function recording(ctx: Context, write: StaffWrite): Context {
  let isRecorded = false;
  const thenRecord =
    <Result>(work: (db: Db) => Promise<Result>) =>
    async (db: Db) => {
      let hasChanged = false;
      const result = await work(db.withPlugin(watchingChanges(() => (hasChanged = true))));
      if (hasChanged && !isRecorded) {
        isRecorded = true;
        await addEntry({ ...ctx, db }, write);
      }
      return result;
    };
  return {
    ...ctx,
    transaction: (work) => ctx.transaction(thenRecord(work)),
    wipeRemnants: (erase) => ctx.wipeRemnants(thenRecord(erase)),
  };
}

export const isStaffWrite = (route: Route) =>
  route.access === "staff" && partsOf(route).method !== "GET";

/** Has a staff write record who did what and when. Any other route is given back as it is. */
export function recorded(route: Route): Route {
  if (!isStaffWrite(route)) return route;
  return {
    ...route,
    handle(ctx, call) {
      const write = {
        staffId: (call.me as PartnerRow).id,
        action: route.operationId,
        params: call.params as Written["params"],
        body: (call.body || {}) as Written["body"],
      };
      return route.handle(recording(ctx, write), call);
    },
  };
}
