import IconPayouts from "@material-symbols/svg-400/rounded/payments.svg";
import Hero from "components/Hero";
import PagedList from "components/PagedList";
import NoMatch from "components/staff/NoMatch";
import RestoreBanner from "components/staff/restore/RestoreBanner";
import SearchField from "components/staff/SearchField";
import type { StaffPartner } from "core/api/partner";
import { formatRupees } from "core/money";
import { formatPhone } from "core/phone";
import { usePages } from "hooks/usePages";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import BalanceCard, { CreatePayoutButton } from "./BalanceCard";
import { payToWords } from "./payToWords";

export default function BalanceList() {
  const { t } = useTranslation("staff");
  const [search, setSearch] = useState("");
  const pages = usePages("GET /staff/balances", { query: { search }, keepLast: true });
  const nameOf = ({ fullName }: StaffPartner) => fullName || t("partners.deleted");
  return (
    <PagedList
      pages={pages}
      keyOf={(partner) => partner.id}
      header={
        <>
          <RestoreBanner />
          <SearchField label={t("partners.search")} onSearch={setSearch} />
        </>
      }
      columns={[
        { title: t("partner.title"), cell: nameOf, flex: 1.5 },
        { title: t("partner.phone"), cell: (partner) => formatPhone(partner.phone) },
        { title: t("payTo.title"), cell: (partner) => payToWords(partner.payTo), flex: 1.5 },
        { title: t("payouts.balance"), cell: (partner) => formatRupees(partner.balancePaise) },
        { title: t("payouts.one"), cell: (partner) => <CreatePayoutButton partner={partner} /> },
      ]}
      render={(partner) => (
        <BalanceCard
          partner={partner}
          title={nameOf(partner)}
          detail={formatPhone(partner.phone)}
        />
      )}
      empty={search ? <NoMatch /> : <Hero icon={IconPayouts} title={t("payouts.noBalances")} />}
    />
  );
}
