import type { ComponentType } from "react";
import ApplicationScreen from "screens/account/ApplicationScreen";
import AwaitingScreen from "screens/account/AwaitingScreen";
import BlockedScreen from "screens/account/BlockedScreen";
import DeletionScreen from "screens/account/DeletionScreen";
import NoticeScreen from "screens/account/NoticeScreen";
import ProfileScreen from "screens/account/ProfileScreen";
import RadiusScreen from "screens/account/RadiusScreen";
import SignInScreen from "screens/account/SignInScreen";
import DutyRecordScreen from "screens/duty/DutyRecordScreen";
import MessageScreen from "screens/inbox/MessageScreen";
import CaptureScreen from "screens/job/CaptureScreen";
import JobScreen from "screens/job/JobScreen";
import NoteScreen from "screens/job/NoteScreen";
import PhotoScreen from "screens/job/PhotoScreen";
import ReportScreen from "screens/job/ReportScreen";
import NavigateScreen from "screens/navigate/NavigateScreen";
import { staffScreens } from "screens/staff";
import StaffTabs, { STAFF_TABS } from "screens/staff/StaffTabs";
import type { AccountState } from "state/session";
import type { Routes, ScreenProps } from "types";
import PartnerTabs from "./PartnerTabs";
import DaysOffScreen from "./regularCars/DaysOffScreen";
import RegularCarsScreen from "./regularCars/RegularCarsScreen";

export type Screens = { [Name in keyof Routes]?: ComponentType<ScreenProps<Name>> };

const ANY_ACCOUNT: Screens = {
  Profile: ProfileScreen,
  Notice: NoticeScreen,
  Deletion: DeletionScreen,
  Photo: PhotoScreen,
};

/** What an account may not see does not exist in its navigator. */
export const SCREENS: Record<AccountState, Screens> = {
  stranger: { Home: SignInScreen },
  applicant: { Home: ApplicationScreen, ...ANY_ACCOUNT },
  awaiting: { Home: AwaitingScreen, Application: ApplicationScreen, ...ANY_ACCOUNT },
  blocked: { Home: BlockedScreen, ...ANY_ACCOUNT },
  staff: { Home: StaffTabs, ...staffScreens, ...ANY_ACCOUNT },
  partner: {
    Home: PartnerTabs,
    Job: JobScreen,
    Navigate: NavigateScreen,
    Capture: CaptureScreen,
    Note: NoteScreen,
    Report: ReportScreen,
    Message: MessageScreen,
    DutyRecord: DutyRecordScreen,
    DaysOff: DaysOffScreen,
    RegularCars: RegularCarsScreen,
    Radius: RadiusScreen,
    ...ANY_ACCOUNT,
  },
};

/** The tabs inside Home, the first of which opens with the app. */
export const TABS: Partial<Record<AccountState, string[]>> = {
  staff: Object.keys(STAFF_TABS),
};
