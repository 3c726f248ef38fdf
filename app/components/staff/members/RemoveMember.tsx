import IconRemove from "@material-symbols/svg-400/rounded/person_remove.svg";
import { Failure } from "components/Banner";
import Button from "components/Button";
import type { Partner } from "core/api/partner";
import { showToast } from "device/toast";
import { useAction } from "hooks/useAction";
import { useTranslation } from "react-i18next";
import { confirmWarily } from "state/confirm";
import { write } from "state/write";

export default function RemoveMember({ member }: { member: Pick<Partner, "id" | "fullName"> }) {
  const { t } = useTranslation("staff");
  const name = member.fullName;
  const remove = useAction(async () => {
    const confirmed = await confirmWarily({
      icon: IconRemove,
      tone: "bad",
      title: t("members.removeQuestion", { name }),
      lines: [t("members.removeEffect")],
      main: t("members.remove"),
    });
    if (!confirmed) return;
    await write("POST /staff/members/{id}/remove", { params: { id: member.id } });
    showToast(t("members.removed", { name }));
  });
  return (
    <>
      <Button
        small
        kind="danger"
        label={t("members.remove")}
        spoken={`${t("members.remove")}: ${name}`}
        busy={remove.isPending}
        onPress={() => remove.mutate()}
      />
      <Failure message={remove.error?.message} />
    </>
  );
}
