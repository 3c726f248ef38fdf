import Button from "components/Button";
import type { Job } from "core/api/job";
import { formatPlate } from "core/plate";
import { useOpenJob } from "hooks/job/useOpenJob";
import { useNav } from "hooks/useNav";
import { useTranslation } from "react-i18next";
import { plateParts } from "utils/jobWords";

/** The next site, or at this one the bay and the last digits, or else the plate. */
function wayTo(next: Job, from: Job): string {
  if (next.placeKey !== from.placeKey) return next.siteName ?? formatPlate(next.plate);
  return next.bay ? `${next.bay} · ${plateParts(next.plate)[1]}` : formatPlate(next.plate);
}

/** The main button once there is nothing more to do at a car: the next one, or else Today. */
export default function MoveOn({ from, next }: { from: Job; next: Job | undefined }) {
  const { t } = useTranslation();
  const navigation = useNav();
  const openJob = useOpenJob();
  if (!next) {
    const leave = () => navigation.popTo("Home", { screen: "Today" });
    return <Button label={t("job.backToToday")} onPress={leave} />;
  }
  return (
    <Button label={t("job.nextCar", { car: wayTo(next, from) })} onPress={() => openJob(next)} />
  );
}
