import { Line } from "components/Layout";
import Text from "components/Text";
import type { HistoryEntry } from "core/api/history";
import { formatRupees } from "core/money";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { formatInstant } from "utils/format";

export default function HistoryLine({ entry }: { entry: HistoryEntry }) {
  const { t } = useTranslation("staff");
  const { action, status, amountPaise, staffName, at } = entry;
  const what = t(`history.actions.${action}`, {
    context: status ?? undefined,
    defaultValue: t("history.otherAction"),
  });
  return (
    <View role="listitem">
      <Line spread style={{ rowGap: 0 }}>
        <Text kind="strong">{what}</Text>
        {amountPaise !== null && <Text kind="strong">{formatRupees(amountPaise)}</Text>}
      </Line>
      <Text quiet>{`${staffName || t("history.deletedStaff")} · ${formatInstant(at)}`}</Text>
    </View>
  );
}
