import Banner from "components/Banner";
import Button from "components/Button";
import { Line } from "components/Layout";
import { useNav } from "hooks/useNav";
import type { JobView } from "outbox/types";
import { useTranslation } from "react-i18next";
import { retryJob } from "state/record";

/** Shown once the automatic tries are used up, or the server has refused something for good. */
export default function StuckCard({ view: { job, waiting, stuck } }: { view: JobView }) {
  const { t } = useTranslation();
  const navigation = useNav();
  if (!stuck) return null;
  const { assignmentId } = job;
  const isPhoto = waiting.some(({ event }) => event.id === stuck.eventId && event.type === "photo");
  return (
    <Banner
      alert
      tone="bad"
      title={t(isPhoto ? "send.photoStuck" : "send.stepStuck")}
      lines={[stuck.error?.message, t("send.stillSaved")]}
    >
      <Line>
        <Button
          small
          kind="danger"
          label={t("send.again")}
          onPress={() => retryJob(assignmentId)}
          style={{ flexGrow: 1 }}
        />
        {stuck.permanent && isPhoto && (
          <Button
            small
            kind="danger"
            label={t("send.retake")}
            onPress={() =>
              navigation.navigate("Capture", { assignmentId, replaces: stuck.eventId })
            }
            style={{ flexGrow: 1 }}
          />
        )}
      </Line>
    </Banner>
  );
}
