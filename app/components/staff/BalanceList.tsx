import IconPayouts from "@material-symbols/svg-400/rounded/payments.svg";
import Hero from "components/Hero";
import PagedList from "components/PagedList";
import type { StaffPartner } from "core/api/staff";
import { useItems } from "hooks/staff/reads";
import { nameOf } from "hooks/staff/words";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import BalanceCard from "./BalanceCard";
import NoMatch from "./NoMatch";
import SearchField from "./SearchField";

const canEarn = ({ status, deletedAt, balancePaise }: StaffPartner) =>
  balancePaise > 0 || (status === "approved" && !deletedAt);

export default function BalanceList() {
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
