import * as SecureStore from "expo-secure-store";
import { withDeadline } from "./deadline";

// The location task reads the token with the screen locked. No backup carries it to another phone.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** A key holds only letters, digits, `.`, `-` and `_`. */
export const readSecret = (key: string): Promise<string | null> =>
  withDeadline(SecureStore.getItemAsync(key, OPTIONS));

export const writeSecret = (key: string, value: string): Promise<void> =>
  withDeadline(SecureStore.setItemAsync(key, value, OPTIONS));

export const eraseSecret = (key: string): Promise<void> =>
  withDeadline(SecureStore.deleteItemAsync(key, OPTIONS));
