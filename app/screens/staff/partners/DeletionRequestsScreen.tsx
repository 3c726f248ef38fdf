import IconDelete from "@material-symbols/svg-400/rounded/delete.svg";
import Hero from "components/Hero";
import PagedList from "components/PagedList";
import Screen from "components/Screen";
import DeletionCard from "components/staff/partners/DeletionCard";
import { usePages } from "hooks/usePages";
import { useTranslation } from "react-i18next";

export default function DeletionRequestsScreen() {
  const { t } = useTranslation("staff");
  const pages = usePages("GET /staff/deletion-requests");
  return (
    <Screen fixed title={t("deletions.title")}>
      <PagedList
        pages={pages}
        keyOf={(request) => request.id}
        render={(request) => <DeletionCard key={request.id} request={request} />}
        empty={
          <Hero icon={IconDelete} title={t("deletions.empty")} text={t("deletions.emptyText")} />
        }
      />
    </Screen>
  );
}
