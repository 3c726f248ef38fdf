import type { Operator } from "core/api/common";
import type { Partner } from "core/api/partner";
import type { Language } from "core/language";
import { UNNAMED_OPERATOR } from "core/notices/index";
import { newId } from "device/ids";
import { keyValues } from "device/keyValues";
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
  /** By signed-out account, when its file may be erased, on the server's clock. */
  toErase: Record<string, number>;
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
      toErase: {},
      applicationDraft: null,
      waitingJobs: {},
    }),
    { name: "settings", storage: createJSONStorage(() => keyValues), skipHydration: true },
  ),
);

/** Reads the stored settings, once. Rejects if storage fails, which zustand keeps to itself. */
export async function loadSettings(): Promise<void> {
  if (!useSettings.persist.hasHydrated()) await useSettings.persist.rehydrate();
  if (!useSettings.persist.hasHydrated()) throw new Error("The settings cannot be read");
}

/** Resolves once stored. On a full phone the change still holds until the app closes. */
export async function saveSettings(change: Partial<Settings>): Promise<void> {
  try {
    await useSettings.setState(change);
  } catch {
    // No setting is worth stopping a job for.
  }
}
