import IconReopen from "@material-symbols/svg-400/rounded/undo.svg";
import { Failure } from "components/Banner";
import Button from "components/Button";
import type { JudgedJob } from "core/api/flag";
import { showToast } from "device/toast";
import { useAction } from "hooks/useAction";
import { useTranslation } from "react-i18next";
import { confirm } from "state/confirm";
import { write } from "state/write";
import { nameOf } from "utils/staffWords";

/** For a booking that late work completed, when staff find that the car is not done. */
export default function ReopenButton({ job }: { job: JudgedJob }) {
  const { t } = useTranslation("staff");
  const reopen = useAction(async () => {
    const name = nameOf(job.partnerName);
    const lines = [t(job.pay === "credited" ? "reopen.paid" : "reopen.unpaid", { name })];
    const question = { icon: IconReopen, title: t("reopen.title"), lines, main: t("reopen.do") };
    if (!(await confirm(question))) return;
    await write("POST /staff/assignments/{assignmentId}/reopen", {
      params: { assignmentId: job.assignmentId },
      rereads: ["GET /staff/bookings/{id}"],
    });
    showToast(t("reopen.done"));
  });
  return (
    <>
      <Failure message={reopen.error?.message} />
      <Button
        small
        kind="outline"
        label={t("reopen.do")}
        busy={reopen.isPending}
        onPress={() => reopen.mutate()}
      />
    </>
  );
}
