import IconLater from "@material-symbols/svg-400/rounded/calendar_month.svg";
import DutyCard from "components/duty/DutyCard";
import LocationCard from "components/duty/LocationCard";
import TimedOutCard from "components/duty/TimedOutCard";
import GateCard from "components/job/GateCard";
import { Section } from "components/Layout";
import List from "components/List";
import PartnerTab from "components/PartnerTab";
import ProposedCars from "components/regularCars/ProposedCars";
import RegularCarsRow from "components/regularCars/RegularCarsRow";
import Row from "components/Row";
import CarRow from "components/today/CarRow";
import { JobCard, NextJobCard } from "components/today/JobCard";
import NoJobs from "components/today/NoJobs";
import RoundHeading from "components/today/RoundHeading";
import UnsentCard from "components/today/UnsentCard";
import { nextJob } from "core/route/plan";
import { isLate } from "core/route/visits";
import { dateOf } from "core/time";
import { useConfirmedAlert } from "hooks/today/useConfirmedAlert";
import { useDay } from "hooks/today/useDay";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { formatDate } from "utils/format";
import { schedule } from "utils/schedule";
import { SIZE } from "utils/theme";
import { type TodayRow, todayRows } from "utils/todayRows";

export default function TodayScreen() {
  const { t } = useTranslation();
  const [showLater, setShowLater] = useState(false);
  const day = useDay();
  const { views, nowMs } = day;
  const next = nextJob(day);
  const rows = todayRows(schedule(views, nowMs, next), next, showLater);
  // Work that is stuck needs a tap, so it leads. Work that only waits is news.
  const stuck = views.some((view) => view.stuck);
  useConfirmedAlert();

  function draw(row: TodayRow) {
    switch (row.type) {
      case "title":
        return <Section title={t(`today.${row.part}`)} />;
      case "round":
        return (
          <RoundHeading round={row.round} date={row.dated ? row.round[0]!.job.date : undefined} />
        );
      case "car": {
        const { job } = row.view;
        return <CarRow view={row.view} late={isLate(job, nowMs)} next={job === next} />;
      }
      case "next":
        return <NextJobCard view={row.view} />;
      case "job":
        return <JobCard view={row.view} today={dateOf(nowMs)} />;
      case "later": {
        const last = row.jobs.reduce((date, job) => (job.date > date ? job.date : date), "");
        return (
          <Row
            icon={IconLater}
            tone="plain"
            title={t("today.later")}
            detail={t("today.laterJobs", { count: row.jobs.length, date: formatDate(last) })}
            onPress={() => setShowLater(!showLater)}
          />
        );
      }
      case "news":
        return (
          <View style={styles.cards}>
            {!stuck && <UnsentCard />}
            <ProposedCars />
          </View>
        );
      case "empty":
        return <NoJobs />;
      case "regularCars":
        return <RegularCarsRow />;
    }
  }

  return (
    <PartnerTab fixed title={t("today.title")}>
      <List
        data={rows}
        keyExtractor={({ key }) => key}
        getItemType={({ type }) => type}
        renderItem={({ item }) => (
          <View style={item.type === "car" ? styles.close : styles.apart}>{draw(item)}</View>
        )}
        ListHeaderComponent={
          <View style={styles.cards}>
            <DutyCard />
            <LocationCard />
            <TimedOutCard />
            <GateCard />
            {stuck && <UnsentCard />}
          </View>
        }
        tabIndex={0}
        contentContainerStyle={styles.list}
      />
    </PartnerTab>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SIZE.gutter, paddingBottom: SIZE.gutter },
  cards: { gap: 8 },
  apart: { paddingTop: 8 },
  close: { paddingTop: 3 },
});
