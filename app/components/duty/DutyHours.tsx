import IconRecord from "@material-symbols/svg-400/rounded/history.svg";
import Hero from "components/Hero";
import PagedList from "components/PagedList";
import { usePages } from "hooks/usePages";
import { useTranslation } from "react-i18next";
import DutyRow from "./DutyRow";

/** A partner's duty hours, for staff. It goes in a `fixed` screen. */
export default function DutyHours({ partnerId }: { partnerId: string }) {
  const { t } = useTranslation();
  const pages = usePages("GET /staff/partners/{id}/duty-sessions", { params: { id: partnerId } });
  return (
    <PagedList
      pages={pages}
      keyOf={(session) => session.id}
      render={(session) => <DutyRow span={session} />}
      empty={<Hero icon={IconRecord} title={t("dutyRecord.empty")} />}
    />
  );
}
