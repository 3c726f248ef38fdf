import IconGone from "@material-symbols/svg-400/rounded/search_off.svg";
import Hero from "components/Hero";
import Screen from "components/Screen";
import { useJob } from "hooks/useOutbox";
import type { JobView } from "outbox/types";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

interface Props {
  assignmentId: string;
  children(view: JobView): ReactElement;
}

/** Gives a job screen its job, straight from the phone. An old web address may name one that is gone. */
export default function WithJob({ assignmentId, children }: Props) {
  const { t } = useTranslation();
  const view = useJob(assignmentId);
  if (view) return children(view);
  return (
    <Screen>
      <Hero icon={IconGone} tone="plain" title={t("job.gone")} />
    </Screen>
  );
}
