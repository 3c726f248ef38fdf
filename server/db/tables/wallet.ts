import type { Payout, WalletEntry } from "core/api/wallet";
import type { Instant } from "core/time";

export interface WalletEntryRow extends Omit<WalletEntry, "plate"> {
  /** Names what the entry is for. It is unique, so nothing is paid or reversed twice. */
  onceKey: string;
  /** The sum of the partner's entries up to this one. */
  balancePaise: number;
}

export interface WalletTables {
  pay_runs: { id: string; createdAt: Instant };
  payouts: Payout;
  wallet_entries: WalletEntryRow;
}
