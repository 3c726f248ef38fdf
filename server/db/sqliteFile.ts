import { chmodSync, closeSync, openSync, readSync, statSync } from "node:fs";
import Sqlite from "better-sqlite3";

/** The database's own file first, and then those that SQLite keeps beside it. */
export const withSideFiles = (file: string) => [file, `${file}-wal`, `${file}-shm`];

/** The `application_id` of a file that this program has open or has had open. A backup has none. */
const SERVED_ID = 0x50574633;
/** Places in the header, from https://sqlite.org/fileformat.html. */
const HEADER = { bytes: 100, writeVersion: 18, applicationId: 68 };
const WAL_VERSION = 2;

const statsOf = (file: string) => statSync(file, { throwIfNoEntry: false });

export const hasLog = (file: string) => !!statsOf(`${file}-wal`)?.size;

/** SQLite makes its files readable by every user, which a folder made by hand may not prevent. */
export function keepPrivate(file: string): void {
  for (const path of withSideFiles(file)) {
    const stats = statsOf(path);
    if (stats && stats.mode & 0o077 && stats.uid === process.getuid?.()) chmodSync(path, 0o600);
  }
}

export function markAsServed(connection: Sqlite.Database): void {
  if (connection.pragma("application_id", { simple: true }) === SERVED_ID) return;
  connection.pragma(`application_id = ${SERVED_ID}`);
  connection.pragma("wal_checkpoint(passive)");
}

function headerOf(file: string): Buffer {
  const header = Buffer.alloc(HEADER.bytes);
  const descriptor = openSync(file, "r");
  readSync(descriptor, header);
  closeSync(descriptor);
  return header;
}

/** Whether a test holds for the database as SQLite would read it, with its log. It changes nothing. */
function holdsFor(file: string, test: (read: (pragma: string) => unknown) => boolean): boolean {
  const connection = new Sqlite(file, { readonly: true });
  try {
    return test((pragma) => connection.pragma(pragma, { simple: true }));
  } catch (error) {
    if (/^SQLITE_(CORRUPT|NOTADB)/.test(String((error as NodeJS.ErrnoException).code)))
      return false;
    throw error;
  } finally {
    connection.close();
  }
}

/** Reads the whole file. */
export const isIntact = (file: string) =>
  holdsFor(file, (read) => read("integrity_check(1)") === "ok");

/**
 * A crash leaves a log, which SQLite would apply to a backup copied over the database. Call it
 * before this process opens the file, since closing a file drops the process's locks on it.
 */
export function requireOwnLog(file: string): void {
  if (!hasLog(file) || !statsOf(file)?.size) return;
  const header = headerOf(file);
  if (header.readInt32BE(HEADER.applicationId) === SERVED_ID) return;
  // Served data of an older format looks like its backups, so only the log's pages can tell.
  const mayBeOlder = header[HEADER.writeVersion] === WAL_VERSION;
  if (mayBeOlder && holdsFor(file, (read) => !read("application_id")) && isIntact(file)) return;
  throw new Error(
    "The database does not belong with the -wal file beside it, as when a backup is copied over a folder in use. Use: restore FOLDER",
  );
}

/** Makes a closed database one self-contained file that bears no mark of having been served. */
export function sealAsBackup(file: string): void {
  const connection = new Sqlite(file);
  connection.pragma("journal_mode = DELETE");
  connection.pragma("application_id = 0");
  connection.close();
}

/** Keeps a file to this connection until it closes or the process ends. Gives none if it is in use. */
export function takeAlone(file: string): Sqlite.Database | undefined {
  const connection = new Sqlite(file, { timeout: 0 });
  keepPrivate(file);
  try {
    connection.pragma("locking_mode = exclusive");
    connection.exec("begin exclusive; rollback");
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === "SQLITE_BUSY") return void connection.close();
    // A damaged file is in nobody's use, and can still be replaced.
  }
  return connection;
}
