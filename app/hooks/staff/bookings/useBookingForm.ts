import type { Booking } from "core/api/booking";
import { formatRupees } from "core/money";
import { formatPhone } from "core/phone";
import { formatPlate } from "core/plate";
import { bookingForm, type BookingInput } from "core/schemas/booking";
import { typeDate } from "core/typed/date";
import { useForm } from "hooks/useForm";
import { useState } from "react";
import { typePin, withYear } from "utils/typed";

/** The form's text for a booking, or for none. */
export const typedBooking = (booking?: Booking) => ({
  customerName: booking?.customerName ?? "",
  customerPhone: booking ? formatPhone(booking.customerPhone) : "",
  address: booking?.address ?? "",
  pin: booking ? typePin(booking) : "",
  carMake: booking?.carMake ?? "",
  carModel: booking?.carModel ?? "",
  carColour: booking?.carColour ?? "",
  plate: formatPlate(booking?.plate ?? ""),
  bay: booking?.bay ?? "",
  packageId: booking?.packageId ?? "",
  date: typeDate(booking?.date ?? ""),
  slotStart: booking?.slotStart ?? "",
  slotEnd: booking?.slotEnd ?? "",
  payoutAmountPaise: booking ? formatRupees(booking.payoutAmountPaise) : "",
  notes: booking?.notes ?? "",
  repeats: false,
  repeatWeekdays: [1, 2, 3, 4, 5, 6, 7],
  repeatUntil: "",
});

export function useBookingForm(
  id: string,
  typed: ReturnType<typeof typedBooking>,
  submit: (input: BookingInput) => Promise<unknown>,
) {
  const [initial] = useState(typed);
  return useForm({
    schema: bookingForm,
    initial,
    toInput: ({ repeats, repeatWeekdays, repeatUntil, ...fields }) => ({
      ...fields,
      ...(repeats && { repeatWeekdays, repeatUntil: withYear(repeatUntil) }),
      id,
      date: withYear(fields.date),
      packageId: fields.packageId || undefined,
    }),
    submit: ({ pin, ...details }) => submit({ ...details, ...pin }),
  });
}

export type BookingForm = ReturnType<typeof useBookingForm>;
