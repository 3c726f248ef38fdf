import IconUnassigned from "@material-symbols/svg-400/rounded/person_add.svg";
import Button from "components/Button";
import Choices from "components/Choices";
import { Line } from "components/Layout";
import Filter from "components/staff/Filter";
import RestoreBanner from "components/staff/restore/RestoreBanner";
import Text from "components/Text";
import type { Day } from "core/api/day";
import { DAY_NEEDS, type DayNeed } from "core/day";
import { useNav } from "hooks/useNav";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { joined } from "utils/joined";

export interface DayView {
  /** From today. */
  offset: number;
  need: DayNeed | null;
}

interface Props {
  day?: Day;
  view: DayView;
  onChange(view: DayView): void;
}

/** The totals, and then what needs someone. */
export default function DaySummary({ day, view, onChange }: Props) {
  const { t } = useTranslation(["staff", "app"]);
  const navigation = useNav();
  const dates = [
    { value: -1, label: t("day.yesterday") },
    { value: 0, label: t("app:time.today") },
    { value: 1, label: t("app:time.tomorrow") },
  ];
  const needs = DAY_NEEDS.filter((need) => day?.needs[need] || need === view.need);
  const totalsOf = ({ done, total, late }: Day["totals"]) =>
    joined(t("day.totals", { done, total, count: total }), late > 0 && t("day.overdue", { late }));
  return (
    <>
      <RestoreBanner />
      <Line spread>
        <Choices
          strip
          label={t("bookingForm.date")}
          options={dates}
          chosen={view.offset}
          onChoose={(offset) => onChange({ offset, need: null })}
        />
        {day && day.totals.total > 0 && <Text kind="heading">{totalsOf(day.totals)}</Text>}
        {day && (
          <Line style={styles.buttons}>
            {day.open > 0 && (
              <Button
                small
                kind="danger"
                icon={IconUnassigned}
                label={t("day.unassigned", { count: day.open })}
                onPress={() => navigation.navigate("Unassigned", { date: day.date })}
              />
            )}
            {day.undone > 0 && (
              <Button
                small
                kind="outline"
                label={t("closeDay.title")}
                onPress={() => navigation.navigate("CloseDay", { date: day.date })}
              />
            )}
          </Line>
        )}
      </Line>
      {day && needs.length > 0 && (
        <Filter
          strip
          label={t("day.needs")}
          all={t("day.everyone", { count: day.totals.partners })}
          values={needs}
          labelOf={(need) => t(`day.need.${need}`, { number: day.needs[need] })}
          chosen={view.need}
          onChoose={(need) => onChange({ ...view, need })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ buttons: { maxWidth: "100%" } });
