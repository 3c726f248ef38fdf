import IconPayRun from "@material-symbols/svg-400/rounded/account_balance.svg";
import IconMembers from "@material-symbols/svg-400/rounded/badge.svg";
import IconBroadcast from "@material-symbols/svg-400/rounded/campaign.svg";
import IconPackages from "@material-symbols/svg-400/rounded/checklist.svg";
import IconDeletion from "@material-symbols/svg-400/rounded/delete.svg";
import IconExports from "@material-symbols/svg-400/rounded/download.svg";
import IconSubscriptions from "@material-symbols/svg-400/rounded/event_repeat.svg";
import IconNotices from "@material-symbols/svg-400/rounded/notifications.svg";
import IconPayouts from "@material-symbols/svg-400/rounded/payments.svg";
import ProfileButton from "components/ProfileButton";
import Row from "components/Row";
import Screen from "components/Screen";
import { useCounts } from "hooks/staff/useCounts";
import { useNav } from "hooks/useNav";
import { useTranslation } from "react-i18next";

const PLACES = [
  { screen: "Subscriptions", words: "subscriptions", icon: IconSubscriptions },
  { screen: "StaffNotices", words: "notices", icon: IconNotices },
  { screen: "NewPayRun", words: "payRun", icon: IconPayRun },
  { screen: "Payouts", words: "payouts", icon: IconPayouts },
  { screen: "Exports", words: "exports", icon: IconExports },
  { screen: "Broadcast", words: "broadcast", icon: IconBroadcast },

  { screen: "Packages", words: "packages", icon: IconPackages },
  { screen: "Members", words: "members", icon: IconMembers },
  { screen: "DeletionRequests", words: "deletions", icon: IconDeletion },
] as const;

export default function MoreScreen() {
  const { t } = useTranslation("staff");
  const navigation = useNav();
  const count = useCounts()?.staffNotices;
  return (
    <Screen exit="none" title={t("more.title")} action={<ProfileButton />}>
      {PLACES.map(({ screen, words, icon }) => {
        const waiting = screen === "StaffNotices" && Boolean(count);
        return (
          <Row
            key={screen}
            icon={icon}
            tone={waiting ? "warn" : "good"}
            title={t(`${words}.title`)}
            detail={waiting ? t("more.waiting", { number: count }) : t(`more.${words}`)}
            onPress={() => navigation.navigate(screen)}
          />
        );
      })}
    </Screen>
  );
}
