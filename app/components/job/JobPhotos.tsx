import BeforeAfter from "components/BeforeAfter";
import type { JobView } from "outbox/types";
import { sendStateOf } from "utils/sendState";
import SendMark from "./SendMark";

/** The job's photos, and whether the server has each. */
export default function JobPhotos({ view }: { view: JobView }) {
  return (
    <BeforeAfter
      photos={view.job.photos}
      assignmentId={view.job.assignmentId}
      caption={({ id }) => <SendMark state={sendStateOf(view, id)} />}
    />
  );
}
