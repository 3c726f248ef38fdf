import { useIsFocused } from "@react-navigation/native";
import Button from "components/Button";
import UrgentBanner from "components/inbox/UrgentBanner";
import CameraControls from "components/job/CameraControls";
import CameraOverlay from "components/job/CameraOverlay";
import CameraPane from "components/job/CameraPane";
import { NextStepButton, WhatIsMissing } from "components/job/NextStep";
import WithJob from "components/job/WithJob";
import Plate from "components/Plate";
import Screen from "components/Screen";
import { Cramped } from "components/Text";
import type { Phase } from "core/job/events";
import { photosOf, unticked } from "core/job/progress";
import { MAX_PHOTOS } from "core/job/thresholds";
import { currentPhase } from "core/job/transitions";
import { showToast } from "device/toast";
import { useCapture } from "hooks/job/useCapture";
import { useNextStep } from "hooks/job/useNextStep";
import { useWarmFix } from "hooks/job/useWarmFix";
import { useNav } from "hooks/useNav";
import type { JobView } from "outbox/types";
import { useLayoutEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { useSettings } from "state/settings";
import type { ScreenProps } from "types";

interface Props {
  view: JobView;
  replaces?: string;
}

/** The phase that the camera is open for. It is null once there is nothing more to take. */
const phaseFor = ({ view, replaces }: Props): Phase | null =>
  replaces
    ? (view.job.photos.find(({ id }) => id === replaces)?.phase ?? null)
    : currentPhase(view.job);

function Capture({ view, replaces }: Props) {
  const { t } = useTranslation();
  const navigation = useNav();
  const focused = useIsFocused();
  const { job } = view;
  const { assignmentId } = job;
  const [phase] = useState(phaseFor({ view, replaces }) ?? "before");
  const torch = useSettings((settings) => settings.torch);
  const { camera, shoot, shooting, saving } = useCapture(assignmentId, phase, replaces);
  const step = useNextStep(job);
  useWarmFix();

  // Start, Complete, a retake and losing the job all end this screen the same way.
  const over = phaseFor({ view, replaces }) !== phase;
  useLayoutEffect(() => {
    if (over && focused) navigation.popTo("Job", { assignmentId });
  }, [over, focused, navigation, assignmentId]);

  function takePhoto() {
    const full = !replaces && photosOf(job, phase).length + saving >= MAX_PHOTOS;
    if (full) showToast(t("capture.full", { max: MAX_PHOTOS }));
    else void shoot();
  }

  const blocked = step.missing.length > 0;
  const ticksMissing = blocked && phase === "after" && unticked(job).length > 0;
  const message = blocked && (
    <>
      <WhatIsMissing step={step} />
      {ticksMissing && (
        <Button
          small
          kind="outline"
          label={t("capture.toChecklist")}
          onPress={() => navigation.popTo("Job", { assignmentId })}
        />
      )}
    </>
  );
  return (
    <Screen
      fixed
      noKeyboard
      exit="close"
      title={t(`photo.${phase}`)}
      action={<Plate small plate={job.plate} />}
      footer={!replaces && <NextStepButton step={step} />}
    >
      {/* Up here it takes its room from the picture, and is far from the shutter. */}
      <Cramped>
        <UrgentBanner style={{ marginBottom: 8 }} />
      </Cramped>
      <CameraPane
        camera={camera}
        torch={torch && focused}
        overlay={<CameraOverlay view={view} phase={phase} saving={saving} short={ticksMissing} />}
        message={message}
        controls={(ready) => (
          <CameraControls
            ready={ready && !shooting && !step.busy && !(replaces && saving)}
            onShoot={takePhoto}
            onNote={() => navigation.navigate("Note", { assignmentId })}
          />
        )}
      />
    </Screen>
  );
}

export default function CaptureScreen({ route: { params } }: ScreenProps<"Capture">) {
  return (
    <WithJob assignmentId={params.assignmentId}>
      {(view) => <Capture view={view} replaces={params.replaces} />}
    </WithJob>
  );
}
