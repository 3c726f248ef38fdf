import IconDate from "@material-symbols/svg-400/rounded/event.svg";
import IconLocationOff from "@material-symbols/svg-400/rounded/location_off.svg";
import IconPlace from "@material-symbols/svg-400/rounded/not_listed_location.svg";
import IconTimer from "@material-symbols/svg-400/rounded/timer.svg";
import type { Job } from "core/api/job";
import type { PlaceStep } from "core/job/events";
import type { Flag } from "core/job/flags";
import { canOpenSettings, openSettings } from "device/links";
import { i18n } from "i18n";
import { flagCause } from "utils/flagWords";
import { formatDate } from "utils/format";
import { confirmWarily } from "./confirm";
import { useLocationPermission } from "./locationPermission";
import { ask } from "./prompt";
import { outbox } from "./session";

/** What the partner wants after a warning. */
type Choice = "go_on" | "try_again" | "stop";

export const isAboutPlace = ({ name }: Flag) => name !== "too_fast";

export const lacksGps = ({ reason }: Flag) => reason === "no_fix" || reason === "poor_accuracy";

export const confirmEarlyDate = (job: Job): Promise<boolean> =>
  confirmWarily({
    icon: IconDate,
    tone: "warn",
    title: i18n.t("hold.earlyTitle", { date: formatDate(job.date) }),
    lines: [i18n.t("hold.earlyText")],
    main: i18n.t("hold.arriveAnyway"),
  });

/** The place and day for which the walk up the ramp was last explained. */
let rampExplainedFor = "";

function rampAdvice({ placeKey, date }: Job): string[] {
  if (rampExplainedFor === placeKey + date) return [];
  rampExplainedFor = placeKey + date;
  return [i18n.t(outbox().getState().dutyStartAt ? "hold.ramp" : "hold.rampOffDuty")];
}

/** Says why the step would hold the pay, and what would put that right. */
export async function warnOfHold(
  job: Job,
  type: PlaceStep["type"],
  flags: Flag[],
): Promise<Choice> {
  const { permission } = useLocationPermission.getState();
  const noGps = flags.some(lacksGps);
  const lacksPermission = noGps && permission !== "granted";
  const viaSettings = lacksPermission && canOpenSettings && permission !== "undetermined";
  const onlyTime = !flags.some(isAboutPlace);
  const cause = permission === "undetermined" ? "denied" : permission;
  const lines = [
    ...flags.map((flag) =>
      lacksPermission && lacksGps(flag)
        ? i18n.t(`hold.${cause}`, { defaultValue: cause })
        : flagCause(flag),
    ),
    ...(lacksPermission && !canOpenSettings ? [i18n.t("location.allowInBrowser")] : []),
    ...(noGps && !lacksPermission ? rampAdvice(job) : []),
    i18n.t("hold.meaning"),
  ];
  const answer = await ask({
    icon: onlyTime ? IconTimer : lacksPermission ? IconLocationOff : IconPlace,
    tone: "warn",
    title: i18n.t("hold.title"),
    lines,
    main: i18n.t(onlyTime ? "hold.wait" : viaSettings ? "common.openSettings" : "common.tryAgain"),
    closable: !onlyTime,
    other: i18n.t(`hold.${type}Anyway`),
  });
  if (answer === "other") return "go_on";
  if (answer === "main" && viaSettings) await openSettings(permission);
  return answer === null || onlyTime || viaSettings ? "stop" : "try_again";
}
