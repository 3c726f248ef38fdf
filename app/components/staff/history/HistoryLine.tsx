import { Line } from "components/Layout";
import Text from "components/Text";
import type { HistoryEntry } from "core/api/history";
import { formatRupees } from "core/money";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { formatInstant } from "utils/format";

interface Props {
  entry: HistoryEntry;
  /** Names the car or the partner, where the page does not. */
  about?: string | null;
}

export default function HistoryLine({ entry, about }: Props) {
  const { t } = useTranslation("staff");
  const { action, status, fields, amountPaise, staffName, at } = entry;
  const what = t(`history.actions.${action}`, {
    // Of an edit's fields, the one that decides where money goes has words of its own.
    context: fields.includes("payTo") ? "payTo" : (status ?? undefined),
    defaultValue: t("history.otherAction"),
  });
  const by = t("history.by", { name: staffName || t("history.deletedStaff") });
  return (
    <View role="listitem">
      <Line spread style={{ rowGap: 0 }}>
        <Text kind="strong">{about ? `${what}: ${about}` : what}</Text>
        {amountPaise !== null && <Text kind="strong">{formatRupees(amountPaise)}</Text>}
      </Line>
      <Text quiet>{`${formatInstant(at)} · ${by}`}</Text>
    </View>
  );
}
