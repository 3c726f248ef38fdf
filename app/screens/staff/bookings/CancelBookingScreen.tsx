import Banner from "components/Banner";
import BookingRow from "components/staff/bookings/BookingRow";
import LoadingScreen from "components/staff/LoadingScreen";
import ReasonForm from "components/staff/ReasonForm";
import type { Booking } from "core/api/booking";
import { seenOf } from "core/bookingFields";
import { useBooking } from "hooks/staff/bookings/useBooking";
import { useSeen } from "hooks/staff/useSeen";
import { useSendAndClose } from "hooks/staff/useSendAndClose";
import { useTranslation } from "react-i18next";
import { write } from "state/write";
import type { ScreenProps } from "types";
import { holderWords } from "utils/bookingWords";

function Form({ booking }: { booking: Booking }) {
  const { t } = useTranslation("staff");
  const send = useSendAndClose();
  const asSeen = useSeen(booking);
  const [loses, ...lines] = holderWords(booking);

  const cancel = (reason: string) =>
    asSeen((seen) =>
      write("POST /staff/bookings/{id}/cancel", {
        params: { id: seen.id },
        body: { reason, ...seenOf(seen) },
      }),
    );

  return (
    <ReasonForm
      title={t("cancel.title")}
      effect={t(booking.partnerId ? "cancel.effectOnPartner" : "cancel.effect")}
      submitLabel={t("cancel.title")}
      submit={(reason) => send(cancel(reason), t("cancel.done"))}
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
  return <Form booking={read.data} />;
}
