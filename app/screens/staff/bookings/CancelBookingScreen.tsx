import CheckRow from "components/CheckRow";
import BookingRow from "components/staff/bookings/BookingRow";
import LoadingScreen from "components/staff/LoadingScreen";
import ReasonForm from "components/staff/ReasonForm";
import type { Booking } from "core/api/booking";
import { useBooking } from "hooks/staff/bookings/useBooking";
import { useLaterDates } from "hooks/staff/bookings/useLaterDates";
import { useSendAndClose } from "hooks/staff/useSendAndClose";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { write } from "state/write";
import type { ScreenProps } from "types";
import { formatDate } from "utils/format";

const cancel = ({ id }: Booking, reason: string) =>
  write("POST /staff/bookings/{id}/cancel", { params: { id }, body: { reason } });

function Form({ booking }: { booking: Booking }) {
  const { t } = useTranslation("staff");
  const send = useSendAndClose();
  const found = useLaterDates(booking);
  // Fixed at the tick, so that only the dates that were named are cancelled.
  const [chosen, setChosen] = useState<Booking[]>([]);
  const later = chosen.length ? chosen : found;
  const last = later.at(-1);
  const count = chosen.length + 1;
  const partnerIsTold = [booking, ...chosen].some(({ partnerId }) => partnerId);

  // This booking goes last, so after a failure it can still be cancelled along with what is left.
  async function submit(reason: string) {
    await Promise.all(chosen.map((other) => cancel(other, reason)));
    await send(cancel(booking, reason), t("cancel.done", { count }));
  }

  return (
    <ReasonForm
      title={t("cancel.title")}
      effect={t(partnerIsTold ? "cancel.effectOnPartner" : "cancel.effect")}
      submitLabel={t("cancel.submit", { count })}
      submit={submit}
    >
      <BookingRow booking={booking} />
      {last && (
        <CheckRow
          label={t("cancel.later", { count: later.length, until: formatDate(last.date) })}
          checked={chosen.length > 0}
          onChange={(on) => setChosen(on ? found : [])}
        />
      )}
    </ReasonForm>
  );
}

export default function CancelBookingScreen({ route }: ScreenProps<"CancelBooking">) {
  const { t } = useTranslation("staff");
  const read = useBooking(route.params.bookingId);
  if (!read.data) return <LoadingScreen title={t("cancel.title")} read={read} />;
  return <Form booking={read.data} />;
}
