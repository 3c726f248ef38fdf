import Row from "components/Row";
import Text from "components/Text";
import type { Booking } from "core/api/booking";
import { formatRupees } from "core/money";
import { bayWords, plateWords } from "utils/bookingWords";
import { formatCar } from "utils/format";
import { joined } from "utils/joined";
import { nameOf, whenOf } from "utils/staffWords";
import BookingStatus from "./BookingStatus";

interface Props {
  booking: Booking;
  /** Leaves out the partner's name. */
  unnamed?: boolean;
  onPress?(): void;
}

export default function BookingRow({ booking, unnamed, onPress }: Props) {
  return (
    <Row
      title={plateWords(booking)}
      value={formatRupees(booking.payoutAmountPaise)}
      onPress={onPress}
    >
      <Text>{whenOf(booking)}</Text>
      <Text quiet>{joined(booking.customerName, formatCar(booking), bayWords(booking.bay))}</Text>
      <BookingStatus booking={booking}>
        {!unnamed && booking.partnerId && <Text quiet>{nameOf(booking.partnerName)}</Text>}
      </BookingStatus>
    </Row>
  );
}
