import IconRegular from "@material-symbols/svg-400/rounded/event_repeat.svg";
import Row from "components/Row";
import { useRegularCars } from "hooks/regularCars/useRegularCars";
import { useNav } from "hooks/useNav";
import { useTranslation } from "react-i18next";

/** Leads to the partner's regular cars and days off, once they have any cars. */
export default function RegularCarsRow() {
  const { t } = useTranslation();
  const navigation = useNav();
  const { accepted } = useRegularCars();
  if (accepted.length === 0) return null;
  return (
    <Row
      icon={IconRegular}
      tone="plain"
      title={t("regularCars.title")}
      detail={t("regularCars.about")}
      onPress={() => navigation.navigate("RegularCars")}
    />
  );
}
