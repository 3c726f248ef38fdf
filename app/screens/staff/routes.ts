type OfPartner = { partnerId: string };
type OfBooking = { bookingId: string };
type OfAssignment = OfBooking & { assignmentId: string };

export type StaffTabRoutes = {
  Day: undefined;
  Bookings: undefined;
  Partners: undefined;
  Flags: undefined;
  More: undefined;
};

/** Params end up in the web address, so they hold ids and nothing personal. */
export type StaffRoutes = {
  Partner: OfPartner;
  RejectPartner: OfPartner;
  SuspendPartner: OfPartner;
  /** With `bookingId`, the form starts from that booking's customer and car. */
  NewBooking: Partial<OfBooking> | undefined;
  Booking: OfBooking;
  Reassign: OfBooking;
  CancelBooking: OfBooking;
  Deduct: OfAssignment;
  PayByHand: OfAssignment;
  Packages: undefined;
  EditPackage: { packageId?: string } | undefined;
  Payouts: undefined;
  NewPayout: OfPartner;
  Payout: { payoutId: string };
  EditBooking: OfBooking;
  PartnerDay: OfPartner & { date: string };
  MoveCars: { date: string; bookingIds: string };
  Unassigned: { date: string };
  CloseDay: { date: string };
  Subscriptions: { siteId?: string; partnerId?: string } | undefined;
  Subscription: { id: string };
  EditSubscription: { id?: string; siteId?: string } | undefined;
  PauseSubscription: { id: string };
  StopSubscription: { id: string };
  ImportSubscriptions: undefined;
  Sites: undefined;
  Site: { id: string };
  EditSite: { id?: string } | undefined;
  EraseCustomer: { subscriptionId?: string; bookingId?: string };
  Exports: undefined;
  RestoreCheck: undefined;
  EditPartner: OfPartner;
  EditPayTo: OfPartner;
  SendBack: OfPartner;
  PartnerJobs: OfPartner;
  PartnerWallet: OfPartner;
  PartnerDuty: OfPartner;
  CorrectReference: { payoutId: string };
  NewPayRun: undefined;
  PayRun: { payRunId: string };
  Members: undefined;
  AddMember: undefined;
  Broadcast: undefined;
  StaffNotices: undefined;
  DeletionRequests: undefined;
};
