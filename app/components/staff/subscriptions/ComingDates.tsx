import { Card, Fact, Section } from "components/Layout";
import Row from "components/Row";
import StatusChip from "components/StatusChip";
import type { ComingDate } from "core/api/subscription";
import { useNav } from "hooks/useNav";
import { useToday } from "hooks/useNow";
import { useTranslation } from "react-i18next";
import { formatDay, formatWhen } from "utils/format";

export default function ComingDates({ dates }: { dates: ComingDate[] }) {
  const { t } = useTranslation("staff");
  const navigation = useNav();
  const today = useToday();
  if (dates.length === 0) return null;
  const isBooked = ({ booking, paused }: ComingDate) =>
    booking && !(paused && booking.status === "cancelled");
  const later = dates.filter((day) => !isBooked(day));
  const stateOf = ({ paused, dayOff, date }: ComingDate) =>
    paused ? "paused" : dayOff ? "dayOff" : date === today ? "notBooked" : "later";
  return (
    <Section title={t("subscription.coming")}>
      {dates.filter(isBooked).map(
        ({ date, booking }) =>
          booking && (
            <Row
              key={date}
              title={formatWhen({ date, ...booking }, today)}
              detail={booking.partnerName}
              onPress={() => navigation.navigate("Booking", { bookingId: booking.id })}
            >
              <StatusChip status={booking.status} />
            </Row>
          ),
      )}
      {later.length > 0 && (
        <Card>
          {later.map((day) => (
            <Fact
              key={day.date}
              label={formatDay(day.date, today)}
              value={t(`subscription.date.${stateOf(day)}`)}
            />
          ))}
        </Card>
      )}
    </Section>
  );
}
