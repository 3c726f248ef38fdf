import IconCancelled from "@material-symbols/svg-400/rounded/block.svg";
import Banner from "components/Banner";
import Button from "components/Button";
import { Line } from "components/Layout";
import Plate from "components/Plate";
import Screen from "components/Screen";
import BookingFacts from "components/staff/bookings/BookingFacts";
import Proof from "components/staff/flags/Proof";
import LoadingScreen from "components/staff/LoadingScreen";
import StatusChip from "components/StatusChip";
import Text from "components/Text";
import { isUnfinished } from "core/job/progress";
import { useBooking } from "hooks/staff/bookings/useBooking";
import { useTranslation } from "react-i18next";
import type { ScreenProps } from "types";
import { whenOf } from "utils/staffWords";

export default function BookingScreen({ route, navigation }: ScreenProps<"Booking">) {
  const { t } = useTranslation("staff");
  const { bookingId } = route.params;
  const read = useBooking(bookingId);
  const booking = read.data;
  if (!booking) return <LoadingScreen title={t("booking.title")} read={read} />;
  const { status } = booking;
  const open = (screen: "Reassign" | "CancelBooking" | "NewBooking") => () =>
    navigation.navigate(screen, { bookingId });

  return (
    <Screen title={t("booking.title")}>
      <Line spread>
        <Plate small plate={booking.plate} />
        <StatusChip status={status} />
      </Line>
      <Text kind="heading">{whenOf(booking)}</Text>
      {status === "cancelled" && booking.cancelReason ? (
        <Banner
          icon={IconCancelled}
          tone="bad"
          title={t("shared.reason")}
          lines={[booking.cancelReason]}
        />
      ) : null}
      <Line>
        {(status === "open" || isUnfinished(booking)) && (
          <>
            <Button
              small
              kind="outline"
              label={t(status === "open" ? "reassign.assign" : "reassign.title")}
              onPress={open("Reassign")}
            />
            <Button small kind="danger" label={t("cancel.title")} onPress={open("CancelBooking")} />
          </>
        )}
        <Button small kind="outline" label={t("booking.again")} onPress={open("NewBooking")} />
      </Line>
      <BookingFacts booking={booking} />
      {status === "open" && <Text quiet>{t("booking.waiting")}</Text>}
      {booking.assignments.map((job) => (
        <Proof key={job.assignmentId} job={job} booking={booking} />
      ))}
    </Screen>
  );
}
