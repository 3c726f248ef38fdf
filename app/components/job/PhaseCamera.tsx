import { useIsFocused } from "@react-navigation/native";
import Button from "components/Button";
import type { PhotoKind } from "core/job/events";
import { unticked } from "core/job/progress";
import { currentPhase } from "core/job/transitions";
import { useNextStep } from "hooks/job/useNextStep";
import { useOpenJob } from "hooks/job/useOpenJob";
import type { JobView } from "outbox/types";
import { useLayoutEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import JobCamera from "./JobCamera";
import { NextStepButton, WhatIsMissing } from "./NextStep";

interface Props {
  view: JobView;
  replaces?: string;
}

/** The phase that the camera is open for. It is null once there is nothing more to take. */
const phaseFor = ({ view, replaces }: Props): PhotoKind | null =>
  replaces
    ? (view.job.photos.find(({ id }) => id === replaces)?.phase ?? null)
    : currentPhase(view.job);

/** The before or the after photos, with the Start or Complete that follows them. */
export default function PhaseCamera({ view, replaces }: Props) {
  const { t } = useTranslation();
  const focused = useIsFocused();
  const openJob = useOpenJob();
  const { job } = view;
  const [phase] = useState(phaseFor({ view, replaces }) ?? "before");
  const step = useNextStep(job, true);

  // Start, Complete, a retake and losing the job all end this screen the same way.
  const over = phaseFor({ view, replaces }) !== phase;
  useLayoutEffect(() => {
    if (over && focused) openJob(job);
  }, [over, focused, openJob, job]);

  const message = step.missing.length > 0 && (
    <>
      <WhatIsMissing step={step} />
      {phase === "after" && unticked(job).length > 0 && (
        <Button
          small
          kind="outline"
          label={t("capture.toChecklist")}
          onPress={() => openJob(job)}
        />
      )}
    </>
  );
  return (
    <JobCamera
      view={view}
      phase={phase}
      replaces={replaces}
      busy={step.busy}
      message={message}
      footer={!replaces && <NextStepButton step={step} />}
    />
  );
}
