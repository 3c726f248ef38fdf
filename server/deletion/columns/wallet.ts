import type { WalletTables } from "../../db/tables/wallet";
import { blanked, type Classed, each, kept, PLAIN, rewritten } from "./classes";

export const wallet: Classed<WalletTables> = {
  pay_runs: each(PLAIN, "id", "createdAt"),
  payouts: {
    ...each(kept("pay"), "id", "partnerId", "amountPaise", "status", "createdAt", "updatedAt"),
    ...each(kept("pay"), "bankRef", "payRunId"),
    providerRef: rewritten("pay"),
    failureReason: blanked("pay"),
  },
  wallet_entries: {
    ...each(kept("pay"), "id", "partnerId", "type", "amountPaise", "onceKey", "createdAt"),
    ...each(kept("pay"), "balancePaise", "position", "bookingId", "payoutId"),
    note: blanked("pay"),
  },
};
