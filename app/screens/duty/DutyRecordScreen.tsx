import IconRecord from "@material-symbols/svg-400/rounded/history.svg";
import DutyRow from "components/duty/DutyRow";
import KeptAge from "components/duty/KeptAge";
import Hero from "components/Hero";
import PagedList from "components/PagedList";
import Screen from "components/Screen";
import Text from "components/Text";
import { useDutyRecord } from "hooks/duty/useDutyRecord";
import { useTranslation } from "react-i18next";

export default function DutyRecordScreen() {
  const { t } = useTranslation();
  const { pages, readAt } = useDutyRecord();
  return (
    <Screen fixed title={t("dutyRecord.title")}>
      <PagedList
        pages={pages}
        keyOf={({ startAt, endAt }) => `${startAt} ${endAt}`}
        render={(span) => <DutyRow span={span} />}
        header={
          <>
            <Text quiet>{t("dutyRecord.text")}</Text>
            <KeptAge readAt={readAt} />
          </>
        }
        empty={<Hero icon={IconRecord} title={t("dutyRecord.empty")} />}
      />
    </Screen>
  );
}
