import { startTracking, stopTracking } from "device/tracking";
import { i18n } from "i18n";
import pLimit from "p-limit";
import { PALETTES } from "utils/theme";
import { create } from "zustand";
import { useLocationPermission } from "./locationPermission";
import { useSession } from "./session";

/** Whether the phone is collecting location right now, as Profile reports it. */
export const useLocationSharing = create(() => ({ running: false }));

const isWanted = () =>
  Boolean(useSession.getState().account?.outbox?.getState().tracking) &&
  useLocationPermission.getState().permission === "granted";

// One at a time, so that a slow start cannot outlive the stop that followed it.
const inTurn = pLimit(1);

/** Starts or stops the location task to match. It also revives a task that the system killed. */
export function syncTracking(): void {
  void inTurn(async () => {
    const running = isWanted();
    const notification = {
      title: i18n.t("location.serviceTitle"),
      body: i18n.t("location.serviceBody"),
      color: PALETTES.light.action,
    };
    await (running ? startTracking(notification) : stopTracking());
    useLocationSharing.setState({ running });
  }).catch(() => {
    // Android refuses a start while the app is hidden. The next return tries again.
    useLocationSharing.setState({ running: false });
  });
}

/** Keeps the location task in step with duty, the active job, the account and the permission. */
export function followTracking(): void {
  let wanted: boolean | undefined;
  let leaveOutbox: (() => void) | undefined;
  const update = () => {
    if (wanted === isWanted()) return;
    wanted = isWanted();
    syncTracking();
  };
  const followAccount = () => {
    leaveOutbox?.();
    leaveOutbox = useSession.getState().account?.outbox?.subscribe(update);
    update();
  };
  useLocationPermission.subscribe(update);
  useSession.subscribe(followAccount);
  followAccount();
}
