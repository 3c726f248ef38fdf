import Button from "components/Button";
import { useNav } from "hooks/useNav";
import { useTranslation } from "react-i18next";

export default function BackToToday() {
  const { t } = useTranslation();
  const navigation = useNav();
  const leave = () => navigation.popTo("Home", { screen: "Today" });
  return <Button label={t("job.backToToday")} onPress={leave} />;
}
