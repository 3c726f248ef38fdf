import IconFlags from "@material-symbols/svg-400/rounded/flag.svg";
import { LIVE } from "api/queryClient";
import { Failure } from "components/Banner";
import Button from "components/Button";
import CheckRow from "components/CheckRow";
import Hero from "components/Hero";
import PagedList from "components/PagedList";
import ProfileButton from "components/ProfileButton";
import Screen from "components/Screen";
import FlagCard from "components/staff/flags/FlagCard";
import type { FlaggedJob } from "core/api/flag";
import { holdsOf } from "core/job/holds";
import { LIMITS } from "core/limits";
import { useClearFlags } from "hooks/staff/flags/useClearFlags";
import { usePages } from "hooks/usePages";
import { useState } from "react";
import { useTranslation } from "react-i18next";

/** A job that gains a flag or is finished after it was selected must be looked at again. */
const markOf = (job: FlaggedJob) => [job.assignmentId, job.status, ...holdsOf(job)].join();

export default function FlagsScreen() {
  const { t } = useTranslation("staff");
  const pages = usePages("GET /staff/flags", LIVE);
  const clear = useClearFlags();
  const [marks, setMarks] = useState<string[]>([]);
  const jobs = pages.items ?? [];
  const selected = jobs.filter((job) => marks.includes(markOf(job)));
  const most = jobs.slice(0, LIMITS.flagsPerRequest);
  const whole = most.length === jobs.length && !pages.read.hasNextPage;
  const select = (chosen: FlaggedJob[]) =>
    setMarks(chosen.slice(0, LIMITS.flagsPerRequest).map(markOf));

  return (
    <Screen
      fixed
      exit="none"
      title={t("flags.title")}
      action={<ProfileButton />}
      footer={
        selected.length > 0 && (
          <>
            <Failure message={clear.error?.message} />
            <Button
              label={t("flags.clearSelected", { number: selected.length })}
              busy={clear.isPending}
              onPress={() => clear.mutate(selected)}
            />
          </>
        )
      }
    >
      <PagedList
        pages={pages}
        keyOf={(job) => job.assignmentId}
        header={
          jobs.length > 1 && (
            <CheckRow
              label={t(whole ? "flags.selectAll" : "flags.selectOldest", { number: most.length })}
              checked={selected.length === most.length}
              onChange={(on) => select(on ? most : [])}
            />
          )
        }
        render={(job) => (
          <FlagCard
            // The list reuses its cells, and a card's state belongs to one job.
            key={job.assignmentId}
            job={job}
            selected={selected.includes(job)}
            onSelect={(on) =>
              select(on ? [...selected, job] : selected.filter((one) => one !== job))
            }
          />
        )}
        empty={<Hero icon={IconFlags} title={t("flags.empty")} text={t("flags.emptyText")} />}
      />
    </Screen>
  );
}
