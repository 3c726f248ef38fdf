import IconEarnings from "@material-symbols/svg-400/rounded/account_balance_wallet.svg";
import IconOffers from "@material-symbols/svg-400/rounded/explore.svg";
import IconInbox from "@material-symbols/svg-400/rounded/mail.svg";
import IconToday from "@material-symbols/svg-400/rounded/today.svg";
import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import TabBar from "components/TabBar";
import { useUnreadCount } from "hooks/inbox/useInbox";
import { useReopenActiveJob } from "hooks/job/useReopenActiveJob";
import { useTranslation } from "react-i18next";
import EarningsScreen from "screens/earnings/EarningsScreen";
import InboxScreen from "screens/inbox/InboxScreen";
import OffersScreen from "screens/offers/OffersScreen";
import TodayScreen from "screens/today/TodayScreen";

const Tabs = createBottomTabNavigator();

export default function PartnerTabs() {
  const { t } = useTranslation();
  const unread = useUnreadCount();
  useReopenActiveJob();
  const tabs = {
    Today: { label: t("today.title"), icon: IconToday },
    Offers: { label: t("offers.title"), icon: IconOffers },
    Earnings: { label: t("earnings.title"), icon: IconEarnings },
    Inbox: { label: t("inbox.title"), icon: IconInbox, badge: unread },
  };
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(bar) => <TabBar {...bar} tabs={tabs} />}
    >
      <Tabs.Screen name="Today" component={TodayScreen} />
      <Tabs.Screen name="Offers" component={OffersScreen} />
      <Tabs.Screen name="Earnings" component={EarningsScreen} />
      <Tabs.Screen name="Inbox" component={InboxScreen} />
    </Tabs.Navigator>
  );
}
