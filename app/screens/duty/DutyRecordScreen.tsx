import IconRecord from "@material-symbols/svg-400/rounded/history.svg";
import Hero from "components/Hero";
import PagedList from "components/PagedList";
import Row from "components/Row";
import Screen from "components/Screen";
import Text from "components/Text";
import type { DutySession } from "core/api/duty";
import { dateOf, MINUTE_MS } from "core/time";
import { useNow } from "hooks/useNow";
import { usePages } from "hooks/usePages";
import { useTranslation } from "react-i18next";
import { formatClock, formatDay, formatDuration } from "utils/format";

export default function DutyRecordScreen() {
  const { t } = useTranslation();
  const pages = usePages("GET /duty-sessions");
  const now = useNow(MINUTE_MS);
  const row = ({ startAt, endAt }: DutySession) => (
    <Row
      title={formatDay(dateOf(Date.parse(startAt)), dateOf(now))}
      value={formatDuration(Math.max(0, (endAt ? Date.parse(endAt) : now) - Date.parse(startAt)))}
      detail={`${formatClock(startAt)} – ${endAt ? formatClock(endAt) : t("dutyRecord.now")}`}
    />
  );
  return (
    <Screen fixed title={t("dutyRecord.title")}>
      <PagedList
        pages={pages}
        keyOf={(session) => session.id}
        render={row}
        header={<Text quiet>{t("dutyRecord.text")}</Text>}
        empty={<Hero icon={IconRecord} title={t("dutyRecord.empty")} />}
      />
    </Screen>
  );
}
