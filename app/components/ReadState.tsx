import IconOffline from "@material-symbols/svg-400/rounded/cloud_off.svg";
import IconError from "@material-symbols/svg-400/rounded/error.svg";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";
import { useOnline } from "state/session";
import { usePalette } from "utils/theme";
import Button from "./Button";
import Hero from "./Hero";

export function Loading() {
  const { t } = useTranslation();
  const { action } = usePalette();
  const style = { flexGrow: 1, padding: 24 };
  return (
    <ActivityIndicator size="large" color={action} aria-label={t("common.loading")} style={style} />
  );
}

interface Props {
  read: { error: { message: string } | null; refetch(): unknown };
}

/** What a screen shows until its data has come: loading, offline, or the error and a way to try again. */
export default function ReadState({ read }: Props) {
  const { t } = useTranslation();
  const online = useOnline();
  if (online && !read.error) return <Loading />;
  return (
    <Hero
      icon={online ? IconError : IconOffline}
      tone={online ? "bad" : "plain"}
      title={t(online ? "error.title" : "offline.noSignal")}
      text={online ? read.error?.message : t("offline.willLoad")}
    >
      <Button kind="outline" label={t("common.tryAgain")} onPress={() => read.refetch()} />
    </Hero>
  );
}
