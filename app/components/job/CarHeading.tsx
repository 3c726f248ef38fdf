import { Line } from "components/Layout";
import Plate from "components/Plate";
import Text from "components/Text";
import { formatRupees } from "core/money";
import { useToday } from "hooks/useNow";
import type { JobView } from "outbox/types";
import { StyleSheet, View } from "react-native";
import { formatJobTime } from "utils/format";
import { describeCar } from "utils/jobWords";
import Bay from "./Bay";
import JobChips from "./JobChips";

/** Which car, where, when, and for how much. */
export default function CarHeading({ view }: { view: JobView }) {
  const { job } = view;
  const today = useToday();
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
      <Line spread>
        <Text kind="strong">{formatJobTime(job, today)}</Text>
        <JobChips view={view} />
      </Line>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 8 },
  // A long name wraps beside the pay. Only large text sends the pay to a line of its own.
  car: { flexGrow: 1, flexBasis: "60%" },
});
