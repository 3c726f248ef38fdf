import Button from "components/Button";
import type { Job } from "core/api/job";
import { useNav } from "hooks/useNav";
import { useTranslation } from "react-i18next";

/** It sits in the header, as far from the main button as the screen allows. */
export default function ReportButton({ job: { assignmentId, status } }: { job: Job }) {
  const { t } = useTranslation();
  const navigation = useNav();
  return (
    <Button
      small
      kind="bare"
      label={t(status === "accepted" ? "report.cancelOrReport" : "report.title")}
      onPress={() => navigation.navigate("Report", { assignmentId })}
      style={{ paddingHorizontal: 4 }}
    />
  );
}
