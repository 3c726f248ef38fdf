import IconAdd from "@material-symbols/svg-400/rounded/add.svg";
import IconBookings from "@material-symbols/svg-400/rounded/calendar_month.svg";
import Button from "components/Button";
import Hero from "components/Hero";
import ProfileButton from "components/ProfileButton";
import Screen from "components/Screen";
import BookingList from "components/staff/bookings/BookingList";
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
import { LIVE } from "utils/live";

export default function BookingsScreen() {
  const { t } = useTranslation(["staff", "app", "problems"]);
  const navigation = useNav();
  const [search, setSearch] = useState("");
  const [status, setStatus] = useState<BookingStatus | null>(null);
  const [dateChoice, setDateChoice] = useState<DateChoice>({ day: null, typed: "" });
  const date = chosenDate(dateChoice, useToday());
  const enabled = date !== null;
  const query = { search, status, date };
  const pages = usePages("GET /staff/bookings", { ...LIVE, query, enabled, keepLast: true });
  const create = () => navigation.navigate("NewBooking");

  function empty() {
    if (date === null) {
      const text = dateChoice.typed.trim() && t("problems:not_a_typed_date");
      return <Hero icon={IconBookings} tone="plain" title={t("bookings.noDate")} text={text} />;
    }
    if (search || status || date) return <NoMatch />;
    return <Hero icon={IconBookings} title={t("bookings.empty")} text={t("bookings.emptyText")} />;
  }

  return (
    <Screen
      fixed
      wide
      exit="none"
      title={t("bookings.title")}
      action={<ProfileButton />}
      footer={<Button icon={IconAdd} label={t("bookingForm.title")} onPress={create} />}
    >
      <BookingList
        pages={enabled ? pages : { ...pages, items: [] }}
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
        empty={empty()}
      />
    </Screen>
  );
}
