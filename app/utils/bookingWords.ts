import type { Booking } from "core/api/booking";
import type { BookingFields } from "core/bookingFields";
import { formatPlate } from "core/plate";
import { i18n } from "i18n";
import { joined } from "./joined";
import { lastHeardWords } from "./lastHeard";
import { nameOf } from "./staffWords";

/** An erased customer's booking has no plate. */
export const plateWords = ({ plate }: BookingFields): string =>
  formatPlate(plate) || i18n.t("staff:eraseCustomer.done");

export const bayWords = (bay: string | null) => bay && i18n.t("staff:booking.bay", { bay });

export const placeWords = ({ siteName, address, bay }: BookingFields): string =>
  joined(siteName ?? address, bayWords(bay));

/** What staff should know before they take a booking from its partner. Nothing if it has none. */
export function holderWords({ partnerId, partnerName, partnerLastHeardAt, status }: Booking) {
  if (!partnerId) return [];
  const name = nameOf(partnerName);
  return [
    i18n.t(status === "accepted" ? "staff:reassign.loses" : "staff:reassign.losesAtCar", { name }),
    lastHeardWords(partnerLastHeardAt),
  ];
}
