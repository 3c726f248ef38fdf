import LoadingScreen from "components/staff/LoadingScreen";
import type { SubscriptionDetail } from "core/api/subscription";
import { useSubscription } from "hooks/staff/subscriptions/useSubscription";
import { useSeen } from "hooks/staff/useSeen";
import { type FC, useState } from "react";
import { useTranslation } from "react-i18next";

export interface SubscriptionFormProps {
  /** As it stood when the form opened, whatever is read later. */
  seen: SubscriptionDetail;
  /** Gives a write its `seenRev`. */
  asSeen: ReturnType<typeof useSeen<number>>;
}

interface Props {
  id: string;
  Form: FC<SubscriptionFormProps>;
}

function Opened({ latest, Form }: { latest: SubscriptionDetail; Form: Props["Form"] }) {
  const [seen] = useState(latest);
  return <Form seen={seen} asSeen={useSeen(latest.rev)} />;
}

export default function WithSubscription({ id, Form }: Props) {
  const { t } = useTranslation("staff");
  const read = useSubscription(id);
  return read.data ? (
    <Opened latest={read.data} Form={Form} />
  ) : (
    <LoadingScreen title={t("subscription.title")} read={read} />
  );
}
