import IconBank from "@material-symbols/svg-400/rounded/account_balance.svg";
import IconWallet from "@material-symbols/svg-400/rounded/account_balance_wallet.svg";
import IconJobs from "@material-symbols/svg-400/rounded/directions_car.svg";
import IconRegular from "@material-symbols/svg-400/rounded/event_repeat.svg";
import IconDuty from "@material-symbols/svg-400/rounded/history.svg";
import Row from "components/Row";
import { payToWords } from "components/staff/payouts/payToWords";
import type { Partner } from "core/api/partner";
import { useNav } from "hooks/useNav";
import { useTranslation } from "react-i18next";

const LISTS = [
  { screen: "PartnerJobs", words: "jobs", icon: IconJobs },
  { screen: "PartnerWallet", words: "wallet", icon: IconWallet },
  { screen: "PartnerDuty", words: "duty", icon: IconDuty },
  { screen: "Subscriptions", words: "regularCars", icon: IconRegular },
] as const;

export default function PartnerRecords({ partner }: { partner: Partner }) {
  const { t } = useTranslation("staff");
  const navigation = useNav();
  const { id: partnerId, payTo } = partner;
  return (
    <>
      {!partner.deletedAt && (
        <Row
          icon={IconBank}
          tone={payTo ? "good" : "warn"}
          title={t("payTo.title")}
          detail={payToWords(payTo)}
          onPress={() => navigation.navigate("EditPayTo", { partnerId })}
        />
      )}
      {LISTS.map(({ screen, words, icon }) => (
        <Row
          key={screen}
          icon={icon}
          title={t(`partner.${words}`)}
          onPress={() => navigation.navigate(screen, { partnerId })}
        />
      ))}
    </>
  );
}
