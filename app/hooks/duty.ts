import { announce } from "device/announce";
import { feel } from "device/haptics";
import { i18n } from "i18n";
import { ensureLocation } from "./locationAccess";
import { stored } from "./record";
import { outbox } from "./session";

/** Going on duty needs location. Going off works at once, with no signal too. */
export async function switchDuty(onDuty: boolean): Promise<void> {
  if (onDuty && !(await ensureLocation())) return feel("warning");
  if (!(await stored(() => outbox().setDuty(onDuty)))) return;
  feel("tap");
  announce(i18n.t(onDuty ? "duty.on" : "duty.off"));
}
