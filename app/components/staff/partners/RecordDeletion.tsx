import IconDelete from "@material-symbols/svg-400/rounded/delete.svg";
import { Failure } from "components/Banner";
import Button from "components/Button";
import { useAction } from "hooks/useAction";
import { useNav } from "hooks/useNav";
import { useTranslation } from "react-i18next";
import { confirmWarily } from "state/confirm";
import { write } from "state/write";

/** For a partner who asks for deletion by contacting the operator, as the statement says they may. */
export default function RecordDeletion({ partnerId }: { partnerId: string }) {
  const { t } = useTranslation("staff");
  const navigation = useNav();
  const record = useAction(async () => {
    const confirmed = await confirmWarily({
      icon: IconDelete,
      tone: "warn",
      title: t("partner.recordDeletionQuestion"),
      lines: [t("partner.recordDeletionText")],
      main: t("partner.recordDeletion"),
    });
    if (!confirmed) return;
    await write("POST /staff/partners/{id}/deletion-request", { params: { id: partnerId } });
    navigation.navigate("DeletionRequests");
  });
  return (
    <>
      <Button
        small
        kind="bare"
        label={t("partner.recordDeletion")}
        busy={record.isPending}
        onPress={() => record.mutate()}
      />
      <Failure message={record.error?.message} />
    </>
  );
}
