import Screen from "components/Screen";
import Text from "components/Text";
import { formatPhone } from "core/phone";
import type { ReactNode } from "react";
import { View } from "react-native";
import { joined } from "utils/joined";
import { nameOf } from "utils/staffWords";
import { SIZE } from "utils/theme";
import WithPartner from "./WithPartner";

interface Props {
  partnerId: string;
  title: string;
  /** A list that scrolls by itself. */
  children: ReactNode;
}

/** One of a partner's lists, under their name. */
export default function RecordScreen({ partnerId, title, children }: Props) {
  return (
    <WithPartner partnerId={partnerId} title={title}>
      {({ fullName, phone }) => (
        <Screen fixed wide noKeyboard title={title}>
          <View style={{ paddingHorizontal: SIZE.gutter, paddingBottom: 12 }}>
            <Text kind="strong">{joined(nameOf(fullName), formatPhone(phone))}</Text>
          </View>
          {children}
        </Screen>
      )}
    </WithPartner>
  );
}
