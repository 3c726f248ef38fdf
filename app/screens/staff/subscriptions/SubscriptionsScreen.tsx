import IconAdd from "@material-symbols/svg-400/rounded/add.svg";
import IconSubscriptions from "@material-symbols/svg-400/rounded/event_repeat.svg";
import IconImport from "@material-symbols/svg-400/rounded/upload_file.svg";
import Button from "components/Button";
import Hero from "components/Hero";
import { Line } from "components/Layout";
import PagedList from "components/PagedList";
import Row from "components/Row";
import Screen from "components/Screen";
import Filter from "components/staff/Filter";
import NoMatch from "components/staff/NoMatch";
import SearchField from "components/staff/SearchField";
import SubscriptionChip from "components/staff/subscriptions/SubscriptionChip";
import type { Column } from "components/Table";
import Text from "components/Text";
import type { Subscription } from "core/api/subscription";
import { formatRupees } from "core/money";
import { formatPlate } from "core/plate";
import { usePages } from "hooks/usePages";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import type { ScreenProps } from "types";
import { joined } from "utils/joined";
import { formatSchedule } from "utils/termsWords";
import { endOf, packageOf, partnerOf, spotOf } from "utils/subscriptionWords";

const FILTERS = ["no_partner", "ending", "ended"] as const;

export default function SubscriptionsScreen({ route, navigation }: ScreenProps<"Subscriptions">) {
  const { t } = useTranslation("staff");
  const [search, setSearch] = useState("");
  const [filter, setFilter] = useState<(typeof FILTERS)[number] | null>(null);
  // A search also finds those that have ended, as when a past customer calls.
  const query = { ...route.params, search, only: filter ?? (search ? null : ("current" as const)) };
  const pages = usePages("GET /staff/subscriptions", { query, keepLast: true });
  const open = ({ id }: Subscription) => navigation.navigate("Subscription", { id });

  const columns: Column<Subscription>[] = [
    { title: t("bookingForm.plate"), cell: ({ plate }) => formatPlate(plate), flex: 1.1 },
    { title: t("bookingForm.customer"), cell: ({ customerName }) => customerName, flex: 1.4 },
    { title: t("subscriptionForm.where"), cell: spotOf, flex: 1.6 },
    { title: t("bookingForm.packageId"), cell: packageOf, flex: 1.3 },
    {
      title: t("bookingForm.when"),
      cell: (each) => joined(formatSchedule(each), endOf(each)),
      flex: 1.6,
    },
    { title: t("subscription.partner"), cell: partnerOf, flex: 1.6 },
    { title: t("shared.status"), cell: ({ status }) => <SubscriptionChip status={status} /> },
  ];

  return (
    <Screen
      fixed
      wide
      title={t(route.params?.partnerId ? "partner.regularCars" : "subscriptions.title")}
      footer={
        <Button
          icon={IconAdd}
          label={t("subscriptions.new")}
          onPress={() => navigation.navigate("EditSubscription")}
        />
      }
    >
      <PagedList
        pages={pages}
        keyOf={({ id }) => id}
        columns={columns}
        onOpen={open}
        header={
          <>
            <Line>
              <Button
                small
                kind="outline"
                icon={IconImport}
                label={t("import.open")}
                onPress={() => navigation.navigate("ImportSubscriptions")}
              />
              <Button
                small
                kind="outline"
                label={t("sites.title")}
                onPress={() => navigation.navigate("Sites")}
              />
            </Line>
            <SearchField label={t("subscriptions.search")} onSearch={setSearch} />
            <Filter
              strip
              label={t("shared.status")}
              all={t("shared.all")}
              values={FILTERS}
              labelOf={(value) => t(`subscriptions.filter.${value}`)}
              chosen={filter}
              onChoose={setFilter}
            />
          </>
        }
        render={(each) => (
          <Row
            title={formatPlate(each.plate)}
            value={formatRupees(each.payoutAmountPaise)}
            onPress={() => open(each)}
          >
            <Text>{joined(packageOf(each), formatSchedule(each), endOf(each))}</Text>
            <Text quiet>{joined(each.customerName, spotOf(each))}</Text>
            <Text quiet>{partnerOf(each)}</Text>
            {each.status !== "running" && <SubscriptionChip status={each.status} />}
          </Row>
        )}
        empty={
          search || filter || route.params?.partnerId ? (
            <NoMatch />
          ) : (
            <Hero
              icon={IconSubscriptions}
              title={t("subscriptions.empty")}
              text={t("subscriptions.emptyText")}
            />
          )
        }
      />
    </Screen>
  );
}
