import IconNote from "@material-symbols/svg-400/rounded/edit_note.svg";
import IconReported from "@material-symbols/svg-400/rounded/flag.svg";
import IconReview from "@material-symbols/svg-400/rounded/hourglass_top.svg";
import IconCamera from "@material-symbols/svg-400/rounded/photo_camera.svg";
import IconNotes from "@material-symbols/svg-400/rounded/sticky_note_2.svg";
import Banner from "components/Banner";
import Button from "components/Button";
import { Line } from "components/Layout";
import { openFlags } from "core/job/progress";
import { currentPhase, photosMissing } from "core/job/transitions";
import { useNextStep } from "hooks/job/useNextStep";
import { useWarmFix } from "hooks/job/useWarmFix";
import { useNav } from "hooks/useNav";
import type { JobView } from "outbox/types";
import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import type { ScrollView } from "react-native";
import { flagCause } from "utils/flagWords";
import BackToToday from "./BackToToday";
import CarHeading from "./CarHeading";
import Checklist from "./Checklist";
import JobFrame from "./JobFrame";
import JobMap from "./JobMap";
import JobPhotos from "./JobPhotos";
import JobSteps from "./JobSteps";
import JobTimer from "./JobTimer";
import { NextStepButton, WhatIsMissing } from "./NextStep";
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

  // Start reorders the page, and the checklist is then at its top.
  const page = useRef<ScrollView>(null);
  const startedOnOpening = useRef(startedAt);
  useEffect(() => {
    if (startedAt !== startedOnOpening.current) page.current?.scrollTo({ y: 0, animated: false });
  }, [startedAt]);

  const needsPhotos = phase && photosMissing(job, phase) > 0;
  // A job that cannot be done may still be carried on, but what comes next is the next car.
  const kind = job.cannotDoAt ? "outline" : "main";
  const carryOn = needsPhotos ? (
    <Button kind={kind} icon={IconCamera} label={t(`job.take_${phase}`)} onPress={openCamera} />
  ) : (
    <>
      <WhatIsMissing step={step} />
      <NextStepButton kind={kind} step={step} onDone={phase ? undefined : openCamera} />
    </>
  );

  const footer = (
    <>
      {carryOn}
      {job.cannotDoAt && <BackToToday />}
    </>
  );

  return (
    <JobFrame job={job} footer={footer} scrollRef={page}>
      <CarHeading view={view} />
      <StuckCard view={view} />
      {job.cannotDoAt && (
        <Banner
          icon={IconReported}
          title={t("job.reportedTitle")}
          lines={[t("job.reportedText")]}
        />
      )}
      {startedAt ? <JobTimer startedAt={startedAt} /> : <Whereabouts job={job} />}
      {job.notes && (
        <Banner icon={IconNotes} tone="plain" title={t("job.notes")} lines={[job.notes]} />
      )}
      <Checklist view={view} />
      {flags.length > 0 && (
        <Banner icon={IconReview} title={t("hold.title")} lines={flags.map(flagCause)} />
      )}
      {!startedAt && <JobMap job={job} />}
      <JobPhotos view={view} />
      {phase && (
        <Line>
          <Button
            small
            kind="outline"
            icon={IconCamera}
            label={t("job.camera")}
            onPress={openCamera}
            style={{ flexGrow: 1 }}
          />
          <Button
            small
            kind="outline"
            icon={IconNote}
            label={t("note.add")}
            onPress={() => navigation.navigate("Note", { assignmentId })}
            style={{ flexGrow: 1 }}
          />
        </Line>
      )}
      {startedAt && <Whereabouts job={job} />}
      <JobSteps view={view} />
    </JobFrame>
  );
}
