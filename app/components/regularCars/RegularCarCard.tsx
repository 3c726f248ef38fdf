import IconNoRoom from "@material-symbols/svg-400/rounded/event_busy.svg";
import IconPaused from "@material-symbols/svg-400/rounded/pause_circle.svg";
import Chip from "components/Chip";
import { Card, Line } from "components/Layout";
import Plate from "components/Plate";
import Text from "components/Text";
import type { RegularCar } from "core/api/regularCar";
import { formatRupees } from "core/money";
import { formatPlate } from "core/plate";
import { starterText } from "core/starterPackages";
import { useLanguage } from "hooks/useLanguage";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { formatDate, formatSlot } from "utils/format";
import { joined } from "utils/joined";
import { formatDates, formatSchedule, formatWeekdays } from "utils/termsWords";
import GiveUpButton from "./GiveUpButton";

/** One car, with each of its packages that the partner has accepted. */
export default function RegularCarCard({ cars }: { cars: RegularCar[] }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { plate, bay, carColour, carModel } = cars[0]!;
  return (
    <Card style={{ gap: 4 }}>
      <Line spread>
        <View>
          <Plate small plate={plate ?? ""} />
        </View>
        <GiveUpButton cars={cars} label={t("regularCars.giveUp")} name={formatPlate(plate ?? "")} />
      </Line>
      <Text kind="strong">{joined(bay, carColour, carModel)}</Text>
      {cars.map((car) => (
        <View key={car.subscriptionId}>
          <Line spread>
            <Text>{starterText(car.packageName, language)}</Text>
            <Text>{formatRupees(car.payoutAmountPaise)}</Text>
          </Line>
          <Text quiet>
            {joined(
              car.slot
                ? `${formatWeekdays(car.weekdays)}, ${formatSlot(car.slot)}`
                : formatSchedule(car),
              car.endDate && t("regularCars.until", { date: formatDate(car.endDate) }),
            )}
          </Text>
          {car.pauses.map((pause) => (
            <Chip
              key={pause.from}
              icon={IconPaused}
              tone="warn"
              label={t("regularCars.paused", { dates: formatDates(pause) })}
            />
          ))}
          {!car.slot && <Chip icon={IconNoRoom} tone="warn" label={t("regularCars.noRoom")} />}
        </View>
      ))}
    </Card>
  );
}
