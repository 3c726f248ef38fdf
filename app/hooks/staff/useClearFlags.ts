import IconClear from "@material-symbols/svg-400/rounded/check_circle.svg";
import type { FlaggedJob } from "core/api/staff";
import { isFinishedWork } from "core/job/pay";
import { formatRupees } from "core/money";
import { showToast } from "device/toast";
import { ask } from "hooks/prompt";
import { useAction, write } from "hooks/server";
import { useTranslation } from "react-i18next";

export type Judged = Pick<
  FlaggedJob,
  "assignmentId" | "bookingId" | "status" | "lateCompletedAt" | "payoutAmountPaise"
>;

/** Clearing pays, and pay cannot be taken back, so it first says how much. */
export function useClearFlags() {
  const { t } = useTranslation(["staff", "app"]);
  return useAction(async (jobs: Judged[]) => {
    const finished = jobs.filter(isFinishedWork);
    const amount = formatRupees(finished.reduce((sum, job) => sum + job.payoutAmountPaise, 0));
    const waiting = jobs.length - finished.length;
    const answer = await ask({
      icon: IconClear,
      title: t("flags.clearTitle", { count: jobs.length }),
      lines: [
        ...(finished.length ? [t("flags.clearPays", { amount })] : []),
        ...(waiting ? [t("flags.clearUnfinished", { count: waiting })] : []),
      ],
      main: t("flags.clear"),
      other: t("app:common.notNow"),
    });
    if (answer !== "main") return;
    await write("/staff/flags/clear", { assignmentIds: jobs.map((job) => job.assignmentId) });
    showToast(t("flags.cleared", { count: jobs.length }));
  });
}
