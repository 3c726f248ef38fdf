import Banner from "components/Banner";
import Button from "components/Button";
import type { NextStep } from "hooks/job/useNextStep";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import { SIZE } from "utils/theme";

/** The answer to a tap on Start or Complete that had to be refused. */
export function WhatIsMissing({ step }: { step: NextStep }) {
  const [first, ...rest] = step.missing;
  if (!first) return null;
  return (
    // A long checklist must not push the shutter or the button off the screen.
    <ScrollView tabIndex={0} style={{ maxHeight: 140, borderRadius: SIZE.corner }}>
      <Banner alert title={first} lines={rest} />
    </ScrollView>
  );
}

interface Props {
  step: NextStep;
  kind?: "main" | "outline";
  onDone?(): void;
}

export function NextStepButton({ step, kind, onDone }: Props) {
  const { t } = useTranslation();
  return (
    <Button
      kind={kind}
      label={t(`job.${step.type}`)}
      busy={step.busy}
      onPress={() => step.take().then((done) => done && onDone?.())}
    />
  );
}
