import BookingScreen from "./BookingScreen";
import BroadcastScreen from "./BroadcastScreen";
import CancelBookingScreen from "./CancelBookingScreen";
import DeductScreen from "./DeductScreen";
import DeletionRequestsScreen from "./DeletionRequestsScreen";
import EditPackageScreen from "./EditPackageScreen";
import NewBookingScreen from "./NewBookingScreen";
import NewPayoutScreen from "./NewPayoutScreen";
import PackagesScreen from "./PackagesScreen";
import PartnerScreen from "./PartnerScreen";
import PayByHandScreen from "./PayByHandScreen";
import PayoutScreen from "./PayoutScreen";
import PayoutsScreen from "./PayoutsScreen";
import ReassignScreen from "./ReassignScreen";
import type { StaffRoutes } from "./routes";
import StaffNoticesScreen from "./StaffNoticesScreen";
import TurnAwayScreen from "./TurnAwayScreen";

export const staffScreens = {
  Partner: PartnerScreen,
  RejectPartner: TurnAwayScreen,
  SuspendPartner: TurnAwayScreen,
  NewBooking: NewBookingScreen,
  Booking: BookingScreen,
  Reassign: ReassignScreen,
  CancelBooking: CancelBookingScreen,
  Deduct: DeductScreen,
  PayByHand: PayByHandScreen,
  Packages: PackagesScreen,
  EditPackage: EditPackageScreen,
  Payouts: PayoutsScreen,
  NewPayout: NewPayoutScreen,
  Payout: PayoutScreen,
  Broadcast: BroadcastScreen,
  StaffNotices: StaffNoticesScreen,
  DeletionRequests: DeletionRequestsScreen,
} satisfies Record<keyof StaffRoutes, unknown>;
