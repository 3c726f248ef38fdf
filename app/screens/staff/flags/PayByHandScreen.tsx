import JobPayRow from "components/staff/flags/JobPayRow";
import LoadingScreen from "components/staff/LoadingScreen";
import ReasonForm from "components/staff/ReasonForm";
import { alsoPaid, seenOf } from "core/job/review";
import { formatRupees } from "core/money";
import { useJobBeingDecided } from "hooks/staff/flags/useJobBeingDecided";
import { useTranslation } from "react-i18next";
import { write } from "state/write";
import type { ScreenProps } from "types";

export default function PayByHandScreen({ route }: ScreenProps<"PayByHand">) {
  const { t } = useTranslation("staff");
  const { read, booking, job, send } = useJobBeingDecided(route.params);
  const title = t("payByHand.title");
  if (!booking || !job)
    return <LoadingScreen title={title} read={read} missing={Boolean(booking)} />;
  const amount = formatRupees(job.payoutAmountPaise);
  const params = { assignmentId: job.assignmentId };
  const seen = seenOf(job);
  const paysTwice = alsoPaid(job.standing).length > 0;
  return (
    <ReasonForm
      title={title}
      label={t("shared.note")}
      effect={t("payByHand.effect", { amount })}
      submitLabel={paysTwice ? t("standing.twice") : t("payByHand.pay", { amount })}
      submit={(note) =>
        send(
          write("POST /staff/assignments/{assignmentId}/pay", { params, body: { note, seen } }),
          t("payByHand.done", { amount }),
        )
      }
    >
      <JobPayRow job={job} booking={booking} />
    </ReasonForm>
  );
}
