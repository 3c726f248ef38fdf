import Field from "components/Field";
import { bankReferenceIn } from "core/bankReference";
import { LIMITS } from "core/limits";
import { useTranslation } from "react-i18next";

interface Props {
  value: string;
  onChangeText(text: string): void;
  error?: string;
}

/** Says which part of the text will be kept apart as the bank's reference. */
export default function ReferenceField(field: Props) {
  const { t } = useTranslation("staff");
  const typed = field.value.trim().slice(0, LIMITS.nameChars);
  const bankRef = bankReferenceIn(typed);
  const isMixed = bankRef !== null && bankRef !== typed;
  return (
    <Field
      label={t("payouts.reference")}
      hint={isMixed ? t("payouts.bankRefIs", { bankRef }) : t("payouts.referenceHint")}
      autoCapitalize="characters"
      autoCorrect={false}
      {...field}
    />
  );
}
