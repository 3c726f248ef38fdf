import IconDay from "@material-symbols/svg-400/rounded/today.svg";
import Button from "components/Button";
import Hero from "components/Hero";
import ProfileButton from "components/ProfileButton";
import Screen from "components/Screen";
import DaySummary, { type DayView } from "components/staff/day/DaySummary";
import PartnerDays from "components/staff/day/PartnerDays";
import NoMatch from "components/staff/NoMatch";
import { addDays } from "core/time";
import { useNav } from "hooks/useNav";
import { useToday } from "hooks/useNow";
import { usePages } from "hooks/usePages";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { LIVE } from "utils/live";

export default function DayScreen() {
  const { t } = useTranslation("staff");
  const navigation = useNav();
  const [view, setView] = useState<DayView>({ offset: 0, need: null });
  const date = addDays(useToday(), view.offset);
  const query = { date, need: view.need };
  const pages = usePages("GET /staff/day", { ...LIVE, query, keepLast: true });
  // While another date loads, the last one's figures must not pass for it.
  const day = pages.read.data?.pages.find((page) => page.date === date);

  function empty() {
    if (view.need) return <NoMatch />;
    if (day?.open)
      return <Hero icon={IconDay} title={t("day.nobody")} text={t("day.nobodyText")} />;
    return (
      <Hero icon={IconDay} title={t("day.empty")} text={t("day.emptyText")}>
        <Button
          kind="outline"
          label={t("day.openSubscriptions")}
          onPress={() => navigation.navigate("Subscriptions")}
        />
      </Hero>
    );
  }

  return (
    <Screen fixed wide noKeyboard exit="none" title={t("day.title")} action={<ProfileButton />}>
      <PartnerDays
        pages={day ? pages : { ...pages, items: undefined }}
        header={<DaySummary day={day} view={view} onChange={setView} />}
        empty={empty()}
        onOpen={({ partnerId }) => navigation.navigate("PartnerDay", { partnerId, date })}
      />
    </Screen>
  );
}
