import IconMissed from "@material-symbols/svg-400/rounded/event_busy.svg";
import IconPaused from "@material-symbols/svg-400/rounded/pause_circle.svg";
import Button from "components/Button";
import Chip, { type ChipLook } from "components/Chip";
import { Card, Line, Section } from "components/Layout";
import ReadState from "components/ReadState";
import DayPhotos from "components/staff/flags/DayPhotos";
import ShowEarlier from "components/staff/history/ShowEarlier";
import { STATUS_LOOKS } from "components/StatusChip";
import Text from "components/Text";
import type { PastDay } from "core/api/subscription";
import { useNav } from "hooks/useNav";
import { usePages } from "hooks/usePages";
import { useTranslation } from "react-i18next";
import { formatDate } from "utils/format";
import { joined } from "utils/joined";

const LOOKS: Record<PastDay["outcome"], ChipLook> = {
  done: STATUS_LOOKS.completed,
  cancelled: STATUS_LOOKS.cancelled,
  missed: { icon: IconMissed, tone: "bad" },
  paused: { icon: IconPaused, tone: "plain" },
};

function Day({ date, outcome, booking, photos }: PastDay) {
  const { t } = useTranslation("staff");
  const navigation = useNav();
  // Nobody missed it: the subscription had other dates then, or the car was booked by hand.
  const isUnbooked = outcome === "missed" && !booking;
  return (
    <Card>
      <Line spread>
        <Text kind="strong">{joined(formatDate(date), booking?.partnerName)}</Text>
        {isUnbooked ? (
          <Chip icon={IconMissed} tone="plain" label={t("subscription.date.notBooked")} />
        ) : (
          <Chip {...LOOKS[outcome]} label={t(`subscription.outcome.${outcome}`)} />
        )}
      </Line>
      <DayPhotos photos={photos} />
      {booking && outcome !== "paused" && (
        <Line>
          <Button
            small
            kind="outline"
            label={t("shared.openJob")}
            spoken={`${t("shared.openJob")}: ${formatDate(date)}`}
            onPress={() => navigation.navigate("Booking", { bookingId: booking.id })}
          />
        </Line>
      )}
    </Card>
  );
}

/** The car's history, with each day's photos and any damage that was marked. */
export default function PastDays({ id }: { id: string }) {
  const { t } = useTranslation("staff");
  const { read, items } = usePages("GET /staff/subscriptions/{id}/days", { params: { id } });
  return (
    <Section title={t("subscription.past")}>
      {!items && <ReadState read={read} />}
      {items?.length === 0 && !read.hasNextPage && <Text quiet>{t("subscription.noPast")}</Text>}
      {items?.map((day) => (
        <Day key={day.date} {...day} />
      ))}
      <ShowEarlier read={read} />
    </Section>
  );
}
