import FormScreen from "components/FormScreen";
import LoadingScreen from "components/staff/LoadingScreen";
import SubscriptionFields from "components/staff/subscriptions/SubscriptionFields";
import TodaysJob from "components/staff/subscriptions/TodaysJob";
import WholeCarField from "components/staff/subscriptions/WholeCarField";
import WithSubscription, {
  type SubscriptionFormProps,
} from "components/staff/subscriptions/WithSubscription";
import Text from "components/Text";
import type { Site } from "core/api/site";
import { changesOf } from "core/subscription/terms";
import { newId } from "device/ids";
import { showToast } from "device/toast";
import {
  typedSubscription,
  useSubscriptionForm,
} from "hooks/staff/subscriptions/useSubscriptionForm";
import { useSendAndClose } from "hooks/staff/useSendAndClose";
import { useNav } from "hooks/useNav";
import { useToday } from "hooks/useNow";
import { useRead } from "hooks/useRead";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { createOnce } from "state/createOnce";
import { write } from "state/write";
import type { ScreenProps } from "types";

const CLEARED = {
  carColour: null,
  bay: null,
  notes: null,
  siteId: null,
  endDate: null,
  partnerId: null,
};

function NewForm({ site }: { site?: Site }) {
  const { t } = useTranslation("staff");
  const navigation = useNav();
  const [id] = useState(newId);
  const typed = { ...typedSubscription(useToday()), siteId: site ?? null };
  const form = useSubscriptionForm(id, typed, async (body) => {
    const created = await createOnce(write("POST /staff/subscriptions", { body }));
    if (created) showToast(t("bookingForm.subscribed"));
    if (navigation.isFocused()) navigation.replace("Subscription", { id });
  });
  return (
    <FormScreen form={form} title={t("subscriptions.new")} submitLabel={t("bookingForm.subscribe")}>
      <SubscriptionFields form={form} />
    </FormScreen>
  );
}

function NewAtSite({ siteId }: { siteId: string }) {
  const { t } = useTranslation("staff");
  const read = useRead("GET /staff/sites/{id}", { params: { id: siteId } });
  return read.data ? (
    <NewForm site={read.data} />
  ) : (
    <LoadingScreen title={t("subscriptions.new")} read={read} />
  );
}

function EditForm({ seen, asSeen }: SubscriptionFormProps) {
  const { t } = useTranslation("staff");
  const send = useSendAndClose();
  const typed = typedSubscription(useToday(), seen);
  const form = useSubscriptionForm(seen.id, typed, (input, { wholeCar, pin }) => {
    const filled = Object.entries(input).filter(([, value]) => value !== undefined);
    // The pin's text is rounded, and would otherwise count as a move.
    const samePin = pin === typed.pin && { lat: undefined, lng: undefined };
    const changes = changesOf(seen, { ...CLEARED, ...Object.fromEntries(filled), ...samePin });
    const saving = asSeen((seenRev) =>
      write("PATCH /staff/subscriptions/{id}", {
        params: { id: seen.id },
        body: { ...changes, wholeCar, seenRev },
      }),
    );
    return send(saving, t("subscriptionForm.saved"));
  });
  return (
    <FormScreen form={form} title={t("subscriptionForm.edit")} submitLabel={t("shared.save")}>
      <Text quiet>{t("subscriptionForm.effect")}</Text>
      <WholeCarField
        action="edit"
        subscription={seen}
        checked={form.values.wholeCar}
        onChange={(checked) => form.set("wholeCar", checked)}
      />
      <SubscriptionFields form={form} />
      {form.values.partnerId?.id !== typed.partnerId?.id && <TodaysJob subscription={seen} />}
    </FormScreen>
  );
}

export default function EditSubscriptionScreen({ route }: ScreenProps<"EditSubscription">) {
  const { id, siteId } = route.params ?? {};
  if (id) return <WithSubscription id={id} Form={EditForm} />;
  return siteId ? <NewAtSite siteId={siteId} /> : <NewForm />;
}
