import pLimit from "p-limit";
import { type Contents, withMemo } from "./contents";
import { inTransaction, prepareFile } from "./format";
import { createListeners } from "./listeners";
import { dropsCustomer, erasures, readContents, type Statement, updates } from "./rows";
import type { Database, Link } from "./types";

type Change = (contents: Contents) => Contents | Promise<Contents>;

export interface Store {
  contents(): Contents;
  subscribe(listener: () => void): () => void;
  /** For the partner's work: it shows only once it is on disk, and rejects if it cannot be. */
  commit(change: Change, photo?: { id: string; bytes: Uint8Array }): Promise<void>;
  /**
   * For what must go on with a full disk, above all sending. The file catches up at the next
   * write that works; a kill before then only makes the phone send again.
   */
  remember(change: Change): Promise<void>;
  photoBytes(id: string): Promise<Uint8Array | null>;
  close(): Promise<void>;
}

export async function openStore(database: Database, link: Pick<Link, "lastReply">): Promise<Store> {
  await prepareFile(database);
  const { subscribe, notify } = createListeners();
  const queue = pLimit(1);
  let saved = await readContents(database);
  let current = saved;
  let closed = false;

  async function save(next: Contents, extra: Statement[]) {
    const erasing = erasures(saved, next);
    const leavesTraces = erasing.length > 0 || dropsCustomer(saved, next);
    await inTransaction(database, async () => {
      for (const [sql, params] of [...erasing, ...updates(saved, next), ...extra]) {
        await database.run(sql, params);
      }
    });
    saved = next;
    // The log still holds a copy of what was erased. The commit stands whether or not this works.
    if (leavesTraces) await database.exec("PRAGMA wal_checkpoint(TRUNCATE)").catch(() => {});
  }

  async function apply(change: Change, write: (next: Contents) => Promise<void>) {
    const changed = await change(current);
    if (changed === current) return;
    const lastReply = link.lastReply() ?? changed.memo.lastReply;
    const next = lastReply === changed.memo.lastReply ? changed : withMemo(changed, { lastReply });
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
      await queue(apply, change, (next) => save(next, extra));
    },
    async remember(change) {
      if (!closed) await queue(apply, change, (next) => save(next, []).catch(() => {}));
    },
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
