import Banner from "components/Banner";
import Text from "components/Text";
import type { JudgedJob } from "core/api/flag";
import { alsoPaid } from "core/job/review";
import { useTranslation } from "react-i18next";
import { standingWords } from "utils/reviewWords";

/** What paying a job would mean for its booking. It is a warning if the car would be paid twice. */
export default function StandingWords({ job }: { job: JudgedJob }) {
  const { t } = useTranslation("staff");
  const lines = standingWords(job);
  if (alsoPaid(job.standing).length > 0) {
    return <Banner tone="bad" title={t("standing.twiceWarning")} lines={lines} />;
  }
  return lines.map((line) => <Text key={line}>{line}</Text>);
}
