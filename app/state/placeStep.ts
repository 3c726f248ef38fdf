import IconDate from "@material-symbols/svg-400/rounded/event.svg";
import IconPlace from "@material-symbols/svg-400/rounded/not_listed_location.svg";
import IconTimer from "@material-symbols/svg-400/rounded/timer.svg";
import type { Job } from "core/api/job";
import type { Fix } from "core/job/events";
import type { Flag } from "core/job/flags";
import { dateOf } from "core/time";
import { vibrate } from "device/haptics";
import { i18n } from "i18n";
import { flagCause } from "utils/flagWords";
import { formatDate } from "utils/format";
import { confirmWarily } from "./confirm";
import { ensureLocation, useLocationPermission } from "./locationPermission";
import { awaitFix, usePosition } from "./position";
import { ask } from "./prompt";
import { recordStep } from "./record";
import { outbox, serverNow } from "./session";

type PlaceStep = "arrive" | "complete";

/** A warm fix this new shows where the partner stands. An older one may be from down the road. */
const RECENT_MS = 15_000;

const warn = (type: PlaceStep, flags: Flag[], onlyTime: boolean) =>
  ask({
    icon: onlyTime ? IconTimer : IconPlace,
    tone: "warn",
    title: i18n.t("hold.title"),
    lines: [
      ...flags.map(flagCause),
      i18n.t("hold.meaning"),
      ...(flags.some(({ reason }) => reason === "no_fix" || reason === "poor_accuracy")
        ? [i18n.t("hold.basement")]
        : []),
    ],
    main: i18n.t(onlyTime ? "hold.wait" : "common.tryAgain"),
    closable: !onlyTime,
    other: i18n.t(`hold.${type}Anyway`),
  });

async function confirmEarlyDate(job: Job): Promise<boolean> {
  if (job.date <= dateOf(serverNow())) return true;
  return confirmWarily({
    icon: IconDate,
    tone: "warn",
    title: i18n.t("hold.earlyTitle", { date: formatDate(job.date) }),
    lines: [i18n.t("hold.earlyText")],
    main: i18n.t("hold.arriveAnyway"),
  });
}

/** Marks arrival or completion, warning first of anything that would hold the pay. */
export async function takePlaceStep(job: Job, type: PlaceStep): Promise<boolean> {
  if (type === "arrive" && !(await confirmEarlyDate(job))) return false;
  const flagsWith = (fix?: Fix) => outbox().flagsIfRecorded(job.assignmentId, { type, fix });
  const placeFlag = (fix?: Fix) => flagsWith(fix).find(({ name }) => name !== "too_fast");
  // Being far is a clear answer. Only a missing or vague position is worth waiting on.
  const isClear = (fix?: Fix) =>
    !["no_fix", "poor_accuracy"].includes(placeFlag(fix)?.reason ?? "");

  async function locate() {
    const granted =
      useLocationPermission.getState().permission === "granted" || (await ensureLocation());
    return granted ? awaitFix(isClear) : undefined;
  }

  let { fix } = usePosition.getState();
  const recent = fix && Math.abs(Date.now() - Date.parse(fix.at)) < RECENT_MS;
  if (!recent || !isClear(fix)) fix = await locate();

  for (let flags = flagsWith(fix); flags.length > 0; flags = flagsWith(fix)) {
    vibrate("warning");
    const onlyTime = !placeFlag(fix);
    const answer = await warn(type, flags, onlyTime);
    if (answer === "other") {
      // The partner may have walked on while reading.
      fix = usePosition.getState().fix ?? fix;
      break;
    }
    if (answer === null || onlyTime) return false;
    fix = await locate();
  }

  const done = await recordStep(job.assignmentId, { type, fix });
  if (done) vibrate("success");
  return done;
}
