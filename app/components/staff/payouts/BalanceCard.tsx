import Button from "components/Button";
import { Card, Line } from "components/Layout";
import Text from "components/Text";
import type { StaffPartner } from "core/api/partner";
import { formatRupees } from "core/money";
import { useNav } from "hooks/useNav";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { nameOf } from "utils/staffWords";

interface Props {
  partner: StaffPartner;
  title: string;
  detail?: string;
}

export function CreatePayoutButton({ partner }: Pick<Props, "partner">) {
  const { t } = useTranslation("staff");
  const navigation = useNav();
  if (partner.balancePaise === 0) return null;
  return (
    <Button
      small
      kind="outline"
      label={t("payouts.create")}
      spoken={`${t("payouts.create")}: ${nameOf(partner.fullName)}`}
      onPress={() => navigation.navigate("NewPayout", { partnerId: partner.id })}
    />
  );
}

export default function BalanceCard({ partner, title, detail }: Props) {
  return (
    <Card>
      <Line spread>
        <View style={{ flexShrink: 1 }}>
          <Text>{title}</Text>
          {detail ? <Text quiet>{detail}</Text> : null}
          <Text kind="heading">{formatRupees(partner.balancePaise)}</Text>
        </View>
        <CreatePayoutButton partner={partner} />
      </Line>
    </Card>
  );
}
