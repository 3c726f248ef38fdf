import type { PayRunWithPayouts } from "core/api/payRun";
import { dateOf } from "core/time";
import { rupees } from "../sheets/exportWriter";

// In English whatever the reader's language, since the file is for a bank.
const COLUMNS = ["Name", "Phone", "Amount", "UPI id", "Account number", "IFSC", "Payout id"];

/** Leaves out what is marked as sent or paid, so that a later sheet does not pay it again. */
export const bankSheet = ({ createdAt, payouts }: PayRunWithPayouts) => ({
  name: `pay-run-${dateOf(Date.parse(createdAt))}`,
  columns: COLUMNS,
  rows: payouts
    .filter(({ status }) => status === "requested")
    .map(({ id, partnerName, partnerPhone, amountPaise, payTo }) => [
      partnerName,
      partnerPhone,
      rupees(amountPaise),
      payTo?.upiId ?? null,
      payTo?.accountNumber ?? null,
      payTo?.ifsc ?? null,
      id,
    ]),
});
