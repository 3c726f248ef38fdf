import { Failure } from "components/Banner";
import Button from "components/Button";
import { Line } from "components/Layout";
import PagedList from "components/PagedList";
import Row from "components/Row";
import Table, { type Column } from "components/Table";
import Text from "components/Text";
import type { PartnerDay } from "core/api/day";
import { DAY_NEEDS, hasNeed } from "core/day";
import { groupBy } from "core/groupBy";
import { formatPhone } from "core/phone";
import type { Pages } from "hooks/usePages";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { placesWords, progressWords } from "utils/dayWords";
import { nameOf } from "utils/staffWords";
import { SIZE } from "utils/theme";
import Behind from "./Behind";
import Contact from "./Contact";

/** From this width two tables stand side by side, so that 40 partners fit two screens. */
const TWO_TABLES_FROM = 1280;

interface Props {
  pages: Pages<PartnerDay>;
  header: ReactNode;
  empty: ReactElement;
  onOpen(day: PartnerDay): void;
}

const keyOf = ({ partnerId }: PartnerDay) => partnerId;

/** Those who need someone come first. A partner who is underground does not. */
const urgencyOf = (day: PartnerDay) =>
  Number(DAY_NEEDS.some((need) => need !== "underground" && hasNeed(day, need)));

export default function PartnerDays(list: Props) {
  const { t } = useTranslation("staff");
  const { width, fontScale } = useWindowDimensions();
  const { pages, header, onOpen } = list;
  const { read } = pages;
  const items = [...(pages.items ?? [])].sort((a, b) => urgencyOf(b) - urgencyOf(a));
  const byName = groupBy(items, ({ partnerName }) => partnerName);
  const titleOf = ({ partnerName, phone }: PartnerDay) =>
    byName.get(partnerName)?.[1] && phone
      ? `${partnerName}, ${formatPhone(phone)}`
      : nameOf(partnerName);

  const who = (day: PartnerDay) => (
    <>
      <Text kind="strong">{titleOf(day)}</Text>
      <Text quiet numberOfLines={1}>
        {placesWords(day)}
      </Text>
    </>
  );
  const columns: Column<PartnerDay>[] = [
    { title: t("day.partnerAndPlace"), cell: who, flex: 7 },
    { title: t("day.done"), cell: progressWords, flex: 2 },
    { title: t("day.behind"), cell: (day) => <Behind day={day} />, flex: 3 },
    { title: t("day.lastHeard"), cell: (day) => <Contact day={day} />, flex: 6 },
  ];

  if (width / fontScale < TWO_TABLES_FROM || items.length < 2) {
    const render = (day: PartnerDay) => (
      <Row
        title={titleOf(day)}
        value={progressWords(day)}
        detail={placesWords(day)}
        onPress={() => onOpen(day)}
      >
        <Line>
          <Behind day={day} />
          <Contact day={day} />
        </Line>
      </Row>
    );
    return (
      <PagedList
        {...list}
        pages={{ read, items: pages.items && items }}
        keyOf={keyOf}
        columns={columns}
        render={render}
      />
    );
  }

  const half = Math.ceil(items.length / 2);
  return (
    <ScrollView tabIndex={0} contentContainerStyle={styles.page}>
      {header}
      <Failure message={read.error?.message} />
      <View style={styles.tables}>
        {[items.slice(0, half), items.slice(half)].map((rows, side) => (
          <View key={side} style={styles.table}>
            <Table items={rows} keyOf={keyOf} columns={columns} onOpen={onOpen} />
          </View>
        ))}
      </View>
      {read.hasNextPage && (
        <Button
          kind="outline"
          label={t("day.more")}
          busy={read.isFetchingNextPage}
          onPress={() => read.fetchNextPage()}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { gap: 12, paddingHorizontal: SIZE.gutter, paddingBottom: SIZE.gutter },
  tables: { flexDirection: "row", gap: 24 },
  table: { flex: 1 },
});
