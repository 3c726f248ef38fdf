import Button from "components/Button";
import { Line } from "components/Layout";
import type { Booking } from "core/api/booking";
import { isNotBegun } from "core/bookingFields";
import { isUnfinished } from "core/job/progress";
import { useNav } from "hooks/useNav";
import { useTranslation } from "react-i18next";

type Opened = "Reassign" | "EditBooking" | "CancelBooking" | "NewBooking";

export default function BookingActions({ booking }: { booking: Booking }) {
  const { t } = useTranslation("staff");
  const navigation = useNav();
  const { id: bookingId, status, subscriptionId, customerPhone } = booking;
  const isLive = status === "open" || isUnfinished(booking);
  const opens = (screen: Opened, label: string) => (
    <Button
      small
      kind={screen === "CancelBooking" ? "danger" : "outline"}
      label={label}
      onPress={() => navigation.navigate(screen, { bookingId })}
    />
  );
  return (
    <Line>
      {isLive && opens("Reassign", t(status === "open" ? "reassign.assign" : "reassign.title"))}
      {isNotBegun(booking) && opens("EditBooking", t("booking.edit"))}
      {isLive && opens("CancelBooking", t("cancel.title"))}
      {subscriptionId ? (
        <Button
          small
          kind="outline"
          label={t("booking.subscription")}
          onPress={() => navigation.navigate("Subscription", { id: subscriptionId })}
        />
      ) : (
        customerPhone !== "" && opens("NewBooking", t("booking.again"))
      )}
    </Line>
  );
}
