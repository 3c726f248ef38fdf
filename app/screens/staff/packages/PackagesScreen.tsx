import IconAdd from "@material-symbols/svg-400/rounded/add.svg";
import IconPackages from "@material-symbols/svg-400/rounded/checklist.svg";
import Button from "components/Button";
import Hero from "components/Hero";
import PagedList from "components/PagedList";
import Row from "components/Row";
import Screen from "components/Screen";
import type { Package } from "core/api/booking";
import { starterText } from "core/starterPackages";
import { MINUTE_MS } from "core/time";
import { usePackages } from "hooks/staff/packages/usePackages";
import { useLanguage } from "hooks/useLanguage";
import { useTranslation } from "react-i18next";
import type { ScreenProps } from "types";
import { formatDuration } from "utils/format";
import { joined } from "utils/joined";

export default function PackagesScreen({ navigation }: ScreenProps<"Packages">) {
  const { t } = useTranslation("staff");
  const language = useLanguage();
  const pages = usePackages();
  const create = () => navigation.navigate("EditPackage");
  const open = ({ id }: Package) => navigation.navigate("EditPackage", { packageId: id });
  const nameOf = ({ name }: Package) => starterText(name, language);
  const lengthOf = ({ minutes, retired }: Package) =>
    retired ? t("packages.retired") : formatDuration(minutes * MINUTE_MS);
  const itemsOf = ({ checklist }: Package) =>
    joined(...checklist.map((item) => starterText(item, language)));
  return (
    <Screen
      fixed
      wide
      title={t("packages.title")}
      footer={<Button icon={IconAdd} label={t("packages.new")} onPress={create} />}
    >
      <PagedList
        pages={pages}
        keyOf={({ id }) => id}
        columns={[
          { title: t("packages.name"), cell: nameOf, flex: 2 },
          { title: t("packages.length"), cell: lengthOf },
          { title: t("packages.checklist"), cell: itemsOf, flex: 6 },
        ]}
        onOpen={open}
        render={(one) => (
          <Row
            title={nameOf(one)}
            value={lengthOf(one)}
            detail={itemsOf(one)}
            onPress={() => open(one)}
          />
        )}
        empty={<Hero icon={IconPackages} title={t("packages.empty")} />}
      />
    </Screen>
  );
}
