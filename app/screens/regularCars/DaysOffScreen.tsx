import { Failure } from "components/Banner";
import CheckRow from "components/CheckRow";
import ReadState from "components/ReadState";
import Screen from "components/Screen";
import Text from "components/Text";
import { datesFrom } from "core/subscription/dates";
import { useDaysOff } from "hooks/regularCars/useDaysOff";
import { useToday } from "hooks/useNow";
import { useTranslation } from "react-i18next";
import { formatDay } from "utils/format";

const DAYS_SHOWN = 35;

export default function DaysOffScreen() {
  const { t } = useTranslation();
  const today = useToday();
  const { read, jobsOn, change } = useDaysOff();
  const daysOff = read.data?.dates;
  return (
    <Screen
      noKeyboard
      title={t("daysOff.title")}
      footer={change.error && <Failure message={change.error.message} />}
    >
      <Text quiet>{t("daysOff.lead")}</Text>
      {!daysOff && <ReadState read={read} />}
      {daysOff &&
        datesFrom(today, DAYS_SHOWN).map((date) => {
          const isOff = daysOff.includes(date);
          const count = jobsOn(date);
          return (
            <CheckRow
              key={date}
              label={formatDay(date, today)}
              checked={isOff}
              onChange={(off) => change.mutate({ date, off })}
            >
              {isOff ? (
                <Text kind="strong">{t("daysOff.off")}</Text>
              ) : (
                count > 0 && <Text quiet>{t("daysOff.jobs", { count })}</Text>
              )}
            </CheckRow>
          );
        })}
    </Screen>
  );
}
