import Banner from "components/Banner";
import Button from "components/Button";
import { Line } from "components/Layout";
import type { Payee } from "core/api/payRun";
import { formatPhone } from "core/phone";
import { useTranslation } from "react-i18next";
import { joined } from "utils/joined";
import { nameOf } from "utils/staffWords";

const MOST_NAMED = 50;

interface Props {
  kind: "withoutPayTo" | "withProofToCheck";
  payees: Payee[];
  onOpen(partnerId: string): void;
}

/** Names those whom staff should look at before a pay run. */
export default function PayeeWarning({ kind, payees, onOpen }: Props) {
  const { t } = useTranslation("staff");
  const count = payees.length;
  if (count === 0) return null;
  return (
    <Banner
      title={t(`payRun.${kind}`, { count })}
      lines={[
        t(`payRun.${kind}Text`),
        count > MOST_NAMED && t("payRun.firstNamed", { number: MOST_NAMED }),
      ]}
    >
      <Line>
        {payees.slice(0, MOST_NAMED).map(({ id, fullName, phone }) => (
          <Button
            key={id}
            small
            kind="outline"
            label={joined(nameOf(fullName), formatPhone(phone))}
            onPress={() => onOpen(id)}
          />
        ))}
      </Line>
    </Banner>
  );
}
