import Button from "components/Button";
import Text from "components/Text";
import type { Job } from "core/api/job";
import { formatPlate } from "core/plate";
import { useOpenJob } from "hooks/job/useOpenJob";
import { useNav } from "hooks/useNav";
import { useTranslation } from "react-i18next";
import { describeBay } from "utils/jobWords";

/** The main button once there is nothing more to do at a car: the next one, or else Today. */
export default function MoveOn({ from, next }: { from: Job; next: Job | undefined }) {
  const { t } = useTranslation();
  const navigation = useNav();
  const openJob = useOpenJob();
  if (!next) {
    const leave = () => navigation.popTo("Home", { screen: "Today" });
    return <Button label={t("job.backToToday")} onPress={leave} />;
  }
  const elsewhere = next.placeKey !== from.placeKey && (next.siteName ?? next.address);
  return (
    <>
      <Text kind="strong" centred numberOfLines={1}>
        {elsewhere || describeBay(next)}
      </Text>
      <Button
        label={t("job.nextCar", { plate: formatPlate(next.plate) })}
        onPress={() => openJob(next)}
      />
    </>
  );
}
