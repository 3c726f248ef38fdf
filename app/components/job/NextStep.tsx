import Banner from "components/Banner";
import Button from "components/Button";
import type { NextStep } from "hooks/useNextStep";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";

/** The answer to a tap on Start or Complete that had to be refused. */
export function WhatIsMissing({ step, children }: { step: NextStep; children?: ReactNode }) {
  const [first, ...rest] = step.missing;
  if (!first) return null;
  return (
    // A long checklist must not push the shutter or the button off the screen.
    <ScrollView tabIndex={0} style={{ maxHeight: 180 }}>
      <Banner alert title={first} lines={rest}>
        {children}
      </Banner>
    </ScrollView>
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
