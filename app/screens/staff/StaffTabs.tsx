import IconBookings from "@material-symbols/svg-400/rounded/calendar_month.svg";
import IconFlags from "@material-symbols/svg-400/rounded/flag.svg";
import IconPartners from "@material-symbols/svg-400/rounded/group.svg";
import IconMore from "@material-symbols/svg-400/rounded/menu.svg";
import IconDay from "@material-symbols/svg-400/rounded/today.svg";
import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import TabBar from "components/TabBar";
import { useCounts } from "hooks/staff/useCounts";
import type { ComponentType } from "react";
import { useTranslation } from "react-i18next";
import BookingsScreen from "screens/staff/bookings/BookingsScreen";
import FlagsScreen from "screens/staff/flags/FlagsScreen";
import PartnersScreen from "screens/staff/partners/PartnersScreen";
import DayScreen from "./day/DayScreen";
import MoreScreen from "./MoreScreen";

const Tabs = createBottomTabNavigator();

export const STAFF_TABS = {
  Day: DayScreen,
  Bookings: BookingsScreen,
  Partners: PartnersScreen,
  Flags: FlagsScreen,
  More: MoreScreen,
};

export default function StaffTabs() {
  const { t } = useTranslation("staff");
  const counts = useCounts();
  const tabs = {
    Day: { label: t("day.tab"), icon: IconDay },
    Bookings: { label: t("bookings.title"), icon: IconBookings },
    Partners: { label: t("partners.title"), icon: IconPartners, badge: counts?.applicants },
    Flags: { label: t("flags.title"), icon: IconFlags, badge: counts?.flags },
    More: { label: t("more.title"), icon: IconMore, badge: counts?.staffNotices },
  };
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} tabs={tabs} />}
    >
      {Object.entries(STAFF_TABS).map(([name, screen]) => (
        <Tabs.Screen key={name} name={name} component={screen as ComponentType} />
      ))}
    </Tabs.Navigator>
  );
}
