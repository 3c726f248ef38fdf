import Button from "components/Button";
import type { Job } from "core/api/job";
import { useNav } from "hooks/useNav";
import { useTranslation } from "react-i18next";
import { nameCar } from "utils/jobWords";

/** Pinned under Today when cards or large text push the next car's own row out of sight. */
export default function NextCarButton({ job }: { job: Job }) {
  const { t } = useTranslation();
  const navigation = useNav();
  const { assignmentId, status } = job;
  return (
    <Button
      label={t(status === "accepted" ? "job.nextCar" : "today.currentCar", { car: nameCar(job) })}
      onPress={() => navigation.navigate("Job", { assignmentId })}
    />
  );
}
