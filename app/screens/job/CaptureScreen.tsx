import EmptyBayCamera from "components/job/EmptyBayCamera";
import PhaseCamera from "components/job/PhaseCamera";
import WithJob from "components/job/WithJob";
import type { ScreenProps } from "types";

export default function CaptureScreen({ route: { params } }: ScreenProps<"Capture">) {
  return (
    <WithJob assignmentId={params.assignmentId}>
      {(view) =>
        params.of === "bay" ? (
          <EmptyBayCamera view={view} />
        ) : (
          <PhaseCamera view={view} replaces={params.replaces} />
        )
      }
    </WithJob>
  );
}
