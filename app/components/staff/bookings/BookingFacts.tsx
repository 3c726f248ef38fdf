import { Card, Fact, Line } from "components/Layout";
import CallButton from "components/staff/CallButton";
import MapsButton from "components/staff/MapsButton";
import Text from "components/Text";
import type { Booking } from "core/api/booking";
import { formatRupees } from "core/money";
import { starterText } from "core/starterPackages";
import { useLanguage } from "hooks/useLanguage";
import { useTranslation } from "react-i18next";
import { bayWords } from "utils/bookingWords";
import { formatCar } from "utils/format";
import { joined } from "utils/joined";

export default function BookingFacts({ booking }: { booking: Booking }) {
  const { t } = useTranslation("staff");
  const language = useLanguage();
  const { siteName, address, bay, carColour, customerPhone, lat, lng } = booking;
  // An erased customer's fields are empty, and their pin is 0, 0.
  const fact = (label: string, value: string) =>
    value.trim() ? <Fact label={label} value={value} /> : null;
  return (
    <Card>
      {fact(t("bookingForm.customer"), booking.customerName)}
      {fact(t("bookingForm.address"), joined(siteName, address, bayWords(bay)))}
      {fact(t("bookingForm.car"), joined(formatCar(booking), carColour))}
      {fact(t("bookingForm.packageId"), starterText(booking.packageName, language))}
      {fact(t("booking.payout"), formatRupees(booking.payoutAmountPaise))}
      {booking.notes ? <Text selectable>{booking.notes}</Text> : null}
      <Line>
        {customerPhone !== "" && <CallButton phone={customerPhone} />}
        {(lat !== 0 || lng !== 0) && <MapsButton point={booking} />}
      </Line>
    </Card>
  );
}
