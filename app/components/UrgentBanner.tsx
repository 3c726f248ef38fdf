import IconUrgent from "@material-symbols/svg-400/rounded/campaign.svg";
import { useInbox } from "hooks/inbox";
import { useNav } from "hooks/useNav";
import { useTranslation } from "react-i18next";
import { SIZE } from "utils/theme";
import Banner from "./Banner";
import Tappable from "./Tappable";

/** Stays until the message has been opened. */
export default function UrgentBanner() {
  const { t } = useTranslation();
  const navigation = useNav();
  const message = useInbox((inbox) => inbox.urgent);
  if (!message) return null;
  return (
    <Tappable
      onPress={() => navigation.navigate("Message", { id: message.id })}
      style={{ marginHorizontal: SIZE.gutter, marginBottom: 12 }}
    >
      <Banner
        icon={IconUrgent}
        tone="bad"
        title={t("inbox.urgentBanner", { title: message.title })}
      />
    </Tappable>
  );
}
