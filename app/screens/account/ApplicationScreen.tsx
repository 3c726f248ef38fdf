import CityField from "components/account/CityField";
import IdPhotoField from "components/account/IdPhotoField";
import NoticeCards from "components/account/NoticeCards";
import RadiusField from "components/account/RadiusField";
import Banner from "components/Banner";
import Field from "components/Field";
import FormScreen from "components/FormScreen";
import { Section } from "components/Layout";
import ProfileButton from "components/ProfileButton";
import type { Partner } from "core/api/partner";
import { useApplication } from "hooks/account/useApplication";
import { useNav } from "hooks/useNav";
import { useTranslation } from "react-i18next";
import { usePartner } from "state/session";

function Application({ partner }: { partner: Partner }) {
  const { t } = useTranslation();
  const navigation = useNav();
  const { form, editing, idPhoto, photoMissing } = useApplication(partner, navigation.goBack);
  return (
    <FormScreen
      title={t("application.title")}
      exit={editing ? "close" : "none"}
      action={!editing && <ProfileButton />}
      form={form}
      submitLabel={t("application.send")}
    >
      {partner.rejectReason ? (
        <Banner title={t("application.sentBack")} lines={[partner.rejectReason]} />
      ) : null}
      <Field
        label={t("application.fullName")}
        autoComplete="name"
        autoCapitalize="words"
        {...form.field("fullName")}
      />
      <Field
        label={t("application.phone")}
        hint={t("application.phoneHint")}
        inputMode="tel"
        autoComplete="tel"
        {...form.field("phone")}
      />
      <CityField {...form.field("city")} />
      <RadiusField {...form.field("radiusKm")} />
      <Section title={t("application.readFirst")}>
        <NoticeCards />
      </Section>
      <IdPhotoField idPhoto={idPhoto} sentUrl={partner.idPhotoUrl} missing={photoMissing} />
    </FormScreen>
  );
}

export default function ApplicationScreen() {
  const partner = usePartner();
  return partner && <Application partner={partner} />;
}
