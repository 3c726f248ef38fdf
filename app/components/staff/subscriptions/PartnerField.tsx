import { formatPhone } from "core/phone";
import { usePages } from "hooks/usePages";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { joined } from "utils/joined";
import PickField, { type PickProps } from "./PickField";

export default function PartnerField(props: PickProps) {
  const { t } = useTranslation("staff");
  const [search, onSearch] = useState("");
  const query = { status: "approved", search } as const;
  const { items = [] } = usePages("GET /staff/partners", { query, keepLast: true });
  const found = items.map(({ id, fullName, phone }) => {
    const hasNamesake = items.some((other) => other.id !== id && other.fullName === fullName);
    return { id, name: joined(fullName, hasNamesake && formatPhone(phone)) };
  });
  const words = { label: t("subscriptionForm.findPartner"), none: t("subscription.noPartner") };
  return <PickField {...props} {...words} found={found} onSearch={onSearch} />;
}
