import IconCar from "@material-symbols/svg-400/rounded/directions_car.svg";
import Button from "components/Button";
import Hero from "components/Hero";
import ReadState from "components/ReadState";
import { useNav } from "hooks/useNav";
import { useOnDuty, useOutbox } from "hooks/useOutbox";
import { useTranslation } from "react-i18next";
import { refreshJobs } from "state/record";

export default function NoJobs() {
  const { t } = useTranslation();
  const navigation = useNav();
  const onDuty = useOnDuty();
  const loaded = useOutbox((state) => state.loaded);
  const failed = useOutbox((state) => state.refreshFailed);
  if (!loaded) {
    const error = failed ? { message: t("error.noAnswer") } : null;
    return <ReadState read={{ error, refetch: refreshJobs }} />;
  }
  return (
    <Hero
      icon={IconCar}
      title={t("today.empty")}
      text={t(onDuty ? "today.emptyOnDuty" : "today.emptyOffDuty")}
    >
      {onDuty && (
        <Button
          label={t("today.seeOffers")}
          onPress={() => navigation.navigate("Home", { screen: "Offers" })}
        />
      )}
    </Hero>
  );
}
