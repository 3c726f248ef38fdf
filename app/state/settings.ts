import AsyncStorage from "@react-native-async-storage/async-storage";
import type { Operator } from "core/api/common";
import type { Partner } from "core/api/partner";
import type { Language } from "core/language";
import { UNNAMED_OPERATOR } from "core/notices/index";
import { newId } from "device/ids";
import type { Outbox } from "outbox/types";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

export interface ApplicationDraft {
  fullName: string;
  phone: string;
  city: string;
  radiusKm: string;
}

export type SignOutTime = ReturnType<Outbox["stamp"]>;

interface Settings {
  installId: string;
  /** Null follows the phone. */
  language: Language | null;
  torch: boolean;
  /** As last read, so that the notices and a cold start need no network. */
  operator: Operator;
  partner: Partner | null;
  /** The server of the last sign-in. */
  serverId: string | null;
  signedOutAt: SignOutTime | null;
  /** A signed-out account whose file has yet to be erased. */
  toErase: string | null;
  /** Android may kill the app while the ID photo is being picked. */
  applicationDraft: ApplicationDraft | null;
  /** By account, how many jobs were unsent when it was signed out. */
  waitingJobs: Record<string, number>;
}

export const useSettings = create<Settings>()(
  persist(
    (): Settings => ({
      installId: newId(),
      language: null,
      torch: false,
      operator: UNNAMED_OPERATOR,
      partner: null,
      serverId: null,
      signedOutAt: null,
      toErase: null,
      applicationDraft: null,
      waitingJobs: {},
    }),
    { name: "settings", storage: createJSONStorage(() => AsyncStorage), skipHydration: true },
  ),
);

/** Resolves once stored. On a full phone the change still holds until the app closes. */
export async function saveSettings(change: Partial<Settings>): Promise<void> {
  try {
    await useSettings.setState(change);
  } catch {
    // No setting is worth stopping a job for.
  }
}
