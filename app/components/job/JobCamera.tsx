import { useIsFocused } from "@react-navigation/native";
import UrgentBanner from "components/inbox/UrgentBanner";
import Plate from "components/Plate";
import Screen from "components/Screen";
import { Cramped } from "components/Text";
import type { PhotoKind } from "core/job/events";
import { photosOf } from "core/job/progress";
import { MAX_PHOTOS } from "core/job/thresholds";
import { showToast } from "device/toast";
import { useCapture } from "hooks/job/useCapture";
import { useWarmFix } from "hooks/job/useWarmFix";
import { useNav } from "hooks/useNav";
import type { JobView } from "outbox/types";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useSettings } from "state/settings";
import CameraControls from "./CameraControls";
import CameraOverlay from "./CameraOverlay";
import CameraPane from "./CameraPane";
import PhotoWarning from "./PhotoWarning";

interface Props {
  view: JobView;
  phase: PhotoKind;
  replaces?: string;
  footer?: ReactNode;
  /** The answer to a tap on the footer's button. */
  message?: ReactNode;
  /** Holds the shutter back. */
  busy?: boolean;
}

/** The camera's whole screen, for one kind of photo of one job. */
export default function JobCamera({ view, phase, replaces, footer, message, busy }: Props) {
  const { t } = useTranslation();
  const navigation = useNav();
  const focused = useIsFocused();
  const { job } = view;
  const { assignmentId } = job;
  const torch = useSettings((settings) => settings.torch);
  const capture = useCapture({ assignmentId, phase, replaces });
  const { camera, shoot, shooting, saving, doubtful, accept } = capture;
  const taken = photosOf(job, phase);
  const warned = doubtful.find(({ id }) => taken.some((photo) => photo.id === id));
  useWarmFix();

  function takePhoto() {
    const full = !replaces && taken.length + saving >= MAX_PHOTOS;
    if (full) showToast(t("capture.full", { max: MAX_PHOTOS }));
    else void shoot();
  }

  // There is room for one of the two, and the warning is about the shot just taken.
  const shownMessage = warned ? (
    <PhotoWarning job={job} photo={warned} onAccept={accept} />
  ) : (
    message
  );
  return (
    <Screen
      fixed
      noKeyboard
      exit="close"
      title={t(phase === "report" ? "capture.noCar" : `photo.${phase}`)}
      action={<Plate small plate={job.plate} />}
      footer={footer}
    >
      {/* Up here it takes its room from the picture, and is far from the shutter. */}
      <Cramped>
        <UrgentBanner style={{ marginBottom: 8 }} />
      </Cramped>
      <CameraPane
        camera={camera}
        torch={torch && focused}
        overlay={<CameraOverlay view={view} phase={phase} saving={saving} short={!!shownMessage} />}
        message={shownMessage}
        controls={(ready) => (
          <CameraControls
            ready={ready && !shooting && !busy && !(replaces && saving)}
            onShoot={takePhoto}
            onNote={() => navigation.navigate("Note", { assignmentId })}
          />
        )}
      />
    </Screen>
  );
}
