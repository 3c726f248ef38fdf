import IconCar from "@material-symbols/svg-400/rounded/directions_car.svg";
import Button from "components/Button";
import DutyCard from "components/duty/DutyCard";
import LocationCard from "components/duty/LocationCard";
import TimedOutCard from "components/duty/TimedOutCard";
import Hero from "components/Hero";
import { Section } from "components/Layout";
import PartnerTab from "components/PartnerTab";
import ReadState from "components/ReadState";
import { JobCard, NextJobCard } from "components/today/JobCard";
import UnsentCard from "components/today/UnsentCard";
import { useNav } from "hooks/useNav";
import { useToday } from "hooks/useNow";
import { useJobs, useOnDuty, useOutbox } from "hooks/useOutbox";
import { useTranslation } from "react-i18next";
import { refreshJobs } from "state/record";
import { schedule } from "utils/schedule";

function NoJobs() {
  const { t } = useTranslation();
  const navigation = useNav();
  const onDuty = useOnDuty();
  const loaded = useOutbox((state) => state.loaded);
  const failed = useOutbox((state) => state.refreshFailed);
  if (!loaded) {
    const error = failed ? { message: t("error.noAnswer") } : null;
    return <ReadState read={{ error, refetch: refreshJobs }} />;
  }
  return (
    <Hero
      icon={IconCar}
      title={t("today.empty")}
      text={t(onDuty ? "today.emptyOnDuty" : "today.emptyOffDuty")}
    >
      {onDuty && (
        <Button
          label={t("today.seeOffers")}
          onPress={() => navigation.navigate("Home", { screen: "Offers" })}
        />
      )}
    </Hero>
  );
}

export default function TodayScreen() {
  const { t } = useTranslation();
  const today = useToday();
  const parts = schedule(useJobs(), today);
  const { next } = parts;
  const list = (part: Exclude<keyof typeof parts, "next">) =>
    parts[part].length > 0 && (
      <Section title={t(`today.part_${part}`)}>
        {parts[part].map((view) => (
          <JobCard key={view.job.assignmentId} view={view} today={today} />
        ))}
      </Section>
    );
  return (
    <PartnerTab title={t("today.title")}>
      <DutyCard />
      <LocationCard />
      <TimedOutCard />
      <UnsentCard />
      {next && (
        <Section title={t(next.job.status === "accepted" ? "today.next" : "today.current")}>
          <NextJobCard view={next} />
        </Section>
      )}
      {!next && parts.today.length === 0 && <NoJobs />}
      {list("unfinished")}
      {list("today")}
      {list("tomorrow")}
      {list("later")}
    </PartnerTab>
  );
}
