import CheckRow from "components/CheckRow";
import { Card, Section } from "components/Layout";
import Text from "components/Text";
import { starterText } from "core/starterPackages";
import { vibrate } from "device/haptics";
import { useLanguage } from "hooks/useLanguage";
import type { JobView } from "outbox/types";
import { recordStep } from "state/record";

/** The package's items: a list to read before Start, and to tick after it. */
export default function Checklist({ view: { job } }: { view: JobView }) {
  const language = useLanguage();

  function tick(item: string, done: boolean) {
    vibrate("tap");
    void recordStep(job.assignmentId, { type: "tick", item, done });
  }

  return (
    <Section title={starterText(job.packageName, language)}>
      {job.status === "in_progress" ? (
        job.checklist.map((item) => (
          <CheckRow
            key={item}
            label={starterText(item, language)}
            checked={job.ticked.includes(item)}
            onChange={(done) => tick(item, done)}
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
