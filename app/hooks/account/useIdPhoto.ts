import { api } from "core/api/request";
import { pickIdPhoto, recoverIdPhoto } from "device/photos";
import { useAction } from "hooks/useAction";
import { i18n } from "i18n";
import { useEffect, useState } from "react";
import { updatePartner } from "state/account";
import { call } from "state/session";

const UPLOAD_MS = 60_000;

/** A picked ID photo stays on the phone until `send`. */
export function useIdPhoto() {
  const [picked, setPicked] = useState<Uint8Array | null>(null);
  const pick = useAction(async (source: "camera" | "library" | "recovered") => {
    const picking = source === "recovered" ? recoverIdPhoto() : pickIdPhoto(source);
    const bytes = await picking.catch((error: { code?: string }) => {
      const denied = error.code === "camera_denied";
      throw new Error(i18n.t(denied ? "application.cameraDenied" : "application.notAnImage"));
    });
    if (bytes) setPicked(bytes);
  });

  const { mutate } = pick;
  useEffect(() => mutate("recovered"), [mutate]);

  async function send() {
    if (!picked) return;
    updatePartner(await call(api("PUT /me/id-photo", { bytes: picked, timeoutMs: UPLOAD_MS })));
    setPicked(null);
  }

  return { picked, pick, send };
}

export type IdPhoto = ReturnType<typeof useIdPhoto>;
