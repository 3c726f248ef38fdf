import IconWorking from "@material-symbols/svg-400/rounded/water_drop.svg";
import type { Job } from "core/api/job";
import { formatPlate } from "core/plate";
import { underWay } from "core/route/visits";
import { vibrate } from "device/haptics";
import { i18n } from "i18n";
import { ask } from "./prompt";
import { currentJobs, recordStep } from "./record";
import { serverNow } from "./session";

/** Starts a job. If another car is in progress, its Complete was probably forgotten, so it asks. */
export async function takeStartStep(job: Job, open: (other: Job) => void): Promise<boolean> {
  const other = underWay(currentJobs(), serverNow()).find(({ status }) => status === "in_progress");
  if (other) {
    const answer = await ask({
      icon: IconWorking,
      tone: "warn",
      title: i18n.t("second.title", { plate: formatPlate(other.plate) }),
      lines: [i18n.t("second.text")],
      main: i18n.t("second.goBack"),
      other: i18n.t("second.startAnyway"),
      closable: true,
    });
    if (answer === "main") open(other);
    if (answer !== "other") return false;
  }
  const started = await recordStep(job.assignmentId, { type: "start" });
  if (started) vibrate("success");
  return started;
}
