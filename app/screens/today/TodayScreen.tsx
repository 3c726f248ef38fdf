import DutyCard from "components/duty/DutyCard";
import LocationCard from "components/duty/LocationCard";
import TimedOutCard from "components/duty/TimedOutCard";
import GateCard from "components/job/GateCard";
import List from "components/List";
import PartnerTab from "components/PartnerTab";
import NextCarButton from "components/today/NextCarButton";
import TodayItem from "components/today/TodayItem";
import UnsentCard from "components/today/UnsentCard";
import { nextJob } from "core/route/plan";
import { useConfirmedAlert } from "hooks/today/useConfirmedAlert";
import { useDay } from "hooks/today/useDay";
import { useOverflow } from "hooks/today/useOverflow";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { schedule } from "utils/schedule";
import { SIZE } from "utils/theme";
import { type TodayRow, todayRows } from "utils/todayRows";

export default function TodayScreen() {
  const { t } = useTranslation();
  const [showLater, setShowLater] = useState(false);
  const { overflows, onFrameLayout, onContentLayout } = useOverflow();
  const day = useDay();
  const { views, nowMs } = day;
  const next = nextJob(day);
  const { top, rest } = todayRows(schedule(views, nowMs, next), next, showLater);
  useConfirmedAlert();

  const toggleLater = () => setShowLater((shown) => !shown);
  const draw = (row: TodayRow, key?: string) => (
    <TodayItem key={key} row={row} nowMs={nowMs} onToggleLater={toggleLater} />
  );

  return (
    <PartnerTab
      fixed
      title={t("today.title")}
      footer={next && overflows && <NextCarButton job={next} />}
    >
      <View style={styles.frame} onLayout={onFrameLayout}>
        <List
          data={rest}
          leader={next?.assignmentId}
          keyExtractor={({ key }) => key}
          getItemType={({ type }) => type}
          renderItem={({ item }) => draw(item)}
          ListHeaderComponent={
            <View onLayout={onContentLayout}>
              <View style={styles.cards}>
                <DutyCard />
                <LocationCard />
                <TimedOutCard />
                <GateCard />
                <UnsentCard when="stuck" />
              </View>
              {top.map((row) => draw(row, row.type))}
            </View>
          }
          tabIndex={0}
          contentContainerStyle={styles.list}
        />
      </View>
    </PartnerTab>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  list: { paddingHorizontal: SIZE.gutter, paddingBottom: SIZE.gutter },
  cards: { gap: 8 },
});
