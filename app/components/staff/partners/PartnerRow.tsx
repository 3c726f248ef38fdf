import { Line } from "components/Layout";
import Row from "components/Row";
import Text from "components/Text";
import type { Partner, StaffPartner } from "core/api/partner";
import { formatPhone } from "core/phone";
import { i18n } from "i18n";
import { useTranslation } from "react-i18next";
import { joined } from "utils/joined";
import { nameOf } from "utils/staffWords";
import PartnerChip from "./PartnerChip";

export const titleOf = ({ fullName, deletedAt }: Partner): string =>
  fullName || deletedAt ? nameOf(fullName) : i18n.t("staff:partners.notApplied");

export const numbersOf = ({ phone, signInPhone }: Partner): string =>
  joined(formatPhone(phone), signInPhone && formatPhone(signInPhone));

interface Props {
  partner: StaffPartner;
  onPress?(): void;
}

export default function PartnerRow({ partner, onPress }: Props) {
  const { t } = useTranslation("staff");
  return (
    <Row
      title={titleOf(partner)}
      detail={joined(numbersOf(partner), partner.city)}
      onPress={onPress}
    >
      <Line>
        <PartnerChip partner={partner} />
        {partner.onDuty && <Text quiet>{t("partners.onDuty")}</Text>}
      </Line>
    </Row>
  );
}
