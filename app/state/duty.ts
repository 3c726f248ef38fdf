import IconGate from "@material-symbols/svg-400/rounded/not_listed_location.svg";
import { announce } from "device/announce";
import { vibrate } from "device/haptics";
import { i18n } from "i18n";
import { ensureLocation } from "./locationPermission";
import { ask } from "./prompt";
import { saveOrWarn } from "./record";
import { outbox } from "./session";

/** Only unbroken tracking can confirm the cars that await GPS, so the main answer is to stay on. */
async function mayGoOff(): Promise<boolean> {
  const count = outbox().getState().awaitingGps;
  if (count === 0) return true;
  const answer = await ask({
    icon: IconGate,
    tone: "warn",
    title: i18n.t("duty.awaitingTitle", { count }),
    lines: [i18n.t("duty.awaitingText")],
    main: i18n.t("duty.stayOn"),
    other: i18n.t("duty.goOffAnyway"),
  });
  return answer === "other";
}

/** Going on duty needs location. Going off works at once, with no signal too. */
export async function switchDuty(onDuty: boolean): Promise<void> {
  if (onDuty && !(await ensureLocation())) return vibrate("warning");
  if (!onDuty && !(await mayGoOff())) return;
  if (!(await saveOrWarn(() => outbox().setDuty(onDuty)))) return;
  vibrate("tap");
  announce(i18n.t(onDuty ? "duty.on" : "duty.off"));
}
