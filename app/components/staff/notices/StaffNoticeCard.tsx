import { Failure } from "components/Banner";
import Button from "components/Button";
import { Card, Line } from "components/Layout";
import DayPhotos from "components/staff/flags/DayPhotos";
import Text from "components/Text";
import type { StaffNotice } from "core/api/staffNotice";
import { CANCELLATION_NOTICE, DEDUCTION_DAYS } from "core/job/thresholds";
import { formatPlate } from "core/plate";
import { useAction } from "hooks/useAction";
import { useNav } from "hooks/useNav";
import { useTranslation } from "react-i18next";
import { write } from "state/write";
import { minutesAndSeconds, reasonWords } from "utils/flagWords";
import { formatDate, formatInstant } from "utils/format";
import { nameOf } from "utils/staffWords";

export default function StaffNoticeCard({ notice }: { notice: StaffNotice }) {
  const { t } = useTranslation("staff");
  const navigation = useNav();
  const handle = useAction(() =>
    write("POST /staff/notices/{id}/handled", { params: { id: notice.id } }),
  );
  const { kind, partnerId, bookingId, plate, text, overlap, handledAt } = notice;
  const isAboutCars = kind === "cars_declined" || kind === "cars_given_up";
  const reason = isAboutCars ? "" : reasonWords(notice.preset, text);
  const link =
    kind === "deletion_request"
      ? { label: t("notices.openRequests"), onPress: () => navigation.navigate("DeletionRequests") }
      : kind !== "cancellations" && bookingId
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
      <Text kind="heading">{t(`notices.kind.${kind}`, { times, days, number: text })}</Text>
      <Text kind="strong">{nameOf(notice.partnerName)}</Text>
      {plate ? <Text kind="strong">{formatPlate(plate)}</Text> : null}
      {reason ? <Text selectable>{reason}</Text> : null}
      {isAboutCars && <Text>{t("notices.carsText")}</Text>}
      {notice.doubts.map((doubt) => (
        <Text key={doubt}>{t(`doubt.job.${doubt}`)}</Text>
      ))}
      {overlap && (
        <Text>
          {t("notices.overlapText", {
            cars: overlap.cars,
            date: formatDate(overlap.date),
            time: minutesAndSeconds(overlap.secondsPerCar),
          })}
        </Text>
      )}
      {notice.photos.length > 0 && <DayPhotos photos={notice.photos} />}
      <Text quiet>{formatInstant(notice.createdAt)}</Text>
      {handledAt && <Text quiet>{t("notices.handledAt", { at: formatInstant(handledAt) })}</Text>}
      {kind === "report" && !handledAt && <Text quiet>{t("notices.reportText")}</Text>}
      {(kind === "doubtful_proof" || kind === "overlap") && !handledAt && (
        <Text quiet>{t("notices.lookText", { days: DEDUCTION_DAYS })}</Text>
      )}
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
