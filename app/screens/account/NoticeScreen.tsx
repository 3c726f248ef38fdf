import IconPaid from "@material-symbols/svg-400/rounded/currency_rupee.svg";
import IconDelete from "@material-symbols/svg-400/rounded/delete.svg";
import IconCancel from "@material-symbols/svg-400/rounded/event_busy.svg";
import IconRegular from "@material-symbols/svg-400/rounded/event_repeat.svg";
import IconBasement from "@material-symbols/svg-400/rounded/garage.svg";
import IconPhotos from "@material-symbols/svg-400/rounded/photo_camera.svg";
import IconDeduction from "@material-symbols/svg-400/rounded/remove.svg";
import IconKept from "@material-symbols/svg-400/rounded/folder.svg";
import IconQuestion from "@material-symbols/svg-400/rounded/help.svg";
import IconDuty from "@material-symbols/svg-400/rounded/history.svg";
import IconHeld from "@material-symbols/svg-400/rounded/hourglass_top.svg";
import IconPhone from "@material-symbols/svg-400/rounded/mobile.svg";
import IconLocation from "@material-symbols/svg-400/rounded/location_on.svg";
import IconOthers from "@material-symbols/svg-400/rounded/public.svg";
import IconPurpose from "@material-symbols/svg-400/rounded/task_alt.svg";
import IconChoice from "@material-symbols/svg-400/rounded/touch_app.svg";
import IconClean from "@material-symbols/svg-400/rounded/water_drop.svg";
import DataKindCard from "components/account/DataKindCard";
import DeletionRow from "components/account/DeletionRow";
import { NOTICE_ICONS } from "components/account/NoticeCards";
import Hero from "components/Hero";
import { IconDisc } from "components/Icon";
import Screen from "components/Screen";
import Text from "components/Text";
import type { SectionId } from "core/notices/index";
import { useNotice } from "hooks/account/useNotice";
import { StyleSheet, View } from "react-native";
import type { Glyph, ScreenProps } from "types";

// A picture for each part, so that a slow reader can find the one that they want.
const SECTION_ICONS: Record<SectionId, Glyph> = {
  choice: IconChoice,
  work: IconClean,
  paid: IconPaid,
  pay: IconHeld,
  regular: IconRegular,
  basement: IconBasement,
  photos: IconPhotos,
  deductions: IconDeduction,
  cancelling: IconCancel,
  duty: IconDuty,
  question: IconQuestion,
  purpose: IconPurpose,
  location: IconLocation,
  phone: IconPhone,
  kept: IconKept,
  others: IconOthers,
  deletion: IconDelete,
};

export default function NoticeScreen({ route }: ScreenProps<"Notice">) {
  const { id, title, point, sections } = useNotice(
    // The id may come from a mistyped web address.
    route.params.id === "provider" ? "provider" : "dataUse",
  );
  return (
    <Screen>
      <Hero icon={NOTICE_ICONS[id]} title={title}>
        <Text kind="lead" centred>
          {point}
        </Text>
      </Hero>
      {sections.map((section) => (
        <View key={section.id} style={styles.section}>
          <View style={styles.heading}>
            <IconDisc of={SECTION_ICONS[section.id]} />
            <Text kind="heading" role="heading" aria-level={3}>
              {section.heading}
            </Text>
          </View>
          {section.lines.map((line) => (
            <Text key={line} selectable>
              {line}
            </Text>
          ))}
          {section.kinds.map((kind) => (
            <DataKindCard key={kind.id} {...kind} />
          ))}
        </View>
      ))}
      {id === "dataUse" && <DeletionRow />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  section: { gap: 10, marginBottom: 12 },
  heading: { flexDirection: "row", alignItems: "center", gap: 12 },
});
