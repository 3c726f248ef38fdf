import type { Message } from "./api/message";

/**
 * An urgent message has a banner until it is read. One about the day's jobs also loses it at
 * midnight, or once all of those that were still to be done are closed.
 */
export function hasBanner(
  { banner, readAt }: Message,
  isOpenJob: (assignmentId: string) => boolean,
  nowMs: number,
): boolean {
  if (!banner || readAt || Date.parse(banner.until) <= nowMs) return false;
  return banner.assignmentIds.length === 0 || banner.assignmentIds.some(isOpenJob);
}
