import { Card, Fact, Line } from "components/Layout";
import CallButton from "components/staff/CallButton";
import MapsButton from "components/staff/MapsButton";
import Text from "components/Text";
import type { SubscriptionDetail } from "core/api/subscription";
import { formatRupees } from "core/money";
import { useTranslation } from "react-i18next";
import { formatCar, formatDate } from "utils/format";
import { joined } from "utils/joined";
import { partnerOf, spotOf } from "utils/subscriptionWords";

export default function SubscriptionFacts({ subscription }: { subscription: SubscriptionDetail }) {
  const { t } = useTranslation("staff");
  const { carColour, startDate, endDate, notes } = subscription;
  return (
    <Card>
      <Fact label={t("bookingForm.customer")} value={subscription.customerName} />
      <Fact label={t("bookingForm.car")} value={joined(formatCar(subscription), carColour)} />
      <Fact label={t("subscriptionForm.where")} value={spotOf(subscription)} />
      <Fact label={t("subscription.partner")} value={partnerOf(subscription)} />
      <Fact label={t("booking.payout")} value={formatRupees(subscription.payoutAmountPaise)} />
      <Fact label={t("subscriptionForm.startDate")} value={formatDate(startDate)} />
      {endDate && <Fact label={t("subscription.lastDate")} value={formatDate(endDate)} />}
      {notes && <Text selectable>{notes}</Text>}
      <Line>
        <CallButton phone={subscription.customerPhone} />
        <MapsButton point={subscription} />
      </Line>
    </Card>
  );
}
