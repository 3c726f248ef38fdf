import IconNotices from "@material-symbols/svg-400/rounded/notifications.svg";
import Choices from "components/Choices";
import Hero from "components/Hero";
import PagedList from "components/PagedList";
import Screen from "components/Screen";
import NoticeButtons from "components/staff/notices/NoticeButtons";
import NoticeWords, { noticeTitle } from "components/staff/notices/NoticeWords";
import StaffNoticeCard from "components/staff/notices/StaffNoticeCard";
import { formatPlate } from "core/plate";
import { usePages } from "hooks/usePages";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { formatInstant } from "utils/format";
import { joined } from "utils/joined";
import { LIVE } from "utils/live";
import { nameOf } from "utils/staffWords";

export default function StaffNoticesScreen() {
  const { t } = useTranslation("staff");
  const [handled, setHandled] = useState(false);
  const pages = usePages("GET /staff/notices", { ...LIVE, query: { handled: `${handled}` } });
  return (
    <Screen fixed wide title={t("notices.title")}>
      <PagedList
        pages={pages}
        keyOf={(notice) => notice.id}
        columns={[
          { title: t("notices.column.notice"), cell: noticeTitle },
          {
            title: t("notices.column.who"),
            cell: ({ partnerName, plate }) =>
              joined(nameOf(partnerName), plate && formatPlate(plate)),
            flex: 1.3,
          },
          { title: t("notices.column.when"), cell: ({ createdAt }) => formatInstant(createdAt) },
          {
            title: t("notices.column.what"),
            cell: (notice) => <NoticeWords notice={notice} />,
            flex: 2.5,
          },
          { title: "", cell: (notice) => <NoticeButtons notice={notice} />, flex: 2 },
        ]}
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
