import Banner from "components/Banner";
import Button from "components/Button";
import { useNav } from "hooks/useNav";
import { useRead } from "hooks/useRead";
import { useTranslation } from "react-i18next";
import { formatInstant } from "utils/format";

/** Shows from a restore until staff confirm that they have checked the records. */
export default function RestoreBanner() {
  const { t } = useTranslation("staff");
  const navigation = useNav();
  const restore = useRead("GET /staff/restore").data?.unchecked;
  if (!restore) return null;
  return (
    <Banner
      title={t("restore.banner", { backupAt: formatInstant(restore.backupAt) })}
      lines={[t("restore.payoutsWait")]}
    >
      <Button
        small
        kind="outline"
        label={t("restore.open")}
        onPress={() => navigation.navigate("RestoreCheck")}
      />
    </Banner>
  );
}
