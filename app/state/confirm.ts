import { i18n } from "i18n";
import { ask, type Question } from "./prompt";

/** Asks before an act, which `main` names. */
export const confirm = async (question: Omit<Question, "other">): Promise<boolean> =>
  (await ask({ ...question, other: i18n.t("common.notNow") })) === "main";

/** For an act that must never follow from habit, so the filled button is the way out. */
export const confirmWarily = async (question: Omit<Question, "other">): Promise<boolean> =>
  (await ask({ ...question, main: i18n.t("common.notNow"), other: question.main })) === "other";
