import Text from "components/Text";
import type { PartnerDay } from "core/api/day";
import { hasNeed } from "core/day";
import { useTranslation } from "react-i18next";
import { usePalette } from "utils/theme";

/** A partner's late and reported cars. Underground, late ones are only not heard of yet. */
export default function Behind({ day }: { day: PartnerDay }) {
  const { t } = useTranslation("staff");
  const { bad } = usePalette();
  const { late, reported } = day;
  const urgent = (words: string) => (
    <Text kind="strong" color={bad.ink}>
      {words}
    </Text>
  );
  return (
    <>
      {hasNeed(day, "late")
        ? urgent(t("day.late", { late }))
        : late > 0 && <Text quiet>{t("day.due", { late })}</Text>}
      {reported > 0 && urgent(t("day.reported", { reported }))}
    </>
  );
}
