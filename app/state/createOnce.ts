import IconSaved from "@material-symbols/svg-400/rounded/check_circle.svg";
import { CallError } from "api/request";
import { i18n } from "i18n";
import { ask } from "./prompt";

/**
 * A form keeps one id for all its tries. If an earlier try was saved, and only its reply was lost,
 * staff are told so and this resolves to null, for the form to open that record.
 */
export async function createOnce<Created>(creating: Promise<Created>): Promise<Created | null> {
  try {
    return await creating;
  } catch (error) {
    if (!(error instanceof CallError) || error.body?.code !== "id_in_use") throw error;
    await ask({
      icon: IconSaved,
      tone: "warn",
      title: i18n.t("staff:shared.savedBefore"),
      lines: [i18n.t("staff:shared.savedBeforeText")],
      main: i18n.t("staff:shared.seeSaved"),
    });
    return null;
  }
}
