import type { WalletTables } from "../../db/tables/wallet";
import { blanked, type Classed, each, kept, rewritten } from "./classes";

export const wallet: Classed<WalletTables> = {
  payouts: {
    ...each(kept("pay"), "id", "partnerId", "amountPaise", "status", "createdAt", "updatedAt"),
    providerRef: rewritten("pay"),
    failureReason: blanked("pay"),
  },
  wallet_entries: {
    ...each(kept("pay"), "id", "partnerId", "type", "amountPaise", "onceKey", "createdAt"),
    ...each(kept("pay"), "balancePaise", "position", "bookingId", "payoutId"),
    note: blanked("pay"),
  },
};
