import { Failure } from "components/Banner";
import Button from "components/Button";
import { Line } from "components/Layout";
import Text from "components/Text";
import type { JudgedJob } from "core/api/flag";
import { isFinishedWork } from "core/job/pay";
import { useClearFlags } from "hooks/staff/flags/useClearFlags";
import { useNav } from "hooks/useNav";
import { useTranslation } from "react-i18next";
import StandingWords from "./StandingWords";

const WIDE = { flexGrow: 1 };

/** Clear and Deduct, for one job that waits for review or for GPS. */
export default function VerdictButtons({ job }: { job: JudgedJob }) {
  const { t } = useTranslation("staff");
  const navigation = useNav();
  const clear = useClearFlags();
  const { bookingId, assignmentId } = job;
  return (
    <>
      {isFinishedWork(job) ? (
        <StandingWords job={job} />
      ) : (
        <Text quiet>{t("flags.unfinished")}</Text>
      )}
      <Failure message={clear.error?.message} />
      <Line>
        {isFinishedWork(job) && (
          <Button
            small
            kind="danger"
            label={t("deduct.title")}
            onPress={() => navigation.navigate("Deduct", { bookingId, assignmentId })}
            style={WIDE}
          />
        )}
        <Button
          small
          kind="outline"
          label={t("flags.clear")}
          busy={clear.isPending}
          onPress={() => clear.mutate([job])}
          style={WIDE}
        />
      </Line>
    </>
  );
}
