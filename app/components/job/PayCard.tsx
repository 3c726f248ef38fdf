import IconCredited from "@material-symbols/svg-400/rounded/account_balance_wallet.svg";
import IconReview from "@material-symbols/svg-400/rounded/hourglass_top.svg";
import IconGate from "@material-symbols/svg-400/rounded/where_to_vote.svg";
import IconUnsent from "@material-symbols/svg-400/rounded/schedule.svg";
import Banner from "components/Banner";
import { awaitsGps } from "core/job/gps";
import { openFlags } from "core/job/progress";
import { formatRupees } from "core/money";
import type { JobView } from "outbox/types";
import { useTranslation } from "react-i18next";
import { describeFlag } from "utils/flagWords";
import { isDoneUnsent } from "utils/sendState";

/** Where a finished job's pay stands. Money is called credited only once the server has said so. */
export default function PayCard({ view }: { view: JobView }) {
  const { t } = useTranslation();
  const { job } = view;
  const { deduction } = job;
  const amount = formatRupees(job.payoutAmountPaise - (deduction?.amountPaise ?? 0));
  const reasons = [
    ...(job.lateCompletedAt ? [t("pay.late")] : []),
    ...(job.restored ? [t("pay.restored")] : []),
    ...openFlags(job).map(describeFlag),
  ];

  if (job.pay === "credited") {
    const deducted =
      deduction &&
      t("pay.deducted", { amount: formatRupees(deduction.amountPaise), note: deduction.note });
    return (
      <Banner
        alert
        icon={IconCredited}
        tone="good"
        title={t("pay.credited", { amount })}
        lines={[deducted]}
      />
    );
  }
  if (job.pay === "under_review") {
    return (
      <Banner
        alert
        icon={IconReview}
        title={t("pay.reviewAmount", { amount })}
        lines={[...reasons, t("pay.reviewText")]}
      />
    );
  }
  if (job.status === "completed" && awaitsGps(job) && reasons.length === 0) {
    return <Banner icon={IconGate} tone="plain" title={t("pay.atTheGate", { amount })} />;
  }
  if (!isDoneUnsent(view)) return null;
  return (
    <Banner
      icon={IconUnsent}
      title={t("pay.waiting")}
      lines={[t(reasons.length ? "pay.waitingHeld" : "pay.waitingText", { amount }), ...reasons]}
    />
  );
}
