import Screen from "components/Screen";
import PartnerChoice from "components/staff/bookings/PartnerChoice";
import MovePreview from "components/staff/day/MovePreview";
import LoadingScreen from "components/staff/LoadingScreen";
import Text from "components/Text";
import type { StaffPartner } from "core/api/partner";
import { isUnfinished } from "core/job/progress";
import { useAllPages } from "hooks/useAllPages";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import type { ScreenProps } from "types";

export default function MoveCarsScreen({ route }: ScreenProps<"MoveCars">) {
  const { t } = useTranslation("staff");
  const [to, setTo] = useState<StaffPartner | null>(null);
  const { date, bookingIds: ids } = route.params;
  const { read, items } = useAllPages("GET /staff/bookings", { query: { date, ids } });
  const cars = items?.filter((car) => car.status === "open" || isUnfinished(car)) ?? [];
  const [first] = cars;
  if (!first) {
    return <LoadingScreen title={t("moveCars.title")} read={read} missing={Boolean(items)} />;
  }
  if (to) return <MovePreview cars={cars} to={to} onChooseAnother={() => setTo(null)} />;
  return (
    <Screen fixed exit="close" title={t("moveCars.title")}>
      <PartnerChoice pin={first} exceptId={first.partnerId} onChoose={setTo}>
        <Text kind="strong">{t("moveCars.choose", { count: cars.length })}</Text>
      </PartnerChoice>
    </Screen>
  );
}
