import JobPayRow from "components/staff/flags/JobPayRow";
import LoadingScreen from "components/staff/LoadingScreen";
import ReasonForm from "components/staff/ReasonForm";
import { formatRupees } from "core/money";
import { useAssignment } from "hooks/staff/flags/useAssignment";
import { useSendAndClose } from "hooks/staff/useSendAndClose";
import { useTranslation } from "react-i18next";
import { write } from "state/write";
import type { ScreenProps } from "types";

export default function PayByHandScreen({ route }: ScreenProps<"PayByHand">) {
  const { t } = useTranslation("staff");
  const send = useSendAndClose();
  const { read, booking, job } = useAssignment(route.params);
  const title = t("payByHand.title");
  if (!booking || !job)
    return <LoadingScreen title={title} read={read} missing={Boolean(booking)} />;
  const amount = formatRupees(booking.payoutAmountPaise);
  const params = { assignmentId: job.assignmentId };
  return (
    <ReasonForm
      title={title}
      label={t("shared.note")}
      effect={t("payByHand.effect", { amount })}
      submitLabel={t("payByHand.pay", { amount })}
      submit={(note) =>
        send(
          write("POST /staff/assignments/{assignmentId}/pay", { params, body: { note } }),
          t("payByHand.done", { amount }),
        )
      }
    >
      <JobPayRow job={job} booking={booking} />
    </ReasonForm>
  );
}
