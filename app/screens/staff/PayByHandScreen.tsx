import OwedRow from "components/staff/OwedRow";
import ReasonForm from "components/staff/ReasonForm";
import Unread from "components/staff/Unread";
import { formatRupees } from "core/money";
import { useAssignment } from "hooks/staff/reads";
import { useSend } from "hooks/staff/useSend";
import { useTranslation } from "react-i18next";
import type { ScreenProps } from "types";

export default function PayByHandScreen({ route }: ScreenProps<"PayByHand">) {
  const { t } = useTranslation("staff");
  const send = useSend();
  const { read, booking, job } = useAssignment(route.params);
  const title = t("payByHand.title");
  if (!booking || !job) return <Unread title={title} read={read} missing={Boolean(booking)} />;
  const amount = formatRupees(booking.payoutAmountPaise);
  const path = `/staff/assignments/${job.assignmentId}/pay`;
  return (
    <ReasonForm
      title={title}
      label={t("shared.note")}
      effect={t("payByHand.effect", { amount })}
      submitLabel={t("payByHand.pay", { amount })}
      submit={(note) => send(path, { note }, t("payByHand.done", { amount }))}
    >
      <OwedRow job={job} booking={booking} />
    </ReasonForm>
  );
}
