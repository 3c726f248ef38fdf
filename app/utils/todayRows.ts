import type { Job } from "core/api/job";
import type { JobView } from "outbox/types";
import { type Part, PARTS, type Round } from "./schedule";

export type TodayRow = { key: string } & (
  | { type: "title"; part: Part | "next" | "current" }
  | { type: "round"; round: Round; dated: boolean }
  | { type: "car" | "job" | "next"; view: JobView }
  | { type: "later"; jobs: Job[] }
  | { type: "news" | "empty" | "regularCars" }
);

function rowsOf(round: Round, part: Part, next?: Job): TodayRow[] {
  const row = (type: "car" | "job" | "next", view: JobView) => {
    return { key: view.job.assignmentId, type, view };
  };
  const first = round[0]!;
  if (round.length > 1) {
    const key = `${part} ${first.job.date} ${first.job.placeKey}`;
    const dated = part !== "today" && part !== "tomorrow";
    return [{ key, type: "round", round, dated }, ...round.map((view) => row("car", view))];
  }
  if (first.job !== next) return [row("job", first)];
  const title = next.status === "accepted" ? "next" : "current";
  return [{ key: "next", type: "title", part: title }, row("next", first)];
}

/** Today as one flat list. The next job's round leads, so that no news pushes it out of sight. */
export function todayRows(parts: Record<Part, Round[]>, next: Job | undefined, showLater: boolean) {
  const leading = parts.today.find((round) => round[0]!.job === next);
  const rows: TodayRow[] = leading ? rowsOf(leading, "today", next) : [];
  rows.push({ key: "news", type: "news" });
  if (parts.today.length === 0) rows.push({ key: "empty", type: "empty" });
  for (const part of PARTS) {
    const rounds = parts[part].filter((round) => round !== leading);
    if (rounds.length === 0) continue;
    const jobs = () => rounds.flat().map(({ job }) => job);
    rows.push(
      part === "later"
        ? { key: part, type: "later", jobs: jobs() }
        : { key: part, type: "title", part },
    );
    if (part !== "later" || showLater) rows.push(...rounds.flatMap((round) => rowsOf(round, part)));
  }
  rows.push({ key: "regularCars", type: "regularCars" });
  return rows;
}
