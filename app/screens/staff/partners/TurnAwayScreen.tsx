import Row from "components/Row";
import LoadingScreen from "components/staff/LoadingScreen";
import ReasonForm from "components/staff/ReasonForm";
import { formatPhone } from "core/phone";
import { useStaffPartner } from "hooks/staff/partners/useStaffPartner";
import { useSendAndClose } from "hooks/staff/useSendAndClose";
import { useTranslation } from "react-i18next";
import { write } from "state/write";
import type { ScreenProps } from "types";
import { nameOf } from "utils/staffWords";

const KINDS = {
  RejectPartner: { words: "reject", status: "rejected" },
  SuspendPartner: { words: "suspend", status: "suspended" },
} as const;

/** Reject or Suspend, with the reason that the partner will read. */
export default function TurnAwayScreen({ route }: ScreenProps<keyof typeof KINDS>) {
  const { t } = useTranslation("staff");
  const send = useSendAndClose();
  const { words, status } = KINDS[route.name];
  const read = useStaffPartner(route.params.partnerId);
  const partner = read.data;
  const title = t(`${words}.title`);
  if (!partner) return <LoadingScreen title={title} read={read} />;
  const name = nameOf(partner.fullName);
  const params = { id: partner.id };
  return (
    <ReasonForm
      title={title}
      effect={t(`${words}.effect`)}
      submitLabel={t(`${words}.action`)}
      submit={(reason) =>
        send(
          write("POST /staff/partners/{id}/status", { params, body: { status, reason } }),
          t(`${words}.done`, { name }),
        )
      }
    >
      <Row title={name} detail={formatPhone(partner.phone)} />
    </ReasonForm>
  );
}
