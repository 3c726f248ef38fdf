import type { Partner } from "core/api/partner";
import { NOTICE_VERSION } from "core/notices/index";
import { formatPhone } from "core/phone";
import { applicationSchema } from "core/schemas/partner";
import { useForm } from "hooks/useForm";
import { currentLanguage } from "i18n";
import { useEffect, useState } from "react";
import { updatePartner } from "state/account";
import { saveSettings, useSettings } from "state/settings";
import { write } from "state/write";
import { useIdPhoto } from "./useIdPhoto";

export function useApplication(partner: Partner, onEdited: () => void) {
  const [initial] = useState(
    () =>
      useSettings.getState().applicationDraft ?? {
        fullName: partner.fullName,
        phone: formatPhone(partner.phone),
        city: partner.city,
        radiusKm: String(partner.radiusKm),
      },
  );
  const idPhoto = useIdPhoto();
  const hasPhoto = Boolean(idPhoto.picked ?? partner.idPhotoUrl);
  const editing = partner.appliedAt !== null;
  const form = useForm({
    schema: applicationSchema,
    initial,
    toInput: (typed) => ({
      ...typed,
      noticeVersion: NOTICE_VERSION,
      noticeLanguage: currentLanguage(),
    }),
    async submit(application) {
      idPhoto.pick.reset();
      if (!hasPhoto) return;
      // A new application needs its photo first. An edit that is refused must leave the old one.
      if (!editing) await idPhoto.send();
      const applied = await write("POST /application", { body: application });
      await saveSettings({ applicationDraft: null });
      updatePartner(applied);
      if (!editing) return;
      await idPhoto.send();
      onEdited();
    },
  });

  const { values, dirty } = form;
  useEffect(() => {
    if (dirty) void saveSettings({ applicationDraft: values });
  }, [values, dirty]);

  return {
    form: {
      ...form,
      // What was typed is kept as a draft, so only a new photo is lost by leaving.
      dirty: editing && idPhoto.picked !== null,
      failure: idPhoto.pick.error?.message ?? form.failure,
    },
    editing,
    idPhoto,
    photoMissing: form.refusals > 0 && !hasPhoto,
  };
}
