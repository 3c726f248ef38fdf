import IconUrgent from "@material-symbols/svg-400/rounded/campaign.svg";
import Chip from "components/Chip";
import Screen from "components/Screen";
import Text from "components/Text";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { knownMessage, markRead } from "state/inbox";
import { useOnline } from "state/session";
import type { ScreenProps } from "types";
import { formatInstant } from "utils/format";

export default function MessageScreen({ navigation, route: { params } }: ScreenProps<"Message">) {
  const { t } = useTranslation();
  const online = useOnline();
  const [message] = useState(() => knownMessage(params.id));
  useEffect(() => {
    // A reloaded web page knows no messages yet.
    if (!message) navigation.goBack();
    else if (online && !message.readAt) markRead(message.id);
  }, [message, online, navigation]);
  if (!message) return null;
  return (
    <Screen title={t("inbox.message")}>
      {message.urgent && <Chip icon={IconUrgent} tone="bad" label={t("inbox.urgent")} />}
      <Text kind="title" role="heading" aria-level={2}>
        {message.title}
      </Text>
      <Text quiet>{formatInstant(message.createdAt)}</Text>
      <Text kind="lead" selectable>
        {message.body}
      </Text>
    </Screen>
  );
}
