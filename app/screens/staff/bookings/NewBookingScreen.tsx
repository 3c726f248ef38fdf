import FormScreen from "components/FormScreen";
import BookingFields from "components/staff/bookings/BookingFields";
import RepeatFields from "components/staff/bookings/RepeatFields";
import LoadingScreen from "components/staff/LoadingScreen";
import type { Booking } from "core/api/booking";
import { newId } from "device/ids";
import { showToast } from "device/toast";
import { useBooking } from "hooks/staff/bookings/useBooking";
import { typedBooking, useBookingForm } from "hooks/staff/bookings/useBookingForm";
import { useNav } from "hooks/useNav";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { createOnce } from "state/createOnce";
import { write } from "state/write";
import type { ScreenProps } from "types";

function Form({ earlier }: { earlier?: Booking }) {
  const { t } = useTranslation("staff");
  const navigation = useNav();
  const [id] = useState(newId);
  const form = useBookingForm(id, { ...typedBooking(earlier), date: "" }, async (body) => {
    const created = await createOnce(write("POST /staff/bookings", { body }));
    if (created) showToast(t(`bookingForm.${created.subscriptionId ? "subscribed" : "created"}`));
    if (navigation.isFocused()) navigation.replace("Booking", { bookingId: id });
  });

  return (
    <FormScreen
      form={form}
      title={t("bookingForm.title")}
      submitLabel={t(form.values.repeats ? "bookingForm.subscribe" : "bookingForm.create")}
    >
      <BookingFields form={form}>
        <RepeatFields form={form} />
      </BookingFields>
    </FormScreen>
  );
}

function BookAgain({ bookingId }: { bookingId: string }) {
  const { t } = useTranslation("staff");
  const read = useBooking(bookingId);
  return read.data ? (
    <Form earlier={read.data} />
  ) : (
    <LoadingScreen title={t("bookingForm.title")} read={read} />
  );
}

export default function NewBookingScreen({ route }: ScreenProps<"NewBooking">) {
  const bookingId = route.params?.bookingId;
  return bookingId ? <BookAgain bookingId={bookingId} /> : <Form />;
}
