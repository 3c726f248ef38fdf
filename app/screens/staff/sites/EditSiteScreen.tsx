import Field from "components/Field";
import FormScreen from "components/FormScreen";
import LoadingScreen from "components/staff/LoadingScreen";
import PinField from "components/staff/PinField";
import Text from "components/Text";
import type { Site } from "core/api/site";
import { siteForm } from "core/schemas/site";
import { changesOf } from "core/subscription/terms";
import { newId } from "device/ids";
import { useSeen } from "hooks/staff/useSeen";
import { useSendAndClose } from "hooks/staff/useSendAndClose";
import { useForm } from "hooks/useForm";
import { useRead } from "hooks/useRead";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { write } from "state/write";
import type { ScreenProps } from "types";
import { typePin } from "utils/typed";

const fieldsOf = ({ id, name, address, lat, lng }: Site) => ({ id, name, address, lat, lng });

function Form({ site }: { site?: Site }) {
  const { t } = useTranslation("staff");
  const send = useSendAndClose();
  const [{ id, seen }] = useState(() => ({ id: site?.id ?? newId(), seen: site }));
  const asSeen = useSeen(site?.rev);
  const form = useForm({
    schema: siteForm,
    initial: {
      id,
      name: seen?.name ?? "",
      address: seen?.address ?? "",
      pin: seen ? typePin(seen) : "",
    },
    submit({ pin, ...details }) {
      // The pin's text is rounded, and would otherwise count as a move.
      const { lat, lng } = seen && typePin(pin) === typePin(seen) ? seen : pin;
      const typed = { ...details, lat, lng };
      // What staff left alone is sent as it now stands, so that a colleague's change to it stays.
      const body =
        seen && site ? { ...fieldsOf(site), ...changesOf(fieldsOf(seen), typed) } : typed;
      const saving = asSeen((seenRev) =>
        write("POST /staff/sites", { body: { ...body, seenRev } }),
      );
      return send(saving, t("sites.saved"));
    },
  });
  return (
    <FormScreen
      form={form}
      title={t(seen ? "sites.edit" : "sites.new")}
      submitLabel={t("shared.save")}
    >
      <Field autoCapitalize="words" label={t("sites.name")} {...form.field("name")} />
      <Field multiline label={t("bookingForm.address")} {...form.field("address")} />
      <Text quiet>{t("sites.pinHint")}</Text>
      <PinField {...form.field("pin")} />
    </FormScreen>
  );
}

function StoredSite({ id }: { id: string }) {
  const { t } = useTranslation("staff");
  const read = useRead("GET /staff/sites/{id}", { params: { id } });
  return read.data ? (
    <Form site={read.data} />
  ) : (
    <LoadingScreen title={t("sites.edit")} read={read} />
  );
}

export default function EditSiteScreen({ route }: ScreenProps<"EditSite">) {
  const id = route.params?.id;
  return id ? <StoredSite id={id} /> : <Form />;
}
