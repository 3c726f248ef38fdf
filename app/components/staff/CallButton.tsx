import IconCall from "@material-symbols/svg-400/rounded/call.svg";
import Button from "components/Button";
import { formatPhone } from "core/phone";
import { dial } from "device/links";
import { useTranslation } from "react-i18next";

export default function CallButton({ phone }: { phone: string }) {
  const { t } = useTranslation("staff");
  return (
    <Button
      small
      kind="outline"
      icon={IconCall}
      label={formatPhone(phone)}
      spoken={t("shared.call", { phone: formatPhone(phone) })}
      onPress={() => dial(phone)}
    />
  );
}
