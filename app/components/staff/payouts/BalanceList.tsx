import IconPayouts from "@material-symbols/svg-400/rounded/payments.svg";
import Hero from "components/Hero";
import PagedList from "components/PagedList";
import NoMatch from "components/staff/NoMatch";
import SearchField from "components/staff/SearchField";
import type { StaffPartner } from "core/api/partner";
import { useAllPages } from "hooks/useAllPages";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { nameOf } from "utils/staffWords";
import BalanceCard from "./BalanceCard";

const canEarn = ({ status, deletedAt, balancePaise }: StaffPartner) =>
  balancePaise > 0 || (status === "approved" && !deletedAt);

export default function BalanceList() {
  const { t } = useTranslation("staff");
  const [search, setSearch] = useState("");
  // A whole page may hold only applicants, and an empty list asks for no more.
  const pages = useAllPages("GET /staff/partners", { query: { search }, keepLast: true });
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
