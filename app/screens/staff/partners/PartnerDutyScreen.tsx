import DutyHours from "components/duty/DutyHours";
import RecordScreen from "components/staff/partners/RecordScreen";
import { useTranslation } from "react-i18next";
import type { ScreenProps } from "types";

export default function PartnerDutyScreen({ route }: ScreenProps<"PartnerDuty">) {
  const { t } = useTranslation("staff");
  return (
    <RecordScreen {...route.params} title={t("partner.duty")}>
      <DutyHours {...route.params} />
    </RecordScreen>
  );
}
