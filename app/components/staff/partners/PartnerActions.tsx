import Button from "components/Button";
import { Line } from "components/Layout";
import CallButton from "components/staff/CallButton";
import type { Partner } from "core/api/partner";
import { useNav } from "hooks/useNav";
import { useTranslation } from "react-i18next";

export default function PartnerActions({ partner }: { partner: Partner }) {
  const { t } = useTranslation("staff");
  const navigation = useNav();
  const { id: partnerId, status, appliedAt } = partner;
  const waiting = status === "pending" && appliedAt !== null;
  const rejected = status === "rejected" && appliedAt !== null;
  const actions = [
    { screen: "EditPartner", words: "editPartner", kind: "outline", shown: true },
    { screen: "SendBack", words: "sendBack", kind: "outline", shown: waiting || rejected },
    { screen: "RejectPartner", words: "reject", kind: "danger", shown: waiting },
    { screen: "SuspendPartner", words: "suspend", kind: "danger", shown: status === "approved" },
  ] as const;
  return (
    <Line>
      <CallButton phone={partner.phone} />
      {actions
        .filter(({ shown }) => shown)
        .map(({ screen, words, kind }) => (
          <Button
            key={screen}
            small
            kind={kind}
            label={t(`${words}.action`)}
            onPress={() => navigation.navigate(screen, { partnerId })}
          />
        ))}
    </Line>
  );
}
