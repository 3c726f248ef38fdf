import IconWaiting from "@material-symbols/svg-400/rounded/hourglass_top.svg";
import NoticeCards from "components/account/NoticeCards";
import Button from "components/Button";
import Hero from "components/Hero";
import ProfileButton from "components/ProfileButton";
import Screen from "components/Screen";
import { useDecisionWatch } from "hooks/account/useDecisionWatch";
import { useNav } from "hooks/useNav";
import { useTranslation } from "react-i18next";

export default function AwaitingScreen() {
  const { t } = useTranslation();
  const navigation = useNav();
  useDecisionWatch();
  const edit = () => navigation.navigate("Application");
  return (
    <Screen
      exit="none"
      action={<ProfileButton />}
      footer={<Button kind="outline" label={t("awaiting.edit")} onPress={edit} />}
    >
      <Hero icon={IconWaiting} title={t("awaiting.title")} text={t("awaiting.text")} />
      <NoticeCards />
    </Screen>
  );
}
