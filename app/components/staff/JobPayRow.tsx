import Row from "components/Row";
import type { Assignment, Booking } from "core/api/staff";
import { formatRupees } from "core/money";
import { nameOf, plateAndSlot } from "hooks/staff/words";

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
