import IconPayouts from "@material-symbols/svg-400/rounded/payments.svg";
import Choices from "components/Choices";
import Hero from "components/Hero";
import PagedList from "components/PagedList";
import Screen from "components/Screen";
import BalanceCard from "components/staff/BalanceCard";
import Filter from "components/staff/Filter";
import NoMatch from "components/staff/NoMatch";
import PayoutRow from "components/staff/PayoutRow";
import SearchField from "components/staff/SearchField";
import type { StaffPartner, StaffPayout } from "core/api/staff";
import { NEXT_PAYOUT_STATUSES, PAYOUT_STATUSES, type PayoutStatus } from "core/api/wallet";
import { usePages } from "hooks/server";
import { useItems } from "hooks/staff/reads";
import { nameOf } from "hooks/staff/words";
import { useNav } from "hooks/useNav";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { SIZE } from "utils/theme";

const canEarn = ({ status, deletedAt, balancePaise }: StaffPartner) =>
  balancePaise > 0 || (status === "approved" && !deletedAt);

function Balances() {
  const { t } = useTranslation("staff");
  const [search, setSearch] = useState("");
  // A whole page may hold only applicants, and an empty list asks for no more.
  const pages = useItems<StaffPartner>(
    "/staff/partners",
    { query: { search }, keepLast: true },
    (some) => some.some(canEarn),
  );
  return (
    <PagedList
      pages={{ ...pages, items: pages.items?.filter(canEarn) }}
      keyOf={(partner) => partner.id}
      header={<SearchField label={t("partners.search")} onSearch={setSearch} />}
      render={(partner) => <BalanceCard partner={partner} title={nameOf(partner.fullName)} />}
      empty={search ? <NoMatch /> : <Hero icon={IconPayouts} title={t("payouts.noBalances")} />}
    />
  );
}

function History() {
  const { t } = useTranslation(["staff", "app"]);
  const navigation = useNav();
  const [status, setStatus] = useState<PayoutStatus | null>(null);
  const pages = usePages<StaffPayout>("/staff/payouts", { query: { status }, keepLast: true });
  const opener = ({ id: payoutId, partnerId, status }: StaffPayout) =>
    NEXT_PAYOUT_STATUSES[status].length
      ? () => navigation.navigate("Payout", { partnerId, payoutId })
      : undefined;
  const none = <Hero icon={IconPayouts} title={t("payouts.empty")} text={t("payouts.emptyText")} />;
  return (
    <PagedList
      pages={pages}
      keyOf={(payout) => payout.id}
      header={
        <Filter
          label={t("shared.status")}
          all={t("shared.all")}
          values={PAYOUT_STATUSES}
          labelOf={(value) => t(`app:payout.${value}`)}
          chosen={status}
          onChoose={setStatus}
        />
      }
      render={(payout) => <PayoutRow payout={payout} onPress={opener(payout)} />}
      empty={status ? <NoMatch /> : none}
    />
  );
}

export default function PayoutsScreen() {
  const { t } = useTranslation("staff");
  const [view, setView] = useState<"balances" | "history">("balances");
  return (
    <Screen fixed title={t("payouts.title")}>
      <View style={{ paddingHorizontal: SIZE.gutter, paddingBottom: 12 }}>
        <Choices
          label={t("payouts.title")}
          options={(["balances", "history"] as const).map((value) => ({
            value,
            label: t(`payouts.${value}`),
          }))}
          chosen={view}
          onChoose={setView}
        />
      </View>
      {view === "balances" ? <Balances /> : <History />}
    </Screen>
  );
}
