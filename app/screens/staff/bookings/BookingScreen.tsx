import IconCancelled from "@material-symbols/svg-400/rounded/block.svg";
import Banner from "components/Banner";
import Button from "components/Button";
import { Line } from "components/Layout";
import Plate from "components/Plate";
import Screen from "components/Screen";
import BookingActions from "components/staff/bookings/BookingActions";
import BookingFacts from "components/staff/bookings/BookingFacts";
import BookingStatus from "components/staff/bookings/BookingStatus";
import Proof from "components/staff/flags/Proof";
import History from "components/staff/history/History";
import LoadingScreen from "components/staff/LoadingScreen";
import Text from "components/Text";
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
  const isErased = booking.customerPhone === "";

  return (
    <Screen title={t("booking.title")}>
      <Line spread>
        {isErased ? (
          <Text kind="strong">{t("eraseCustomer.done")}</Text>
        ) : (
          <Plate small plate={booking.plate} />
        )}
        <BookingStatus booking={booking} />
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
      <BookingActions booking={booking} />
      <BookingFacts booking={booking} />
      {status === "open" && <Text quiet>{t("booking.waiting")}</Text>}
      {booking.assignments.map((job) => (
        <Proof key={job.assignmentId} job={job} booking={booking} />
      ))}
      <History bookingId={bookingId} />
      {!isErased && (
        <Line>
          <Button
            small
            kind="bare"
            label={t("eraseCustomer.title")}
            onPress={() => navigation.navigate("EraseCustomer", { bookingId })}
          />
        </Line>
      )}
    </Screen>
  );
}
