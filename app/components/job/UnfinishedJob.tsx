import { currentPhase, photosMissing } from "core/job/transitions";
import { useWarmFix } from "hooks/job/useWarmFix";
import { useNav } from "hooks/useNav";
import type { JobView } from "outbox/types";
import { useRef } from "react";
import type { ScrollView } from "react-native";
import JobFrame from "./JobFrame";
import UnfinishedJobFooter from "./UnfinishedJobFooter";
import UnfinishedJobSections from "./UnfinishedJobSections";

/** A job's page until it is finished. */
export default function UnfinishedJob({ view }: { view: JobView }) {
  const navigation = useNav();
  const { job } = view;
  const { assignmentId } = job;
  const phase = currentPhase(job);
  const needsPhotos = phase && photosMissing(job, phase) > 0 ? phase : null;
  const page = useRef<ScrollView>(null);
  useWarmFix();

  // Start, and the way back from the camera, lead to the checklist at the top.
  const toTop = () => page.current?.scrollTo({ y: 0, animated: false });

  function openCamera() {
    toTop();
    navigation.navigate("Capture", { assignmentId });
  }

  const footer = (
    <UnfinishedJobFooter
      job={job}
      needsPhotos={needsPhotos}
      onCamera={openCamera}
      onStepTaken={phase ? toTop : openCamera}
    />
  );
  return (
    <JobFrame job={job} footer={footer} scrollRef={page}>
      <UnfinishedJobSections
        view={view}
        onCamera={openCamera}
        onAllTicked={needsPhotos ? openCamera : undefined}
      />
    </JobFrame>
  );
}
