import IconUrgent from "@material-symbols/svg-400/rounded/campaign.svg";
import IconRead from "@material-symbols/svg-400/rounded/drafts.svg";
import IconUnread from "@material-symbols/svg-400/rounded/mark_email_unread.svg";
import Hero from "components/Hero";
import PagedList from "components/PagedList";
import PartnerTab from "components/PartnerTab";
import Row from "components/Row";
import type { Message } from "core/api/message";
import { useNav } from "hooks/useNav";
import { usePages } from "hooks/usePages";
import { useTranslation } from "react-i18next";
import { formatInstant } from "utils/format";

export default function InboxScreen() {
  const { t } = useTranslation();
  const navigation = useNav();
  const pages = usePages("GET /messages");
  const row = ({ id, title, urgent, readAt, createdAt }: Message) => (
    <Row
      icon={urgent ? IconUrgent : readAt ? IconRead : IconUnread}
      tone={readAt ? "plain" : urgent ? "bad" : "good"}
      title={title}
      light={readAt !== null}
      detail={[!readAt && t("inbox.unread"), urgent && t("inbox.urgent"), formatInstant(createdAt)]
        .filter(Boolean)
        .join(" · ")}
      onPress={() => navigation.navigate("Message", { id })}
    />
  );
  return (
    <PartnerTab fixed title={t("inbox.title")}>
      <PagedList
        pages={pages}
        keyOf={(message) => message.id}
        render={row}
        empty={<Hero icon={IconRead} title={t("inbox.empty")} text={t("inbox.emptyText")} />}
      />
    </PartnerTab>
  );
}
