import PickField, { type PickProps } from "components/staff/subscriptions/PickField";
import { usePages } from "hooks/usePages";
import { useState } from "react";
import { useTranslation } from "react-i18next";

export default function SiteField(props: PickProps) {
  const { t } = useTranslation("staff");
  const [search, onSearch] = useState("");
  const { items = [] } = usePages("GET /staff/sites", { query: { search }, keepLast: true });
  const words = { label: t("sites.search"), none: t("subscriptionForm.ownAddress") };
  return <PickField {...props} {...words} found={items} onSearch={onSearch} />;
}
