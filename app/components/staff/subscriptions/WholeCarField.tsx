import CheckRow from "components/CheckRow";
import type { SubscriptionDetail } from "core/api/subscription";
import { starterText } from "core/starterPackages";
import { useLanguage } from "hooks/useLanguage";
import { useTranslation } from "react-i18next";

interface Props {
  action: "edit" | "pause" | "stop";
  subscription: SubscriptionDetail;
  checked: boolean;
  onChange(checked: boolean): void;
}

/** Offers to do the same to the car's other subscriptions, if it has any. */
export default function WholeCarField({ action, subscription: { sameCar }, ...choice }: Props) {
  const { t } = useTranslation("staff");
  const language = useLanguage();
  if (sameCar.length === 0) return null;
  const packages = sameCar.map(({ packageName }) => starterText(packageName, language)).join(", ");
  return <CheckRow label={t(`subscriptionForm.wholeCar.${action}`, { packages })} {...choice} />;
}
