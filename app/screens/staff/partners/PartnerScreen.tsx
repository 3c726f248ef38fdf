import Banner, { Failure } from "components/Banner";
import Button from "components/Button";
import { Line, Section } from "components/Layout";
import Screen from "components/Screen";
import CallButton from "components/staff/CallButton";
import LoadingScreen from "components/staff/LoadingScreen";
import Application from "components/staff/partners/Application";
import LastLocation from "components/staff/partners/LastLocation";
import PartnerChip from "components/staff/partners/PartnerChip";
import RecordDeletion from "components/staff/partners/RecordDeletion";
import ResetCode from "components/staff/partners/ResetCode";
import BalanceCard from "components/staff/payouts/BalanceCard";
import Text from "components/Text";
import { showToast } from "device/toast";
import { useStaffPartner } from "hooks/staff/partners/useStaffPartner";
import { useAction } from "hooks/useAction";
import { useTranslation } from "react-i18next";
import { write } from "state/write";
import type { ScreenProps } from "types";
import { nameOf } from "utils/staffWords";

export default function PartnerScreen({ route, navigation }: ScreenProps<"Partner">) {
  const { t } = useTranslation("staff");
  const read = useStaffPartner(route.params.partnerId);
  const partner = read.data;
  const approve = useAction(async (id: string) => {
    await write("POST /staff/partners/{id}/status", {
      params: { id },
      body: { status: "approved" },
    });
    showToast(t("partner.approved", { name: partner?.fullName }));
  });
  if (!partner) return <LoadingScreen title={t("partner.title")} read={read} />;

  const { id: partnerId, status, role, rejectReason } = partner;
  const alive = !partner.deletedAt;
  const works = role === "partner" && (status === "approved" || status === "suspended");
  const decidable = alive && (role === "staff" || partner.appliedAt !== null);
  const turnAway =
    status === "pending" ? "RejectPartner" : status === "approved" && "SuspendPartner";
  const duty = t(partner.onDuty ? "partners.onDuty" : "partners.offDuty");

  return (
    <Screen
      title={t("partner.title")}
      footer={
        decidable &&
        status !== "approved" && (
          <>
            <Failure message={approve.error?.message} />
            <Button
              label={t(status === "suspended" ? "partner.reinstate" : "partner.approve")}
              busy={approve.isPending}
              onPress={() => approve.mutate(partnerId)}
            />
          </>
        )
      }
    >
      <Text kind="title" selectable>
        {nameOf(partner.fullName)}
      </Text>
      <Line>
        <PartnerChip partner={partner} />
        {role === "staff" && <Text quiet>{t("partners.staff")}</Text>}
        {works && alive && <Text quiet>{duty}</Text>}
      </Line>
      {rejectReason ? (
        <Banner tone="bad" title={t("shared.reason")} lines={[rejectReason]} />
      ) : null}
      <Line>
        {partner.phone ? <CallButton phone={partner.phone} /> : null}
        {decidable && turnAway && (
          <Button
            small
            kind="danger"
            label={t(`${turnAway === "RejectPartner" ? "reject" : "suspend"}.action`)}
            onPress={() => navigation.navigate(turnAway, { partnerId })}
          />
        )}
      </Line>
      {(works || partner.balancePaise > 0) && (
        <BalanceCard partner={partner} title={t("payouts.balance")} />
      )}
      {alive && role === "partner" && <Application partner={partner} />}
      {alive && works && <LastLocation partner={partner} />}
      {alive && (
        <Section title={t("partner.password")}>
          <ResetCode partnerId={partnerId} />
        </Section>
      )}
      {alive && <RecordDeletion partnerId={partnerId} />}
    </Screen>
  );
}
