import Banner from "components/Banner";
import BookingRow from "components/staff/bookings/BookingRow";
import LoadingScreen from "components/staff/LoadingScreen";
import ReasonForm from "components/staff/ReasonForm";
import type { Booking } from "core/api/booking";
import { seenOf } from "core/bookingFields";
import { useBooking } from "hooks/staff/bookings/useBooking";
import { useSendAndClose } from "hooks/staff/useSendAndClose";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { write } from "state/write";
import type { ScreenProps } from "types";
import { holderWords } from "utils/bookingWords";

function Form({ latest }: { latest: Booking }) {
  const { t } = useTranslation("staff");
  const send = useSendAndClose();
  // It follows the server only after a refusal, so that it cannot change while staff type.
  const [opened] = useState(latest);
  const [wasRefused, setRefused] = useState(false);
  const booking = wasRefused ? latest : opened;
  const [loses, ...lines] = holderWords(booking);

  async function submit(reason: string) {
    const request = { params: { id: booking.id }, body: { reason, ...seenOf(booking) } };
    try {
      await send(write("POST /staff/bookings/{id}/cancel", request), t("cancel.done"));
    } catch (error) {
      setRefused(true);
      throw error;
    }
  }

  return (
    <ReasonForm
      title={t("cancel.title")}
      effect={t(booking.partnerId ? "cancel.effectOnPartner" : "cancel.effect")}
      submitLabel={t("cancel.title")}
      submit={submit}
    >
      <BookingRow booking={booking} />
      {loses && <Banner title={loses} lines={lines} />}
    </ReasonForm>
  );
}

export default function CancelBookingScreen({ route }: ScreenProps<"CancelBooking">) {
  const { t } = useTranslation("staff");
  const read = useBooking(route.params.bookingId);
  if (!read.data) return <LoadingScreen title={t("cancel.title")} read={read} />;
  return <Form latest={read.data} />;
}
