import type { Fix, JobEvent } from "core/job/events";
import type { JobEventRow } from "../db/tables";

type Columns = Pick<JobEventRow, "event" | "fix" | "words">;

/** The position and the words go in columns of their own, which a deletion can simply blank. */
export function eventColumns(event: JobEvent): Columns {
  const { fix, text, reason, ...rest }: JobEvent & { fix?: Fix; text?: string; reason?: string } =
    event;
  return {
    event: JSON.stringify(rest),
    fix: fix ? JSON.stringify(fix) : null,
    words: text ?? reason ?? null,
  };
}

export function eventFrom({ event, fix, words }: Columns): JobEvent {
  const bare = JSON.parse(event) as JobEvent;
  if (bare.type === "note") return { ...bare, text: words ?? "" };
  if (bare.type === "cancel" || bare.type === "report") return { ...bare, reason: words ?? "" };
  return { ...bare, ...(fix && { fix: JSON.parse(fix) as Fix }) };
}
