import IconNext from "@material-symbols/svg-400/rounded/chevron_right.svg";
import IconProvider from "@material-symbols/svg-400/rounded/handshake.svg";
import IconData from "@material-symbols/svg-400/rounded/verified_user.svg";
import Icon, { IconDisc } from "components/Icon";
import { Card } from "components/Layout";
import Tappable from "components/Tappable";
import Text from "components/Text";
import { NOTICE_IDS, type NoticeId } from "core/notices/index";
import { useNotice } from "hooks/account/useNotice";
import { useNav } from "hooks/useNav";
import { View } from "react-native";
import { usePartner } from "state/session";
import type { Glyph } from "types";
import { usePalette } from "utils/theme";

export const NOTICE_ICONS: Record<NoticeId, Glyph> = { provider: IconProvider, dataUse: IconData };

function NoticeCard({ id }: { id: NoticeId }) {
  const navigation = useNav();
  const { quiet } = usePalette();
  const { title, point } = useNotice(id);
  return (
    <Tappable onPress={() => navigation.navigate("Notice", { id })}>
      <Card>
        <View style={{ flexDirection: "row", alignItems: "center", gap: 12 }}>
          <IconDisc of={NOTICE_ICONS[id]} />
          <Text kind="heading" style={{ flex: 1 }}>
            {title}
          </Text>
          <Icon of={IconNext} color={quiet} />
        </View>
        <Text>{point}</Text>
      </Card>
    </Tappable>
  );
}

/** Each notice states its point outright, and opens to its page. Staff are not providers. */
export default function NoticeCards() {
  const isStaff = usePartner()?.role === "staff";
  return NOTICE_IDS.filter((id) => !(isStaff && id === "provider")).map((id) => (
    <NoticeCard key={id} id={id} />
  ));
}
