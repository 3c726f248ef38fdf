import IconCall from "@material-symbols/svg-400/rounded/call.svg";
import IconNavigate from "@material-symbols/svg-400/rounded/near_me.svg";
import IconNote from "@material-symbols/svg-400/rounded/sticky_note_2.svg";
import Banner from "components/Banner";
import Button from "components/Button";
import { Card, Line } from "components/Layout";
import Text from "components/Text";
import type { Job } from "core/api/job";
import { maskPhone } from "core/phone";
import { dial } from "device/links";
import { useNav } from "hooks/useNav";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

/** The address, the customer, and how to reach both. */
export default function Whereabouts({ job }: { job: Job }) {
  const { t } = useTranslation();
  const navigation = useNav();
  const { assignmentId, customerName, customerPhone } = job;
  return (
    <>
      <Card>
        <Text selectable>{job.address}</Text>
        {job.status === "accepted" && (
          <Button
            kind="outline"
            icon={IconNavigate}
            label={t("job.navigate")}
            onPress={() => navigation.navigate("Navigate", { assignmentId })}
          />
        )}
        {customerPhone && (
          <Line spread>
            <View style={{ flexShrink: 1 }}>
              <Text kind="strong">{customerName}</Text>
              <Text quiet>{maskPhone(customerPhone)}</Text>
            </View>
            <Button
              small
              kind="outline"
              icon={IconCall}
              label={t("job.call")}
              onPress={() => dial(customerPhone)}
            />
          </Line>
        )}
      </Card>
      {job.notes && (
        <Banner icon={IconNote} tone="plain" title={t("job.notes")} lines={[job.notes]} />
      )}
    </>
  );
}
