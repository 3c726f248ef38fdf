import IconPayouts from "@material-symbols/svg-400/rounded/payments.svg";
import Hero from "components/Hero";
import PagedList from "components/PagedList";
import Filter from "components/staff/Filter";
import NoMatch from "components/staff/NoMatch";
import {
  NEXT_PAYOUT_STATUSES,
  PAYOUT_STATUSES,
  type PayoutStatus,
  type StaffPayout,
} from "core/api/wallet";
import { useNav } from "hooks/useNav";
import { usePages } from "hooks/usePages";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import PayoutRow from "./PayoutRow";

export default function PayoutList() {
  const { t } = useTranslation(["staff", "app"]);
  const navigation = useNav();
  const [status, setStatus] = useState<PayoutStatus | null>(null);
  const pages = usePages("GET /staff/payouts", { query: { status }, keepLast: true });
  const opener = ({ id: payoutId, status }: StaffPayout) =>
    NEXT_PAYOUT_STATUSES[status].length
      ? () => navigation.navigate("Payout", { payoutId })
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
