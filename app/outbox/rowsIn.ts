import type { JobEvent } from "core/job/events";
import { withNewFields } from "core/job/progress";
import { type Contents, type DutyItem, EMPTY_META, type Lane, type Meta } from "./contents";
import type { Database } from "./types";

type Kept = Contents["kept"][string];

export async function readContents(database: Database): Promise<Contents> {
  async function read<Value>(sql: string): Promise<[key: string, value: Value][]> {
    const rows = await database.all<{ key: string; json: string }>(sql, []);
    return rows.map(({ key, json }) => [key, JSON.parse(json) as Value]);
  }
  const jobs = await read<Lane>("SELECT assignment_id AS key, lane AS json FROM jobs");
  const events = await read<JobEvent>(
    "SELECT assignment_id AS key, event AS json FROM events ORDER BY position",
  );
  const duty = await read<DutyItem>("SELECT item AS json FROM duty_lane ORDER BY position");
  const kept = await read<Kept>("SELECT key, kept AS json FROM kept_reads");
  const [meta] = await read<Partial<Meta>>("SELECT meta AS json FROM meta");

  const lanes = new Map<string, Lane>();
  for (const [id, lane] of jobs) {
    lanes.set(id, { ...lane, snapshot: withNewFields(lane.snapshot), waiting: [] });
  }
  for (const [id, event] of events) lanes.get(id)?.waiting.push(event);
  return {
    lanes,
    dutyLane: duty.map(([, item]) => item),
    kept: Object.fromEntries(kept),
    meta: { ...EMPTY_META, ...meta?.[1] },
  };
}
