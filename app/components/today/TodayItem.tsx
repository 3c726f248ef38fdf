import IconLater from "@material-symbols/svg-400/rounded/calendar_month.svg";
import { Section } from "components/Layout";
import ProposedCars from "components/regularCars/ProposedCars";
import RegularCarsRow from "components/regularCars/RegularCarsRow";
import Row from "components/Row";
import { isLate } from "core/route/visits";
import { dateOf } from "core/time";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { formatDate } from "utils/format";
import type { TodayRow } from "utils/todayRows";
import CarRow from "./CarRow";
import { JobCard, NextJobCard } from "./JobCard";
import NoJobs from "./NoJobs";
import RoundHeading from "./RoundHeading";
import UnsentCard from "./UnsentCard";

interface Props {
  row: TodayRow;
  nowMs: number;
  onToggleLater(): void;
}

export default function TodayItem({ row, nowMs, onToggleLater }: Props) {
  const { t } = useTranslation();

  function content() {
    switch (row.type) {
      case "title":
        return <Section title={t(`today.${row.part}`)} />;
      case "round":
        return <RoundHeading round={row.round} dated={row.dated} />;
      case "car": {
        const { view, next, showPackage } = row;
        const late = isLate(view.job, nowMs);
        return <CarRow view={view} late={late} next={next} showPackage={showPackage} />;
      }
      case "next":
        return <NextJobCard view={row.view} />;
      case "job":
        return <JobCard view={row.view} today={dateOf(nowMs)} />;
      case "later":
        return (
          <Row
            icon={IconLater}
            tone="plain"
            title={t("today.later")}
            detail={t("today.laterJobs", { count: row.count, date: formatDate(row.lastDate) })}
            onPress={onToggleLater}
          />
        );
      case "news":
        return (
          <View style={styles.cards}>
            <UnsentCard when="waiting" />
            <ProposedCars />
          </View>
        );
      case "empty":
        return <NoJobs />;
      case "regularCars":
        return <RegularCarsRow />;
    }
  }

  return <View style={row.type === "car" ? styles.close : styles.apart}>{content()}</View>;
}

const styles = StyleSheet.create({
  cards: { gap: 8 },
  apart: { paddingTop: 8 },
  close: { paddingTop: 3 },
});
