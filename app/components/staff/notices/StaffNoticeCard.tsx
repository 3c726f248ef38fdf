import { Card } from "components/Layout";
import Text from "components/Text";
import type { StaffNotice } from "core/api/staffNotice";
import { formatPlate } from "core/plate";
import { formatInstant } from "utils/format";
import { nameOf } from "utils/staffWords";
import NoticeButtons from "./NoticeButtons";
import NoticeWords, { noticeTitle } from "./NoticeWords";

export default function StaffNoticeCard({ notice }: { notice: StaffNotice }) {
  return (
    <Card role="article">
      <Text kind="heading">{noticeTitle(notice)}</Text>
      <Text kind="strong">{nameOf(notice.partnerName)}</Text>
      {notice.plate ? <Text kind="strong">{formatPlate(notice.plate)}</Text> : null}
      <Text quiet>{formatInstant(notice.createdAt)}</Text>
      <NoticeWords notice={notice} />
      <NoticeButtons notice={notice} />
    </Card>
  );
}
