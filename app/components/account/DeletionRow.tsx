import IconDelete from "@material-symbols/svg-400/rounded/delete.svg";
import Row from "components/Row";
import { useDeletionRequest } from "hooks/account/useDeletionRequest";
import { useNav } from "hooks/useNav";
import { useTranslation } from "react-i18next";

export default function DeletionRow() {
  const { t } = useTranslation();
  const navigation = useNav();
  const { request } = useDeletionRequest();
  return (
    <Row
      icon={IconDelete}
      tone={request ? "warn" : "plain"}
      title={t("deletion.request")}
      detail={request && t(`deletion.${request.status}`)}
      onPress={() => navigation.navigate("Deletion")}
    />
  );
}
