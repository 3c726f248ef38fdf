import Banner, { Failure } from "components/Banner";
import Button from "components/Button";
import { Line, Section } from "components/Layout";
import Screen from "components/Screen";
import History from "components/staff/history/History";
import Application from "components/staff/partners/Application";
import LastLocation from "components/staff/partners/LastLocation";
import NewCityWarning from "components/staff/partners/NewCityWarning";
import PartnerActions from "components/staff/partners/PartnerActions";
import PartnerChip from "components/staff/partners/PartnerChip";
import PartnerRecords from "components/staff/partners/PartnerRecords";
import RecordDeletion from "components/staff/partners/RecordDeletion";
import ResetCode from "components/staff/partners/ResetCode";
import WithPartner from "components/staff/partners/WithPartner";
import BalanceCard from "components/staff/payouts/BalanceCard";
import Text from "components/Text";
import type { StaffPartner } from "core/api/partner";
import { formatPhone } from "core/phone";
import { showToast } from "device/toast";
import { useAction } from "hooks/useAction";
import { useTranslation } from "react-i18next";
import { write } from "state/write";
import type { ScreenProps } from "types";
import { nameOf } from "utils/staffWords";

function PartnerPage({ partner }: { partner: StaffPartner }) {
  const { t } = useTranslation("staff");
  const { id, status, role, rejectReason, signInPhone, canSignIn } = partner;
  const approve = useAction(async () => {
    await write("POST /staff/partners/{id}/status", {
      params: { id },
      body: { status: "approved", seenVersion: partner.version },
    });
    showToast(t("partner.approved", { name: partner.fullName }));
  });

  const alive = !partner.deletedAt;
  const isPartner = role === "partner";
  const works = isPartner && (status === "approved" || status === "suspended");
  const approvable =
    canSignIn && status !== "approved" && (!isPartner || partner.appliedAt !== null);
  const duty = t(partner.onDuty ? "partners.onDuty" : "partners.offDuty");

  return (
    <Screen
      title={t(isPartner ? "partner.title" : "members.one")}
      footer={
        (approvable || approve.error) && (
          <>
            <Failure message={approve.error?.message} />
            {approvable && (
              <Button
                label={t(status === "suspended" ? "partner.reinstate" : "partner.approve")}
                busy={approve.isPending}
                onPress={() => approve.mutate()}
              />
            )}
          </>
        )
      }
    >
      <Text kind="title" selectable>
        {nameOf(partner.fullName)}
      </Text>
      <Line>
        <PartnerChip partner={partner} />
        {works && alive && <Text quiet>{duty}</Text>}
      </Line>
      {rejectReason ? (
        <Banner
          tone={status === "pending" ? "warn" : "bad"}
          title={t(status === "pending" ? "sendBack.state" : "shared.reason")}
          lines={[rejectReason]}
        />
      ) : null}
      {signInPhone && (
        <Banner title={t("partner.signsInWith", { phone: formatPhone(signInPhone) })} />
      )}
      {approvable && isPartner && !works && <NewCityWarning city={partner.city} />}
      {alive && <PartnerActions partner={partner} />}
      {(works || partner.balancePaise > 0) && (
        <>
          <BalanceCard partner={partner} title={t("payouts.balance")} />
          <PartnerRecords partner={partner} />
        </>
      )}
      {alive && isPartner && <Application partner={partner} />}
      {alive && works && <LastLocation partner={partner} />}
      {canSignIn && (
        <Section title={t("partner.password")}>
          {isPartner ? <ResetCode partner={partner} /> : <Text>{t("members.password")}</Text>}
        </Section>
      )}
      {alive && <RecordDeletion partnerId={id} />}
      <History partnerId={id} />
    </Screen>
  );
}

export default function PartnerScreen({ route }: ScreenProps<"Partner">) {
  const { t } = useTranslation("staff");
  return (
    <WithPartner {...route.params} title={t("partner.title")}>
      {(partner) => <PartnerPage partner={partner} />}
    </WithPartner>
  );
}
