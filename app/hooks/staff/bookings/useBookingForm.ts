import type { Booking } from "core/api/booking";
import { formatRupees } from "core/money";
import { formatPhone } from "core/phone";
import { formatPlate } from "core/plate";
import { bookingForm } from "core/schemas/booking";
import { newId } from "device/ids";
import { showToast } from "device/toast";
import { useForm } from "hooks/useForm";
import { useNav } from "hooks/useNav";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { write } from "state/write";
import { repeatsOf, typePin } from "utils/typed";

const BLANK = {
  customerName: "",
  customerPhone: "",
  address: "",
  pin: "",
  carMake: "",
  carModel: "",
  plate: "",
  packageId: "",
  date: "",
  slotStart: "",
  slotEnd: "",
  payoutAmountPaise: "",
  notes: "",
  repeats: false,
  repeatWeekdays: [1, 2, 3, 4, 5, 6, 7],
  repeatUntil: "",
};

/** Everything but the date, as when a subscription is renewed. */
const copyOf = (booking: Booking): typeof BLANK => ({
  ...BLANK,
  customerName: booking.customerName,
  customerPhone: formatPhone(booking.customerPhone),
  address: booking.address,
  pin: typePin(booking),
  carMake: booking.carMake,
  carModel: booking.carModel,
  plate: formatPlate(booking.plate),
  packageId: booking.packageId,
  slotStart: booking.slotStart,
  slotEnd: booking.slotEnd,
  payoutAmountPaise: formatRupees(booking.payoutAmountPaise),
  notes: booking.notes ?? "",
});

export function useBookingForm(earlier?: Booking) {
  const { t } = useTranslation("staff");
  const navigation = useNav();
  const [id] = useState(newId);
  const [initial] = useState(earlier ? copyOf(earlier) : BLANK);
  return useForm({
    schema: bookingForm,
    initial,
    toInput: ({ repeats, repeatWeekdays, repeatUntil, ...typed }) => ({
      ...typed,
      ...(repeats && { repeatWeekdays, repeatUntil }),
      id,
      packageId: typed.packageId || undefined,
    }),
    async submit({ pin, ...details }) {
      const booking = await write("POST /staff/bookings", { body: { ...details, ...pin } });
      showToast(t("bookingForm.created", { count: repeatsOf(details)?.length ?? 1 }));
      if (navigation.isFocused()) navigation.replace("Booking", { bookingId: booking.id });
    },
  });
}

export type BookingForm = ReturnType<typeof useBookingForm>;
