import IconEdit from "@material-symbols/svg-400/rounded/edit.svg";
import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { i18n } from "i18n";
import { ask } from "state/prompt";

/** Asks before typed text is thrown away. */
export function useLeaveGuard(unsaved: boolean): void {
  const navigation = useNavigation();
  usePreventRemove(unsaved, ({ data }) => {
    void ask({
      icon: IconEdit,
      tone: "warn",
      title: i18n.t("form.leaveTitle"),
      main: i18n.t("form.keepEditing"),
      other: i18n.t("form.discard"),
    }).then((answer) => answer === "other" && navigation.dispatch(data.action));
  });
}
