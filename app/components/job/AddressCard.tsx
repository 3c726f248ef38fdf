import IconCall from "@material-symbols/svg-400/rounded/call.svg";
import IconNavigate from "@material-symbols/svg-400/rounded/near_me.svg";
import Button from "components/Button";
import { Card, Line } from "components/Layout";
import Text from "components/Text";
import type { Job } from "core/api/job";
import { maskPhone } from "core/phone";
import { dial } from "device/links";
import { useNav } from "hooks/useNav";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

/** The address, the customer, and how to reach both. */
export default function AddressCard({ job }: { job: Job }) {
  const { t } = useTranslation();
  const navigation = useNav();
  const { assignmentId, customerName, customerPhone } = job;
  return (
    <Card>
      {job.siteName && <Text kind="strong">{job.siteName}</Text>}
      <Text selectable>{job.address}</Text>
      {customerPhone && (
        <Line spread style={styles.customer}>
          <Text kind="strong">{customerName}</Text>
          <Text quiet>{maskPhone(customerPhone)}</Text>
        </Line>
      )}
      <Line>
        {job.status === "accepted" && (
          <Button
            small
            kind="outline"
            icon={IconNavigate}
            label={t("job.navigate")}
            onPress={() => navigation.navigate("Navigate", { assignmentId })}
            style={styles.wide}
          />
        )}
        {customerPhone && (
          <Button
            small
            kind="outline"
            icon={IconCall}
            label={t("job.call")}
            onPress={() => dial(customerPhone)}
            style={styles.wide}
          />
        )}
      </Line>
    </Card>
  );
}

const styles = StyleSheet.create({ customer: { rowGap: 0 }, wide: { flexGrow: 1 } });
