import type { Database } from "./types";

export const FORMAT_VERSION = 1;

/** The file was written by a later version of the app. It is left untouched. */
export class NewerFormatError extends Error {
  override name = "NewerFormatError";

  constructor(version: number) {
    super(`The saved work is in format ${version}, and this app reads up to ${FORMAT_VERSION}.`);
  }
}

const TABLES = `
  CREATE TABLE jobs (assignment_id TEXT PRIMARY KEY, lane TEXT NOT NULL);
  CREATE TABLE photos (id TEXT PRIMARY KEY, bytes BLOB NOT NULL);
  CREATE TABLE duty_lane (position INTEGER PRIMARY KEY, id TEXT NOT NULL UNIQUE, item TEXT NOT NULL);
  CREATE TABLE memo (id INTEGER PRIMARY KEY CHECK (id = 1), memo TEXT NOT NULL);
  PRAGMA user_version = ${FORMAT_VERSION};
`;

export async function inTransaction(database: Database, work: () => Promise<void>): Promise<void> {
  try {
    await database.exec("BEGIN IMMEDIATE");
    await work();
    await database.exec("COMMIT");
  } catch (error) {
    // On a full disk SQLite may have rolled back already, and then refuses to do so again.
    await database.exec("ROLLBACK").catch(() => {});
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
  if (version === 0) await inTransaction(database, () => database.exec(TABLES));
}
