import BookingScreen from "screens/staff/bookings/BookingScreen";
import CancelBookingScreen from "screens/staff/bookings/CancelBookingScreen";
import NewBookingScreen from "screens/staff/bookings/NewBookingScreen";
import ReassignScreen from "screens/staff/bookings/ReassignScreen";
import BroadcastScreen from "screens/staff/broadcast/BroadcastScreen";
import DeductScreen from "screens/staff/flags/DeductScreen";
import PayByHandScreen from "screens/staff/flags/PayByHandScreen";
import StaffNoticesScreen from "screens/staff/notices/StaffNoticesScreen";
import EditPackageScreen from "screens/staff/packages/EditPackageScreen";
import PackagesScreen from "screens/staff/packages/PackagesScreen";
import DeletionRequestsScreen from "screens/staff/partners/DeletionRequestsScreen";
import PartnerScreen from "screens/staff/partners/PartnerScreen";
import TurnAwayScreen from "screens/staff/partners/TurnAwayScreen";
import NewPayoutScreen from "screens/staff/payouts/NewPayoutScreen";
import PayoutScreen from "screens/staff/payouts/PayoutScreen";
import PayoutsScreen from "screens/staff/payouts/PayoutsScreen";
import EditBookingScreen from "./bookings/EditBookingScreen";
import CloseDayScreen from "./day/CloseDayScreen";
import MoveCarsScreen from "./day/MoveCarsScreen";
import PartnerDayScreen from "./day/PartnerDayScreen";
import UnassignedScreen from "./day/UnassignedScreen";
import ExportsScreen from "./exports/ExportsScreen";
import ImportSubscriptionsScreen from "./import/ImportSubscriptionsScreen";
import AddMemberScreen from "./members/AddMemberScreen";
import MembersScreen from "./members/MembersScreen";
import EditPartnerScreen from "./partners/EditPartnerScreen";
import EditPayToScreen from "./partners/EditPayToScreen";
import PartnerDutyScreen from "./partners/PartnerDutyScreen";
import PartnerJobsScreen from "./partners/PartnerJobsScreen";
import PartnerWalletScreen from "./partners/PartnerWalletScreen";
import CorrectReferenceScreen from "./payouts/CorrectReferenceScreen";
import NewPayRunScreen from "./payouts/NewPayRunScreen";
import PayRunScreen from "./payouts/PayRunScreen";
import RestoreCheckScreen from "./restore/RestoreCheckScreen";
import type { StaffRoutes } from "./routes";
import EditSiteScreen from "./sites/EditSiteScreen";
import SiteScreen from "./sites/SiteScreen";
import SitesScreen from "./sites/SitesScreen";
import EditSubscriptionScreen from "./subscriptions/EditSubscriptionScreen";
import EraseCustomerScreen from "./subscriptions/EraseCustomerScreen";
import PauseSubscriptionScreen from "./subscriptions/PauseSubscriptionScreen";
import StopSubscriptionScreen from "./subscriptions/StopSubscriptionScreen";
import SubscriptionScreen from "./subscriptions/SubscriptionScreen";
import SubscriptionsScreen from "./subscriptions/SubscriptionsScreen";

export const staffScreens = {
  Partner: PartnerScreen,
  RejectPartner: TurnAwayScreen,
  SendBack: TurnAwayScreen,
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
  EditBooking: EditBookingScreen,
  CloseDay: CloseDayScreen,
  MoveCars: MoveCarsScreen,
  PartnerDay: PartnerDayScreen,
  Unassigned: UnassignedScreen,
  AddMember: AddMemberScreen,
  Members: MembersScreen,
  EditPartner: EditPartnerScreen,
  EditPayTo: EditPayToScreen,
  PartnerDuty: PartnerDutyScreen,
  PartnerJobs: PartnerJobsScreen,
  PartnerWallet: PartnerWalletScreen,
  CorrectReference: CorrectReferenceScreen,
  NewPayRun: NewPayRunScreen,
  PayRun: PayRunScreen,
  ImportSubscriptions: ImportSubscriptionsScreen,
  EditSite: EditSiteScreen,
  Site: SiteScreen,
  Sites: SitesScreen,
  EditSubscription: EditSubscriptionScreen,
  EraseCustomer: EraseCustomerScreen,
  PauseSubscription: PauseSubscriptionScreen,
  StopSubscription: StopSubscriptionScreen,
  Subscription: SubscriptionScreen,
  Subscriptions: SubscriptionsScreen,
} satisfies Record<keyof StaffRoutes, unknown>;
