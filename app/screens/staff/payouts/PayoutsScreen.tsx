import Choices from "components/Choices";
import Screen from "components/Screen";
import BalanceList from "components/staff/payouts/BalanceList";
import PayoutList from "components/staff/payouts/PayoutList";
import { Cramped } from "components/Text";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { SIZE } from "utils/theme";

export default function PayoutsScreen() {
  const { t } = useTranslation("staff");
  const [view, setView] = useState<"balances" | "history">("balances");
  return (
    <Screen fixed wide title={t("payouts.title")}>
      <Cramped>
        <View style={{ paddingHorizontal: SIZE.gutter, paddingBottom: 12 }}>
          <Choices
            label={t("payouts.title")}
            options={(["balances", "history"] as const).map((value) => ({
              value,
              label: t(`payouts.${value}`),
            }))}
            chosen={view}
            onChoose={setView}
          />
        </View>
      </Cramped>
      {view === "balances" ? <BalanceList /> : <PayoutList />}
    </Screen>
  );
}
