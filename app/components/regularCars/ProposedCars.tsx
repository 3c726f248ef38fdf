import { useRegularCars } from "hooks/regularCars/useRegularCars";
import { useNav } from "hooks/useNav";
import { useTranslation } from "react-i18next";
import ProposalCard from "./ProposalCard";

/** On Today, one card asks about every car that is proposed. */
export default function ProposedCars() {
  const { t } = useTranslation();
  const navigation = useNav();
  const { proposed } = useRegularCars();
  if (proposed.length === 0) return null;
  const hasParts = new Set(proposed.map((car) => car.placeKey + car.packageName)).size > 1;
  return (
    <ProposalCard
      cars={proposed}
      title={t("regularCars.question", { count: proposed.length })}
      onPick={hasParts ? () => navigation.navigate("RegularCars") : undefined}
    />
  );
}
