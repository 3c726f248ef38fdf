import Text from "components/Text";
import { formatRupees } from "core/money";
import { starterText } from "core/starterPackages";
import type { CarsSummary } from "core/subscription/summary";
import { useLanguage } from "hooks/useLanguage";
import { useToday } from "hooks/useNow";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { formatDate, formatDistance, formatSlot } from "utils/format";
import { joined } from "utils/joined";
import { formatWeekdays } from "utils/termsWords";

/** The number of cars, the distance, the days, the times and the pay. */
export default function ProposalTerms({ summary }: { summary: CarsSummary }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const today = useToday();
  const { cars, places, distanceKm, weekdays, hours, per, payPaise } = summary;
  const count = cars.length;
  const first = cars.map(({ startDate }) => startDate).sort()[0]!;
  const ends = cars.map(({ endDate }) => endDate);
  const last = ends.includes(null) ? null : ends.sort().at(-1);
  const away = places > 1 ? "regularCars.upTo" : "offers.away";
  const distance = distanceKm
    ? t(away, { distance: formatDistance(distanceKm * 1000) })
    : distanceKm === 0 && t("offers.veryNear");
  const where =
    places > 1
      ? t("regularCars.atPlaces", { count, places })
      : t("regularCars.atOnePlace", { count });
  const days = formatWeekdays(weekdays);
  return (
    <View>
      <Text kind="heading">{t(`regularCars.per.${per}`, { pay: formatRupees(payPaise) })}</Text>
      <Text>{joined(where, distance)}</Text>
      <Text>
        {`${per === "day" ? days : t("regularCars.spreadOver", { days })}, ${formatSlot(hours)}`}
      </Text>
      <Text quiet>
        {joined(
          starterText(cars[0]!.packageName, language),
          first > today && t("regularCars.from", { date: formatDate(first) }),
          last && t("regularCars.until", { date: formatDate(last) }),
        )}
      </Text>
    </View>
  );
}
