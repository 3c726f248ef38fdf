import Field from "components/Field";
import FormScreen from "components/FormScreen";
import Plate from "components/Plate";
import TodaysJob from "components/staff/subscriptions/TodaysJob";
import WholeCarField from "components/staff/subscriptions/WholeCarField";
import WithSubscription, {
  type SubscriptionFormProps,
} from "components/staff/subscriptions/WithSubscription";
import Text from "components/Text";
import { pauseForm } from "core/schemas/subscription";
import { readDateRange } from "core/typed/range";
import { useSendAndClose } from "hooks/staff/useSendAndClose";
import { useForm } from "hooks/useForm";
import { useToday } from "hooks/useNow";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { write } from "state/write";
import type { ScreenProps } from "types";
import { formatDates } from "utils/termsWords";
import { readable } from "utils/typed";

function Form({ seen, asSeen }: SubscriptionFormProps) {
  const { t } = useTranslation("staff");
  const send = useSendAndClose();
  const today = useToday();
  const [wholeCar, setWholeCar] = useState(true);
  const form = useForm({
    schema: pauseForm(today),
    initial: { dates: "" },
    submit({ dates }) {
      const pausing = asSeen((seenRev) =>
        write("POST /staff/subscriptions/{id}/pause", {
          params: { id: seen.id },
          body: { ...dates, wholeCar, seenRev },
        }),
      );
      return send(pausing, t("subscription.pausedOn", { dates: formatDates(dates) }));
    },
  });
  const dates = readable(readDateRange(form.values.dates, today));
  return (
    <FormScreen form={form} title={t("pause.title")} submitLabel={t("pause.title")}>
      <Plate small plate={seen.plate} />
      <Field
        autoFocus
        autoCorrect={false}
        label={t("pause.dates")}
        hint={dates ? t("shared.readAs", { value: formatDates(dates) }) : t("pause.datesHint")}
        {...form.field("dates")}
      />
      {dates && dates.from <= today && <TodaysJob subscription={seen} />}
      <WholeCarField action="pause" subscription={seen} checked={wholeCar} onChange={setWholeCar} />
      <Text quiet>{t("pause.effect")}</Text>
    </FormScreen>
  );
}

export default function PauseSubscriptionScreen({ route }: ScreenProps<"PauseSubscription">) {
  return <WithSubscription id={route.params.id} Form={Form} />;
}
