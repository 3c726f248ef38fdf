import FormScreen from "components/FormScreen";
import Plate from "components/Plate";
import DateField from "components/staff/DateField";
import TodaysJob from "components/staff/subscriptions/TodaysJob";
import WholeCarField from "components/staff/subscriptions/WholeCarField";
import WithSubscription, {
  type SubscriptionFormProps,
} from "components/staff/subscriptions/WithSubscription";
import Text from "components/Text";
import { stopForm } from "core/schemas/subscription";
import { addDays, monthStart } from "core/time";
import { typeDate } from "core/typed/date";
import { useSendAndClose } from "hooks/staff/useSendAndClose";
import { useForm } from "hooks/useForm";
import { useToday } from "hooks/useNow";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { write } from "state/write";
import type { ScreenProps } from "types";
import { formatDate } from "utils/format";
import { withRecentYear } from "utils/typed";

function Form({ seen, asSeen }: SubscriptionFormProps) {
  const { t } = useTranslation(["staff", "app"]);
  const send = useSendAndClose();
  const today = useToday();
  const [wholeCar, setWholeCar] = useState(true);
  const form = useForm({
    schema: stopForm,
    initial: { lastDate: typeDate(today) },
    toInput: ({ lastDate }) => ({ lastDate: withRecentYear(lastDate) }),
    submit({ lastDate }) {
      const stopping = asSeen((seenRev) =>
        write("POST /staff/subscriptions/{id}/stop", {
          params: { id: seen.id },
          body: { lastDate, wholeCar, seenRev },
        }),
      );
      return send(stopping, t("stop.done", { date: formatDate(lastDate) }));
    },
  });
  const monthEnd = addDays(monthStart(addDays(monthStart(today), 31)), -1);
  return (
    <FormScreen form={form} title={t("stop.title")} submitLabel={t("stop.title")}>
      <Plate small plate={seen.plate} />
      <DateField
        yearOf={withRecentYear}
        label={t("subscription.lastDate")}
        shortcuts={[
          { value: addDays(today, -1), label: t("stop.yesterday") },
          { value: today, label: t("app:time.today") },
          { value: monthEnd, label: t("stop.monthEnd") },
        ]}
        {...form.field("lastDate")}
      />
      {withRecentYear(form.values.lastDate) < today && <TodaysJob subscription={seen} />}
      <WholeCarField action="stop" subscription={seen} checked={wholeCar} onChange={setWholeCar} />
      <Text quiet>{t("stop.effect")}</Text>
    </FormScreen>
  );
}

export default function StopSubscriptionScreen({ route }: ScreenProps<"StopSubscription">) {
  return <WithSubscription id={route.params.id} Form={Form} />;
}
