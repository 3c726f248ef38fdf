import IconCredited from "@material-symbols/svg-400/rounded/check_circle.svg";
import IconHeld from "@material-symbols/svg-400/rounded/hourglass_top.svg";
import IconGps from "@material-symbols/svg-400/rounded/location_searching.svg";
import IconUnpaid from "@material-symbols/svg-400/rounded/remove.svg";
import Button from "components/Button";
import Chip, { type ChipLook } from "components/Chip";
import { Card, Fact, Line } from "components/Layout";
import Text from "components/Text";
import type { Assignment } from "core/api/flag";
import { isStillDeductible, needsReview, type Pay } from "core/job/pay";
import { formatRupees } from "core/money";
import { useNav } from "hooks/useNav";
import { useMinute } from "hooks/useNow";
import { useTranslation } from "react-i18next";
import ReopenButton from "./ReopenButton";
import VerdictButtons from "./VerdictButtons";

const LOOKS: Record<Pay, ChipLook> = {
  none: { icon: IconUnpaid, tone: "plain" },
  awaiting_gps: { icon: IconGps, tone: "plain" },
  under_review: { icon: IconHeld, tone: "warn" },
  credited: { icon: IconCredited, tone: "good" },
};

export default function PayState({ job }: { job: Assignment }) {
  const { t } = useTranslation("staff");
  const navigation = useNav();
  const now = useMinute();
  const { bookingId, assignmentId, pay, deduction, payDecidedAt } = job;
  return (
    <Card>
      <Line spread>
        <Chip {...LOOKS[pay]} label={t(`job.pay.${pay}`)} />
        {pay !== "none" && <Text kind="heading">{formatRupees(job.payoutAmountPaise)}</Text>}
      </Line>
      {job.payNote !== null && <Text>{t("payByHand.noted", { note: job.payNote })}</Text>}
      {deduction && (
        <>
          <Fact label={t("job.deducted")} value={formatRupees(-deduction.amountPaise)} />
          <Text>{deduction.note}</Text>
        </>
      )}
      {(pay === "awaiting_gps" || needsReview(job, pay === "credited")) && (
        <VerdictButtons job={job} />
      )}
      {payDecidedAt && !deduction && isStillDeductible(payDecidedAt, now) && (
        <Button
          small
          kind="danger"
          label={t("deduct.title")}
          onPress={() => navigation.navigate("Deduct", { bookingId, assignmentId })}
        />
      )}
      {job.endedReason && pay === "none" && (
        <Button
          small
          kind="outline"
          label={t("payByHand.title")}
          onPress={() => navigation.navigate("PayByHand", { bookingId, assignmentId })}
        />
      )}
      {job.standing.closedByLateWork && <ReopenButton job={job} />}
    </Card>
  );
}
