import IconStorage from "@material-symbols/svg-400/rounded/sd_card_alert.svg";
import type { Job } from "core/api/job";
import type { Step } from "core/job/events";
import { reportCrash } from "device/crashReports";
import { vibrate } from "device/haptics";
import { i18n } from "i18n";
import { ask } from "./prompt";
import { outbox } from "./session";

/** Resolves to whether the write was stored. If the phone could not store it, the partner is told. */
export async function saveOrWarn(write: () => Promise<unknown>): Promise<boolean> {
  try {
    return !(await write());
  } catch (error) {
    reportCrash(error);
    vibrate("warning");
    void ask({
      icon: IconStorage,
      tone: "bad",
      title: i18n.t("storage.title"),
      lines: [i18n.t("storage.text")],
      main: i18n.t("common.ok"),
    });
    return false;
  }
}

/** A step that the rules refuse, such as the second tap of a pair, quietly gives false. */
export const recordStep = (assignmentId: string, step: Step): Promise<boolean> =>
  saveOrWarn(() => outbox().record(assignmentId, step));

export const retryJob = (assignmentId: string) => outbox().retry(assignmentId);

export const dismissTimedOut = () => outbox().dismissTimedOut();

export const refreshJobs = () => outbox().refresh();

export const dismissConfirmed = () => outbox().dismissConfirmed();

/** The jobs as they stand this instant, for a handler that has just recorded a step. */
export const currentJobs = (): Job[] =>
  outbox()
    .getState()
    .jobs.map(({ job }) => job);

export const currentJob = (assignmentId: string): Job | undefined =>
  currentJobs().find((job) => job.assignmentId === assignmentId);
