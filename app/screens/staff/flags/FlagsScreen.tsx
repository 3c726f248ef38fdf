import IconFlags from "@material-symbols/svg-400/rounded/flag.svg";
import Hero from "components/Hero";
import PagedList from "components/PagedList";
import ProfileButton from "components/ProfileButton";
import Screen from "components/Screen";
import VisitCard from "components/staff/flags/VisitCard";
import { usePages } from "hooks/usePages";
import { useTranslation } from "react-i18next";
import { LIVE } from "utils/live";

export default function FlagsScreen() {
  const { t } = useTranslation("staff");
  const pages = usePages("GET /staff/flags/visits", LIVE);
  return (
    <Screen fixed wide exit="none" title={t("flags.title")} action={<ProfileButton />}>
      <PagedList
        pages={pages}
        keyOf={(visit) => visit.id}
        // The list reuses its cells, and a card's state belongs to one visit.
        render={(visit) => <VisitCard key={visit.id} visit={visit} />}
        empty={<Hero icon={IconFlags} title={t("flags.empty")} text={t("flags.emptyText")} />}
      />
    </Screen>
  );
}
