import type { PartnerDay } from "core/api/day";
import { i18n } from "i18n";
import { formatTime } from "./format";
import { formatHeardAt } from "./lastHeard";

export const progressWords = ({ done, total }: PartnerDay): string =>
  i18n.t("staff:day.progress", { done, total });

export const placesWords = ({ place, placeCount }: PartnerDay): string =>
  placeCount > 1 ? i18n.t("staff:day.andMore", { place, more: placeCount - 1 }) : place;

export const contactWords = ({ contact, lastHeardAt, nextAt }: PartnerDay): string =>
  i18n.t(`staff:day.contact.${contact}`, {
    at: lastHeardAt ? formatHeardAt(lastHeardAt) : "–",
    next: nextAt && formatTime(nextAt),
  });
