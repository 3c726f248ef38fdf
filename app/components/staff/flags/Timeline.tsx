import { Card, Line } from "components/Layout";
import Text from "components/Text";
import type { Assignment, TimelineEntry } from "core/api/flag";
import type { JobEvent } from "core/job/events";
import { starterText } from "core/starterPackages";
import { dateOf, type Instant } from "core/time";
import { currentLanguage, i18n } from "i18n";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { formatClock, formatInstant } from "utils/format";
import { usePalette } from "utils/theme";

type Moment = { title: string; at: Instant } & Partial<
  Pick<TimelineEntry, "outcome" | "receivedAt">
>;

function titleOf(event: JobEvent): string {
  switch (event.type) {
    case "photo":
      return i18n.t(`staff:timeline.photo.${event.phase}`);
    case "mark_damage":
      return i18n.t(event.damaged ? "staff:timeline.mark_damage" : "staff:timeline.unmark_damage");
    case "located":
      return i18n.t(event.fix ? "staff:timeline.located" : "staff:timeline.notLocated");
    case "tick": {
      const item = starterText(event.item, currentLanguage());
      return i18n.t(event.done ? "staff:timeline.tick" : "staff:timeline.untick", { item });
    }
    default:
      return i18n.t(`staff:timeline.${event.type}`);
  }
}

function momentsOf({ acceptedAt, timeline, endedAt, endedReason }: Assignment): Moment[] {
  const steps: Moment[] = timeline.map((entry) => ({ ...entry, title: titleOf(entry.event) }));
  // A partner's own cancel is among the steps already.
  if (endedAt && endedReason && endedReason !== "partner_cancelled") {
    steps.push({ title: i18n.t(`staff:job.ended.${endedReason}`), at: endedAt });
  }
  steps.sort((a, b) => Date.parse(a.at) - Date.parse(b.at));
  return [{ title: i18n.t("staff:timeline.accepted"), at: acceptedAt }, ...steps];
}

/** The date is said only where it differs from that of `since`. */
const timeAfter = (since: Instant | undefined, at: Instant) =>
  since && dateOf(Date.parse(since)) === dateOf(Date.parse(at))
    ? formatClock(at)
    : formatInstant(at);

export default function Timeline({ job }: { job: Assignment }) {
  const { t } = useTranslation("staff");
  const { warn } = usePalette();
  const moments = momentsOf(job);
  return (
    <Card role="list">
      {moments.map(({ title, at, outcome, receivedAt }, index) => (
        <View key={index} role="listitem">
          <Text kind="strong">{title}</Text>
          <Line spread style={{ rowGap: 0 }}>
            <Text>{timeAfter(moments[index - 1]?.at, at)}</Text>
            {receivedAt && (
              <Text quiet>{t("timeline.received", { at: timeAfter(at, receivedAt) })}</Text>
            )}
          </Line>
          {outcome && outcome !== "applied" && (
            <Text color={warn.ink}>{t(`timeline.outcome.${outcome}`)}</Text>
          )}
        </View>
      ))}
    </Card>
  );
}
