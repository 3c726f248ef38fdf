import RestoreCheckScreen from "./restore/RestoreCheckScreen";
import ExportsScreen from "./exports/ExportsScreen";
import BookingScreen from "screens/staff/bookings/BookingScreen";
import BroadcastScreen from "screens/staff/broadcast/BroadcastScreen";
import CancelBookingScreen from "screens/staff/bookings/CancelBookingScreen";
import DeductScreen from "screens/staff/flags/DeductScreen";
import DeletionRequestsScreen from "screens/staff/partners/DeletionRequestsScreen";
import EditPackageScreen from "screens/staff/packages/EditPackageScreen";
import NewBookingScreen from "screens/staff/bookings/NewBookingScreen";
import NewPayoutScreen from "screens/staff/payouts/NewPayoutScreen";
import PackagesScreen from "screens/staff/packages/PackagesScreen";
import PartnerScreen from "screens/staff/partners/PartnerScreen";
import PayByHandScreen from "screens/staff/flags/PayByHandScreen";
import PayoutScreen from "screens/staff/payouts/PayoutScreen";
import PayoutsScreen from "screens/staff/payouts/PayoutsScreen";
import ReassignScreen from "screens/staff/bookings/ReassignScreen";
import type { StaffRoutes } from "./routes";
import StaffNoticesScreen from "screens/staff/notices/StaffNoticesScreen";
import TurnAwayScreen from "screens/staff/partners/TurnAwayScreen";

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
  Exports: ExportsScreen,
  RestoreCheck: RestoreCheckScreen,
  Broadcast: BroadcastScreen,
  StaffNotices: StaffNoticesScreen,
  DeletionRequests: DeletionRequestsScreen,
} satisfies Partial<Record<keyof StaffRoutes, unknown>>;
