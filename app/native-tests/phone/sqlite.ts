import { existsSync, mkdtempSync, readdirSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import Sqlite from "better-sqlite3";
import { atDeath, DROPPED, withNativeCalls } from "./process";

const open = new Set<NativeDatabase>();
let folder;

export const disk = { dropsAnswerTo: () => false };

class NativeDatabase {
  constructor(path) {
    this.path = path;
  }
  async initAsync() {
    this.sqlite = new Sqlite(this.path);
    open.add(this);
    atDeath(() => open.delete(this) && this.sqlite.close());
  }
  async execAsync(sql) {
    // A killed process loses nothing that it wrote, so no test needs to wait for the disk.
    this.sqlite.exec(sql.replace(/synchronous = \w+/i, "synchronous = OFF"));
  }
  async prepareAsync(native, sql) {
    native.statement = this.sqlite.prepare(sql);
  }
  async closeAsync() {
    if (!open.delete(this)) throw new Error("Access to closed resource");
    this.sqlite.close();
  }
}

const toNative = (value) => (Buffer.isBuffer(value) ? new Uint8Array(value) : value);

class NativeStatement {
  async runAsync(_database, plain, blobs) {
    if (disk.dropsAnswerTo(this.statement.source)) return DROPPED;
    const params = Object.values({ ...plain, ...blobs });
    const { reader } = this.statement;
    const rows = reader ? this.statement.raw().all(params) : [];
    const [firstRowValues = [], ...rest] = rows.map((row) => row.map(toNative));
    this.rest = rest;
    return { ...(reader ? {} : this.statement.run(params)), firstRowValues };
  }
  async getAllAsync() {
    return this.rest;
  }
  async getColumnNamesAsync() {
    return this.statement.reader ? this.statement.columns().map(({ name }) => name) : [];
  }
  async finalizeAsync() {}
}

withNativeCalls(NativeDatabase.prototype);
withNativeCalls(NativeStatement.prototype);

export const ExpoSQLite = withNativeCalls({
  NativeDatabase,
  NativeStatement,
  get defaultDatabaseDirectory() {
    return (folder ??= mkdtempSync(join(tmpdir(), "phone-")));
  },
  async ensureDatabasePathExistsAsync() {},
  async deleteDatabaseAsync(path) {
    if ([...open].some((database) => database.path === path)) throw new Error("Database is open");
    if (!existsSync(path)) throw new Error("Database not found");
    rmSync(path);
  },
});

export const removeDatabases = () => folder && rmSync(folder, { recursive: true, force: true });

export const hasFileOf = ({ id }) =>
  readdirSync(ExpoSQLite.defaultDatabaseDirectory).join().includes(id);
