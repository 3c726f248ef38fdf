import IconNotices from "@material-symbols/svg-400/rounded/notifications.svg";
import { Failure } from "components/Banner";
import Button from "components/Button";
import Choices from "components/Choices";
import Hero from "components/Hero";
import { Card, Line } from "components/Layout";
import PagedList from "components/PagedList";
import Screen from "components/Screen";
import Text from "components/Text";
import type { StaffNotice } from "core/api/staff";
import { CANCELLATION_NOTICE } from "core/job/thresholds";
import { useAction, usePages, write } from "hooks/server";
import { LIVE } from "hooks/staff/reads";
import { joined, nameOf } from "hooks/staff/words";
import { useNav } from "hooks/useNav";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { formatInstant, formatPlate } from "utils/format";

function NoticeCard({ notice }: { notice: StaffNotice }) {
  const { t } = useTranslation("staff");
  const navigation = useNav();
  const handle = useAction(() => write(`/staff/notices/${notice.id}/handled`));
  const { kind, partnerId, bookingId, plate, text, handledAt } = notice;
  const link =
    kind === "deletion_request"
      ? { label: t("notices.openRequests"), onPress: () => navigation.navigate("DeletionRequests") }
      : kind === "report" && bookingId
        ? {
            label: t("shared.openJob"),
            onPress: () => navigation.navigate("Booking", { bookingId }),
          }
        : {
            label: t("shared.openPartner"),
            onPress: () => navigation.navigate("Partner", { partnerId }),
          };
  const { count: times, days } = CANCELLATION_NOTICE;

  return (
    <Card role="article">
      <Text kind="heading">{t(`notices.kind.${kind}`, { times, days })}</Text>
      <Text kind="strong">{joined(nameOf(notice.partnerName), plate && formatPlate(plate))}</Text>
      {text ? <Text selectable>{text}</Text> : null}
      <Text quiet>{formatInstant(notice.createdAt)}</Text>
      {handledAt && <Text quiet>{t("notices.handledAt", { at: formatInstant(handledAt) })}</Text>}
      <Failure message={handle.error?.message} />
      <Line>
        <Button small kind="outline" {...link} />
        {!handledAt && (
          <Button
            small
            kind="outline"
            label={t("notices.markHandled")}
            busy={handle.isPending}
            onPress={() => handle.mutate()}
          />
        )}
      </Line>
    </Card>
  );
}

export default function StaffNoticesScreen() {
  const { t } = useTranslation("staff");
  const [handled, setHandled] = useState(false);
  const pages = usePages<StaffNotice>("/staff/notices", { ...LIVE, query: { handled } });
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
        render={(notice) => <NoticeCard key={notice.id} notice={notice} />}
        empty={<Hero icon={IconNotices} title={t("notices.empty")} text={t("notices.emptyText")} />}
      />
    </Screen>
  );
}
