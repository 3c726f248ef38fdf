type OfPartner = { partnerId: string };
type OfBooking = { bookingId: string };
type OfAssignment = OfBooking & { assignmentId: string };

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
  Broadcast: undefined;
  StaffNotices: undefined;
  DeletionRequests: undefined;
};
