import type { Contents, Lane } from "./contents";
import type { SqlValue } from "./types";

export type Statement = [sql: string, params: SqlValue[]];

interface Writes {
  statements: Statement[];
  /** Whether they take personal details out of the file. */
  erases: boolean;
}

function deletion(table: string, key: string, ids: string[]): Statement[] {
  if (ids.length === 0) return [];
  const sql = `DELETE FROM ${table} WHERE ${key} IN (SELECT value FROM json_each(?))`;
  return [[sql, [JSON.stringify(ids)]]];
}

/** A queue's rows can only be deleted or added at the end, so all behind an insertion are added again. */
function queueChange<Item extends { id: string }>(from: Item[], to: Item[]) {
  const goneIds: string[] = [];
  let kept = 0;
  for (const item of from) {
    if (item === to[kept]) kept += 1;
    else goneIds.push(item.id);
  }
  return { goneIds, added: to.slice(kept) };
}

function laneWrites(id: string, from: Lane | undefined, to: Lane | undefined): Writes {
  const events = queueChange(from?.waiting ?? [], to?.waiting ?? []);
  const gonePhotoIds = from?.photoIds.filter((photo) => !to?.photoIds.includes(photo)) ?? [];
  const statements = [
    ...deletion("photos", "id", gonePhotoIds),
    ...deletion("events", "id", events.goneIds),
    ...events.added.map((event): Statement => [
      "INSERT INTO events (id, assignment_id, event) VALUES (?, ?, ?)",
      [event.id, id, JSON.stringify(event)],
    ]),
  ];
  if (!to)
    return {
      statements: [...statements, ...deletion("jobs", "assignment_id", [id])],
      erases: true,
    };

  const keys = ["snapshot", "sent", "stuck", "photoIds", "predatesRestore"] as const;
  if (keys.some((key) => from?.[key] !== to[key])) {
    const row = JSON.stringify({ ...to, waiting: undefined });
    statements.push(["INSERT OR REPLACE INTO jobs VALUES (?, ?)", [id, row]]);
  }
  const dropsCustomer = to.snapshot.address === null && Boolean(from?.snapshot.address);
  return { statements, erases: dropsCustomer || gonePhotoIds.length > 0 };
}

function otherWrites(from: Contents, to: Contents): Statement[] {
  const duty = queueChange(from.dutyLane, to.dutyLane);
  const goneKeys = Object.keys(from.kept).filter((key) => !to.kept[key]);
  const statements = [
    ...deletion("duty_lane", "id", duty.goneIds),
    ...deletion("kept_reads", "key", goneKeys),
  ];
  for (const item of duty.added) {
    const params = [item.id, JSON.stringify(item)];
    statements.push(["INSERT INTO duty_lane (id, item) VALUES (?, ?)", params]);
  }
  for (const [key, kept] of Object.entries(to.kept)) {
    if (kept === from.kept[key]) continue;
    statements.push([
      "INSERT OR REPLACE INTO kept_reads VALUES (?, ?)",
      [key, JSON.stringify(kept)],
    ]);
  }
  if (from.meta !== to.meta) {
    statements.push(["INSERT OR REPLACE INTO meta VALUES (1, ?)", [JSON.stringify(to.meta)]]);
  }
  return statements;
}

/** What turns a file that holds `from` into one that holds `to`. */
export function writesBetween(from: Contents, to: Contents): Writes {
  const lanes: Writes[] = [];
  for (const [id, lane] of to.lanes) {
    if (lane !== from.lanes.get(id)) lanes.push(laneWrites(id, from.lanes.get(id), lane));
  }
  for (const [id, lane] of from.lanes) {
    if (!to.lanes.has(id)) lanes.push(laneWrites(id, lane, undefined));
  }
  return {
    statements: [...lanes.flatMap(({ statements }) => statements), ...otherWrites(from, to)],
    erases: lanes.some(({ erases }) => erases),
  };
}
