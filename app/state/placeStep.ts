import type { Job } from "core/api/job";
import type { PlaceStep } from "core/job/events";
import { AT_THE_TAP_MS } from "core/job/thresholds";
import { dateOf } from "core/time";
import { vibrate } from "device/haptics";
import { ensureLocation, useLocationPermission } from "./locationPermission";
import { confirmEarlyDate, isAboutPlace, lacksGps, warnOfHold } from "./placeQuestions";
import { ageMs, awaitFix, usePosition } from "./position";
import { dismissConfirmed, recordStep } from "./record";
import { outbox, serverNow } from "./session";

/** Where the last wait for GPS failed. Another wait there would fail too, unless it is asked for. */
let noGpsAt: string | null = null;

/**
 * Marks arrival or completion. It waits for GPS only if the step would otherwise be flagged, and
 * warns first of anything that would hold the pay. Underground, the outbox adds the gate's fix.
 */
export async function takePlaceStep(job: Job, type: PlaceStep["type"]): Promise<boolean> {
  const isEarly = type === "arrive" && job.date > dateOf(serverNow());
  if (isEarly && !(await confirmEarlyDate(job))) return false;

  const step = () => ({ type, fix: usePosition.getState().fix });
  const flags = () => outbox().flagsIfRecorded(job.assignmentId, step());

  /** Being far is a clear answer. Only a missing, old or vague position is worth waiting on. */
  function isPlaceClear() {
    const flag = flags().find(isAboutPlace);
    const { fix } = step();
    return !flag || (!lacksGps(flag) && fix !== undefined && ageMs(fix) < AT_THE_TAP_MS);
  }

  async function locate() {
    const granted = useLocationPermission.getState().permission === "granted";
    if (!granted && !(await ensureLocation())) return;
    noGpsAt = (await awaitFix(isPlaceClear)) ? null : job.placeKey;
  }

  if (isPlaceClear()) noGpsAt = null;
  else if (noGpsAt !== job.placeKey) await locate();

  while (flags().length > 0) {
    vibrate("warning");
    const choice = await warnOfHold(job, type, flags());
    if (choice === "stop") return false;
    if (choice === "go_on") break;
    await locate();
  }

  // The last gate's news has been on this page, and the next gate counts afresh.
  if (type === "arrive" && outbox().getState().confirmed) await dismissConfirmed();
  const done = await recordStep(job.assignmentId, step());
  if (done) vibrate("success");
  return done;
}
