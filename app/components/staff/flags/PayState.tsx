import IconGps from "@material-symbols/svg-400/rounded/location_searching.svg";
import IconCredited from "@material-symbols/svg-400/rounded/check_circle.svg";
import IconHeld from "@material-symbols/svg-400/rounded/hourglass_top.svg";
import IconUnpaid from "@material-symbols/svg-400/rounded/remove.svg";
import Button from "components/Button";
import Chip, { type ChipLook } from "components/Chip";
import { Card, Fact, Line } from "components/Layout";
import Text from "components/Text";
import type { Booking } from "core/api/booking";
import type { Assignment } from "core/api/flag";
import { needsReview, type Pay } from "core/job/pay";
import { formatRupees } from "core/money";
import { useNav } from "hooks/useNav";
import { useTranslation } from "react-i18next";
import VerdictButtons from "./VerdictButtons";

const LOOKS: Record<Pay, ChipLook> = {
  none: { icon: IconUnpaid, tone: "plain" },
  awaiting_gps: { icon: IconGps, tone: "plain" },
  under_review: { icon: IconHeld, tone: "warn" },
  credited: { icon: IconCredited, tone: "good" },
};

export default function PayState({ job, booking }: { job: Assignment; booking: Booking }) {
  const { t } = useTranslation("staff");
  const navigation = useNav();
  const { id: bookingId, plate, payoutAmountPaise } = booking;
  const { assignmentId, pay, deduction } = job;
  return (
    <Card>
      <Line spread>
        <Chip {...LOOKS[pay]} label={t(`job.pay.${pay}`)} />
        {pay !== "none" && <Text kind="heading">{formatRupees(payoutAmountPaise)}</Text>}
      </Line>
      {deduction && (
        <>
          <Fact label={t("job.deducted")} value={formatRupees(-deduction.amountPaise)} />
          <Text>{deduction.note}</Text>
        </>
      )}
      {needsReview(job, pay === "credited") && (
        <VerdictButtons job={{ ...job, bookingId, plate, payoutAmountPaise }} />
      )}
      {job.endedReason && pay === "none" && (
        <Button
          small
          kind="outline"
          label={t("payByHand.title")}
          onPress={() => navigation.navigate("PayByHand", { bookingId, assignmentId })}
        />
      )}
    </Card>
  );
}
