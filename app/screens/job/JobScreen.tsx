import ClosedJob from "components/job/ClosedJob";
import UnfinishedJob from "components/job/UnfinishedJob";
import WithJob from "components/job/WithJob";
import { isUnfinished } from "core/job/progress";
import type { ScreenProps } from "types";

export default function JobScreen({ route }: ScreenProps<"Job">) {
  const { assignmentId } = route.params;
  return (
    // The next car takes this screen's place, and must inherit nothing from it.
    <WithJob key={assignmentId} assignmentId={assignmentId}>
      {(view) =>
        isUnfinished(view.job) ? <UnfinishedJob view={view} /> : <ClosedJob view={view} />
      }
    </WithJob>
  );
}
