import type { Subscription } from "core/api/subscription";
import { starterText } from "core/starterPackages";
import { currentLanguage, i18n } from "i18n";
import { formatDate } from "./format";
import { joined } from "./joined";
import { nameOf } from "./staffWords";

export const packageOf = ({ packageName }: { packageName: string }): string =>
  starterText(packageName, currentLanguage());

export const spotOf = ({ siteName, address, bay }: Subscription): string =>
  joined(siteName ?? address, bay);

export const endOf = ({ endDate }: Subscription): string | null =>
  endDate && i18n.t("regularCars.until", { date: formatDate(endDate) });

/** The regular partner and their answer. */
export const partnerOf = ({ partnerName, partnerAnswer }: Subscription): string =>
  partnerAnswer
    ? i18n.t(`staff:subscription.answer.${partnerAnswer}`, { name: nameOf(partnerName) })
    : i18n.t("staff:subscription.noPartner");
