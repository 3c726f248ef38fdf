import IconSettled from "@material-symbols/svg-400/rounded/check_circle.svg";
import IconFlag from "@material-symbols/svg-400/rounded/flag.svg";
import IconLate from "@material-symbols/svg-400/rounded/history.svg";
import Banner from "components/Banner";
import type { FlaggedJob } from "core/api/flag";
import { useTranslation } from "react-i18next";
import { flagCause, flagTitle } from "utils/flagWords";
import { formatInstant } from "utils/format";

type Props = { job: Pick<FlaggedJob, "flagDetails" | "endedReason" | "lateCompletedAt"> };

/** Why a job is, or was, held: each flag in words and figures, and late work. */
export default function FlagWords({ job: { flagDetails, endedReason, lateCompletedAt } }: Props) {
  const { t } = useTranslation("staff");
  return (
    <>
      {lateCompletedAt && (
        <Banner
          icon={IconLate}
          title={t("flags.late")}
          lines={[
            endedReason && t(`job.ended.${endedReason}`),
            t("flags.lateText", { at: formatInstant(lateCompletedAt) }),
          ]}
        />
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
    </>
  );
}
