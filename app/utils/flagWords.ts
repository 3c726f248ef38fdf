import type { Flag } from "core/job/flags";
import { ARRIVAL_ACCURACY_M, MIN_JOB_MS, ON_SITE_M } from "core/job/thresholds";
import { MINUTE_MS, SECOND_MS } from "core/time";
import { i18n } from "i18n";
import { formatDistance, formatDuration } from "./format";

const minutesAndSeconds = (total: number) =>
  i18n.t("time.seconds", { minutes: Math.floor(total / 60), seconds: total % 60 });

export const flagTitle = (flag: Flag): string => i18n.t(`flag.${flag.name}`);

/** Why a flag was raised, in words and figures. Partners and staff read the same sentence. */
export function flagCause(flag: Flag): string {
  const minimum = MIN_JOB_MS / MINUTE_MS;
  switch (flag.reason) {
    case "no_fix":
    case "mock_location":
      return i18n.t(`flag.${flag.reason}`);
    case "far":
      return i18n.t("flag.far", { distance: formatDistance(flag.distanceM), limit: ON_SITE_M });
    case "poor_accuracy": {
      const accuracy = formatDistance(flag.accuracyM);
      return i18n.t("flag.poor_accuracy", { accuracy, limit: ARRIVAL_ACCURACY_M });
    }
    case "short":
      return i18n.t("flag.short", { took: minutesAndSeconds(flag.durationS), minimum });
    case "clock_changed": {
      const moved = formatDuration(flag.clockMovedS * SECOND_MS);
      return i18n.t("flag.clock_changed", { moved, took: minutesAndSeconds(flag.durationS) });
    }
  }
}

export const describeFlag = (flag: Flag): string =>
  i18n.t("flag.described", { title: flagTitle(flag), cause: flagCause(flag) });
