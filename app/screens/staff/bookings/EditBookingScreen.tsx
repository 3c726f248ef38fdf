import FormScreen from "components/FormScreen";
import BookingFields from "components/staff/bookings/BookingFields";
import LoadingScreen from "components/staff/LoadingScreen";
import Text from "components/Text";
import type { Booking } from "core/api/booking";
import { type BookingFields as Fields, changesTo, fieldsOf } from "core/bookingFields";
import type { BookingInput } from "core/schemas/booking";
import { useBooking } from "hooks/staff/bookings/useBooking";
import { typedBooking, useBookingForm } from "hooks/staff/bookings/useBookingForm";
import { useSendAndClose } from "hooks/staff/useSendAndClose";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { write } from "state/write";
import type { ScreenProps } from "types";
import { nameOf } from "utils/staffWords";
import { typePin } from "utils/typed";

/** Only what staff changed is sent, so a colleague's change to another field stays. */
function editOf(seen: Booking, input: BookingInput) {
  const { siteId, siteName, lat, lng } = seen;
  // The form shows a pin rounded, which is no change.
  const pin = typePin(input) === typePin(seen) && { lat, lng };
  const changes = changesTo(seen, fieldsOf({ ...input, ...pin, siteId, siteName }));
  const names = Object.keys(changes) as (keyof Fields)[];
  return { ...changes, seenFields: Object.fromEntries(names.map((name) => [name, seen[name]])) };
}

function Form({ latest }: { latest: Booking }) {
  const { t } = useTranslation("staff");
  const send = useSendAndClose();
  const [seen] = useState(latest);
  const { id } = seen;
  const form = useBookingForm(id, typedBooking(seen), (input) =>
    send(
      write("PATCH /staff/bookings/{id}", { params: { id }, body: editOf(seen, input) }),
      t("editBooking.saved"),
    ),
  );
  return (
    <FormScreen form={form} title={t("editBooking.title")} submitLabel={t("shared.save")}>
      {latest.subscriptionId && <Text>{t("editBooking.oneDate")}</Text>}
      {latest.partnerId && (
        <Text>{t("editBooking.partnerTold", { name: nameOf(latest.partnerName) })}</Text>
      )}
      <BookingFields form={form} />
    </FormScreen>
  );
}

export default function EditBookingScreen({ route }: ScreenProps<"EditBooking">) {
  const { t } = useTranslation("staff");
  const read = useBooking(route.params.bookingId);
  if (!read.data) return <LoadingScreen title={t("editBooking.title")} read={read} />;
  return <Form latest={read.data} />;
}
