import { Failure } from "components/Banner";
import Button from "components/Button";
import { Card, Line, Section } from "components/Layout";
import Text, { Cramped } from "components/Text";
import type { FlaggedJob, Visit } from "core/api/flag";
import { isFinishedWork } from "core/job/pay";
import { standsApart } from "core/job/review";
import { LIMITS } from "core/limits";
import { useClearFlags } from "hooks/staff/flags/useClearFlags";
import { useToday } from "hooks/useNow";
import { useTranslation } from "react-i18next";
import { formatDay } from "utils/format";
import { joined } from "utils/joined";
import { visitWords } from "utils/reviewWords";
import { nameOf } from "utils/staffWords";
import FlagCard from "./FlagCard";
import VisitGrid from "./VisitGrid";

function ClearedTogether({ jobs }: { jobs: FlaggedJob[] }) {
  const { t } = useTranslation("staff");
  const clear = useClearFlags();
  const unfinished = jobs.filter((job) => !isFinishedWork(job)).length;
  return (
    <Card>
      <Text kind="strong">
        {joined(visitWords(jobs), unfinished > 0 && t("visit.unfinished", { number: unfinished }))}
      </Text>
      <Cramped>
        <VisitGrid jobs={jobs} />
      </Cramped>
      <Failure message={clear.error?.message} />
      <Line spread>
        <Text quiet>{t("visit.deductHint")}</Text>
        <Button
          small
          kind="outline"
          label={t("visit.clear", { number: jobs.length })}
          busy={clear.isPending}
          onPress={() => clear.mutate(jobs)}
        />
      </Line>
    </Card>
  );
}

/** One partner's flagged jobs at one place on one date. */
export default function VisitCard({ visit }: { visit: Visit }) {
  const { t } = useTranslation("staff");
  const today = useToday();
  const routine = visit.jobs.filter((job) => !standsApart(job)).slice(0, LIMITS.flagsPerRequest);
  const together = routine.length > 1 ? routine : [];
  const apart = visit.jobs.filter((job) => !together.includes(job));
  return (
    <Section title={joined(nameOf(visit.partnerName), formatDay(visit.date, today))}>
      {visit.place !== "" && <Text>{visit.place}</Text>}
      {together.length > 0 && <ClearedTogether jobs={together} />}
      {together.length > 0 && apart.length > 0 && (
        <Text kind="strong">{t("visit.apart", { count: apart.length })}</Text>
      )}
      {apart.map((job) => (
        <FlagCard key={job.assignmentId} job={job} />
      ))}
    </Section>
  );
}
