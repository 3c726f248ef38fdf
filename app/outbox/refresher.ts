import type { JobPage } from "core/api/job";
import { api } from "core/api/request";
import { absorbJob } from "./absorb";
import { withMeta } from "./contents";
import type { Permit } from "./permit";
import type { Store } from "./store";
import type { Result } from "./types";

interface RefresherParts {
  store: Store;
  permit: Permit;
  onChange(): void;
}

/** Reads the jobs that have changed on the server. The app's poll says when some have. */
export function createRefresher({ store, permit, onChange }: RefresherParts) {
  let running: Promise<boolean> | null = null;
  let following: Promise<boolean> | null = null;
  let failed = false;

  async function readPages(): Promise<Result<JobPage>["kind"]> {
    const { since } = store.contents().meta;
    let nextSince: string | null = null;
    let cursor: string | null = null;
    do {
      const result: Result<JobPage> = await permit.call(
        api("GET /jobs", { query: { since, cursor } }),
      );
      if (result.kind !== "ok") return result.kind;
      const { items, next }: JobPage = result.body;
      nextSince ??= result.body.since;
      await store.update((contents) => {
        const absorbed = items.reduce(absorbJob, contents);
        // After a restore, `since` has been forgotten, and this was only part of the list.
        const isWhole = !next && contents.meta.since === since;
        return isWhole ? withMeta(absorbed, { since: nextSince }) : absorbed;
      });
      cursor = next;
    } while (cursor && permit.isAllowed());
    return "ok";
  }

  async function run(): Promise<boolean> {
    const kind = await readPages();
    running = null;
    failed = kind !== "ok" && kind !== "offline";
    if (kind === "ok") permit.readmit();
    onChange();
    return kind === "ok";
  }

  function refresh(): Promise<boolean> {
    if (!permit.isAllowed()) return Promise.resolve(false);
    if (!running) return (running = run());
    // The read under way may predate whatever the caller wants to see, so one more follows it.
    return (following ??= running.then(() => {
      following = null;
      return refresh();
    }));
  }

  return {
    refresh,
    /** A new file, or one whose server was restored, needs the whole list whatever the poll says. */
    readIfUnread() {
      if (store.contents().meta.since === null && permit.canSend()) void refresh();
    },
    hasFailed: () => failed,
  };
}
