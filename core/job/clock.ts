import type { Instant } from "../time";
import type { Stamp } from "./events";
import { CLOCK_TOLERANCE_MS } from "./thresholds";

/** How an event reached the server. `sentAt` is the phone's own clock as the request left. */
export interface Delivery {
  receivedMs: number;
  sentAt?: Instant;
}

/** For events replayed on the phone, which the server has yet to receive. */
export const UNDELIVERED: Delivery = { receivedMs: Infinity };

const beyondTolerance = (ms: number) => (Math.abs(ms) > CLOCK_TOLERANCE_MS ? ms : 0);

const offsetAtSending = ({ receivedMs, sentAt }: Delivery) =>
  sentAt === undefined ? null : receivedMs - Date.parse(sentAt);

/** A phone's time on the server's clock, and never in the future. */
export function correctedMs(stamp: Stamp, delivery: Delivery): number {
  const offset = stamp.clockOffsetMs ?? beyondTolerance(offsetAtSending(delivery) ?? 0);
  return Math.min(Date.parse(stamp.at) + offset, delivery.receivedMs);
}

/** How far the phone's clock moved forward between the tap and the sending. */
export function clockMovedMs({ clockOffsetMs }: Stamp, delivery: Delivery): number {
  const offset = offsetAtSending(delivery);
  if (clockOffsetMs === undefined || offset === null) return 0;
  return beyondTolerance(clockOffsetMs - offset);
}
