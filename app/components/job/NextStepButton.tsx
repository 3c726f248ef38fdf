import Banner from "components/Banner";
import Button from "components/Button";
import type { Job } from "core/api/job";
import type { useNextStep } from "hooks/useNextStep";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

interface Props {
  job: Job;
  step: ReturnType<typeof useNextStep>;
  onDone?(): void;
  /** A way to what is missing, shown with the message. */
  remedy?: ReactNode;
}

/** The pinned main button, with the answer to a tap that it had to refuse. */
export default function NextStepButton({ job: { status }, step, onDone, remedy }: Props) {
  const { t } = useTranslation();
  const [first, ...rest] = step.missing;
  const next = status === "accepted" ? "arrive" : status === "arrived" ? "start" : "complete";
  return (
    <>
      {first && (
        <Banner alert title={first} lines={rest}>
          {remedy}
        </Banner>
      )}
      <Button
        label={t(`job.${next}`)}
        busy={step.busy}
        onPress={() => step.take().then((done) => done && onDone?.())}
      />
    </>
  );
}
