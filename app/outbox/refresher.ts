import type { JobPage } from "core/api/job";
import { api } from "core/api/request";
import { dateOf, type LocalDate, MINUTE_MS } from "core/time";
import { absorbJob } from "./absorb";
import { type Contents, withMemo } from "./contents";
import type { Gate } from "./gate";
import { createRests } from "./rests";
import type { Stamper } from "./stamps";
import type { Store } from "./store";
import { withoutOldJobs, withoutOldPhotos } from "./sweep";
import type { Clock, Link, Result } from "./types";

const REFRESH_MS = MINUTE_MS;
const KEY = "refresh";

interface RefresherParts {
  store: Store;
  gate: Gate;
  link: Link;
  stamper: Stamper;
  clock: Clock;
  onChange(): void;
}

/** Reads what has changed on the server, and then lets go of what the phone no longer needs. */
export function createRefresher({ store, gate, link, stamper, clock, onChange }: RefresherParts) {
  const rests = createRests(clock, refreshIfDue);
  let running: Promise<boolean> | null = null;
  let following: Promise<boolean> | null = null;
  let failed = false;
  let jobsSweptOn: LocalDate | null = null;

  function swept(contents: Contents): Contents {
    const today = dateOf(stamper.lastReplyMs());
    // Once a day, so that an old job which the partner has just opened stays on the screen.
    const jobs = jobsSweptOn === today ? contents : withoutOldJobs(contents, today);
    jobsSweptOn = today;
    return withoutOldPhotos(jobs, today);
  }

  async function readPages(): Promise<Result<JobPage>["kind"]> {
    const { since } = store.contents().memo;
    let nextSince: string | null = null;
    let cursor: string | null = null;
    do {
      const result: Result<JobPage> = await gate.call(
        api("GET /jobs", { query: { since, cursor } }),
      );
      if (result.kind !== "ok") return result.kind;
      const { items, next }: JobPage = result.body;
      nextSince ??= result.body.since;
      await store.remember((contents) => {
        const absorbed = items.reduce(absorbJob, contents);
        return next ? absorbed : swept(withMemo(absorbed, { since: nextSince }));
      });
      cursor = next;
    } while (cursor && gate.isAllowed());
    return "ok";
  }

  async function run(): Promise<boolean> {
    const kind = await readPages();
    running = null;
    failed = kind !== "ok" && kind !== "offline";
    rests.begin(KEY, REFRESH_MS);
    if (kind === "ok") gate.readmit();
    onChange();
    return kind === "ok";
  }

  function refresh(): Promise<boolean> {
    if (!gate.isAllowed()) return Promise.resolve(false);
    if (!running) return (running = run());
    // The read under way may predate whatever the caller wants to see, so one more follows it.
    return (following ??= running.then(() => {
      following = null;
      return refresh();
    }));
  }

  function refreshIfDue() {
    if (!running && link.isOnline() && !rests.isPaused(KEY)) void refresh();
  }

  return { refresh, refreshIfDue, hasFailed: () => failed, close: rests.close };
}
