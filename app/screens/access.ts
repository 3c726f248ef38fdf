import type { Access } from "hooks/session";
import type { ComponentType } from "react";
import type { Routes, ScreenProps } from "types";
import ApplicationScreen from "./ApplicationScreen";
import AwaitingScreen from "./AwaitingScreen";
import BlockedScreen from "./BlockedScreen";
import CaptureScreen from "./CaptureScreen";
import DeletionScreen from "./DeletionScreen";
import DutyRecordScreen from "./DutyRecordScreen";
import JobScreen from "./JobScreen";
import MessageScreen from "./MessageScreen";
import NavigateScreen from "./NavigateScreen";
import NoteScreen from "./NoteScreen";
import NoticeScreen from "./NoticeScreen";
import PartnerTabs from "./PartnerTabs";
import PhotoScreen from "./PhotoScreen";
import ProfileScreen from "./ProfileScreen";
import RadiusScreen from "./RadiusScreen";
import ReportScreen from "./ReportScreen";
import SignInScreen from "./SignInScreen";
import { staffScreens } from "./staff";
import StaffTabs from "./staff/StaffTabs";

export type Screens = { [Name in keyof Routes]?: ComponentType<ScreenProps<Name>> };

const ANY_ACCOUNT: Screens = {
  Profile: ProfileScreen,
  Notice: NoticeScreen,
  Deletion: DeletionScreen,
  Photo: PhotoScreen,
};

/** What an account may not see does not exist in its navigator. */
export const SCREENS: Record<Access, Screens> = {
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
    Radius: RadiusScreen,
    ...ANY_ACCOUNT,
  },
};
