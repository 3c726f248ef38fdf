import Banner from "components/Banner";
import PartnerRow from "components/staff/partners/PartnerRow";
import WithPartner from "components/staff/partners/WithPartner";
import ReasonForm from "components/staff/ReasonForm";
import type { StaffPartner } from "core/api/partner";
import { useSendAndClose } from "hooks/staff/useSendAndClose";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { write } from "state/write";
import type { ScreenProps } from "types";
import { lastHeardWords } from "utils/lastHeard";
import { nameOf } from "utils/staffWords";

const DECISIONS = {
  SendBack: { words: "sendBack", status: "pending" },
  RejectPartner: { words: "reject", status: "rejected" },
  SuspendPartner: { words: "suspend", status: "suspended" },
} as const;

type Name = keyof typeof DECISIONS;

function DecisionForm({ partner, name }: { partner: StaffPartner; name: Name }) {
  const { t } = useTranslation("staff");
  const send = useSendAndClose();
  const { words, status } = DECISIONS[name];
  // Never renewed: if the account has changed, this may no longer be a decision to offer.
  const [seenVersion] = useState(partner.version);
  const params = { id: partner.id };
  return (
    <ReasonForm
      title={t(`${words}.title`)}
      effect={t(`${words}.effect`)}
      submitLabel={t(`${words}.action`)}
      submit={(reason) =>
        send(
          write("POST /staff/partners/{id}/status", {
            params,
            body: { status, reason, seenVersion },
          }),
          t(`${words}.done`, { name: nameOf(partner.fullName) }),
        )
      }
    >
      <PartnerRow partner={partner} />
      {status === "suspended" && partner.role === "partner" && (
        <Banner title={lastHeardWords(partner.lastHeardAt)} />
      )}
    </ReasonForm>
  );
}

/** Send back, Reject or Suspend, with the reason that the partner will read. */
export default function TurnAwayScreen({ route: { name, params } }: ScreenProps<Name>) {
  const { t } = useTranslation("staff");
  return (
    <WithPartner {...params} title={t(`${DECISIONS[name].words}.title`)}>
      {(partner) => <DecisionForm partner={partner} name={name} />}
    </WithPartner>
  );
}
