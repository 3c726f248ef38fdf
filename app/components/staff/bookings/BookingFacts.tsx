import { Card, Fact, Line } from "components/Layout";
import CallButton from "components/staff/CallButton";
import MapsButton from "components/staff/MapsButton";
import Text from "components/Text";
import type { Booking } from "core/api/booking";
import { formatRupees } from "core/money";
import { starterText } from "core/starterPackages";
import { useLanguage } from "hooks/useLanguage";
import { useTranslation } from "react-i18next";
import { formatCar } from "utils/format";

export default function BookingFacts({ booking }: { booking: Booking }) {
  const { t } = useTranslation("staff");
  const language = useLanguage();
  return (
    <Card>
      <Fact label={t("bookingForm.customer")} value={booking.customerName} />
      <Fact label={t("bookingForm.address")} value={booking.address} />
      <Fact label={t("bookingForm.car")} value={formatCar(booking)} />
      <Fact label={t("bookingForm.packageId")} value={starterText(booking.packageName, language)} />
      <Fact label={t("booking.payout")} value={formatRupees(booking.payoutAmountPaise)} />
      {booking.notes ? <Text selectable>{booking.notes}</Text> : null}
      <Line>
        <CallButton phone={booking.customerPhone} />
        <MapsButton point={booking} />
      </Line>
    </Card>
  );
}
