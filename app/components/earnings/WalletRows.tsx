import IconPayout from "@material-symbols/svg-400/rounded/account_balance.svg";
import IconCredit from "@material-symbols/svg-400/rounded/add.svg";
import IconGps from "@material-symbols/svg-400/rounded/location_searching.svg";
import IconReview from "@material-symbols/svg-400/rounded/hourglass_top.svg";
import IconDeduction from "@material-symbols/svg-400/rounded/remove.svg";
import IconUnsent from "@material-symbols/svg-400/rounded/schedule.svg";
import PayoutChip from "components/PayoutChip";
import Row from "components/Row";
import Text from "components/Text";
import type { Payout, WalletEntry } from "core/api/wallet";
import { openFlags } from "core/job/progress";
import { formatRupees } from "core/money";
import { formatPlate } from "core/plate";
import { useNav } from "hooks/useNav";
import { useOutbox } from "hooks/useOutbox";
import { useTranslation } from "react-i18next";
import type { PendingPay } from "utils/earnings";
import { flagTitle } from "utils/flagWords";
import { formatInstant } from "utils/format";

const LOOKS = {
  job_credit: { icon: IconCredit, tone: "good" },
  deduction: { icon: IconDeduction, tone: "bad" },
  payout: { icon: IconPayout, tone: "plain" },
} as const;

export function EntryRow({ entry }: { entry: WalletEntry }) {
  const { t } = useTranslation();
  const navigation = useNav();
  const { type, amountPaise, plate, note } = entry;
  const assignmentId = useOutbox(
    ({ jobs }) =>
      jobs.find(({ job }) => job.id === entry.bookingId && job.pay === "credited")?.job
        .assignmentId,
  );
  const car = formatPlate(plate ?? "");
  const kind = type === "payout" && amountPaise > 0 ? "reversal" : type;
  return (
    <Row
      {...LOOKS[type]}
      title={kind === "job_credit" ? car : t(`earnings.${kind}`)}
      value={(amountPaise > 0 ? "+" : "") + formatRupees(amountPaise)}
      detail={formatInstant(entry.createdAt)}
      onPress={assignmentId ? () => navigation.navigate("Job", { assignmentId }) : undefined}
    >
      {type === "deduction" && <Text kind="strong">{car}</Text>}
      {note && <Text>{note}</Text>}
    </Row>
  );
}

export function PayoutRow({ payout }: { payout: Payout }) {
  const { t } = useTranslation();
  const { status, providerRef, failureReason } = payout;
  return (
    <Row
      {...LOOKS.payout}
      title={formatRupees(payout.amountPaise)}
      detail={formatInstant(payout.createdAt)}
    >
      <PayoutChip status={status} />
      {providerRef && <Text selectable>{t("earnings.reference", { reference: providerRef })}</Text>}
      {failureReason && <Text>{t("ended.reason", { reason: failureReason })}</Text>}
    </Row>
  );
}

const PENDING_ICONS = { unsent: IconUnsent, gps: IconGps, review: IconReview };

export function PendingRow({ pending: { job, stage } }: { pending: PendingPay }) {
  const { t } = useTranslation();
  const navigation = useNav();
  const reasons = [
    ...(job.lateCompletedAt ? [t("pay.lateTitle")] : []),
    ...openFlags(job).map(flagTitle),
  ];
  const details = {
    unsent: t("pay.waiting"),
    gps: t("earnings.paidAtGate"),
    review: [t("earnings.pending.review"), reasons.join(", ")].filter(Boolean).join(": "),
  };
  return (
    <Row
      icon={PENDING_ICONS[stage]}
      tone={stage === "gps" ? "plain" : "warn"}
      title={formatPlate(job.plate)}
      value={formatRupees(job.payoutAmountPaise)}
      detail={details[stage]}
      onPress={() => navigation.navigate("Job", { assignmentId: job.assignmentId })}
    />
  );
}
