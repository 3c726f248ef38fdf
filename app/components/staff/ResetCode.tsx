import IconKey from "@material-symbols/svg-400/rounded/key.svg";
import { Failure } from "components/Banner";
import Button from "components/Button";
import { Card } from "components/Layout";
import Text from "components/Text";
import type { ResetCode as Code } from "core/api/staff";
import { useAction, write } from "hooks/server";
import { useTranslation } from "react-i18next";
import { formatInstant } from "utils/format";

export default function ResetCode({ partnerId }: { partnerId: string }) {
  const { t } = useTranslation("staff");
  const issue = useAction(() => write<Code>(`/staff/partners/${partnerId}/reset-code`));
  if (issue.data) {
    return (
      <Card role="alert">
        <Text quiet>{t("partner.resetCode")}</Text>
        <Text kind="title" selectable>
          {issue.data.code}
        </Text>
        <Text>{t("partner.resetCodeText", { until: formatInstant(issue.data.expiresAt) })}</Text>
      </Card>
    );
  }
  return (
    <>
      <Button
        small
        kind="outline"
        icon={IconKey}
        label={t("partner.resetCode")}
        busy={issue.isPending}
        onPress={() => issue.mutate()}
      />
      <Failure message={issue.error?.message} />
    </>
  );
}
