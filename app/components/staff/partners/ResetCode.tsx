import IconKey from "@material-symbols/svg-400/rounded/key.svg";
import { Failure } from "components/Banner";
import Button from "components/Button";
import { useAction } from "hooks/useAction";
import { useTranslation } from "react-i18next";
import { confirm } from "state/confirm";
import { ask } from "state/prompt";
import { write } from "state/write";
import { formatInstant } from "utils/format";

export default function ResetCode({ partnerId }: { partnerId: string }) {
  const { t } = useTranslation(["staff", "app"]);
  const issue = useAction(async () => {
    const confirmed = await confirm({
      icon: IconKey,
      tone: "warn",
      title: t("partner.resetQuestion"),
      lines: [t("partner.resetEffect")],
      main: t("partner.resetIssue"),
    });
    if (!confirmed) return;
    const { code, expiresAt } = await write("POST /staff/partners/{id}/reset-code", {
      params: { id: partnerId },
    });
    const lines = [t("partner.resetCodeText", { until: formatInstant(expiresAt) })];
    void ask({ icon: IconKey, title: code, lines, main: t("app:common.close") });
  });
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
