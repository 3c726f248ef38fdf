import CheckRow from "components/CheckRow";
import { Card, Section } from "components/Layout";
import Text from "components/Text";
import type { Job } from "core/api/job";
import { unticked } from "core/job/progress";
import { starterText } from "core/starterPackages";
import { vibrate } from "device/haptics";
import { useLanguage } from "hooks/useLanguage";
import { currentJob, recordStep } from "state/record";
import { buttonGuard } from "state/tapGuard";

/** The package's items: a list to read before Start, and to tick after it. */
export default function Checklist({ job, onAllTicked }: { job: Job; onAllTicked?(): void }) {
  const language = useLanguage();

  async function tick(item: string, done: boolean) {
    vibrate("tap");
    // The last tick may put the shutter under the thumb.
    if (done && unticked(job).length === 1) buttonGuard.pause();
    const saved = await recordStep(job.assignmentId, { type: "tick", item, done });
    if (saved && unticked(currentJob(job.assignmentId) ?? job).length === 0) onAllTicked?.();
  }

  return (
    <Section title={starterText(job.packageName, language)}>
      {job.status === "in_progress" ? (
        job.checklist.map((item) => (
          <CheckRow
            key={item}
            label={starterText(item, language)}
            checked={job.ticked.includes(item)}
            onChange={(done) => void tick(item, done)}
          />
        ))
      ) : (
        <Card>
          {job.checklist.map((item) => (
            <Text key={item}>{`•  ${starterText(item, language)}`}</Text>
          ))}
        </Card>
      )}
    </Section>
  );
}
