import PagedList from "components/PagedList";
import type { Column } from "components/Table";
import type { Booking } from "core/api/booking";
import { useNav } from "hooks/useNav";
import type { Pages } from "hooks/usePages";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { placeWords, plateWords } from "utils/bookingWords";
import { formatCar } from "utils/format";
import { nameOf, whenOf } from "utils/staffWords";
import BookingRow from "./BookingRow";
import BookingStatus from "./BookingStatus";

interface Props {
  pages: Pages<Booking>;
  /** Leaves out the partner's name. */
  ofOnePartner?: boolean;
  header: ReactNode;
  empty: ReactElement;
}

export default function BookingList({ ofOnePartner, ...list }: Props) {
  const { t } = useTranslation("staff");
  const navigation = useNav();
  const open = ({ id }: Booking) => navigation.navigate("Booking", { bookingId: id });
  const partnerOf = ({ partnerId, partnerName }: Booking) => partnerId && nameOf(partnerName);
  const columns: Column<Booking>[] = [
    { title: t("bookingForm.plate"), cell: plateWords, flex: 3 },
    { title: t("bookingForm.when"), cell: whenOf, flex: 4 },
    { title: t("bookingForm.customer"), cell: ({ customerName }) => customerName, flex: 4 },
    { title: t("bookingForm.car"), cell: formatCar, flex: 3 },
    { title: t("day.place"), cell: placeWords, flex: 5 },
    ...(ofOnePartner ? [] : [{ title: t("day.partner"), cell: partnerOf, flex: 3 }]),
    { title: t("shared.status"), cell: (one) => <BookingStatus booking={one} />, flex: 4 },
  ];
  return (
    <PagedList
      {...list}
      keyOf={({ id }) => id}
      columns={columns}
      onOpen={open}
      render={(booking) => (
        <BookingRow booking={booking} unnamed={ofOnePartner} onPress={() => open(booking)} />
      )}
    />
  );
}
