import IconPayouts from "@material-symbols/svg-400/rounded/payments.svg";
import Hero from "components/Hero";
import PagedList from "components/PagedList";
import PayoutChip from "components/PayoutChip";
import Filter from "components/staff/Filter";
import NoMatch from "components/staff/NoMatch";
import { PAYOUT_STATUSES, type PayoutStatus, type StaffPayout } from "core/api/wallet";
import { formatRupees } from "core/money";
import { formatPhone } from "core/phone";
import { useNav } from "hooks/useNav";
import { usePages } from "hooks/usePages";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { formatInstant } from "utils/format";
import { nameOf } from "utils/staffWords";
import PayoutRow from "./PayoutRow";

export default function PayoutList() {
  const { t } = useTranslation(["staff", "app"]);
  const navigation = useNav();
  const [status, setStatus] = useState<PayoutStatus | null>(null);
  const pages = usePages("GET /staff/payouts", { query: { status }, keepLast: true });
  const open = ({ id }: StaffPayout) => navigation.navigate("Payout", { payoutId: id });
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
      onOpen={open}
      columns={[
        { title: t("partner.title"), cell: (payout) => nameOf(payout.partnerName), flex: 1.5 },
        { title: t("partner.phone"), cell: (payout) => formatPhone(payout.partnerPhone) },
        {
          title: t("partner.columns.when"),
          cell: (payout) => formatInstant(payout.createdAt),
          flex: 1.3,
        },
        { title: t("partner.columns.amount"), cell: (payout) => formatRupees(payout.amountPaise) },
        { title: t("shared.status"), cell: (payout) => <PayoutChip status={payout.status} /> },
        {
          title: t("payouts.reference"),
          cell: (payout) => payout.failureReason ?? payout.providerRef,
          flex: 1.5,
        },
      ]}
      render={(payout) => <PayoutRow payout={payout} onPress={() => open(payout)} />}
      empty={status ? <NoMatch /> : none}
    />
  );
}
