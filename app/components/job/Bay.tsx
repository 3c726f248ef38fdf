import IconBay from "@material-symbols/svg-400/rounded/local_parking.svg";
import { IconDisc } from "components/Icon";
import Text from "components/Text";
import type { Job } from "core/api/job";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

export default function Bay({ job: { bay } }: { job: Job }) {
  const { t } = useTranslation();
  if (!bay) return null;
  return (
    <View style={styles.bay}>
      <IconDisc of={IconBay} size={32} tone="plain" />
      <Text kind="title" aria-label={t("job.bay", { bay })}>
        {bay}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ bay: { flexDirection: "row", alignItems: "center", gap: 8 } });
