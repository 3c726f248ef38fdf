import IconPartners from "@material-symbols/svg-400/rounded/group.svg";
import Hero from "components/Hero";
import PagedList from "components/PagedList";
import ProfileButton from "components/ProfileButton";
import Screen from "components/Screen";
import Filter from "components/staff/Filter";
import NoMatch from "components/staff/NoMatch";
import PartnerChip from "components/staff/partners/PartnerChip";
import PartnerRow, { numbersOf, titleOf } from "components/staff/partners/PartnerRow";
import SearchField from "components/staff/SearchField";
import { PARTNER_STATUSES, type PartnerStatus, type StaffPartner } from "core/api/partner";
import { formatRupees } from "core/money";
import { useNav } from "hooks/useNav";
import { usePages } from "hooks/usePages";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { LIVE } from "utils/live";

export default function PartnersScreen() {
  const { t } = useTranslation("staff");
  const navigation = useNav();
  const [search, setSearch] = useState("");
  const [status, setStatus] = useState<PartnerStatus | null>(null);
  // Sign-ups that never applied would bury those who wait for a decision.
  const query = { search, status, applied: status === "pending" ? ("true" as const) : null };
  const pages = usePages("GET /staff/partners", { ...LIVE, query, keepLast: true });
  const open = ({ id }: StaffPartner) => navigation.navigate("Partner", { partnerId: id });

  return (
    <Screen fixed wide exit="none" title={t("partners.title")} action={<ProfileButton />}>
      <PagedList<StaffPartner>
        pages={pages}
        keyOf={(partner) => partner.id}
        header={
          <>
            <SearchField label={t("partners.search")} onSearch={setSearch} />
            <Filter
              label={t("shared.status")}
              all={t("shared.all")}
              values={PARTNER_STATUSES}
              labelOf={(value) => t(`partners.status.${value}`)}
              chosen={status}
              onChoose={setStatus}
            />
          </>
        }
        onOpen={open}
        columns={[
          { title: t("members.name"), cell: titleOf, flex: 2 },
          { title: t("partner.phone"), cell: numbersOf, flex: 1.3 },
          { title: t("partner.city"), cell: (partner) => partner.city },
          { title: t("shared.status"), cell: (partner) => <PartnerChip partner={partner} /> },
          {
            title: t("partner.columns.duty"),
            cell: ({ onDuty }) => onDuty && t("partners.onDuty"),
          },
          { title: t("payouts.balance"), cell: (partner) => formatRupees(partner.balancePaise) },
        ]}
        render={(partner) => <PartnerRow partner={partner} onPress={() => open(partner)} />}
        empty={
          search || status ? (
            <NoMatch />
          ) : (
            <Hero icon={IconPartners} title={t("partners.empty")} text={t("partners.emptyText")} />
          )
        }
      />
    </Screen>
  );
}
