import IconNobody from "@material-symbols/svg-400/rounded/group.svg";
import Hero from "components/Hero";
import PagedList from "components/PagedList";
import Row from "components/Row";
import NoMatch from "components/staff/NoMatch";
import SearchField from "components/staff/SearchField";
import type { Column } from "components/Table";
import type { StaffPartner } from "core/api/partner";
import { distanceM, type Point } from "core/geo";
import { pinOf } from "core/job/progress";
import { formatPhone } from "core/phone";
import { usePages } from "hooks/usePages";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { joined } from "utils/joined";
import { fromPin } from "utils/staffWords";

interface Props {
  /** Where the work is. */
  pin: Point;
  /** The partner who has it now. */
  exceptId: string | null;
  onChoose(partner: StaffPartner): void;
  children?: ReactNode;
}

const positionOf = ({ onDuty, lastLat: lat, lastLng: lng }: StaffPartner) =>
  onDuty ? pinOf({ lat, lng }) : null;

function metresFrom(pin: Point, partner: StaffPartner): number {
  const position = positionOf(partner);
  return position ? distanceM(position, pin) : Number.MAX_SAFE_INTEGER;
}

/** The approved partners, nearest first, to give work to one. It goes in a `fixed` screen. */
export default function PartnerChoice({ pin, exceptId, onChoose, children }: Props) {
  const { t } = useTranslation("staff");
  const [search, setSearch] = useState("");
  const query = { status: "approved", search } as const;
  const pages = usePages("GET /staff/partners", { query, keepLast: true });

  const others = pages.items?.filter(({ id }) => id !== exceptId);
  // Only a list that came whole, or its rows would jump as more of it is read.
  if (pages.read.data?.pages[0]?.next === null) {
    others?.sort((a, b) => metresFrom(pin, a) - metresFrom(pin, b));
  }

  function dutyWords(partner: StaffPartner) {
    const position = positionOf(partner);
    const duty = t(partner.onDuty ? "partners.onDuty" : "partners.offDuty");
    return joined(duty, position && fromPin(position, pin));
  }

  // The number tells namesakes apart.
  const contactWords = ({ phone, city }: StaffPartner) => joined(formatPhone(phone), city);
  const columns: Column<StaffPartner>[] = [
    { title: t("day.partner"), cell: ({ fullName }) => fullName },
    { title: t("bookingForm.customerPhone"), cell: contactWords },
    { title: t("shared.status"), cell: dutyWords },
  ];

  return (
    <PagedList
      pages={{ ...pages, items: others }}
      keyOf={(partner) => partner.id}
      header={
        <>
          {children}
          <SearchField label={t("partners.search")} onSearch={setSearch} />
        </>
      }
      columns={columns}
      onOpen={onChoose}
      render={(partner) => (
        <Row
          title={partner.fullName}
          detail={joined(contactWords(partner), dutyWords(partner))}
          onPress={() => onChoose(partner)}
        />
      )}
      empty={
        search ? <NoMatch /> : <Hero icon={IconNobody} tone="plain" title={t("reassign.empty")} />
      }
    />
  );
}
