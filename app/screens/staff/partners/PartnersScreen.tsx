import IconPartners from "@material-symbols/svg-400/rounded/group.svg";
import { LIVE } from "api/queryClient";
import Hero from "components/Hero";
import { Line } from "components/Layout";
import PagedList from "components/PagedList";
import ProfileButton from "components/ProfileButton";
import Row from "components/Row";
import Screen from "components/Screen";
import Filter from "components/staff/Filter";
import NoMatch from "components/staff/NoMatch";
import PartnerChip from "components/staff/partners/PartnerChip";
import SearchField from "components/staff/SearchField";
import Text from "components/Text";
import { PARTNER_STATUSES, type PartnerStatus } from "core/api/partner";
import { formatPhone } from "core/phone";
import { useNav } from "hooks/useNav";
import { usePages } from "hooks/usePages";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { joined, nameOf } from "utils/staffWords";

export default function PartnersScreen() {
  const { t } = useTranslation("staff");
  const navigation = useNav();
  const [search, setSearch] = useState("");
  const [status, setStatus] = useState<PartnerStatus | null>(null);
  const query = { search, status };
  const pages = usePages("GET /staff/partners", { ...LIVE, query, keepLast: true });

  return (
    <Screen fixed exit="none" title={t("partners.title")} action={<ProfileButton />}>
      <PagedList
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
        render={(partner) => (
          <Row
            title={
              partner.appliedAt || partner.deletedAt
                ? nameOf(partner.fullName)
                : t("partners.notApplied")
            }
            detail={joined(formatPhone(partner.phone), partner.city)}
            onPress={() => navigation.navigate("Partner", { partnerId: partner.id })}
          >
            <Line>
              <PartnerChip partner={partner} />
              {partner.onDuty && <Text quiet>{t("partners.onDuty")}</Text>}
            </Line>
          </Row>
        )}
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
