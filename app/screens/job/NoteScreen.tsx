import Field from "components/Field";
import FormScreen from "components/FormScreen";
import { LIMITS } from "core/limits";
import { noteSchema } from "core/schemas/job";
import { showToast } from "device/toast";
import { useForm } from "hooks/useForm";
import { useTranslation } from "react-i18next";
import { recordStep } from "state/record";
import type { ScreenProps } from "types";

export default function NoteScreen({ navigation, route }: ScreenProps<"Note">) {
  const { t } = useTranslation();
  const form = useForm({
    schema: noteSchema,
    initial: { text: "" },
    async submit({ text }) {
      const saved = await recordStep(route.params.assignmentId, { type: "note", text });
      if (!saved) throw new Error(t("form.notSaved"));
      showToast(t("note.saved"));
      navigation.goBack();
    },
  });
  return (
    <FormScreen title={t("note.add")} form={form} submitLabel={t("note.save")}>
      <Field
        multiline
        autoFocus
        label={t("note.label")}
        hint={t("form.count", { used: form.values.text.length, max: LIMITS.noteChars })}
        {...form.field("text")}
      />
    </FormScreen>
  );
}
