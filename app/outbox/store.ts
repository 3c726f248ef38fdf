import pLimit from "p-limit";
import { type Contents, withMeta } from "./contents";
import { inTransaction, prepareFile, rollBack } from "./format";
import { createListeners } from "./listeners";
import { readContents } from "./rowsIn";
import { type Statement, writesBetween } from "./rowsOut";
import type { Database, Link } from "./types";

type Change = (contents: Contents) => Contents | Promise<Contents>;

export interface Store {
  contents(): Contents;
  subscribe(listener: () => void): () => void;
  /** For the partner's work: it shows only once it is on disk, and rejects if it cannot be. */
  commit(change: Change, photo?: { id: string; bytes: Uint8Array }): Promise<void>;
  /**
   * For what must go on with a full disk, above all sending. It never rejects. The file catches up
   * at the next write that works; a kill before then only makes the phone send again.
   */
  update(change: Change): Promise<void>;
  /** Resolves once every change asked for so far is made. */
  idle(): Promise<void>;
  photoBytes(id: string): Promise<Uint8Array | null>;
  close(): Promise<void>;
}

export async function openStore(database: Database, link: Pick<Link, "lastReply">): Promise<Store> {
  await prepareFile(database);
  const { subscribe, notify } = createListeners();
  const queue = pLimit(1);
  let current = await readContents(database);
  /** What the file holds. Null after a write that timed out, which may or may not have landed. */
  let saved: Contents | null = current;
  let closed = false;

  async function readAgain(): Promise<Contents> {
    await rollBack(database);
    return readContents(database);
  }

  async function save(next: Contents, extra: Statement[]) {
    saved ??= await readAgain();
    const { statements, erases } = writesBetween(saved, next);
    statements.push(...extra);
    async function runAll() {
      for (const [sql, params] of statements) await database.run(sql, params);
    }
    // A step is one statement, which is a transaction by itself.
    try {
      await (statements.length > 1 ? inTransaction(database, runAll) : runAll());
    } catch (error) {
      if ((error as Error).name === "TimeoutError") saved = null;
      throw error;
    }
    saved = next;
    // The log still holds a copy of what was erased. The commit stands whether or not this works.
    if (erases) await database.exec("PRAGMA wal_checkpoint(TRUNCATE)").catch(() => {});
  }

  function withLastReply(next: Contents): Contents {
    const lastReply = link.lastReply() ?? next.meta.lastReply;
    return lastReply === next.meta.lastReply ? next : withMeta(next, { lastReply });
  }

  /** A tap does not wait for a second statement only to say that the server has answered since. */
  function withNewOffset(next: Contents): Contents {
    const isKnown = link.lastReply()?.offsetMs === next.meta.lastReply?.offsetMs;
    return isKnown && next.meta === saved?.meta ? next : withLastReply(next);
  }

  async function apply(
    change: Change,
    withClock: (next: Contents) => Contents,
    write: (next: Contents) => Promise<void>,
  ) {
    const changed = await change(current);
    if (changed === current) return;
    const next = withClock(changed);
    await write(next);
    current = next;
    notify();
  }

  return {
    contents: () => current,
    subscribe,
    async commit(change, photo) {
      if (closed) throw new Error("The outbox is closed.");
      const extra: Statement[] = photo
        ? [["INSERT INTO photos VALUES (?, ?)", [photo.id, photo.bytes]]]
        : [];
      await queue(apply, change, withNewOffset, (next) => save(next, extra));
    },
    async update(change) {
      if (!closed)
        await queue(apply, change, withLastReply, (next) => save(next, []).catch(() => {}));
    },
    idle: () => queue(() => {}),
    async photoBytes(id) {
      if (closed) return null;
      const sql = "SELECT bytes FROM photos WHERE id = ?";
      const [row] = await queue(() => database.all<{ bytes: Uint8Array }>(sql, [id]));
      return row?.bytes ?? null;
    },
    close() {
      closed = true;
      return queue(() => {});
    },
  };
}
