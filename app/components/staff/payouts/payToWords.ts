import { formatPayTo, type PayTo } from "core/payTo";
import { i18n } from "i18n";

export const payToWords = (payTo: PayTo | null): string =>
  payTo ? formatPayTo(payTo) : i18n.t("staff:payTo.none");
