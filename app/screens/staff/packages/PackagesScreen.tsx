import IconAdd from "@material-symbols/svg-400/rounded/add.svg";
import IconPackages from "@material-symbols/svg-400/rounded/checklist.svg";
import Button from "components/Button";
import Hero from "components/Hero";
import PagedList from "components/PagedList";
import Row from "components/Row";
import Screen from "components/Screen";
import { starterText } from "core/starterPackages";
import { usePackages } from "hooks/staff/packages/usePackages";
import { useLanguage } from "hooks/useLanguage";
import { useTranslation } from "react-i18next";
import type { ScreenProps } from "types";
import { joined } from "utils/staffWords";

export default function PackagesScreen({ navigation }: ScreenProps<"Packages">) {
  const { t } = useTranslation("staff");
  const language = useLanguage();
  const pages = usePackages();
  const create = () => navigation.navigate("EditPackage");
  return (
    <Screen
      fixed
      title={t("packages.title")}
      footer={<Button icon={IconAdd} label={t("packages.new")} onPress={create} />}
    >
      <PagedList
        pages={pages}
        keyOf={({ id }) => id}
        render={({ id, name, checklist }) => (
          <Row
            title={starterText(name, language)}
            detail={joined(...checklist.map((item) => starterText(item, language)))}
            onPress={() => navigation.navigate("EditPackage", { packageId: id })}
          />
        )}
        empty={<Hero icon={IconPackages} title={t("packages.empty")} />}
      />
    </Screen>
  );
}
