import Button from "components/Button";
import { Card, Line } from "components/Layout";
import Text from "components/Text";
import type { StaffPartner } from "core/api/partner";
import { formatRupees } from "core/money";
import { useNav } from "hooks/useNav";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { nameOf } from "utils/staffWords";

export default function BalanceCard({ partner, title }: { partner: StaffPartner; title: string }) {
  const { t } = useTranslation("staff");
  const navigation = useNav();
  return (
    <Card>
      <Line spread>
        <View style={{ flexShrink: 1 }}>
          <Text>{title}</Text>
          <Text kind="heading">{formatRupees(partner.balancePaise)}</Text>
        </View>
        {partner.balancePaise > 0 && (
          <Button
            small
            kind="outline"
            label={t("payouts.create")}
            spoken={`${t("payouts.create")}: ${nameOf(partner.fullName)}`}
            onPress={() => navigation.navigate("NewPayout", { partnerId: partner.id })}
          />
        )}
      </Line>
    </Card>
  );
}
