import DayPhotos from "components/staff/flags/DayPhotos";
import Text from "components/Text";
import type { StaffNotice } from "core/api/staffNotice";
import { CANCELLATION_NOTICE, DEDUCTION_DAYS } from "core/job/thresholds";
import { i18n } from "i18n";
import { useTranslation } from "react-i18next";
import { minutesAndSeconds, reasonWords } from "utils/flagWords";
import { formatDate, formatInstant } from "utils/format";

export function noticeTitle({ kind, text }: StaffNotice): string {
  const { count: times, days } = CANCELLATION_NOTICE;
  return i18n.t(`staff:notices.kind.${kind}`, { times, days, number: text });
}

function whatHappened({ kind, preset, text, doubts, overlap }: StaffNotice): string[] {
  if (kind === "cars_declined" || kind === "cars_given_up") {
    return [i18n.t("staff:notices.carsText")];
  }
  if (overlap) {
    const { cars, date, secondsPerCar } = overlap;
    const values = { cars, date: formatDate(date), time: minutesAndSeconds(secondsPerCar) };
    return [i18n.t("staff:notices.overlapText", values)];
  }
  const lines = [
    reasonWords(preset, text),
    ...doubts.map((doubt) => i18n.t(`staff:doubt.job.${doubt}`)),
  ];
  return lines.filter(Boolean);
}

/** What a notice is about, and what staff can do or have done. */
export default function NoticeWords({ notice }: { notice: StaffNotice }) {
  const { t } = useTranslation("staff");
  const { kind, handledAt } = notice;
  return (
    <>
      {whatHappened(notice).map((line) => (
        <Text key={line} selectable>
          {line}
        </Text>
      ))}
      <DayPhotos photos={notice.photos} />
      {handledAt && <Text quiet>{t("notices.handledAt", { at: formatInstant(handledAt) })}</Text>}
      {!handledAt && kind === "report" && <Text quiet>{t("notices.reportText")}</Text>}
      {!handledAt && (kind === "doubtful_proof" || kind === "overlap") && (
        <Text quiet>{t("notices.lookText", { days: DEDUCTION_DAYS })}</Text>
      )}
    </>
  );
}
