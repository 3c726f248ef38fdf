import IconUnsent from "@material-symbols/svg-400/rounded/cloud_upload.svg";
import IconDeleted from "@material-symbols/svg-400/rounded/delete.svg";
import IconCar from "@material-symbols/svg-400/rounded/local_car_wash.svg";
import Banner, { Failure } from "components/Banner";
import Button from "components/Button";
import Hero from "components/Hero";
import LanguageChoice from "components/LanguageChoice";
import Screen from "components/Screen";
import { useSession } from "hooks/session";
import { useSettings } from "hooks/settings";
import { useSignIn } from "hooks/useSignIn";
import { useTranslation } from "react-i18next";

export default function SignInScreen() {
  const { t } = useTranslation();
  const { signIn, busy, failure } = useSignIn();
  const farewell = useSession((session) => session.farewell);
  const count = useSettings(({ waitingJobs }) =>
    Object.values(waitingJobs).reduce((a, b) => a + b, 0),
  );
  return (
    <Screen
      exit="none"
      action={<LanguageChoice />}
      footer={
        <>
          <Failure message={failure} />
          <Button label={t("signIn.button")} busy={busy} onPress={signIn} />
        </>
      }
    >
      <Hero icon={IconCar} title={t("signIn.title")} text={t("signIn.text")} />
      {farewell === "deleted" && (
        <Banner alert icon={IconDeleted} tone="plain" title={t("signIn.deleted")} />
      )}
      {farewell === "expired" && <Banner alert tone="plain" title={t("signIn.expired")} />}
      {count > 0 && (
        <Banner
          icon={IconUnsent}
          title={t("signIn.waiting", { count })}
          lines={[t("signIn.waitingText")]}
        />
      )}
    </Screen>
  );
}
