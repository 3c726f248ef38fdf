import IconUnsent from "@material-symbols/svg-400/rounded/cloud_upload.svg";
import Banner from "components/Banner";
import Button from "components/Button";
import { useJobs, useOutbox } from "hooks/useOutbox";
import { useTranslation } from "react-i18next";
import { retryJob } from "state/record";
import { useOnline } from "state/session";
import { describeUnsent } from "utils/sendState";

/** How much the server does not have yet. Stuck work needs a tap, so Today puts it higher up. */
export default function UnsentCard({ when }: { when: "stuck" | "waiting" }) {
  const { t } = useTranslation();
  const online = useOnline();
  const unsent = useOutbox((state) => state.unsent);
  const stuck = useJobs().filter((view) => view.stuck);
  if (unsent.jobs === 0 || when !== (stuck.length ? "stuck" : "waiting")) return null;
  const retryAll = () => stuck.forEach(({ job }) => void retryJob(job.assignmentId));
  const next = stuck.length ? "send.stillSaved" : online ? "send.goingNow" : "send.goesLater";
  return (
    <Banner
      icon={IconUnsent}
      tone={stuck.length ? "bad" : "warn"}
      title={describeUnsent(unsent)}
      lines={[t(next)]}
    >
      {stuck.length > 0 && (
        <Button small kind="danger" label={t("send.again")} onPress={retryAll} />
      )}
    </Banner>
  );
}
