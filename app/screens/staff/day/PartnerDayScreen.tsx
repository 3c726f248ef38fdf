import IconDay from "@material-symbols/svg-400/rounded/today.svg";
import Button from "components/Button";
import Hero from "components/Hero";
import { Line } from "components/Layout";
import Screen from "components/Screen";
import BookingList from "components/staff/bookings/BookingList";
import CallButton from "components/staff/CallButton";
import Behind from "components/staff/day/Behind";
import Contact from "components/staff/day/Contact";
import Text from "components/Text";
import { isUnfinished } from "core/job/progress";
import { CARS_AT_ONCE } from "core/moveCars";
import { useAllPages } from "hooks/useAllPages";
import { useToday } from "hooks/useNow";
import { useRead } from "hooks/useRead";
import { useTranslation } from "react-i18next";
import type { ScreenProps } from "types";
import { progressWords } from "utils/dayWords";
import { formatDay } from "utils/format";
import { joined } from "utils/joined";
import { LIVE } from "utils/live";
import { nameOf } from "utils/staffWords";

export default function PartnerDayScreen({ route, navigation }: ScreenProps<"PartnerDay">) {
  const { t } = useTranslation("staff");
  const today = useToday();
  const { partnerId, date } = route.params;
  const query = { partnerId, date };
  const partner = useRead("GET /staff/partners/{id}", { params: { id: partnerId } }).data;
  const day = useRead("GET /staff/day", { ...LIVE, query }).data?.items[0];
  const cars = useAllPages("GET /staff/bookings", { ...LIVE, query });
  const movable = date < today ? [] : (cars.items?.filter(isUnfinished) ?? []);
  const bookingIds = movable.slice(0, CARS_AT_ONCE).map(({ id }) => id);
  const move = () => navigation.navigate("MoveCars", { date, bookingIds: bookingIds.join() });

  return (
    <Screen
      fixed
      wide
      noKeyboard
      title={partner ? nameOf(partner.fullName) : t("day.partner")}
      footer={movable.length > 0 && <Button label={t("moveCars.title")} onPress={move} />}
    >
      <BookingList
        ofOnePartner
        pages={cars}
        header={
          <>
            <Text kind="heading">{joined(formatDay(date, today), day && progressWords(day))}</Text>
            {day && (
              <Line>
                <Behind day={day} />
                <Contact day={day} />
              </Line>
            )}
            <Line>
              {partner?.phone ? <CallButton phone={partner.phone} /> : null}
              <Button
                small
                kind="outline"
                label={t("shared.openPartner")}
                onPress={() => navigation.navigate("Partner", { partnerId })}
              />
            </Line>
          </>
        }
        empty={<Hero icon={IconDay} tone="plain" title={t("day.noCars")} />}
      />
    </Screen>
  );
}
