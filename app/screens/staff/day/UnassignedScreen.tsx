import IconDone from "@material-symbols/svg-400/rounded/check_circle.svg";
import Hero from "components/Hero";
import Row from "components/Row";
import Screen from "components/Screen";
import LoadingScreen from "components/staff/LoadingScreen";
import Text from "components/Text";
import { useToday } from "hooks/useNow";
import { useRead } from "hooks/useRead";
import { useTranslation } from "react-i18next";
import type { ScreenProps } from "types";
import { LIVE } from "utils/live";
import { whenOf } from "utils/staffWords";

export default function UnassignedScreen({ route, navigation }: ScreenProps<"Unassigned">) {
  const { t } = useTranslation("staff");
  const { date } = route.params;
  const isPast = date < useToday();
  const read = useRead("GET /staff/day/unassigned", { ...LIVE, query: { date } });
  if (!read.data) return <LoadingScreen title={t("unassigned.title")} read={read} />;
  const { items, total } = read.data;
  const give = (ids: string[]) => () =>
    navigation.navigate("MoveCars", { date, bookingIds: ids.join() });
  return (
    <Screen noKeyboard title={t("unassigned.title")}>
      {total === 0 ? (
        <Hero icon={IconDone} title={t("unassigned.empty")} />
      ) : (
        <Text>{t(isPast ? "unassigned.past" : "unassigned.about")}</Text>
      )}
      {items.map((cars) => (
        <Row
          key={cars.bookingIds[0]}
          title={cars.place}
          value={t("unassigned.cars", { count: cars.count })}
          detail={whenOf(cars)}
          onPress={isPast ? undefined : give(cars.bookingIds)}
        />
      ))}
      {total > items.length && (
        <Text quiet>{t("day.firstOf", { shown: items.length, total })}</Text>
      )}
    </Screen>
  );
}
