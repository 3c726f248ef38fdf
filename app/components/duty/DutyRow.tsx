import Row from "components/Row";
import type { DutySpan } from "core/duty";
import { dateOf, MINUTE_MS } from "core/time";
import { useNow } from "hooks/useNow";
import { useTranslation } from "react-i18next";
import { formatClock, formatDay, formatDuration } from "utils/format";

export default function DutyRow({ span: { startAt, endAt } }: { span: DutySpan }) {
  const { t } = useTranslation();
  const now = useNow(MINUTE_MS);
  return (
    <Row
      title={formatDay(dateOf(Date.parse(startAt)), dateOf(now))}
      value={formatDuration(Math.max(0, (endAt ? Date.parse(endAt) : now) - Date.parse(startAt)))}
      detail={`${formatClock(startAt)} – ${endAt ? formatClock(endAt) : t("dutyRecord.now")}`}
    />
  );
}
