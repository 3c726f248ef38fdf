import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import type { NoticeId } from "core/notices/index";
import type { FC } from "react";
import type { SvgProps } from "react-native-svg";
import type { StaffRoutes, StaffTabRoutes } from "screens/staff/routes";

export type Glyph = FC<SvgProps>;

type OfJob = { assignmentId: string };

/** Params end up in the web address, so they hold ids and nothing personal. */
export type Routes = StaffRoutes & {
  Home:
    | NavigatorScreenParams<
        StaffTabRoutes & Record<"Today" | "Offers" | "Earnings" | "Inbox", undefined>
      >
    | undefined;
  Application: undefined;
  Profile: undefined;
  Notice: { id: NoticeId };
  Deletion: undefined;
  DutyRecord: undefined;
  Radius: undefined;
  Message: { id: string };
  Job: OfJob;
  Navigate: OfJob;
  /** `replaces` names a photo that cannot be sent, and is to be taken again. `of` is for an empty bay. */
  Capture: OfJob & { replaces?: string; of?: "bay" };
  Note: OfJob;
  Report: OfJob;
  RegularCars: undefined;
  DaysOff: undefined;
  /** With `assignmentId`, the photo can be removed until its phase ends. */
  Photo: { id: string; fileUrl: string } & Partial<OfJob>;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;
