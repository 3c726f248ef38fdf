import AsyncStorage from "@react-native-async-storage/async-storage";
import { withStorageDeadline } from "./deadline";

/** For the settings and the duty flag. */
export const keyValues = {
  getItem: (key: string) => withStorageDeadline(AsyncStorage.getItem(key)),
  setItem: (key: string, value: string) => withStorageDeadline(AsyncStorage.setItem(key, value)),
  removeItem: (key: string) => withStorageDeadline(AsyncStorage.removeItem(key)),
};
