import Banner from "components/Banner";
import { cityKey } from "core/city";
import { useRead } from "hooks/useRead";
import { useTranslation } from "react-i18next";

/** Another spelling of one of the company's cities would miss that city's broadcasts. */
export default function NewCityWarning({ city }: { city: string }) {
  const { t } = useTranslation("staff");
  const names = useRead("GET /staff/cities").data?.items.map(({ name }) => name) ?? [];
  if (names.length === 0 || names.some((name) => cityKey(name) === cityKey(city))) return null;
  return (
    <Banner
      title={t("partner.newCity", { city })}
      lines={[t("partner.newCityText", { cities: names.join(", ") })]}
    />
  );
}
