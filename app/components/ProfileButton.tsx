import IconProfile from "@material-symbols/svg-400/rounded/person.svg";
import { useNav } from "hooks/useNav";
import { useTranslation } from "react-i18next";
import IconButton from "./IconButton";

export default function ProfileButton() {
  const { t } = useTranslation();
  const navigation = useNav();
  const open = () => navigation.navigate("Profile");
  return <IconButton icon={IconProfile} label={t("profile.title")} onPress={open} />;
}
