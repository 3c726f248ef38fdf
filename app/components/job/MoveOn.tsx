import Button from "components/Button";
import Text from "components/Text";
import type { Job } from "core/api/job";
import { formatPlate } from "core/plate";
import { useOpenJob } from "hooks/job/useOpenJob";
import { useUnusualPackage } from "hooks/job/useUnusualPackage";
import { useNav } from "hooks/useNav";
import { useTranslation } from "react-i18next";
import { formatTime } from "utils/format";
import { nameCar } from "utils/jobWords";

/** A bay means something only at its own site. */
const wayTo = (next: Job, from: Job): string =>
  next.placeKey === from.placeKey ? nameCar(next) : (next.siteName ?? formatPlate(next.plate));

/** The main button once there is nothing more to do at a car: the next one, or else Today. */
export default function MoveOn({ from, next }: { from: Job; next: Job | undefined }) {
  const { t } = useTranslation();
  const navigation = useNav();
  const openJob = useOpenJob();
  const unusualPackage = useUnusualPackage(next);
  if (!next) {
    const leave = () => navigation.popTo("Home", { screen: "Today" });
    return <Button label={t("job.backToToday")} onPress={leave} />;
  }
  return (
    <>
      {unusualPackage && (
        <Text kind="strong" centred>
          {t("job.nextPackage", { name: unusualPackage, time: formatTime(next.slotStart) })}
        </Text>
      )}
      <Button label={t("job.nextCar", { car: wayTo(next, from) })} onPress={() => openJob(next)} />
    </>
  );
}
