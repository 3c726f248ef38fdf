import IconNext from "@material-symbols/svg-400/rounded/arrow_forward.svg";
import Icon from "components/Icon";
import { PlateInRow } from "components/Plate";
import Tappable from "components/Tappable";
import Text from "components/Text";
import { formatPlate } from "core/plate";
import { starterText } from "core/starterPackages";
import { useLanguage } from "hooks/useLanguage";
import { useNav } from "hooks/useNav";
import type { JobView } from "outbox/types";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { formatSlot, formatTime } from "utils/format";
import { briefStanding } from "utils/jobStanding";
import { describeBay } from "utils/jobWords";
import { usePalette } from "utils/theme";

interface Props {
  view: JobView;
  late: boolean;
  /** The next car's row is filled, since it is the screen's main button. */
  next: boolean;
  showPackage: boolean;
}

/** One car of a round. */
export default memo(function CarRow({ view, late, next, showPackage }: Props) {
  const { t } = useTranslation();
  const navigation = useNav();
  const palette = usePalette();
  const language = useLanguage();
  const { job } = view;
  const { assignmentId } = job;
  const begun = job.status !== "accepted";
  const standing = briefStanding(view, late);
  const mark = next && !begun && !late ? { icon: IconNext, label: t("today.nextCar") } : standing;
  const ink = next ? palette.onAction : palette.text;
  const plainMark = standing.tone === "plain" ? palette.quiet : palette[standing.tone].ink;
  const markInk = next ? ink : plainMark;
  const packageName = showPackage && starterText(job.packageName, language);
  const spoken = [
    describeBay(job),
    formatPlate(job.plate),
    packageName,
    formatSlot(job),
    standing.label,
  ]
    .filter(Boolean)
    .join(", ");
  return (
    <Tappable
      aria-label={next ? `${t(begun ? "today.current" : "today.next")}: ${spoken}` : spoken}
      onPress={() => navigation.navigate("Job", { assignmentId })}
      style={[styles.row, { backgroundColor: next ? palette.action : palette.card }]}
    >
      <View style={styles.line}>
        <PlateInRow plate={job.plate} color={ink} />
        <View style={styles.mark}>
          <Icon of={mark.icon} size={18} color={markInk} />
          <Text kind={next || standing.tone !== "plain" ? "strong" : "body"} color={markInk}>
            {mark.label}
          </Text>
        </View>
      </View>
      <View style={styles.line}>
        <Text kind="strong" color={ink} numberOfLines={2} style={styles.bay}>
          {describeBay(job)}
        </Text>
        <Text color={next ? ink : palette.quiet}>{formatTime(job.slotStart)}</Text>
      </View>
      {packageName && <Text color={ink}>{packageName}</Text>}
    </Tappable>
  );
});

const styles = StyleSheet.create({
  row: { justifyContent: "center", paddingHorizontal: 12, paddingVertical: 3, borderRadius: 12 },
  line: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: 8,
  },
  mark: { flexDirection: "row", alignItems: "center", gap: 4, maxWidth: "100%" },
  bay: { flexGrow: 1, flexBasis: "60%" },
});
