import type { Job, JobPage } from "core/api/job";
import { api } from "core/api/request";
import { isUndecided } from "core/job/pay";
import { isUnfinished } from "core/job/progress";
import { absorbJob } from "./absorb";
import { lanesOf, withMeta } from "./contents";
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

  /** The whole list leaves out jobs that closed long ago, which this phone may still show as open. */
  async function readUnlisted(listed: Set<string>): Promise<Result<Job>["kind"]> {
    for (const { snapshot, predatesRestore } of lanesOf(store.contents())) {
      const { assignmentId, pay } = snapshot;
      const isOpen = isUnfinished(snapshot) || isUndecided(pay);
      if (!isOpen || predatesRestore || listed.has(assignmentId)) continue;
      const result = await permit.call(
        api("GET /jobs/{assignmentId}", { params: { assignmentId } }),
      );
      if (result.kind === "ok") await store.update((contents) => absorbJob(contents, result.body));
      else if (result.kind !== "refused") return result.kind;
    }
    return "ok";
  }

  async function readPages(): Promise<Result<JobPage>["kind"]> {
    const { since } = store.contents().meta;
    const listed = new Set<string>();
    let nextSince: string | null = null;
    let cursor: string | null = null;
    do {
      const result: Result<JobPage> = await permit.call(
        api("GET /jobs", { query: { since, cursor } }),
      );
      if (result.kind !== "ok") return result.kind;
      const { items, next }: JobPage = result.body;
      nextSince ??= result.body.since;
      items.forEach(({ assignmentId }) => listed.add(assignmentId));
      const rest = since === null && !next ? await readUnlisted(listed) : "ok";
      if (rest !== "ok") return rest;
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
