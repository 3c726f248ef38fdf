import IconDone from "@material-symbols/svg-400/rounded/check_circle.svg";
import CheckRow from "components/CheckRow";
import Field from "components/Field";
import FormScreen from "components/FormScreen";
import Hero from "components/Hero";
import { Section } from "components/Layout";
import Screen from "components/Screen";
import LoadingScreen from "components/staff/LoadingScreen";
import Text from "components/Text";
import type { FirstOf, UndoneCar } from "core/api/day";
import { seenOf } from "core/bookingFields";
import { groupBy } from "core/groupBy";
import { LIMITS } from "core/limits";
import { formatPlate } from "core/plate";
import { reasonSchema } from "core/schemas/reason";
import { useSendAndClose } from "hooks/staff/useSendAndClose";
import { useForm } from "hooks/useForm";
import { useRead } from "hooks/useRead";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { write } from "state/write";
import type { ScreenProps } from "types";
import { reasonWords } from "utils/flagWords";
import { formatSlot } from "utils/format";
import { joined } from "utils/joined";
import { lastHeardWords } from "utils/lastHeard";
import { nameOf } from "utils/staffWords";

const reportOf = ({ cannotDo }: UndoneCar) =>
  cannotDo && reasonWords(cannotDo.preset, cannotDo.reason).slice(0, LIMITS.noteChars);

const stateOf = ({ id, status, assignmentId }: UndoneCar) => [id, status, assignmentId].join();

function Form({ items, total }: FirstOf<UndoneCar>) {
  const { t } = useTranslation(["staff", "app"]);
  const send = useSendAndClose();
  // A car that joins the list or changes after it was ticked is not closed unless ticked again.
  const [ticked, setTicked] = useState(items.filter((car) => !car.mayBeDone));
  const chosen = items.filter((car) => ticked.some((then) => stateOf(then) === stateOf(car)));
  const count = chosen.length;
  const tick = (car: UndoneCar) => (on: boolean) =>
    setTicked((cars) => [...cars.filter(({ id }) => id !== car.id), ...(on ? [car] : [])]);

  const form = useForm({
    schema: reasonSchema,
    initial: { reason: t("closeDay.notDone") as string },
    submit({ reason }) {
      if (count === 0) throw new Error(t("closeDay.noneChosen"));
      const cars = chosen.map((car) => ({
        bookingId: car.id,
        reason: reportOf(car) ?? reason,
        ...seenOf(car),
      }));
      return send(
        write("POST /staff/day/close", { body: { cars } }),
        t("closeDay.done", { count }),
      );
    },
  });

  const byPartner = [...groupBy(items, ({ partnerId }) => partnerId)];
  return (
    <FormScreen
      form={form}
      title={t("closeDay.title")}
      submitLabel={t("closeDay.submit", { count })}
    >
      <Text>{t("closeDay.about")}</Text>
      {total > items.length && <Text>{t("day.firstOf", { shown: items.length, total })}</Text>}
      <Field label={t("closeDay.reason")} {...form.field("reason")} />
      {byPartner.map(([partnerId, cars]) => (
        <Section
          key={partnerId}
          title={partnerId ? nameOf(cars[0]!.partnerName) : t("unassigned.title")}
        >
          {partnerId && <Text quiet>{lastHeardWords(cars[0]!.partnerLastHeardAt)}</Text>}
          {cars.map((car) => (
            <CheckRow
              key={car.id}
              label={joined(
                formatPlate(car.plate),
                formatSlot(car),
                reportOf(car) ?? (partnerId && t(`app:status.${car.status}`)),
              )}
              checked={chosen.some(({ id }) => id === car.id)}
              onChange={tick(car)}
            />
          ))}
        </Section>
      ))}
    </FormScreen>
  );
}

export default function CloseDayScreen({ route }: ScreenProps<"CloseDay">) {
  const { t } = useTranslation("staff");
  const read = useRead("GET /staff/day/undone", { query: { date: route.params.date } });
  const title = t("closeDay.title");
  if (!read.data || !read.isFetchedAfterMount) return <LoadingScreen title={title} read={read} />;
  if (read.data.total > 0) return <Form {...read.data} />;
  return (
    <Screen exit="close" title={title}>
      <Hero icon={IconDone} title={t("closeDay.empty")} />
    </Screen>
  );
}
