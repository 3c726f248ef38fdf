import type { KyselyPlugin, QueryId, RootOperationNode } from "kysely";
import { type Context, instantNow } from "../context";
import type { Db, PartnerRow } from "../db/tables";
import { partsOf, type Route } from "../http/route";
import { addEntry, type StaffWrite } from "./entry";

const WRITES = ["InsertQueryNode", "UpdateQueryNode", "DeleteQueryNode"];

/** The row of a table named so is written only to lock it. */
const takesLock = (node: RootOperationNode) =>
  node.kind === "InsertQueryNode" && node.into?.table.identifier.name.endsWith("_lock");

/** Calls `onChange` after each statement that has changed a row. */
function watchingChanges(onChange: () => void): KyselyPlugin {
  const [writes, locks] = [new WeakSet<QueryId>(), new WeakSet<QueryId>()];
  return {
    transformQuery({ node, queryId }) {
      if (WRITES.includes(node.kind)) writes.add(queryId);
      if (takesLock(node)) locks.add(queryId);
      return node;
    },
    async transformResult({ queryId, result }) {
      // SQLite gives no count for a write that returns rows.
      const hasChanged = result.numAffectedRows || (writes.has(queryId) && result.rows.length > 0);
      if (hasChanged && !locks.has(queryId)) onChange();
      return result;
    },
  };
}

/** A write that no transaction holds could not be recorded with it. */
const ONLY_READS: KyselyPlugin = {
  transformQuery({ node }) {
    if (WRITES.includes(node.kind)) throw new Error("A staff write belongs in inTransaction().");
    return node;
  },
  transformResult: async ({ result }) => result,
};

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
    db: ctx.db.withPlugin(ONLY_READS),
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
        params: call.params as StaffWrite["params"],
        body: (call.body || {}) as StaffWrite["body"],
        beganAt: instantNow(ctx),
        isEdit: partsOf(route).method === "PATCH",
      };
      return route.handle(recording(ctx, write), call);
    },
  };
}
