import BookingRow from "components/staff/BookingRow";
import ReasonForm from "components/staff/ReasonForm";
import Unread from "components/staff/Unread";
import { useBooking } from "hooks/staff/reads";
import { useSend } from "hooks/staff/useSend";
import { useTranslation } from "react-i18next";
import type { ScreenProps } from "types";

export default function CancelBookingScreen({ route }: ScreenProps<"CancelBooking">) {
  const { t } = useTranslation("staff");
  const send = useSend();
  const read = useBooking(route.params.bookingId);
  const booking = read.data;
  const title = t("cancel.title");
  if (!booking) return <Unread title={title} read={read} />;
  return (
    <ReasonForm
      title={title}
      effect={t(booking.partnerId ? "cancel.effectOnPartner" : "cancel.effect")}
      submitLabel={title}
      submit={(reason) =>
        send(`/staff/bookings/${booking.id}/cancel`, { reason }, t("cancel.done"))
      }
    >
      <BookingRow booking={booking} />
    </ReasonForm>
  );
}
