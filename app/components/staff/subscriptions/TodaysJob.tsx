import Banner from "components/Banner";
import type { SubscriptionDetail } from "core/api/subscription";
import { useToday } from "hooks/useNow";
import { useTranslation } from "react-i18next";
import { lastHeardWords } from "utils/lastHeard";
import { nameOf } from "utils/staffWords";

/** Shown where a change would take today's job from a partner, who may be doing it underground. */
export default function TodaysJob({ subscription }: { subscription: SubscriptionDetail }) {
  const { t } = useTranslation("staff");
  const today = useToday();
  const booking = subscription.comingDates.find(({ date }) => date === today)?.booking;
  if (booking?.status !== "accepted") return null;
  return (
    <Banner
      title={t("subscription.losesToday", { name: nameOf(booking.partnerName) })}
      lines={[lastHeardWords(booking.partnerLastHeardAt)]}
    />
  );
}
