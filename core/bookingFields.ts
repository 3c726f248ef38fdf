import type { Point } from "./geo";
import type { BookingStatus } from "./job/progress";
import type { Slot } from "./time";

/** What a booking asks for, as opposed to what has become of it. */
export interface BookingFields extends Slot, Point {
  customerName: string;
  customerPhone: string;
  address: string;
  siteId: string | null;
  siteName: string | null;
  bay: string | null;
  carMake: string;
  carModel: string;
  carColour: string | null;
  plate: string;
  packageId: string;
  payoutAmountPaise: number;
  notes: string | null;
}

// A record, so that a field left out of it does not compile.
const LISTED: Record<keyof BookingFields, true> = {
  customerName: true,
  customerPhone: true,
  address: true,
  lat: true,
  lng: true,
  siteId: true,
  siteName: true,
  bay: true,
  carMake: true,
  carModel: true,
  carColour: true,
  plate: true,
  packageId: true,
  date: true,
  slotStart: true,
  slotEnd: true,
  payoutAmountPaise: true,
  notes: true,
};

export const BOOKING_FIELDS = Object.keys(LISTED) as (keyof BookingFields)[];

/** Input may leave out a field that is stored as null. */
export type GivenFields = {
  [
    Name in keyof BookingFields as null extends BookingFields[Name] ? never : Name
  ]: BookingFields[Name];
} & Partial<BookingFields>;

/** A booking's fields and nothing else. */
export function fieldsOf(source: GivenFields): BookingFields {
  const fields: Partial<Record<keyof BookingFields, unknown>> = {};
  for (const name of BOOKING_FIELDS) fields[name] = source[name] ?? null;
  return fields as BookingFields;
}

/** Those of the wanted values that are given, and differ from the booking's. */
export const changesTo = (
  booking: BookingFields,
  wanted: Partial<BookingFields>,
): Partial<BookingFields> =>
  Object.fromEntries(
    BOOKING_FIELDS.filter(
      (name) => wanted[name] !== undefined && wanted[name] !== booking[name],
    ).map((name) => [name, wanted[name]]),
  );

/** Until its partner arrives, a booking can be edited, moved or paused. */
export const isNotBegun = ({ status }: { status: BookingStatus }): boolean =>
  status === "open" || status === "accepted";

/** What a write says that staff saw of a booking. */
export const seenOf = (booking: { status: BookingStatus; assignmentId: string | null }) => ({
  seenStatus: booking.status,
  seenAssignmentId: booking.assignmentId,
});
