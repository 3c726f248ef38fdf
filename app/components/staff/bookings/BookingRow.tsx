import Row from "components/Row";
import Text from "components/Text";
import type { Booking } from "core/api/booking";
import { formatRupees } from "core/money";
import { bayWords, plateWords } from "utils/bookingWords";
import { formatCar } from "utils/format";
import { joined, nameOf, whenOf } from "utils/staffWords";
import BookingStatus from "./BookingStatus";

export default function BookingRow({ booking, onPress }: { booking: Booking; onPress?(): void }) {
  return (
    <Row
      title={plateWords(booking)}
      value={formatRupees(booking.payoutAmountPaise)}
      onPress={onPress}
    >
      <Text>{whenOf(booking)}</Text>
      <Text quiet>{joined(booking.customerName, formatCar(booking), bayWords(booking.bay))}</Text>
      <BookingStatus booking={booking}>
        {booking.partnerId && <Text quiet>{nameOf(booking.partnerName)}</Text>}
      </BookingStatus>
    </Row>
  );
}
