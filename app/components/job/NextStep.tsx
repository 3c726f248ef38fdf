import Banner from "components/Banner";
import Button from "components/Button";
import type { NextStep } from "hooks/useNextStep";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

/** The answer to a tap on Start or Complete that had to be refused. */
export function WhatIsMissing({ step, children }: { step: NextStep; children?: ReactNode }) {
  const [first, ...rest] = step.missing;
  if (!first) return null;
  return (
    <Banner alert title={first} lines={rest}>
      {children}
    </Banner>
  );
}

export function NextStepButton({ step, onDone }: { step: NextStep; onDone?(): void }) {
  const { t } = useTranslation();
  return (
    <Button
      label={t(`job.${step.type}`)}
      busy={step.busy}
      onPress={() => step.take().then((done) => done && onDone?.())}
    />
  );
}
