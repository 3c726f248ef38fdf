import IconCamera from "@material-symbols/svg-400/rounded/photo_camera.svg";
import Button from "components/Button";
import type { Job } from "core/api/job";
import type { Phase } from "core/job/events";
import { useNextStep } from "hooks/job/useNextStep";
import { useNextJob } from "hooks/today/useNextJob";
import { useTranslation } from "react-i18next";
import JobTimer from "./JobTimer";
import MoveOn from "./MoveOn";
import { NextStepButton, WhatIsMissing } from "./NextStep";

interface Props {
  job: Job;
  needsPhotos: Phase | null;
  onCamera(): void;
  onStepTaken(): void;
}

const ToNextCar = ({ from }: { from: Job }) => <MoveOn from={from} next={useNextJob()} />;

/** What the partner does next at this car. */
export default function UnfinishedJobFooter({ job, needsPhotos, onCamera, onStepTaken }: Props) {
  const { t } = useTranslation();
  const step = useNextStep(job);
  // A job that cannot be done may still be carried on, but what comes next is the next car.
  const kind = job.cannotDoAt ? "outline" : "main";
  return (
    <>
      {job.startedAt && <JobTimer startedAt={job.startedAt} />}
      {needsPhotos ? (
        <Button
          kind={kind}
          icon={IconCamera}
          label={t(`job.take_${needsPhotos}`)}
          onPress={onCamera}
        />
      ) : (
        <>
          <WhatIsMissing step={step} />
          <NextStepButton kind={kind} step={step} onDone={onStepTaken} />
        </>
      )}
      {job.cannotDoAt && <ToNextCar from={job} />}
    </>
  );
}
