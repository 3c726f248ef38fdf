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
import { newId } from "device/ids";
import { showToast } from "device/toast";
import { useForm } from "hooks/useForm";
import { useRead } from "hooks/useRead";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { confirm } from "state/confirm";
import { createOnce } from "state/createOnce";
import { write } from "state/write";
import type { ScreenProps } from "types";

export default function BroadcastScreen({ navigation }: ScreenProps<"Broadcast">) {
  const { t } = useTranslation("staff");
  const [id] = useState(newId);
  const cities = useRead("GET /staff/cities").data?.items ?? [];

  const form = useForm({
    schema: broadcastSchema,
    initial: { title: "", body: "", urgent: false, audienceCity: "" },
    toInput: (typed) => ({ ...typed, id }),
    async submit(message): Promise<void> {
      const count = (await audience.refetch({ throwOnError: true })).data?.recipients;
      if (!count) throw new Error(t("broadcast.nobody"));
      const confirmed = await confirm({
        icon: IconBroadcast,
        title: t("broadcast.question", { count }),
        lines: [message.title, t("broadcast.final")],
        main: t("broadcast.send"),
      });
      if (!confirmed) return;
      const sent = await createOnce(write("POST /staff/messages", { body: message }));
      if (sent) showToast(t("broadcast.sent", { count }));
      if (navigation.isFocused()) navigation.goBack();
    },
  });

  const { body, urgent, audienceCity } = form.values;
  const audience = useRead("GET /staff/messages/audience", { query: { audienceCity } });
  const count = audience.data?.recipients;

  return (
    <FormScreen form={form} title={t("broadcast.title")} submitLabel={t("broadcast.send")}>
      <Section title={t("broadcast.audience")}>
        <Choices
          label={t("broadcast.audience")}
          options={[
            { value: "", label: t("broadcast.everyone") },
            ...cities.map(({ name, partners }) => ({
              value: name,
              label: `${name} · ${partners}`,
            })),
          ]}
          chosen={audienceCity}
          onChoose={(city) => form.set("audienceCity", city)}
        />
        {audience.error && <Failure message={audience.error.message} />}
        {!audience.error && (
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
