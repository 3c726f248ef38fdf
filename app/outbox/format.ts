import type { Database } from "./types";

export const FORMAT_VERSION = 2;

/** The file was written by a later version of the app. It is left untouched. */
export class NewerFormatError extends Error {
  override name = "NewerFormatError";

  constructor(version: number) {
    super(`The saved work is in format ${version}, and this app reads up to ${FORMAT_VERSION}.`);
  }
}

/** Each takes a file from the format before to its own. A new file goes through them all. */
const UPGRADES = [
  `CREATE TABLE jobs (assignment_id TEXT PRIMARY KEY, lane TEXT NOT NULL);
  CREATE TABLE photos (id TEXT PRIMARY KEY, bytes BLOB NOT NULL);
  CREATE TABLE duty_lane (position INTEGER PRIMARY KEY, id TEXT NOT NULL UNIQUE, item TEXT NOT NULL);
  CREATE TABLE memo (id INTEGER PRIMARY KEY CHECK (id = 1), memo TEXT NOT NULL);`,

  `CREATE TABLE events (
    position INTEGER PRIMARY KEY, id TEXT NOT NULL UNIQUE, assignment_id TEXT NOT NULL, event TEXT NOT NULL
  );
  INSERT INTO events (id, assignment_id, event)
    SELECT json_extract(value, '$.id'), assignment_id, value
    FROM jobs, json_each(lane, '$.waiting') ORDER BY assignment_id, key;
  -- A snapshot gets stand-ins for its new fields, and gives way to the next whole list of jobs.
  UPDATE jobs SET lane = json_set(
    json_remove(lane, '$.waiting'), '$.sent', json_array(), '$.snapshot.rev', 0,
    '$.snapshot.placeKey', coalesce(
      json_extract(lane, '$.snapshot.lat') || ',' || json_extract(lane, '$.snapshot.lng'), assignment_id
    ),
    '$.snapshot.siteName', NULL, '$.snapshot.bay', NULL, '$.snapshot.carColour', NULL,
    '$.snapshot.payDecidedAt', NULL
  );
  UPDATE memo SET memo = json_remove(memo, '$.since');
  CREATE TABLE kept_reads (key TEXT PRIMARY KEY, kept TEXT NOT NULL);
  ALTER TABLE memo RENAME TO meta;
  ALTER TABLE meta RENAME COLUMN memo TO meta;`,
];

/** SQLite refuses if no transaction is open, as when a full disk has made it roll back already. */
export const rollBack = (database: Database) => database.exec("ROLLBACK").catch(() => {});

export async function inTransaction(database: Database, run: () => Promise<void>): Promise<void> {
  try {
    await database.exec("BEGIN IMMEDIATE");
    await run();
    await database.exec("COMMIT");
  } catch (error) {
    await rollBack(database);
    throw error;
  }
}

export async function prepareFile(database: Database): Promise<void> {
  const [row] = await database.all<{ user_version: number }>("PRAGMA user_version", []);
  const version = row?.user_version ?? 0;
  if (version > FORMAT_VERSION) throw new NewerFormatError(version);
  // Without it, the space of deleted photos would never go back to the phone.
  if (version === 0) await database.exec("PRAGMA auto_vacuum = FULL");
  await database.exec(
    "PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL; PRAGMA secure_delete = ON;",
  );
  if (version === FORMAT_VERSION) return;
  const upgrade = [...UPGRADES.slice(version), `PRAGMA user_version = ${FORMAT_VERSION};`];
  await inTransaction(database, () => database.exec(upgrade.join("\n")));
}
