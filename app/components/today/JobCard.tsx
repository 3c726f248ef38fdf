import Button from "components/Button";
import CarHeading from "components/job/CarHeading";
import JobChips from "components/job/JobChips";
import { Card, Line } from "components/Layout";
import Plate from "components/Plate";
import Tappable from "components/Tappable";
import Text from "components/Text";
import type { LocalDate } from "core/time";
import { useNav } from "hooks/useNav";
import type { JobView } from "outbox/types";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { Pressable } from "react-native";
import { formatJobTime } from "utils/format";
import { describeCar } from "utils/jobWords";
import { usePalette } from "utils/theme";

function useOpen({ job: { assignmentId } }: JobView) {
  const navigation = useNav();
  return () => navigation.navigate("Job", { assignmentId });
}

export function NextJobCard({ view }: { view: JobView }) {
  const { t } = useTranslation();
  const { action } = usePalette();
  const open = useOpen(view);
  const { job } = view;
  return (
    <Pressable accessible={false} tabIndex={-1} onPress={open}>
      <Card style={{ borderWidth: 2, borderColor: action, padding: 12 }}>
        <CarHeading view={view} />
        <Text numberOfLines={2}>{job.address}</Text>
        <Button
          label={t(job.status === "accepted" ? "today.open" : "today.resume")}
          onPress={open}
        />
      </Card>
    </Pressable>
  );
}

export const JobCard = memo(function JobCard({ view, today }: { view: JobView; today: LocalDate }) {
  const open = useOpen(view);
  const { job } = view;
  return (
    <Tappable onPress={open}>
      <Card>
        <Line spread>
          <Text kind="strong">{formatJobTime(job, today)}</Text>
          <JobChips view={view} />
        </Line>
        <Line>
          <Plate small plate={job.plate} />
          <Text kind="strong">{describeCar(job)}</Text>
        </Line>
        {job.address && (
          <Text quiet numberOfLines={2}>
            {job.address}
          </Text>
        )}
      </Card>
    </Tappable>
  );
});
