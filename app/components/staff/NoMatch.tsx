import IconNoMatch from "@material-symbols/svg-400/rounded/search_off.svg";
import Hero from "components/Hero";
import { useTranslation } from "react-i18next";

export default function NoMatch() {
  const { t } = useTranslation("staff");
  const words = { title: t("shared.noMatch"), text: t("shared.noMatchText") };
  return <Hero icon={IconNoMatch} tone="plain" {...words} />;
}
