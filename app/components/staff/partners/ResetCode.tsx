import IconKey from "@material-symbols/svg-400/rounded/key.svg";
import { Failure } from "components/Banner";
import Button from "components/Button";
import type { Partner } from "core/api/partner";
import { useAction } from "hooks/useAction";
import { useTranslation } from "react-i18next";
import { confirm } from "state/confirm";
import { write } from "state/write";
import { showCode } from "./showCode";

export default function ResetCode({ partner }: { partner: Partner }) {
  const { t } = useTranslation("staff");
  const issue = useAction(async () => {
    const confirmed = await confirm({
      icon: IconKey,
      tone: "warn",
      title: t("partner.resetQuestion"),
      lines: [t("partner.resetEffect")],
      main: t("partner.resetIssue"),
    });
    if (!confirmed) return;
    const code = await write("POST /staff/partners/{id}/reset-code", {
      params: { id: partner.id },
    });
    void showCode(code, partner.signInPhone ?? partner.phone);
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
