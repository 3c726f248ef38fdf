import IconBattery from "@material-symbols/svg-400/rounded/battery_alert.svg";
import { MINUTE_MS } from "core/time";
import { isInFront } from "device/foreground";
import { openSettings } from "device/links";
import { startTracking, stopTracking, tracksWhileClosed } from "device/tracking";
import { i18n } from "i18n";
import pLimit from "p-limit";
import { formatClock } from "utils/format";
import { PALETTES } from "utils/theme";
import { create } from "zustand";
import { useLocationPermission } from "./locationPermission";
import { forgetPosition } from "./position";
import { ask } from "./prompt";
import { followOutbox, useSession } from "./session";

/** A few pings can be missed for want of a fix. */
const SILENCE_MS = 3 * MINUTE_MS;

/** Whether the phone is collecting location right now, as Profile reports it. */
export const useLocationSharing = create(() => ({ running: false }));

/** Null while that is not known. A task that is stopped with no screen cannot be started again. */
function isWanted(): boolean | null {
  const { account, obstacle } = useSession.getState();
  const { permission, checked } = useLocationPermission.getState();
  if (obstacle === "starting" || (obstacle && !isInFront())) return null;
  if (!account?.outbox?.getState().tracking) return false;
  return checked ? permission === "granted" : null;
}

// One at a time, so that a slow start cannot outlive the stop that followed it.
const inTurn = pLimit(1);

/** Starts or stops the location task to match. It also revives a task that the system killed. */
export const syncTracking = (): Promise<void> =>
  inTurn(async () => {
    const running = isWanted();
    if (running === null) return;
    const notification = {
      title: i18n.t("location.serviceTitle"),
      body: i18n.t("location.serviceBody"),
      color: PALETTES.light.action,
    };
    await (running ? startTracking(notification) : stopTracking());
    if (!running) forgetPosition();
    useLocationSharing.setState({ running });
  }).catch(() => {
    // Android refuses a start while the app is hidden. The next return tries again.
    useLocationSharing.setState({ running: false });
  });

/** Resolves once every start or stop that has been asked for is done. */
export const trackingSettled = (): Promise<void> => inTurn(() => {});

/** Keeps the location task in step with duty, the active job, the account and the permission. */
export function followTracking(): void {
  let wanted: boolean | null = null;
  const update = () => {
    if (wanted === isWanted()) return;
    wanted = isWanted();
    const outbox = useSession.getState().account?.outbox;
    if (wanted === false && outbox?.getState().tracking) void outbox.locationLost();
    void syncTracking();
  };
  useLocationPermission.subscribe(update);
  followOutbox(update);
}

/** For the first opening after the app was closed: says so if the phone did not keep tracking. */
export async function tellIfTrackingStopped(): Promise<void> {
  const outbox = useSession.getState().account?.outbox;
  if (!tracksWhileClosed || !outbox || !isWanted()) return;
  const { lastPingAt, dutyStartAt, awaitingGps } = outbox.getState();
  const since = [lastPingAt ?? "", dutyStartAt ?? ""].sort().at(-1);
  // Underground there would have been no pings anyway.
  if (!since || awaitingGps > 0 || outbox.now() - Date.parse(since) < SILENCE_MS) return;
  const answer = await ask({
    icon: IconBattery,
    tone: "warn",
    title: i18n.t("location.stoppedTitle"),
    lines: [
      i18n.t("location.stoppedText", { time: formatClock(since) }),
      i18n.t("location.stoppedHelp"),
    ],
    main: i18n.t("common.ok"),
    other: i18n.t("common.openSettings"),
  });
  if (answer === "other") await openSettings();
}
