import IconAdd from "@material-symbols/svg-400/rounded/add.svg";
import IconBookings from "@material-symbols/svg-400/rounded/calendar_month.svg";
import { LIVE } from "api/queryClient";
import Button from "components/Button";
import Hero from "components/Hero";
import PagedList from "components/PagedList";
import ProfileButton from "components/ProfileButton";
import Screen from "components/Screen";
import BookingRow from "components/staff/bookings/BookingRow";
import DateFilter, { chosenDate, type DateChoice } from "components/staff/bookings/DateFilter";
import Filter from "components/staff/Filter";
import NoMatch from "components/staff/NoMatch";
import SearchField from "components/staff/SearchField";
import { BOOKING_STATUSES, type BookingStatus } from "core/job/progress";
import { useNav } from "hooks/useNav";
import { useToday } from "hooks/useNow";
import { usePages } from "hooks/usePages";
import { useState } from "react";
import { useTranslation } from "react-i18next";

export default function BookingsScreen() {
  const { t } = useTranslation(["staff", "app"]);
  const navigation = useNav();
  const [search, setSearch] = useState("");
  const [status, setStatus] = useState<BookingStatus | null>(null);
  const [dateChoice, setDateChoice] = useState<DateChoice>({ day: null, typed: "" });
  const date = chosenDate(dateChoice, useToday());
  const query = { search, status, date };
  const pages = usePages("GET /staff/bookings", { ...LIVE, query, keepLast: true });
  const create = () => navigation.navigate("NewBooking");

  return (
    <Screen
      fixed
      exit="none"
      title={t("bookings.title")}
      action={<ProfileButton />}
      footer={<Button icon={IconAdd} label={t("bookingForm.title")} onPress={create} />}
    >
      <PagedList
        pages={pages}
        keyOf={(booking) => booking.id}
        header={
          <>
            <SearchField label={t("bookings.search")} onSearch={setSearch} />
            <DateFilter choice={dateChoice} onChange={setDateChoice} />
            <Filter
              strip
              label={t("shared.status")}
              all={t("shared.all")}
              values={BOOKING_STATUSES}
              labelOf={(value) => t(`app:status.${value}`)}
              chosen={status}
              onChoose={setStatus}
            />
          </>
        }
        render={(booking) => (
          <BookingRow
            booking={booking}
            onPress={() => navigation.navigate("Booking", { bookingId: booking.id })}
          />
        )}
        empty={
          search || status || date ? (
            <NoMatch />
          ) : (
            <Hero icon={IconBookings} title={t("bookings.empty")} text={t("bookings.emptyText")} />
          )
        }
      />
    </Screen>
  );
}
