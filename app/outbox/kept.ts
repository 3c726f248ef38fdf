import { toInstant } from "core/time";
import type { Contents } from "./contents";
import type { Stamper } from "./stamps";

/** With a reply that was read by `readByMs` on the server's clock, unless a later one is kept. */
export function withKept(
  contents: Contents,
  stamper: Stamper,
  key: string,
  value: unknown,
  readByMs = stamper.now(),
): Contents {
  // The app may have been frozen between a reply and its keeping.
  const readMs = Math.min(readByMs, stamper.lastReplyMs());
  const keptMs = Date.parse(contents.kept[key]?.readAt ?? "");
  if (readMs < keptMs && keptMs <= stamper.now()) return contents;
  return { ...contents, kept: { ...contents.kept, [key]: { value, readAt: toInstant(readMs) } } };
}
