import IconPartner from "@material-symbols/svg-400/rounded/person.svg";
import IconReopen from "@material-symbols/svg-400/rounded/undo.svg";
import { Failure } from "components/Banner";
import { Loading } from "components/ReadState";
import Row from "components/Row";
import Screen from "components/Screen";
import PartnerChoice from "components/staff/bookings/PartnerChoice";
import LoadingScreen from "components/staff/LoadingScreen";
import Text from "components/Text";
import type { Booking } from "core/api/booking";
import type { StaffPartner } from "core/api/partner";
import { seenOf } from "core/bookingFields";
import { formatPhone } from "core/phone";
import { useBooking } from "hooks/staff/bookings/useBooking";
import { useSendAndClose } from "hooks/staff/useSendAndClose";
import { useAction } from "hooks/useAction";
import { useTranslation } from "react-i18next";
import { confirm } from "state/confirm";
import { write } from "state/write";
import type { ScreenProps } from "types";
import { holderWords } from "utils/bookingWords";
import { joined } from "utils/joined";
import { plateAndSlot } from "utils/staffWords";

function Choice({ booking }: { booking: Booking }) {
  const { t } = useTranslation("staff");
  const send = useSendAndClose();
  const title = t(booking.partnerId ? "reassign.title" : "reassign.assign");

  const reassign = useAction(({ to, seen }: { to: StaffPartner | null; seen: Booking }) =>
    send(
      write("POST /staff/bookings/{id}/reassign", {
        params: { id: seen.id },
        body: { partnerId: to?.id ?? null, ...seenOf(seen) },
      }),
      to ? t("reassign.done", { name: to.fullName }) : t("reassign.reopened"),
    ),
  );

  async function choose(to: StaffPartner | null) {
    if (reassign.isPending) return;
    const confirmed = await confirm({
      icon: to ? IconPartner : IconReopen,
      title: to ? t("reassign.question", { name: to.fullName }) : t("reassign.reopenQuestion"),
      lines: [joined(to && formatPhone(to.phone), plateAndSlot(booking)), ...holderWords(booking)],
      main: to ? title : t("reassign.reopen"),
    });
    // `booking` is the one that the question described, whatever has been read since.
    if (confirmed) reassign.mutate({ to, seen: booking });
  }

  return (
    <Screen
      fixed
      exit="close"
      title={title}
      footer={
        reassign.isPending ? (
          <Loading />
        ) : (
          reassign.error && <Failure message={reassign.error.message} />
        )
      }
    >
      <PartnerChoice pin={booking} exceptId={booking.partnerId} onChoose={(to) => void choose(to)}>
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
      </PartnerChoice>
    </Screen>
  );
}

export default function ReassignScreen({ route }: ScreenProps<"Reassign">) {
  const { t } = useTranslation("staff");
  const read = useBooking(route.params.bookingId);
  if (!read.data) return <LoadingScreen title={t("reassign.title")} read={read} />;
  return <Choice booking={read.data} />;
}
