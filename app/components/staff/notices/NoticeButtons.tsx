import { Failure } from "components/Banner";
import Button from "components/Button";
import { Line } from "components/Layout";
import type { StaffNotice } from "core/api/staffNotice";
import { useAction } from "hooks/useAction";
import { useNav } from "hooks/useNav";
import { useTranslation } from "react-i18next";
import { write } from "state/write";

export default function NoticeButtons({ notice }: { notice: StaffNotice }) {
  const { t } = useTranslation("staff");
  const navigation = useNav();
  const { id, kind, partnerId, bookingId, overlap, handledAt } = notice;
  const handle = useAction(() => write("POST /staff/notices/{id}/handled", { params: { id } }));

  function link(): [label: string, open: () => void] {
    if (kind === "deletion_request") {
      return [t("notices.openRequests"), () => navigation.navigate("DeletionRequests")];
    }
    if (overlap) {
      const day = { partnerId, date: overlap.date };
      return [t("notices.openDay"), () => navigation.navigate("PartnerDay", day)];
    }
    return bookingId && kind !== "cancellations"
      ? [t("shared.openJob"), () => navigation.navigate("Booking", { bookingId })]
      : [t("shared.openPartner"), () => navigation.navigate("Partner", { partnerId })];
  }
  const [label, open] = link();

  return (
    <>
      <Failure message={handle.error?.message} />
      <Line>
        <Button small kind="outline" label={label} onPress={open} />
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
    </>
  );
}
