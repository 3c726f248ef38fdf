import IconClear from "@material-symbols/svg-400/rounded/check_circle.svg";
import IconHeld from "@material-symbols/svg-400/rounded/flag.svg";
import type { Cleared, JudgedJob } from "core/api/flag";
import { isFinishedWork } from "core/job/pay";
import { seenOf } from "core/job/review";
import { formatRupees } from "core/money";
import { formatPlate } from "core/plate";
import { showToast } from "device/toast";
import { useAction } from "hooks/useAction";
import { i18n } from "i18n";
import { confirm, confirmWarily } from "state/confirm";
import { ask } from "state/prompt";
import { write } from "state/write";
import { alsoPaidWords } from "utils/reviewWords";

/** Clearing pays, and pay cannot be taken back, so it first says how much, and who else is paid. */
function confirmClearing(jobs: JudgedJob[]) {
  const finished = jobs.filter(isFinishedWork);
  const amount = formatRupees(finished.reduce((sum, job) => sum + job.payoutAmountPaise, 0));
  const waiting = jobs.length - finished.length;
  const others = finished.flatMap(alsoPaidWords);
  const lines = [
    ...others,
    ...(finished.length ? [i18n.t("staff:flags.clearPays", { amount })] : []),
    ...(waiting ? [i18n.t("staff:flags.clearUnfinished", { count: waiting })] : []),
  ];
  if (others.length > 0) {
    const title = i18n.t("staff:standing.twiceTitle");
    const main = i18n.t("staff:standing.twice");
    return confirmWarily({ icon: IconHeld, tone: "warn", title, lines, main });
  }
  const title = i18n.t("staff:flags.clearTitle", { count: jobs.length });
  return confirm({ icon: IconClear, title, lines, main: i18n.t("staff:flags.clear") });
}

async function sayWhatHappened(jobs: JudgedJob[], reply: Cleared) {
  const { assignmentIds, stillHeld, alreadySettled, creditedPaise } = reply;
  const plateOf = (id: string) =>
    formatPlate(jobs.find(({ assignmentId }) => assignmentId === id)?.plate ?? "");
  const count = assignmentIds.length - alreadySettled.length;
  const cleared = creditedPaise
    ? i18n.t("staff:flags.clearedAndPaid", { count, amount: formatRupees(creditedPaise) })
    : i18n.t("staff:flags.cleared", { count });
  if (count === jobs.length) return showToast(cleared);

  const lines = alreadySettled.map(({ assignmentId, deductionPaise }) =>
    i18n.t(deductionPaise ? "staff:flags.alreadyDeducted" : "staff:flags.alreadyCleared", {
      plate: plateOf(assignmentId),
      amount: formatRupees(deductionPaise),
    }),
  );
  const plates = stillHeld.map(plateOf).join(", ");
  if (plates) lines.unshift(i18n.t("staff:flags.stillHeldText", { plates }));
  if (count > 0) lines.push(cleared);
  await ask({
    icon: IconHeld,
    tone: "warn",
    title: i18n.t("staff:flags.changed", { count: jobs.length - count }),
    lines,
    main: i18n.t("staff:flags.lookAgain"),
  });
}

export const useClearFlags = () =>
  useAction(async (jobs: JudgedJob[]) => {
    if (!(await confirmClearing(jobs))) return;
    const reply = await write("POST /staff/flags/clear", {
      body: {
        assignmentIds: jobs.map((job) => job.assignmentId),
        seen: jobs.map((job) => ({ assignmentId: job.assignmentId, ...seenOf(job) })),
      },
      rereads: ["GET /staff/bookings/{id}"],
    });
    await sayWhatHappened(jobs, reply);
  });
