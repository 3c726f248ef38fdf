import type { Flag } from "core/job/flags";
import type { Preset } from "core/job/presets";
import { ARRIVAL_ACCURACY_M, GPS_GAP_MAX_MS, MIN_JOB_MS, ON_SITE_M } from "core/job/thresholds";
import { HOUR_MS, MINUTE_MS, SECOND_MS } from "core/time";
import { i18n } from "i18n";
import { formatClock, formatDistance, formatDuration } from "./format";

export const minutesAndSeconds = (total: number) =>
  i18n.t("time.seconds", { minutes: Math.floor(total / 60), seconds: total % 60 });

export const flagTitle = (flag: Flag): string => i18n.t(`flag.${flag.name}`);

/** For a step that awaited GPS, the fixes on both sides of it. */
function gapCause(flag: Flag, gap: NonNullable<Flag["gap"]>): string {
  const seen = formatClock(gap.seenAt);
  if (flag.reason === "mock_location") return i18n.t("flag.gap.mocked", { seen });
  if (!gap.nextSeenAt) return i18n.t("flag.gap.lost", { seen });
  const next = formatClock(gap.nextSeenAt);
  return flag.reason === "far"
    ? i18n.t("flag.gap.far", { seen, next, distance: formatDistance(flag.distanceM) })
    : i18n.t("flag.gap.long", { seen, next, hours: GPS_GAP_MAX_MS / HOUR_MS });
}

/** Why a flag was raised, in words and figures. Partners and staff read the same sentence. */
export function flagCause(flag: Flag): string {
  if (flag.gap) return gapCause(flag, flag.gap);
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

export const presetWords = (preset: Preset): string => i18n.t(`preset.${preset}`);

/** Why a job was cancelled or reported: the preset in the reader's language, then what was typed. */
export const reasonWords = (preset?: Preset | null, typed?: string | null): string =>
  [preset && presetWords(preset), typed].filter(Boolean).join(": ");
