import type { Partner } from "core/api/partner";
import { api } from "core/api/request";
import { NOTICE_VERSION } from "core/notices/index";
import { formatPhone } from "core/phone";
import { applicationSchema } from "core/schemas/partner";
import { pickIdPhoto, recoverIdPhoto } from "device/photos";
import { useAction } from "hooks/useAction";
import { useForm } from "hooks/useForm";
import { currentLanguage, i18n } from "i18n";
import { useEffect, useState } from "react";
import { updatePartner } from "state/account";
import { call } from "state/session";
import { saveSettings, useSettings } from "state/settings";
import { write } from "state/write";

const UPLOAD_MS = 60_000;

async function sendIdPhoto(source: "camera" | "library" | "recovered") {
  const picking = source === "recovered" ? recoverIdPhoto() : pickIdPhoto(source);
  const body = await picking.catch((error: { code?: string }) => {
    const denied = error.code === "camera_denied";
    throw new Error(i18n.t(denied ? "application.cameraDenied" : "application.notAnImage"));
  });
  if (!body) return;
  updatePartner(await call(api("PUT /me/id-photo", { bytes: body, timeoutMs: UPLOAD_MS })));
}

export function useApplication(partner: Partner, onSent: () => void) {
  const [initial] = useState(
    () =>
      useSettings.getState().applicationDraft ?? {
        fullName: partner.fullName,
        phone: formatPhone(partner.phone),
        city: partner.city,
        radiusKm: String(partner.radiusKm),
      },
  );
  const idPhoto = useAction(sendIdPhoto);
  const form = useForm({
    schema: applicationSchema,
    initial,
    toInput: (typed) => ({
      ...typed,
      noticeVersion: NOTICE_VERSION,
      noticeLanguage: currentLanguage(),
    }),
    async submit(application) {
      idPhoto.reset();
      if (!partner.idPhotoUrl) return;
      const applied = await write("POST /application", { body: application });
      await saveSettings({ applicationDraft: null });
      onSent();
      updatePartner(applied);
    },
  });

  const { values, dirty } = form;
  useEffect(() => {
    if (dirty) void saveSettings({ applicationDraft: values });
  }, [values, dirty]);

  const { mutate } = idPhoto;
  useEffect(() => mutate("recovered"), [mutate]);

  return {
    // Leaving needs no question, because what was typed is kept as a draft.
    form: { ...form, dirty: false, failure: idPhoto.error?.message ?? form.failure },
    idPhoto,
    photoMissing: form.refusals > 0 && !partner.idPhotoUrl,
  };
}
