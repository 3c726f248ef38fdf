import type { Fix, JobEvent, Reason } from "core/job/events";
import type { JobEventRow } from "../db/tables";

type Columns = Pick<JobEventRow, "event" | "fix" | "lastFix" | "words">;
type Personal = Reason & { fix?: Fix; lastFix?: Fix; text?: string };

/** The positions and the words go in columns of their own, which a deletion can simply blank. */
export function eventColumns(event: JobEvent): Columns {
  const { fix, lastFix, text, reason, ...rest }: JobEvent & Personal = event;
  return {
    event: JSON.stringify(rest),
    fix: fix ? JSON.stringify(fix) : null,
    lastFix: lastFix ? JSON.stringify(lastFix) : null,
    words: text ?? reason ?? null,
  };
}

export function eventFrom({ event, fix, lastFix, words }: Columns): JobEvent {
  const bare = JSON.parse(event) as JobEvent;
  if (bare.type === "note") return { ...bare, text: words ?? "" };
  if (bare.type === "cancel" || bare.type === "report") return { ...bare, reason: words ?? "" };
  return {
    ...bare,
    ...(fix && { fix: JSON.parse(fix) as Fix }),
    ...(lastFix && { lastFix: JSON.parse(lastFix) as Fix }),
  };
}
