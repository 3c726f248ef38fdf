import Chip from "components/Chip";
import { isLate } from "core/route/visits";
import { useMinute } from "hooks/useNow";
import type { JobView } from "outbox/types";
import { standingsOf } from "utils/jobStanding";

export default function JobChips({ view }: { view: JobView }) {
  const late = isLate(view.job, useMinute());
  return standingsOf(view, late).map((standing) => <Chip key={standing.label} {...standing} />);
}
