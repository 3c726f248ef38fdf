import IconNobody from "@material-symbols/svg-400/rounded/group.svg";
import IconPartner from "@material-symbols/svg-400/rounded/person.svg";
import IconReopen from "@material-symbols/svg-400/rounded/undo.svg";
import { Failure } from "components/Banner";
import Hero from "components/Hero";
import PagedList from "components/PagedList";
import { Loading } from "components/ReadState";
import Row from "components/Row";
import Screen from "components/Screen";
import LoadingScreen from "components/staff/LoadingScreen";
import NoMatch from "components/staff/NoMatch";
import SearchField from "components/staff/SearchField";
import Text from "components/Text";
import type { Booking } from "core/api/booking";
import type { StaffPartner } from "core/api/partner";
import { pinOf } from "core/job/progress";
import { useBooking } from "hooks/staff/bookings/useBooking";
import { useSendAndClose } from "hooks/staff/useSendAndClose";
import { useAction } from "hooks/useAction";
import { usePages } from "hooks/usePages";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { confirm } from "state/confirm";
import { write } from "state/write";
import type { ScreenProps } from "types";
import { fromPin, joined, nameOf, plateAndSlot } from "utils/staffWords";

function PartnerChoice({ booking }: { booking: Booking }) {
  const { t } = useTranslation("staff");
  const send = useSendAndClose();
  const [search, setSearch] = useState("");
  const query = { status: "approved", search } as const;
  const pages = usePages("GET /staff/partners", { query, keepLast: true });

  const reassign = useAction((to: StaffPartner | null) => {
    const done = to ? t("reassign.done", { name: to.fullName }) : t("reassign.reopened");
    return send(
      write("POST /staff/bookings/{id}/reassign", {
        params: { id: booking.id },
        body: { partnerId: to?.id ?? null },
      }),
      done,
    );
  });

  async function choose(to: StaffPartner | null) {
    if (reassign.isPending) return;
    const name = to?.fullName;
    const loses = booking.partnerId && t("reassign.loses", { name: nameOf(booking.partnerName) });
    const confirmed = await confirm({
      icon: to ? IconPartner : IconReopen,
      title: to ? t("reassign.question", { name }) : t("reassign.reopenQuestion"),
      lines: [plateAndSlot(booking), ...(loses ? [loses] : [])],
      main: t(to ? (loses ? "reassign.title" : "reassign.assign") : "reassign.reopen"),
    });
    if (confirmed) reassign.mutate(to);
  }

  const items = pages.items?.filter(({ id }) => id !== booking.partnerId);

  function renderPartner(partner: StaffPartner) {
    const last = partner.onDuty && pinOf({ lat: partner.lastLat, lng: partner.lastLng });
    const duty = t(partner.onDuty ? "partners.onDuty" : "partners.offDuty");
    const detail = joined(partner.city, duty, last && fromPin(last, booking));
    return <Row title={partner.fullName} detail={detail} onPress={() => void choose(partner)} />;
  }

  return (
    <Screen
      fixed
      exit="close"
      title={t(booking.partnerId ? "reassign.title" : "reassign.assign")}
      footer={
        reassign.isPending ? (
          <Loading />
        ) : (
          reassign.error && <Failure message={reassign.error.message} />
        )
      }
    >
      <PagedList
        pages={{ ...pages, items }}
        keyOf={(partner) => partner.id}
        header={
          <>
            <Text kind="strong">{plateAndSlot(booking)}</Text>
            {booking.partnerId && (
              <Row
                icon={IconReopen}
                tone="plain"
                title={t("reassign.reopen")}
                detail={t("reassign.reopenText")}
                onPress={() => void choose(null)}
              />
            )}
            <SearchField label={t("partners.search")} onSearch={setSearch} />
          </>
        }
        render={renderPartner}
        empty={
          search ? <NoMatch /> : <Hero icon={IconNobody} tone="plain" title={t("reassign.empty")} />
        }
      />
    </Screen>
  );
}

export default function ReassignScreen({ route }: ScreenProps<"Reassign">) {
  const { t } = useTranslation("staff");
  const read = useBooking(route.params.bookingId);
  if (!read.data) return <LoadingScreen title={t("reassign.title")} read={read} />;
  return <PartnerChoice booking={read.data} />;
}
