import IconBlocked from "@material-symbols/svg-400/rounded/block.svg";
import IconUnsent from "@material-symbols/svg-400/rounded/cloud_upload.svg";
import DeletionRow from "components/account/DeletionRow";
import LanguageChoice from "components/account/LanguageChoice";
import NoticeCards from "components/account/NoticeCards";
import SignOutButton from "components/account/SignOutButton";
import Banner from "components/Banner";
import WalletSummary from "components/earnings/WalletSummary";
import Hero from "components/Hero";
import Screen from "components/Screen";
import Text from "components/Text";
import { useDecisionWatch } from "hooks/account/useDecisionWatch";
import { useOutbox } from "hooks/useOutbox";
import { useTranslation } from "react-i18next";
import { usePartner } from "state/session";
import { useSettings } from "state/settings";
import { describeUnsent } from "utils/sendState";

export default function BlockedScreen() {
  const { t } = useTranslation();
  const partner = usePartner();
  const contact =
    useSettings(({ operator }) => operator.contact) ?? t("noContact", { ns: "notices" });
  const unsent = useOutbox((state) => state.unsent);
  useDecisionWatch();
  const status = partner?.status === "rejected" ? "rejected" : "suspended";
  const hasWallet = status === "suspended" && partner?.role === "partner";
  const reason = partner?.rejectReason;
  return (
    <Screen exit="none" action={<LanguageChoice />} footer={<SignOutButton kind="main" />}>
      <Hero icon={IconBlocked} tone="bad" title={t(`blocked.${status}`)}>
        {reason && (
          <Text kind="strong" centred>
            {t("ended.reason", { reason })}
          </Text>
        )}
        {hasWallet && <Text centred>{t("blocked.moneyStays")}</Text>}
        <Text centred selectable>
          {t("blocked.contact", { contact })}
        </Text>
      </Hero>
      {unsent.jobs > 0 && (
        <Banner icon={IconUnsent} title={describeUnsent(unsent)} lines={[t("blocked.unsent")]} />
      )}
      {hasWallet && <WalletSummary />}
      <NoticeCards />
      <DeletionRow />
    </Screen>
  );
}
