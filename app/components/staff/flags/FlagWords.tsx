import IconSettled from "@material-symbols/svg-400/rounded/check_circle.svg";
import IconFlag from "@material-symbols/svg-400/rounded/flag.svg";
import IconLate from "@material-symbols/svg-400/rounded/history.svg";
import IconGps from "@material-symbols/svg-400/rounded/location_searching.svg";
import IconLook from "@material-symbols/svg-400/rounded/visibility.svg";
import Banner from "components/Banner";
import type { JudgedJob } from "core/api/flag";
import { doubtsOf } from "core/job/doubts";
import { hasAllProof } from "core/job/lateWork";
import type { LocalDate } from "core/time";
import { useTranslation } from "react-i18next";
import { flagCause, flagTitle } from "utils/flagWords";
import { formatClock, formatInstant } from "utils/format";

/** Why a job is, or was, held or doubted: each flag in words and figures, and late work. */
export default function FlagWords({ job, date }: { job: JudgedJob; date: LocalDate }) {
  const { t } = useTranslation("staff");
  const { flagDetails, endedReason, lateCompletedAt } = job;
  const [wait] = job.awaitingGps;
  const doubts = doubtsOf(job, date);
  return (
    <>
      {lateCompletedAt && (
        <Banner
          icon={IconLate}
          title={t("flags.late")}
          lines={[
            endedReason && t(`job.ended.${endedReason}`),
            t("flags.lateText", { at: formatInstant(lateCompletedAt) }),
            !hasAllProof(job) && t("flags.lateIncomplete"),
          ]}
        />
      )}
      {job.restored && (
        <Banner icon={IconLate} title={t("flags.restored")} lines={[t("flags.restoredText")]} />
      )}
      {flagDetails.map((flag) => (
        <Banner
          key={flag.name}
          icon={flag.settled ? IconSettled : IconFlag}
          tone={flag.settled ? "plain" : "warn"}
          title={flag.settled ? t("flags.settled", { flag: flagTitle(flag) }) : flagTitle(flag)}
          lines={[flagCause(flag)]}
        />
      ))}
      {wait && (
        <Banner
          icon={IconGps}
          tone="plain"
          title={t("flags.seenAtGate", { time: formatClock(wait.seenAt) })}
          lines={[t("flags.awaitsGpsText")]}
        />
      )}
      {doubts.length > 0 && (
        <Banner
          icon={IconLook}
          title={t("notices.kind.doubtful_proof")}
          lines={doubts.map((doubt) => t(`doubt.job.${doubt}`))}
        />
      )}
    </>
  );
}
