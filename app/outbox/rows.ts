import { type Contents, type DutyItem, EMPTY_MEMO, type Lane, type Memo } from "./contents";
import type { Database, SqlValue } from "./types";

export type Statement = [sql: string, params: SqlValue[]];

export async function readContents(database: Database): Promise<Contents> {
  async function read<Value>(sql: string): Promise<Value[]> {
    const rows = await database.all<{ json: string }>(sql, []);
    return rows.map(({ json }) => JSON.parse(json) as Value);
  }
  const lanes = await read<Lane>("SELECT lane AS json FROM jobs");
  const dutyLane = await read<DutyItem>("SELECT item AS json FROM duty_lane ORDER BY position");
  const [memo = EMPTY_MEMO] = await read<Memo>("SELECT memo AS json FROM memo");
  return {
    lanes: new Map(lanes.map((lane) => [lane.snapshot.assignmentId, lane])),
    dutyLane,
    memo,
  };
}

function missingFrom<Item>(others: Item[], items: Item[]): Item[] {
  if (others === items) return [];
  const known = new Set(others);
  return items.filter((item) => !known.has(item));
}

function deletion(table: string, key: string, ids: string[]): Statement[] {
  if (ids.length === 0) return [];
  const sql = `DELETE FROM ${table} WHERE ${key} IN (SELECT value FROM json_each(?))`;
  return [[sql, [JSON.stringify(ids)]]];
}

const lanesOf = (contents: Contents) => [...contents.lanes.values()];
const photoIdsOf = (contents: Contents) => lanesOf(contents).flatMap((lane) => lane.photoIds);

/** Deletes the jobs and the photo bytes that `to` no longer has. */
export const erasures = (from: Contents, to: Contents): Statement[] => [
  ...deletion("jobs", "assignment_id", missingFrom([...to.lanes.keys()], [...from.lanes.keys()])),
  ...deletion("photos", "id", missingFrom(photoIdsOf(to), photoIdsOf(from))),
];

/** Whether a job has just finished, and so has lost its customer's details. */
export const dropsCustomer = (from: Contents, to: Contents): boolean =>
  [...to.lanes].some(
    ([id, { snapshot }]) => snapshot.address === null && from.lanes.get(id)?.snapshot.address,
  );

/** Writes whatever else differs. */
export function updates(from: Contents, to: Contents): Statement[] {
  const sentIds = missingFrom(to.dutyLane, from.dutyLane).map(({ id }) => id);
  const statements = deletion("duty_lane", "id", sentIds);
  for (const item of missingFrom(from.dutyLane, to.dutyLane)) {
    const params = [item.id, JSON.stringify(item)];
    statements.push(["INSERT INTO duty_lane (id, item) VALUES (?, ?)", params]);
  }
  for (const lane of missingFrom(lanesOf(from), lanesOf(to))) {
    const params = [lane.snapshot.assignmentId, JSON.stringify(lane)];
    statements.push(["INSERT OR REPLACE INTO jobs VALUES (?, ?)", params]);
  }
  if (from.memo !== to.memo) {
    statements.push(["INSERT OR REPLACE INTO memo VALUES (1, ?)", [JSON.stringify(to.memo)]]);
  }
  return statements;
}
