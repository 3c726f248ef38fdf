import IconDayOff from "@material-symbols/svg-400/rounded/event_busy.svg";
import { CANCELLATION_NOTICE } from "core/job/thresholds";
import type { LocalDate } from "core/time";
import { useAction } from "hooks/useAction";
import { useJobs } from "hooks/useOutbox";
import { useRead } from "hooks/useRead";
import { i18n } from "i18n";
import { confirmWarily } from "state/confirm";
import { pollNow } from "state/push";
import { sendFirst } from "state/sendFirst";
import { write } from "state/write";
import { formatDate } from "utils/format";

const confirmDropping = (date: LocalDate, count: number) =>
  confirmWarily({
    icon: IconDayOff,
    tone: "warn",
    title: i18n.t("daysOff.question", { date: formatDate(date) }),
    lines: [
      i18n.t("daysOff.drops", { count }),
      i18n.t("daysOff.counts", {
        times: CANCELLATION_NOTICE.count,
        days: CANCELLATION_NOTICE.days,
      }),
    ],
    main: i18n.t("daysOff.take"),
  });

export function useDaysOff() {
  const read = useRead("GET /days-off");
  const views = useJobs();
  const jobsOn = (date: LocalDate) =>
    views.filter(({ job }) => job.date === date && job.status === "accepted").length;
  const change = useAction(async (body: { date: LocalDate; off: boolean }) => {
    const dropped = body.off ? jobsOn(body.date) : 0;
    if (dropped > 0 && !(await confirmDropping(body.date, dropped))) return;
    if (body.off) await sendFirst(({ date }) => date === body.date);
    await write("POST /days-off", { body });
    await pollNow();
  });
  return { read, jobsOn, change };
}
