import Row from "components/Row";
import type { Booking } from "core/api/booking";
import type { Assignment } from "core/api/flag";
import { formatRupees } from "core/money";
import { nameOf, plateAndSlot } from "utils/staffWords";

/** Whose pay is being decided, and for which job. */
export default function JobPayRow({ job, booking }: { job: Assignment; booking: Booking }) {
  return (
    <Row
      title={nameOf(job.partnerName)}
      value={formatRupees(booking.payoutAmountPaise)}
      detail={plateAndSlot(booking)}
    />
  );
}
