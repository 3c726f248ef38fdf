import IconDayOff from "@material-symbols/svg-400/rounded/event_busy.svg";
import IconRegular from "@material-symbols/svg-400/rounded/event_repeat.svg";
import Hero from "components/Hero";
import { Section } from "components/Layout";
import ReadState from "components/ReadState";
import GiveUpButton from "components/regularCars/GiveUpButton";
import ProposalCard from "components/regularCars/ProposalCard";
import RegularCarCard from "components/regularCars/RegularCarCard";
import Row from "components/Row";
import Screen from "components/Screen";
import type { RegularCar } from "core/api/regularCar";
import { groupBy } from "core/groupBy";
import { useRegularCars } from "hooks/regularCars/useRegularCars";
import { useTranslation } from "react-i18next";
import type { ScreenProps } from "types";

function Place({ cars }: { cars: RegularCar[] }) {
  const { t } = useTranslation();
  const byPlate = groupBy(cars, ({ plate }) => plate);
  const name = cars[0]!.siteName ?? t("regularCars.ownAddress");
  return (
    <Section title={name}>
      {[...byPlate].map(([plate, own]) => (
        <RegularCarCard key={plate} cars={own} />
      ))}
      {byPlate.size > 1 && (
        <GiveUpButton
          cars={cars}
          label={t("regularCars.giveUpAll", { count: byPlate.size })}
          name={name}
        />
      )}
    </Section>
  );
}

export default function RegularCarsScreen({ navigation }: ScreenProps<"RegularCars">) {
  const { t } = useTranslation();
  const { read, proposed, accepted } = useRegularCars();
  const proposals = groupBy(proposed, (car) => car.placeKey + car.packageName);
  return (
    <Screen noKeyboard title={t("regularCars.title")}>
      <Row
        icon={IconDayOff}
        tone="plain"
        title={t("daysOff.title")}
        detail={t("daysOff.about")}
        onPress={() => navigation.navigate("DaysOff")}
      />
      {!read.data && <ReadState read={read} />}
      {read.data?.items.length === 0 && (
        <Hero
          icon={IconRegular}
          tone="plain"
          title={t("regularCars.none")}
          text={t("regularCars.noneText")}
        />
      )}
      {proposed.length > 0 && (
        <Section title={t("regularCars.question", { count: proposed.length })}>
          {[...proposals].map(([key, cars]) => (
            <ProposalCard key={key} cars={cars} />
          ))}
        </Section>
      )}
      {[...groupBy(accepted, ({ placeKey }) => placeKey)].map(([key, cars]) => (
        <Place key={key} cars={cars} />
      ))}
    </Screen>
  );
}
