import IconFlag from "@material-symbols/svg-400/rounded/flag.svg";
import Chip from "components/Chip";
import { Line } from "components/Layout";
import Row from "components/Row";
import StatusChip from "components/StatusChip";
import Text from "components/Text";
import type { Booking } from "core/api/booking";
import { formatRupees } from "core/money";
import { formatPlate } from "core/plate";
import { useTranslation } from "react-i18next";
import { formatCar } from "utils/format";
import { joined, nameOf, whenOf } from "utils/staffWords";

export default function BookingRow({ booking, onPress }: { booking: Booking; onPress?(): void }) {
  const { t } = useTranslation("staff");
  return (
    <Row
      title={formatPlate(booking.plate)}
      value={formatRupees(booking.payoutAmountPaise)}
      onPress={onPress}
    >
      <Text>{whenOf(booking)}</Text>
      <Text quiet>{joined(booking.customerName, formatCar(booking))}</Text>
      <Line>
        <StatusChip status={booking.status} />
        {booking.flags.length > 0 && (
          <Chip icon={IconFlag} tone="warn" label={t("flags.flagged")} />
        )}
        {booking.partnerId && <Text quiet>{nameOf(booking.partnerName)}</Text>}
      </Line>
    </Row>
  );
}
