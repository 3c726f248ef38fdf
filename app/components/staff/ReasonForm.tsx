import Field from "components/Field";
import FormScreen from "components/FormScreen";
import Text from "components/Text";
import { reasonSchema } from "core/schemas/reason";
import { useForm } from "hooks/useForm";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

interface Props {
  title: string;
  /** What will follow, said before it does. */
  effect: string;
  label?: string;
  submitLabel: string;
  submit(reason: string): Promise<unknown>;
  /** Whom or what this is about. */
  children: ReactNode;
}

export default function ReasonForm({ effect, label, submit, children, ...frame }: Props) {
  const { t } = useTranslation("staff");
  const form = useForm({
    schema: reasonSchema,
    initial: { reason: "" },
    submit: ({ reason }) => submit(reason),
  });
  return (
    <FormScreen {...frame} form={form}>
      {children}
      <Field label={label ?? t("shared.reason")} multiline {...form.field("reason")} />
      <Text>{effect}</Text>
    </FormScreen>
  );
}
