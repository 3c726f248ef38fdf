import { check } from "../schemas/check";

export const ID = "0194f0c2-7a11-7000-8000-00000000000a";
const AT = "2027-01-06T00:30:00.000Z";
const POSITION = { lat: 12.97, lng: 77.59, accuracyM: 10, at: AT };
const STAMP = { id: ID, at: AT, clockOffsetMs: 0 };

const BOOKING = {
  id: ID,
  customerName: "Sample Customer",
  customerPhone: "+919876543210",
  address: "1 Sample Road",
  carMake: "Maruti",
  carModel: "Swift",
  plate: "KA01AB1234",
  packageId: ID,
  notes: "Level B2",
  date: "2027-01-06",
  slotStart: "06:00",
  slotEnd: "06:30",
  repeatWeekdays: [3],
  repeatUntil: "2027-01-20",
};

/** A good input for each schema, by the schema's name. */
export const INPUTS = {
  bookingSchema: { ...BOOKING, lat: 12.97, lng: 77.59, payoutAmountPaise: 1250_50 },
  bookingForm: { ...BOOKING, pin: "12.97, 77.59", payoutAmountPaise: "1250.50" },
  reassignSchema: { partnerId: ID },
  packageSchema: { id: ID, name: "Wash", checklist: ["Wash", "Dry"] },
  reasonSchema: { reason: "Car not there" },
  noteSchema: { text: "A dent" },
  statusSchema: {
    assignmentId: ID,
    sentAt: AT,
    events: [
      { ...STAMP, type: "arrive", fix: { ...POSITION, mocked: false } },
      { ...STAMP, type: "tick", item: "Wash", done: true },
      { ...STAMP, type: "report", reason: "Locked", cannotDo: true },
      { ...STAMP, type: "remove_photo", photoId: ID },
    ],
  },
  photoHeaderSchema: { ...STAMP, assignmentId: ID, phase: "before", fix: POSITION },
  applicationSchema: {
    fullName: "Sample Partner",
    phone: "+919876543210",
    city: "Pune",
    radiusKm: 5,
  },
  profileSchema: { radiusKm: 5, pushToken: "token" },
  dutySchema: { onDuty: true, at: AT, clockOffsetMs: 0 },
  pingsSchema: { pings: [{ ...STAMP, ...POSITION, bookingId: ID }] },
  partnerStatusSchema: { status: "rejected", reason: "ID unreadable" },
  clearManySchema: { assignmentIds: [ID] },
  deductSchema: { amountPaise: 100, note: "Mats not done" },
  deductForm: { amountPaise: "1", note: "Mats not done" },
  payByHandSchema: { note: "Work was done" },
  broadcastSchema: { id: ID, title: "Rain", body: "Take care", urgent: true, audienceCity: "Pune" },
  payoutSchema: { id: ID, partnerId: ID, amountPaise: 100 },
  payoutForm: { id: ID, partnerId: ID, amountPaise: "1" },
  payoutStatusSchema: { status: "paid", providerRef: "UTR1" },
  deletionStatusSchema: { status: "done" },
  jobsQuery: { cursor: "1", since: AT },
  routeQuery: { lat: "12.97", lng: "77.59", bookingId: ID },
  bookingsQuery: { search: "KA01", status: "open", date: "2027-01-06" },
};

/** The code of each field's problem. Empty when the input is good. */
export const codesOf = (schema, input) =>
  Object.fromEntries(
    Object.entries(check(schema, input).problems ?? {}).map(([path, { code }]) => [path, code]),
  );
