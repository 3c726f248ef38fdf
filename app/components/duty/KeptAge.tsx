import Text from "components/Text";
import { dateOf, type Instant } from "core/time";
import { useTranslation } from "react-i18next";
import { serverNow, useOnline } from "state/session";
import { formatClock, formatDay } from "utils/format";

/** Says, while offline, how old the figures on the screen are. */
export default function KeptAge({ readAt }: { readAt: Instant | undefined }) {
  const { t } = useTranslation();
  if (useOnline() || !readAt) return null;
  const day = formatDay(dateOf(Date.parse(readAt)), dateOf(serverNow()));
  return <Text quiet>{t("kept.age", { day, time: formatClock(readAt) })}</Text>;
}
