import IconUrgent from "@material-symbols/svg-400/rounded/campaign.svg";
import IconRead from "@material-symbols/svg-400/rounded/drafts.svg";
import IconUnread from "@material-symbols/svg-400/rounded/mark_email_unread.svg";
import KeptAge from "components/duty/KeptAge";
import Hero from "components/Hero";
import PagedList from "components/PagedList";
import PartnerTab from "components/PartnerTab";
import Row from "components/Row";
import type { Message } from "core/api/message";
import { useKeptList } from "hooks/useKeptList";
import { useNav } from "hooks/useNav";
import { useOutbox } from "hooks/useOutbox";
import { usePages } from "hooks/usePages";
import { useTranslation } from "react-i18next";
import { keptIn } from "state/kept";
import { formatInstant } from "utils/format";
import { joined } from "utils/joined";

export default function InboxScreen() {
  const { t } = useTranslation();
  const navigation = useNav();
  const kept = useOutbox((state) => keptIn(state, "inbox")?.value.items);
  const readHere = useOutbox((state) => state.readMessageIds);
  const { asOf, ...pages } = useKeptList("inbox", usePages("GET /messages"), kept);
  const row = ({ id, title, urgent, readAt, createdAt }: Message) => {
    const isRead = readAt !== null || readHere.includes(id);
    return (
      <Row
        icon={urgent ? IconUrgent : isRead ? IconRead : IconUnread}
        tone={isRead ? "plain" : urgent ? "bad" : "good"}
        title={title}
        light={isRead}
        detail={joined(
          !isRead && t("inbox.unread"),
          urgent && t("inbox.urgent"),
          formatInstant(createdAt),
        )}
        onPress={() => navigation.navigate("Message", { id })}
      />
    );
  };
  return (
    <PartnerTab fixed title={t("inbox.title")}>
      <PagedList
        pages={pages}
        keyOf={(message) => message.id}
        render={row}
        header={asOf && <KeptAge readAt={asOf} />}
        empty={<Hero icon={IconRead} title={t("inbox.empty")} text={t("inbox.emptyText")} />}
      />
    </PartnerTab>
  );
}
