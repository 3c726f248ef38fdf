import IconKey from "@material-symbols/svg-400/rounded/key.svg";
import type { ResetCode } from "core/api/partner";
import { formatPhone } from "core/phone";
import { i18n } from "i18n";
import { ask } from "state/prompt";
import { formatInstant } from "utils/format";

/** Shows a one-use code, with the number that it must be typed with. */
export const showCode = ({ code, expiresAt }: ResetCode, phone: string) =>
  ask({
    icon: IconKey,
    title: code,
    lines: [
      i18n.t("staff:partner.resetCodeText", { until: formatInstant(expiresAt) }),
      i18n.t("staff:partner.resetCodeHow", { phone: formatPhone(phone) }),
    ],
    main: i18n.t("common.close"),
  });
