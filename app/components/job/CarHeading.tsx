import { Line } from "components/Layout";
import Plate from "components/Plate";
import Text from "components/Text";
import type { Job } from "core/api/job";
import { formatRupees } from "core/money";
import { useUnusualPackage } from "hooks/job/useUnusualPackage";
import { useToday } from "hooks/useNow";
import type { JobView } from "outbox/types";
import { StyleSheet, View } from "react-native";
import { formatJobTime } from "utils/format";
import { describeBay, describeCar } from "utils/jobWords";
import Bay from "./Bay";
import JobChips from "./JobChips";

/** Which car, where, when, and for how much. */
export default function CarHeading({ view }: { view: JobView }) {
  const { job } = view;
  const today = useToday();
  const unusualPackage = useUnusualPackage(job);
  return (
    <View style={styles.heading}>
      <Plate plate={job.plate} />
      <Bay job={job} />
      <Line spread>
        <Text kind="heading" style={styles.car}>
          {describeCar(job)}
        </Text>
        <Text kind="heading">{formatRupees(job.payoutAmountPaise)}</Text>
      </Line>
      {unusualPackage && <Text kind="heading">{unusualPackage}</Text>}
      <Line spread>
        <Text kind="strong">{formatJobTime(job, today)}</Text>
        <JobChips view={view} />
      </Line>
    </View>
  );
}

/** Once the work has begun, the checklist needs the room. */
export function BriefCarHeading({ job }: { job: Job }) {
  return (
    <Line style={styles.brief}>
      <Plate small plate={job.plate} />
      <Text kind="strong" numberOfLines={1}>
        {describeBay(job)}
      </Text>
    </Line>
  );
}

const styles = StyleSheet.create({
  brief: { rowGap: 2 },
  heading: { gap: 8 },
  // A long name wraps beside the pay. Only large text sends the pay to a line of its own.
  car: { flexGrow: 1, flexBasis: "60%" },
});
