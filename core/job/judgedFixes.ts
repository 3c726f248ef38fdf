import type { TimelineEntry } from "../api/flag";
import type { Instant } from "../time";
import type { Fix } from "./events";
import { isFresh } from "./flags";
import { hasOwnGoodFix, onServerClock } from "./gps";

/** A position that a job's place was judged by. */
export interface JudgedFix {
  kind: "lastFix" | "arrive" | "complete" | "located";
  fix?: Fix;
  /** By the server's clock. */
  at: Instant;
  /** A step's own fix was too old to count. */
  stale?: boolean;
}

/** A job's positions in order: at each step that counted, and on both sides of a gap in GPS. */
export function judgedFixesOf(timeline: TimelineEntry[]): JudgedFix[] {
  const fixes: JudgedFix[] = [];
  const has = (kind: JudgedFix["kind"], at?: Instant) =>
    fixes.some((one) => one.kind === kind && (!at || one.fix?.at === at));
  for (const { event, outcome, at } of timeline) {
    if (outcome !== "applied" && outcome !== "assignment_ended") continue;
    if (event.type === "located" && event.fix) {
      fixes.push({ kind: "located", fix: event.fix, at: onServerClock(event.fix.at, event) });
    }
    if ((event.type !== "arrive" && event.type !== "complete") || has(event.type)) continue;
    const { type, fix, lastFix } = event;
    const stale = fix && !isFresh(fix, event.at);
    if (lastFix && !hasOwnGoodFix(event) && !has("lastFix", lastFix.at)) {
      fixes.push({ kind: "lastFix", fix: lastFix, at: onServerClock(lastFix.at, event) });
    }
    fixes.push({ kind: type, fix, at, stale });
  }
  return fixes;
}
