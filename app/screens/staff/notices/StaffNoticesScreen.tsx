import IconNotices from "@material-symbols/svg-400/rounded/notifications.svg";
import { LIVE } from "api/queryClient";
import Choices from "components/Choices";
import Hero from "components/Hero";
import PagedList from "components/PagedList";
import Screen from "components/Screen";
import StaffNoticeCard from "components/staff/notices/StaffNoticeCard";
import { usePages } from "hooks/usePages";
import { useState } from "react";
import { useTranslation } from "react-i18next";

export default function StaffNoticesScreen() {
  const { t } = useTranslation("staff");
  const [handled, setHandled] = useState(false);
  const pages = usePages("GET /staff/notices", { ...LIVE, query: { handled: `${handled}` } });
  return (
    <Screen fixed title={t("notices.title")}>
      <PagedList
        pages={pages}
        keyOf={(notice) => notice.id}
        header={
          <Choices
            label={t("shared.status")}
            options={[
              { value: false, label: t("notices.new") },
              { value: true, label: t("notices.handled") },
            ]}
            chosen={handled}
            onChoose={setHandled}
          />
        }
        render={(notice) => <StaffNoticeCard key={notice.id} notice={notice} />}
        empty={<Hero icon={IconNotices} title={t("notices.empty")} text={t("notices.emptyText")} />}
      />
    </Screen>
  );
}
