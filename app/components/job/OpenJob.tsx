import IconNote from "@material-symbols/svg-400/rounded/edit_note.svg";
import IconReported from "@material-symbols/svg-400/rounded/flag.svg";
import IconReview from "@material-symbols/svg-400/rounded/hourglass_top.svg";
import IconCamera from "@material-symbols/svg-400/rounded/photo_camera.svg";
import Banner from "components/Banner";
import Button from "components/Button";
import { BelowTheFold, Line } from "components/Layout";
import Screen from "components/Screen";
import { openFlags } from "core/job/progress";
import { currentPhase, photosMissing } from "core/job/transitions";
import { useWarmFix } from "hooks/position";
import { useNav } from "hooks/useNav";
import { useNextStep } from "hooks/useNextStep";
import type { JobView } from "outbox/types";
import { useTranslation } from "react-i18next";
import { flagCause } from "utils/flagWords";
import CarHeading from "./CarHeading";
import Checklist from "./Checklist";
import JobMap from "./JobMap";
import JobTimer from "./JobTimer";
import { NextStepButton, WhatIsMissing } from "./NextStep";
import { JobPhotos, JobSteps } from "./ProofList";
import ReportButton from "./ReportButton";
import StuckCard from "./StuckCard";
import Whereabouts from "./Whereabouts";

/** Job detail until the job is finished. What matters at this step comes first. */
export default function OpenJob({ view }: { view: JobView }) {
  const { t } = useTranslation();
  const navigation = useNav();
  const { job } = view;
  const { assignmentId, startedAt } = job;
  const step = useNextStep(job);
  const phase = currentPhase(job);
  const flags = openFlags(job);
  const openCamera = () => navigation.navigate("Capture", { assignmentId });
  useWarmFix();

  const needsPhotos = phase && photosMissing(job, phase) > 0;
  const footer = needsPhotos ? (
    <Button icon={IconCamera} label={t(`job.take_${phase}`)} onPress={openCamera} />
  ) : (
    <>
      <WhatIsMissing step={step} />
      <NextStepButton step={step} onDone={phase ? undefined : openCamera} />
    </>
  );

  return (
    <Screen action={<ReportButton job={job} />} footer={footer} step={startedAt}>
      <CarHeading view={view} />
      <StuckCard view={view} />
      {job.cannotDoAt && (
        <Banner
          icon={IconReported}
          title={t("job.reportedTitle")}
          lines={[t("job.reportedText")]}
        />
      )}
      {startedAt && <JobTimer startedAt={startedAt} />}
      {startedAt && <Checklist view={view} />}
      <Whereabouts job={job} />
      {!startedAt && <Checklist view={view} />}
      <BelowTheFold>
        <JobMap job={job} />
        {flags.length > 0 && (
          <Banner icon={IconReview} title={t("hold.title")} lines={flags.map(flagCause)} />
        )}
        <JobPhotos view={view} />
        {phase && (
          <Line>
            <Button
              small
              kind="outline"
              icon={IconCamera}
              label={t("job.camera")}
              onPress={openCamera}
            />
            <Button
              small
              kind="outline"
              icon={IconNote}
              label={t("note.add")}
              onPress={() => navigation.navigate("Note", { assignmentId })}
            />
          </Line>
        )}
        <JobSteps view={view} />
      </BelowTheFold>
    </Screen>
  );
}
