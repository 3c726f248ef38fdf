import IconBank from "@material-symbols/svg-400/rounded/account_balance.svg";
import IconRegular from "@material-symbols/svg-400/rounded/event_repeat.svg";
import IconRecord from "@material-symbols/svg-400/rounded/history.svg";
import IconRadius from "@material-symbols/svg-400/rounded/radar.svg";
import DeletionRow from "components/account/DeletionRow";
import LanguageChoice from "components/account/LanguageChoice";
import NoticeCards from "components/account/NoticeCards";
import SharingCard from "components/account/SharingCard";
import SignOutButton from "components/account/SignOutButton";
import { Section } from "components/Layout";
import Row from "components/Row";
import Screen from "components/Screen";
import Text from "components/Text";
import { formatPayTo } from "core/payTo";
import { formatPhone } from "core/phone";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useAccountState, usePartner } from "state/session";
import type { ScreenProps } from "types";
import { joined } from "utils/joined";

export default function ProfileScreen({ navigation }: ScreenProps<"Profile">) {
  const { t } = useTranslation();
  const partner = usePartner();
  const working = useAccountState() === "partner";
  if (!partner) return null;
  return (
    <Screen title={t("profile.title")}>
      <View>
        {partner.fullName ? <Text kind="title">{partner.fullName}</Text> : null}
        <Text quiet>{joined(formatPhone(partner.phone), partner.city)}</Text>
        {partner.signInPhone && (
          <Text quiet>{t("profile.signsInWith", { phone: formatPhone(partner.signInPhone) })}</Text>
        )}
      </View>
      <NoticeCards />
      {working && (
        <>
          <SharingCard lastLocAt={partner.lastLocAt} />
          <Row
            icon={IconRadius}
            title={t("radius.title")}
            detail={t("distance.km", { km: partner.radiusKm })}
            onPress={() => navigation.navigate("Radius")}
          />
          <Row
            icon={IconRecord}
            title={t("dutyRecord.title")}
            onPress={() => navigation.navigate("DutyRecord")}
          />
          <Row
            icon={IconRegular}
            title={t("profile.regularCars")}
            onPress={() => navigation.navigate("RegularCars")}
          />
          <Row
            icon={IconBank}
            tone={partner.payTo ? "good" : "warn"}
            title={t("profile.payTo")}
            detail={partner.payTo && formatPayTo(partner.payTo)}
          >
            <Text quiet>{t(partner.payTo ? "profile.payToChange" : "profile.payToNone")}</Text>
          </Row>
        </>
      )}
      <DeletionRow />
      <Section title={t("profile.language")}>
        <LanguageChoice />
      </Section>
      <View style={{ marginTop: 12 }}>
        <SignOutButton kind="outline" />
      </View>
    </Screen>
  );
}
