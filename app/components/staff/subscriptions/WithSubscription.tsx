import LoadingScreen from "components/staff/LoadingScreen";
import type { SubscriptionDetail } from "core/api/subscription";
import { useSubscription } from "hooks/staff/subscriptions/useSubscription";
import { type FC, useState } from "react";
import { useTranslation } from "react-i18next";

interface Props {
  id: string;
  Form: FC<{ seen: SubscriptionDetail }>;
}

/** Gives a form the subscription as it stood when the form opened, whatever is read later. */
export default function WithSubscription({ id, Form }: Props) {
  const { t } = useTranslation("staff");
  const read = useSubscription(id);
  const [seen, setSeen] = useState(read.data);
  if (read.data && !seen) setSeen(read.data);
  return seen ? (
    <Form seen={seen} />
  ) : (
    <LoadingScreen title={t("subscription.title")} read={read} />
  );
}
