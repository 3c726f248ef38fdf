import { announce } from "device/announce";
import { vibrate } from "device/haptics";
import { i18n } from "i18n";
import { ensureLocation } from "./locationPermission";
import { saveOrWarn } from "./record";
import { outbox } from "./session";

/** Going on duty needs location. Going off works at once, with no signal too. */
export async function switchDuty(onDuty: boolean): Promise<void> {
  if (onDuty && !(await ensureLocation())) return vibrate("warning");
  if (!(await saveOrWarn(() => outbox().setDuty(onDuty)))) return;
  vibrate("tap");
  announce(i18n.t(onDuty ? "duty.on" : "duty.off"));
}
