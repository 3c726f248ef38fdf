import IconUrgent from "@material-symbols/svg-400/rounded/campaign.svg";
import Chip from "components/Chip";
import ReadState from "components/ReadState";
import Screen from "components/Screen";
import Text from "components/Text";
import { useKeptMessage } from "hooks/inbox/useInbox";
import { useRead } from "hooks/useRead";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { outbox } from "state/session";
import type { ScreenProps } from "types";
import { formatInstant } from "utils/format";

export default function MessageScreen({ route: { params } }: ScreenProps<"Message">) {
  const { t } = useTranslation();
  const kept = useKeptMessage(params.id);
  const read = useRead("GET /messages/{id}", { params, enabled: !kept });
  const message = kept ?? read.data;
  const unreadId = message && !message.readAt ? message.id : null;
  useEffect(() => {
    if (unreadId) void outbox().markRead(unreadId);
  }, [unreadId]);
  if (!message) {
    return (
      <Screen noKeyboard title={t("inbox.message")}>
        <ReadState read={read} />
      </Screen>
    );
  }
  return (
    <Screen noKeyboard title={t("inbox.message")}>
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
