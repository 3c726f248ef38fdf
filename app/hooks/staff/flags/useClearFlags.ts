import IconClear from "@material-symbols/svg-400/rounded/check_circle.svg";
import IconHeld from "@material-symbols/svg-400/rounded/flag.svg";
import type { FlaggedJob } from "core/api/flag";
import { holdsOf } from "core/job/holds";
import { isFinishedWork } from "core/job/pay";
import { formatRupees } from "core/money";
import { formatPlate } from "core/plate";
import { showToast } from "device/toast";
import { useAction } from "hooks/useAction";
import { useTranslation } from "react-i18next";
import { confirm } from "state/confirm";
import { ask } from "state/prompt";
import { write } from "state/write";

export type Judged = Pick<
  FlaggedJob,
  | "assignmentId"
  | "bookingId"
  | "status"
  | "flagDetails"
  | "lateCompletedAt"
  | "restored"
  | "plate"
  | "payoutAmountPaise"
>;

/** Clearing pays, and pay cannot be taken back, so it first says how much. */
export function useClearFlags() {
  const { t } = useTranslation("staff");
  return useAction(async (jobs: Judged[]) => {
    const finished = jobs.filter(isFinishedWork);
    const amount = formatRupees(finished.reduce((sum, job) => sum + job.payoutAmountPaise, 0));
    const waiting = jobs.length - finished.length;
    const confirmed = await confirm({
      icon: IconClear,
      title: t("flags.clearTitle", { count: jobs.length }),
      lines: [
        ...(finished.length ? [t("flags.clearPays", { amount })] : []),
        ...(waiting ? [t("flags.clearUnfinished", { count: waiting })] : []),
      ],
      main: t("flags.clear"),
    });
    if (!confirmed) return;
    const { assignmentIds, stillHeld } = await write("POST /staff/flags/clear", {
      body: {
        assignmentIds: jobs.map((job) => job.assignmentId),
        seen: jobs.map((job) => ({ assignmentId: job.assignmentId, holds: holdsOf(job) })),
      },
      rereads: ["GET /staff/counts", "GET /staff/bookings/{id}"],
    });
    if (stillHeld.length === 0) return showToast(t("flags.cleared", { count: jobs.length }));

    const held = jobs.filter((job) => stillHeld.includes(job.assignmentId));
    await ask({
      icon: IconHeld,
      tone: "warn",
      title: t("flags.stillHeld", { count: held.length }),
      lines: [
        t("flags.stillHeldText", { plates: held.map((job) => formatPlate(job.plate)).join(", ") }),
        ...(assignmentIds.length ? [t("flags.restCleared")] : []),
      ],
      main: t("flags.lookAgain"),
    });
  });
}
