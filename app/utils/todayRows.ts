import type { Job } from "core/api/job";
import type { LocalDate } from "core/time";
import type { JobView } from "outbox/types";
import { type Part, PARTS, type Round, roundKey, usualPackage } from "./schedule";

export type TodayRow = { key: string } & (
  | { type: "title"; part: Part | "next" | "current" }
  | { type: "round"; round: Round; dated: boolean }
  | { type: "car"; view: JobView; next: boolean; showPackage: boolean }
  | { type: "job" | "next"; view: JobView }
  | { type: "later"; count: number; lastDate: LocalDate }
  | { type: "news" | "empty" | "regularCars" }
);

function rowsOf(round: Round, part: Part, next?: Job): TodayRow[] {
  const first = round[0]!;
  if (round.length > 1) {
    const usual = usualPackage(round);
    const cars = round.map((view): TodayRow => {
      const { assignmentId, packageName } = view.job;
      const showPackage = packageName !== usual;
      return { key: assignmentId, type: "car", view, next: view.job === next, showPackage };
    });
    const dated = part !== "today" && part !== "tomorrow";
    return [{ key: part + roundKey(first.job), type: "round", round, dated }, ...cars];
  }
  const key = first.job.assignmentId;
  if (first.job !== next) return [{ key, type: "job", view: first }];
  return [
    { key: "next", type: "title", part: next.status === "accepted" ? "next" : "current" },
    { key, type: "next", view: first },
  ];
}

function laterRow(rounds: Round[]): TodayRow {
  const dates = rounds.flat().map(({ job }) => job.date);
  return { key: "later", type: "later", count: dates.length, lastDate: dates.sort().at(-1)! };
}

/** `top` is the next job under its heading. Its round leads the `rest`, ahead of any news. */
export function todayRows(parts: Record<Part, Round[]>, next: Job | undefined, showLater: boolean) {
  const leading = parts.today.find((round) => round[0]!.job === next);
  const leadingRows = leading ? rowsOf(leading, "today", next) : [];
  const rest = leadingRows.slice(2);
  rest.push({ key: "news", type: "news" });
  if (parts.today.length === 0) rest.push({ key: "empty", type: "empty" });
  for (const part of PARTS) {
    const rounds = parts[part].filter((round) => round !== leading);
    if (rounds.length === 0) continue;
    rest.push(part === "later" ? laterRow(rounds) : { key: part, type: "title", part });
    if (part !== "later" || showLater) rest.push(...rounds.flatMap((round) => rowsOf(round, part)));
  }
  rest.push({ key: "regularCars", type: "regularCars" });
  return { top: leadingRows.slice(0, 2), rest };
}
