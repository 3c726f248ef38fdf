import IconReported from "@material-symbols/svg-400/rounded/flag.svg";
import IconReview from "@material-symbols/svg-400/rounded/hourglass_top.svg";
import IconCamera from "@material-symbols/svg-400/rounded/photo_camera.svg";
import IconNotes from "@material-symbols/svg-400/rounded/sticky_note_2.svg";
import Banner from "components/Banner";
import Button from "components/Button";
import { Line } from "components/Layout";
import Plate from "components/Plate";
import Text from "components/Text";
import type { Job } from "core/api/job";
import { openFlags } from "core/job/progress";
import { currentPhase, photosMissing } from "core/job/transitions";
import { useNextStep } from "hooks/job/useNextStep";
import { useWarmFix } from "hooks/job/useWarmFix";
import { useNextJob } from "hooks/today/useNextJob";
import { useNav } from "hooks/useNav";
import type { JobView } from "outbox/types";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import type { ScrollView } from "react-native";
import { flagCause, presetWords } from "utils/flagWords";
import { describeBay } from "utils/jobWords";
import CarHeading from "./CarHeading";
import Checklist from "./Checklist";
import GateCard from "./GateCard";
import GateLine from "./GateLine";
import JobFrame from "./JobFrame";
import JobMap from "./JobMap";
import JobPhotos from "./JobPhotos";
import JobSteps from "./JobSteps";
import JobTimer from "./JobTimer";
import JobTools from "./JobTools";
import MoveOn from "./MoveOn";
import { NextStepButton, WhatIsMissing } from "./NextStep";
import StuckCard from "./StuckCard";
import Whereabouts from "./Whereabouts";

const ToNextCar = ({ from }: { from: Job }) => <MoveOn from={from} next={useNextJob()} />;

/** Job detail until the job is finished. What matters at this step comes first. */
export default function OpenJob({ view }: { view: JobView }) {
  const { t } = useTranslation();
  const navigation = useNav();
  const { job } = view;
  const { assignmentId, startedAt } = job;
  const step = useNextStep(job);
  const phase = currentPhase(job);
  const flags = openFlags(job);
  const page = useRef<ScrollView>(null);
  useWarmFix();

  // Start, and the way back from the camera, lead to the checklist at the top.
  const toTop = () => page.current?.scrollTo({ y: 0, animated: false });

  function openCamera() {
    toTop();
    navigation.navigate("Capture", { assignmentId });
  }

  const needsPhotos = phase !== null && photosMissing(job, phase) > 0;
  // A job that cannot be done may still be carried on, but what comes next is the next car.
  const kind = job.cannotDoAt ? "outline" : "main";
  const footer = (
    <>
      {startedAt && <JobTimer startedAt={startedAt} />}
      {needsPhotos ? (
        <Button kind={kind} icon={IconCamera} label={t(`job.take_${phase}`)} onPress={openCamera} />
      ) : (
        <>
          <WhatIsMissing step={step} />
          <NextStepButton kind={kind} step={step} onDone={phase ? toTop : openCamera} />
        </>
      )}
      {job.cannotDoAt && <ToNextCar from={job} />}
    </>
  );

  const troubles = (
    <>
      <StuckCard view={view} />
      {job.cannotDoAt && (
        <Banner
          icon={IconReported}
          title={t("job.reportedTitle")}
          lines={[t("job.reportedText")]}
        />
      )}
    </>
  );
  const notes = job.notes && (
    <Banner icon={IconNotes} tone="plain" title={t("job.notes")} lines={[job.notes]} />
  );
  const atTheCar = (
    <>
      {notes}
      {!job.cannotDoAt && (
        <Button
          small
          kind="outline"
          label={presetWords("car_missing")}
          onPress={() => navigation.navigate("Capture", { assignmentId, of: "bay" })}
        />
      )}
    </>
  );
  const held = flags.length > 0 && (
    <Banner icon={IconReview} title={t("hold.title")} lines={flags.map(flagCause)} />
  );

  return (
    <JobFrame job={job} footer={footer} scrollRef={page}>
      {startedAt ? (
        <>
          <Line style={{ rowGap: 2 }}>
            <Plate small plate={job.plate} />
            <Text kind="strong" numberOfLines={1}>
              {describeBay(job)}
            </Text>
          </Line>
          {troubles}
          <Checklist job={job} onAllTicked={needsPhotos ? openCamera : undefined} />
          {notes}
          <GateLine job={job} />
          {held}
          <JobPhotos view={view} />
          <JobTools job={job} onCamera={openCamera} />
          <Whereabouts job={job} />
        </>
      ) : (
        <>
          <GateCard />
          <CarHeading view={view} />
          <GateLine job={job} />
          {troubles}
          {/* With a bay, the partner is in the car park already, and needs no address. */}
          {job.bay ? atTheCar : null}
          <Whereabouts job={job} />
          {job.bay ? null : atTheCar}
          <Checklist job={job} />
          {held}
          <JobMap job={job} />
          <JobPhotos view={view} />
          {phase && <JobTools job={job} onCamera={openCamera} />}
        </>
      )}
      <JobSteps view={view} />
    </JobFrame>
  );
}
