import type { Payout, WalletEntry } from "core/api/wallet";

export interface WalletEntryRow extends Omit<WalletEntry, "plate"> {
  /** Names what the entry is for. It is unique, so nothing is paid or reversed twice. */
  onceKey: string;
  /** Running totals up to this entry: of all entries, and of credits less deductions. */
  balancePaise: number;
  earnedPaise: number;
}

export interface WalletTables {
  payouts: Payout;
  wallet_entries: WalletEntryRow;
}
