import type { PayRunWithPayouts } from "core/api/payRun";
import { isUnpaid } from "core/api/wallet";
import { dateOf } from "core/time";
import { rupees } from "../sheets/exportWriter";

// In English whatever the reader's language, since the file is for a bank.
const COLUMNS = ["Name", "Phone", "Amount", "UPI id", "Account number", "IFSC", "Payout id"];

/** Only what is still to pay, so that a sheet fetched again pays nobody twice. */
export const bankSheet = ({ createdAt, payouts }: PayRunWithPayouts) => ({
  name: `pay-run-${dateOf(Date.parse(createdAt))}`,
  columns: COLUMNS,
  rows: payouts
    .filter(isUnpaid)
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
