/** Where a partner's payouts go: a UPI id, or an account number with its IFSC. */
export interface PayTo {
  upiId?: string;
  accountNumber?: string;
  ifsc?: string;
}

const HIDDEN = "••••";

/** Enough for its owner to recognise, and too little to use. */
export function maskPayTo({ upiId, accountNumber = "", ifsc }: PayTo): PayTo {
  if (!upiId) return { accountNumber: HIDDEN + accountNumber.slice(-4), ifsc };
  const [name = "", bank] = upiId.split("@");
  const shown = Math.min(4, Math.floor(name.length / 2));
  return { upiId: `${HIDDEN}${name.slice(name.length - shown)}@${bank}` };
}

export const formatPayTo = ({ upiId, accountNumber, ifsc }: PayTo): string =>
  upiId ?? `${accountNumber}, ${ifsc}`;
