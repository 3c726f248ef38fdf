import type { Booking } from "core/api/booking";
import { distanceM, type Point } from "core/geo";
import { formatPlate } from "core/plate";
import { dateOf, type Slot } from "core/time";
import { i18n } from "i18n";
import { serverNow } from "state/session";
import { formatDistance, formatWhen } from "./format";
import { joined } from "./joined";

/** A name is empty before the application, and after deletion. */
export const nameOf = (name: string | null): string => name || i18n.t("staff:shared.noName");

export const whenOf = (slot: Slot): string => formatWhen(slot, dateOf(serverNow()));

export const plateAndSlot = (booking: Booking): string =>
  joined(formatPlate(booking.plate), whenOf(booking));

/** Rounded up as a flag's figure is, so that the two agree. */
export const distanceBetween = (point: Point, pin: Point): string =>
  formatDistance(Math.ceil(distanceM(point, pin)));

export const fromPin = (point: Point, pin: Point): string =>
  i18n.t("staff:points.fromPin", { distance: distanceBetween(point, pin) });
