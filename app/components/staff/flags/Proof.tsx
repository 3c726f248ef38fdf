import IconEnded from "@material-symbols/svg-400/rounded/block.svg";
import IconPartner from "@material-symbols/svg-400/rounded/person.svg";
import IconReport from "@material-symbols/svg-400/rounded/report.svg";
import IconNote from "@material-symbols/svg-400/rounded/sticky_note_2.svg";
import Banner from "components/Banner";
import CheckRow from "components/CheckRow";
import { Section } from "components/Layout";
import Row from "components/Row";
import Text from "components/Text";
import type { Booking } from "core/api/booking";
import type { Assignment } from "core/api/flag";
import type { JobPhoto } from "core/api/job";
import { finishedAt } from "core/job/progress";
import { starterText } from "core/starterPackages";
import { useLanguage } from "hooks/useLanguage";
import { useNav } from "hooks/useNav";
import { useTranslation } from "react-i18next";
import { reasonWords } from "utils/flagWords";
import { formatClock, formatDuration, formatInstant } from "utils/format";
import { joined } from "utils/joined";
import { fromPin, nameOf } from "utils/staffWords";
import DayPhotos from "./DayPhotos";
import FlagWords from "./FlagWords";
import LocationPoints from "./LocationPoints";
import PayState from "./PayState";
import Timeline from "./Timeline";

/** All that one partner did on a booking, for staff to judge. */
export default function Proof({ job, booking }: { job: Assignment; booking: Booking }) {
  const { t } = useTranslation("staff");
  const language = useLanguage();
  const navigation = useNav();
  const { partnerId, endedReason, checklist, ticked } = job;
  const { startedAt } = job;
  const finished = finishedAt(job);
  const took = startedAt && finished && Date.parse(finished) - Date.parse(startedAt);
  const endedWhy = reasonWords(job.cancelPreset, job.cancelReason);

  function captionOf({ id, takenAt }: JobPhoto) {
    const event = job.timeline.find((entry) => entry.event.id === id)?.event;
    const fix = event?.type === "photo" && event.fix;
    return joined(formatClock(takenAt), fix && fromPin(fix, booking));
  }

  return (
    <Section title={t(endedReason ? "job.earlier" : "job.work")}>
      <Row
        icon={IconPartner}
        title={nameOf(job.partnerName)}
        detail={took ? t("job.took", { time: formatDuration(Math.max(0, took)) }) : null}
        onPress={() => navigation.push("Partner", { partnerId })}
      />
      {endedReason && (!job.lateCompletedAt || endedWhy !== "") && (
        <Banner
          icon={IconEnded}
          tone="plain"
          title={t(`job.ended.${endedReason}`)}
          lines={[endedWhy]}
        />
      )}
      <FlagWords job={job} date={booking.date} />
      {job.reports.map(({ id, preset, reason, createdAt }) => (
        <Banner
          key={id}
          icon={IconReport}
          title={t(createdAt === job.cannotDoAt ? "job.cannotDo" : "timeline.report")}
          lines={[reasonWords(preset, reason), formatInstant(createdAt)]}
        />
      ))}
      <PayState job={job} />
      {job.photos.length === 0 && <Text quiet>{t("job.noPhotos")}</Text>}
      <DayPhotos full photos={job.photos} captionOf={captionOf} />
      {job.statusUpdates.map(({ id, text, createdAt }) => (
        <Row
          key={id}
          light
          icon={IconNote}
          tone="plain"
          title={text}
          detail={formatInstant(createdAt)}
        />
      ))}
      {(startedAt || ticked.length > 0) && (
        <Section title={t("job.ticks", { done: ticked.length, all: checklist.length })}>
          {checklist.map((item) => (
            <CheckRow
              key={item}
              label={starterText(item, language)}
              checked={ticked.includes(item)}
            />
          ))}
        </Section>
      )}
      {(job.arrivedAt || job.lateCompletedAt || job.pings.length > 0) && (
        <Section title={t("points.title")}>
          <LocationPoints job={job} pin={booking} />
        </Section>
      )}
      <Section title={t("timeline.title")}>
        <Timeline job={job} />
      </Section>
    </Section>
  );
}
