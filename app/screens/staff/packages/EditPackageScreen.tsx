import CheckRow from "components/CheckRow";
import Field from "components/Field";
import FormScreen from "components/FormScreen";
import LoadingScreen from "components/staff/LoadingScreen";
import Text from "components/Text";
import type { Package } from "core/api/booking";
import { packageSchema, USUAL_PACKAGE_MINUTES } from "core/schemas/package";
import { starterText } from "core/starterPackages";
import { newId } from "device/ids";
import { usePackages } from "hooks/staff/packages/usePackages";
import { useSendAndClose } from "hooks/staff/useSendAndClose";
import { useForm } from "hooks/useForm";
import { useLanguage } from "hooks/useLanguage";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { write } from "state/write";
import type { ScreenProps } from "types";

const contentOf = ({ name, checklist, minutes, retired }: Package) => ({
  name,
  checklist,
  minutes,
  retired,
});

function Form({ latest }: { latest?: Package }) {
  const { t } = useTranslation("staff");
  const [stored] = useState(latest);
  const send = useSendAndClose();
  const [id] = useState(() => stored?.id ?? newId());
  const language = useLanguage();
  const shown = (text: string) => starterText(text, language);
  // A starter line that was left alone is stored as it was, so everyone reads it in their language.
  const storedLines = stored ? [stored.name, ...stored.checklist] : [];
  const toStore = (typed: string) =>
    storedLines.find((line) => shown(line) === typed.trim()) ?? typed;
  const form = useForm({
    schema: packageSchema,
    initial: {
      name: shown(stored?.name ?? ""),
      checklist: stored?.checklist.map(shown).join("\n") ?? "",
      minutes: String(stored?.minutes ?? USUAL_PACKAGE_MINUTES),
      retired: stored?.retired ?? false,
    },
    toInput: ({ name, checklist, ...rest }) => ({
      id,
      ...rest,
      seenPackage: stored && contentOf(stored),
      name: toStore(name),
      checklist: checklist
        .split("\n")
        .filter((line) => line.trim())
        .map(toStore),
    }),
    submit: (value) => send(write("POST /staff/packages", { body: value }), t("packages.saved")),
  });
  return (
    <FormScreen
      form={form}
      title={t(stored ? "packages.editOne" : "packages.new")}
      submitLabel={t("shared.save")}
    >
      <Field label={t("packages.name")} {...form.field("name")} />
      <Field
        multiline
        numberOfLines={8}
        label={t("packages.checklist")}
        hint={t("packages.checklistHint")}
        {...form.field("checklist")}
      />
      <Field
        inputMode="numeric"
        label={t("packages.minutes")}
        hint={t("packages.minutesHint")}
        {...form.field("minutes")}
      />
      {stored && (
        <CheckRow
          label={t("packages.retire")}
          checked={form.values.retired}
          onChange={(on) => form.set("retired", on)}
        />
      )}
      {stored && <Text>{t("packages.effect")}</Text>}
    </FormScreen>
  );
}

export default function EditPackageScreen({ route }: ScreenProps<"EditPackage">) {
  const { t } = useTranslation("staff");
  const { read, items } = usePackages();
  const id = route.params?.packageId;
  const stored = items?.find((one) => one.id === id);
  if (!id || stored) return <Form latest={stored} />;
  return <LoadingScreen title={t("packages.editOne")} read={read} missing={Boolean(items)} />;
}
