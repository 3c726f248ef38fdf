import IconBroadcast from "@material-symbols/svg-400/rounded/campaign.svg";
import IconPartners from "@material-symbols/svg-400/rounded/group.svg";
import Banner, { Failure } from "components/Banner";
import CheckRow from "components/CheckRow";
import Choices from "components/Choices";
import Field from "components/Field";
import FormScreen from "components/FormScreen";
import { Section } from "components/Layout";
import { LIMITS } from "core/limits";
import { broadcastSchema } from "core/schemas/broadcast";
import { city } from "core/schemas/partner";
import { newId } from "device/ids";
import { useSendAndClose } from "hooks/staff/useSendAndClose";
import { useForm } from "hooks/useForm";
import { useRead } from "hooks/useRead";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { confirm } from "state/confirm";
import { write } from "state/write";

// A blank city would otherwise mean everyone.
const toCitySchema = broadcastSchema.shape({ audienceCity: city });

export default function BroadcastScreen() {
  const { t } = useTranslation("staff");
  const send = useSendAndClose();
  const [id] = useState(newId);
  const [toCity, setToCity] = useState(false);

  const form = useForm({
    schema: toCity ? toCitySchema : broadcastSchema,
    initial: { title: "", body: "", urgent: false, audienceCity: "" },
    toInput: (typed) => ({ ...typed, id, audienceCity: toCity ? typed.audienceCity : "" }),
    async submit(message): Promise<void> {
      const count = (await audience.refetch({ throwOnError: true })).data?.recipients;
      if (!count) throw new Error(t("broadcast.nobody"));
      const confirmed = await confirm({
        icon: IconBroadcast,
        title: t("broadcast.question", { count }),
        lines: [message.title, t("broadcast.final")],
        main: t("broadcast.send"),
      });
      if (confirmed)
        await send(
          write("POST /staff/messages", { body: message }),
          t("broadcast.sent", { count }),
        );
    },
  });

  const { body, urgent } = form.values;
  const audienceCity = toCity ? form.values.audienceCity.trim() : "";
  const named = !toCity || audienceCity !== "";
  const audience = useRead("GET /staff/messages/audience", {
    query: { audienceCity },
    enabled: named,
  });
  const count = audience.data?.recipients;

  function chooseAudience(oneCity: boolean) {
    setToCity(oneCity);
    form.set("audienceCity", "");
  }

  return (
    <FormScreen form={form} title={t("broadcast.title")} submitLabel={t("broadcast.send")}>
      <Section title={t("broadcast.audience")}>
        <Choices
          label={t("broadcast.audience")}
          options={[
            { value: false, label: t("broadcast.everyone") },
            { value: true, label: t("broadcast.oneCity") },
          ]}
          chosen={toCity}
          onChoose={(oneCity) => oneCity !== toCity && chooseAudience(oneCity)}
        />
        {toCity && (
          <Field label={t("partner.city")} autoCapitalize="words" {...form.field("audienceCity")} />
        )}
        {named && audience.error && <Failure message={audience.error.message} />}
        {named && !audience.error && (
          <Banner
            icon={IconPartners}
            tone={count === 0 ? "warn" : "plain"}
            title={
              count === undefined ? t("broadcast.counting") : t("broadcast.recipients", { count })
            }
          />
        )}
      </Section>
      <Field label={t("broadcast.messageTitle")} {...form.field("title")} />
      <Field
        multiline
        numberOfLines={6}
        label={t("broadcast.body")}
        hint={t("broadcast.length", { used: body.length, max: LIMITS.messageBodyChars })}
        {...form.field("body")}
      />
      <CheckRow
        label={t("broadcast.urgent")}
        checked={urgent}
        onChange={(on) => form.set("urgent", on)}
      />
    </FormScreen>
  );
}
