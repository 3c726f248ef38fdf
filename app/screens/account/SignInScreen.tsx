import IconUnsent from "@material-symbols/svg-400/rounded/cloud_upload.svg";
import IconDeleted from "@material-symbols/svg-400/rounded/delete.svg";
import IconCar from "@material-symbols/svg-400/rounded/local_car_wash.svg";
import LanguageChoice from "components/account/LanguageChoice";
import Banner, { Failure } from "components/Banner";
import Button from "components/Button";
import Hero from "components/Hero";
import Screen from "components/Screen";
import { useSignIn } from "hooks/account/useSignIn";
import { useTranslation } from "react-i18next";
import { useSession } from "state/session";
import { useSettings } from "state/settings";

export default function SignInScreen() {
  const { t } = useTranslation();
  const { signIn, busy, failure } = useSignIn();
  const signedOutBecause = useSession((session) => session.signedOutBecause);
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
      {signedOutBecause === "deleted" && (
        <Banner alert icon={IconDeleted} tone="plain" title={t("signIn.deleted")} />
      )}
      {signedOutBecause === "expired" && <Banner alert tone="plain" title={t("signIn.expired")} />}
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
