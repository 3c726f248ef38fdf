import { Line } from "components/Layout";
import Plate from "components/Plate";
import Text from "components/Text";
import { formatRupees } from "core/money";
import { useToday } from "hooks/useNow";
import type { JobView } from "outbox/types";
import { View } from "react-native";
import { formatCar, formatJobTime } from "utils/format";
import JobChips from "./JobChips";

/** Which car, when, and for how much. */
export default function CarHeading({ view }: { view: JobView }) {
  const { job } = view;
  const today = useToday();
  return (
    <View style={{ gap: 8 }}>
      <Plate plate={job.plate} />
      <Line spread>
        <Text kind="heading">{formatCar(job)}</Text>
        <Text kind="heading">{formatRupees(job.payoutAmountPaise)}</Text>
      </Line>
      <Line spread>
        <Text kind="strong">{formatJobTime(job, today)}</Text>
        <JobChips view={view} />
      </Line>
    </View>
  );
}
