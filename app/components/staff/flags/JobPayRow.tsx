import Banner from "components/Banner";
import Row from "components/Row";
import type { Booking } from "core/api/booking";
import type { Assignment } from "core/api/flag";
import { formatRupees } from "core/money";
import { useTranslation } from "react-i18next";
import { describeFlag } from "utils/flagWords";
import { formatInstant } from "utils/format";
import { nameOf, plateAndSlot } from "utils/staffWords";
import StandingWords from "./StandingWords";

/** Whose pay is being decided, for which job, and all that the decision is checked against. */
export default function JobPayRow({ job, booking }: { job: Assignment; booking: Booking }) {
  const { t } = useTranslation("staff");
  const { payDecidedAt, deduction } = job;
  const flags = job.flagDetails.filter((flag) => !flag.settled).map(describeFlag);
  return (
    <>
      <Row
        title={nameOf(job.partnerName)}
        value={formatRupees(job.payoutAmountPaise)}
        detail={plateAndSlot(booking)}
      />
      {payDecidedAt ? (
        <Banner
          tone="plain"
          title={t(deduction ? "job.deductedAt" : "job.creditedAt", {
            at: formatInstant(payDecidedAt),
            amount: formatRupees(deduction?.amountPaise ?? job.payoutAmountPaise),
          })}
          lines={[deduction?.note ?? job.payNote]}
        />
      ) : (
        <>
          {flags.length > 0 && <Banner title={t("flags.flagged")} lines={flags} />}
          <StandingWords job={job} />
        </>
      )}
    </>
  );
}
