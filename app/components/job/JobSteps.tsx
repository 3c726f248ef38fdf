import { Card, Line, Section } from "components/Layout";
import Text from "components/Text";
import type { JobEvent } from "core/job/events";
import type { Instant } from "core/time";
import type { JobView } from "outbox/types";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { reasonWords } from "utils/flagWords";
import { formatClock } from "utils/format";
import { type SendState, sendState, sendStateOf } from "utils/sendState";
import SendMark from "./SendMark";

function Step({ title, detail, state }: { title: string; detail: string; state: SendState }) {
  return (
    <Line spread>
      <View style={{ flexGrow: 1, flexShrink: 1, flexBasis: 130 }}>
        <Text kind="strong">{title}</Text>
        <Text quiet>{detail}</Text>
      </View>
      <SendMark state={state} />
    </Line>
  );
}

/** Each step that the partner has taken, and whether the server has it. */
export default function JobSteps({ view }: { view: JobView }) {
  const { t } = useTranslation();
  const { job } = view;
  const ofType = (type: JobEvent["type"]) => sendState(view, (event) => event.type === type);
  const timed = (type: "arrive" | "start" | "complete" | "cancel", at: Instant | null) =>
    at
      ? [{ key: type, title: t(`step.${type}`), detail: formatClock(at), state: ofType(type) }]
      : [];
  const written = (type: "note" | "report", id: string, detail: string) => ({
    key: id,
    title: t(`step.${type}`),
    detail,
    state: sendStateOf(view, id),
  });
  const ticks = t("step.ticked", { done: job.ticked.length, total: job.checklist.length });
  const steps = [
    ...timed("arrive", job.arrivedAt),
    ...timed("start", job.startedAt),
    ...(job.ticked.length > 0
      ? [{ key: "tick", title: t("step.tick"), detail: ticks, state: ofType("tick") }]
      : []),
    ...timed("complete", job.completedAt ?? job.lateCompletedAt),
    ...timed("cancel", job.endedReason === "partner_cancelled" ? job.endedAt : null),
    ...job.statusUpdates.map(({ id, text }) => written("note", id, text)),
    ...job.reports.map(({ id, preset, reason }) =>
      written("report", id, reasonWords(preset, reason)),
    ),
  ];
  if (steps.length === 0) return null;
  return (
    <Section title={t("step.title")}>
      <Card>
        {steps.map(({ key, ...step }) => (
          <Step key={key} {...step} />
        ))}
      </Card>
    </Section>
  );
}
