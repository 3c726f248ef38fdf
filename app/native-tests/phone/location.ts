import { AppState } from "react-native";
import { atDeath, nativeModule } from "./process";
import { isAndroid, permission } from "./system";
import { runTask } from "./tasks";

const fresh = () => ({
  permission: permission(),
  precise: true,
  switchedOn: true,
  watches: new Map(),
  tasks: new Map(),
  /** The phone's battery saver has stopped the service, until the app starts it again. */
  halted: false,
});

export const gps = fresh();
export const resetGps = () => Object.assign(gps, fresh());

function requireAccess() {
  if (gps.permission.status !== "granted") throw new Error("Not authorized to use location");
}

async function report() {
  const answer = await gps.permission.get();
  if (isAndroid) return { ...answer, android: { accuracy: gps.precise ? "fine" : "coarse" } };
  const denied = !gps.switchedOn && { status: "denied", granted: false };
  return { ...answer, ...denied, ios: { accuracy: gps.precise ? "full" : "reduced" } };
}

export const ExpoLocation = nativeModule("ExpoLocation", {
  hasServicesEnabledAsync: async () => gps.switchedOn,
  getForegroundPermissionsAsync: report,
  requestForegroundPermissionsAsync: () => gps.permission.request().then(report),
  async watchPositionImplAsync(id, options) {
    requireAccess();
    gps.watches.set(id, options);
    atDeath(() => gps.watches.delete(id));
  },
  removeWatchAsync: async (id) => void gps.watches.delete(id),
  async startLocationUpdatesAsync(name, options) {
    requireAccess();
    if (isAndroid && !options.foregroundService) throw new Error("No background permission");
    if (isAndroid && AppState.currentState !== "active") throw new Error("App is in background");
    gps.tasks.set(name, options);
    gps.halted = false;
  },
  hasStartedLocationUpdatesAsync: async (name) => gps.tasks.has(name),
  async stopLocationUpdatesAsync(name) {
    if (!gps.tasks.delete(name)) throw new Error(`Task '${name}' not found`);
  },
});

/** Resolves once every location task has finished with the news. */
export const runTasks = (news) =>
  Promise.all(gps.halted ? [] : [...gps.tasks.keys()].map((name) => runTask(name, news)));

/** The phone finds its position, and tells every watch and task. */
export function moveTo({ lat, lng, accuracy = 8, timestamp = Date.now(), ...rest }) {
  const location = { coords: { latitude: lat, longitude: lng, accuracy }, timestamp, ...rest };
  for (const watchId of gps.watches.keys()) {
    ExpoLocation.emit("Expo.locationChanged", { watchId, location });
  }
  return runTasks({ data: { locations: [location] } });
}
