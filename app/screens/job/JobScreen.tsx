import ClosedJob from "components/job/ClosedJob";
import OpenJob from "components/job/OpenJob";
import WithJob from "components/job/WithJob";
import { isUnfinished } from "core/job/progress";
import type { ScreenProps } from "types";

export default function JobScreen({ route }: ScreenProps<"Job">) {
  return (
    <WithJob assignmentId={route.params.assignmentId}>
      {(view) => (isUnfinished(view.job) ? <OpenJob view={view} /> : <ClosedJob view={view} />)}
    </WithJob>
  );
}
