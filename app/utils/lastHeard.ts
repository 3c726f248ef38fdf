import { isSilent } from "core/day";
import { dateOf, type Instant } from "core/time";
import { i18n } from "i18n";
import { serverNow } from "state/session";
import { formatClock, formatInstant } from "./format";

/** The time alone, if it is today's. */
export const formatHeardAt = (at: Instant): string =>
  dateOf(Date.parse(at)) === dateOf(serverNow()) ? formatClock(at) : formatInstant(at);

/** Said before staff take work from a partner, who may be doing it underground. */
export function lastHeardWords(at: Instant | null): string {
  if (!at) return i18n.t("staff:lastHeard.never");
  const key = isSilent(at, serverNow()) ? "silent" : "lately";
  return i18n.t(`staff:lastHeard.${key}`, { at: formatHeardAt(at) });
}
