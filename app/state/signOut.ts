import IconSignOut from "@material-symbols/svg-400/rounded/logout.svg";
import { i18n } from "i18n";
import { describeUnsent } from "utils/sendState";
import { endAccount } from "./account";
import { ask } from "./prompt";
import { signedIn } from "./session";

/** Asks first if work is unsent or awaits GPS, or if it would end duty. */
export async function signOut(): Promise<void> {
  const account = signedIn();
  const state = account.outbox?.getState();
  const lines = [
    ...(state?.unsent.jobs ? [describeUnsent(state.unsent), i18n.t("signOut.kept")] : []),
    ...(state?.tracking ? [i18n.t("signOut.endsDuty")] : []),
    ...(state?.awaitingGps
      ? [i18n.t("duty.awaitingTitle", { count: state.awaitingGps }), i18n.t("duty.awaitingText")]
      : []),
  ];
  if (lines.length > 0) {
    const answer = await ask({
      icon: IconSignOut,
      tone: "warn",
      title: i18n.t("signOut.title"),
      lines,
      main: i18n.t("signOut.stay"),
      other: i18n.t("signOut.anyway"),
    });
    if (answer !== "other") return;
  }
  await endAccount(account);
}
