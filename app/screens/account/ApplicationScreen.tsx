import IconLibrary from "@material-symbols/svg-400/rounded/image.svg";
import IconCamera from "@material-symbols/svg-400/rounded/photo_camera.svg";
import NoticeCards from "components/account/NoticeCards";
import RadiusField from "components/account/RadiusField";
import Button from "components/Button";
import Field, { FieldError } from "components/Field";
import FormScreen from "components/FormScreen";
import { Line, Section } from "components/Layout";
import Photo from "components/Photo";
import ProfileButton from "components/ProfileButton";
import Text from "components/Text";
import type { Partner } from "core/api/partner";
import { useApplication } from "hooks/account/useApplication";
import { useNav } from "hooks/useNav";
import { useTranslation } from "react-i18next";
import { usePartner } from "state/session";

function Application({ partner }: { partner: Partner }) {
  const { t } = useTranslation();
  const navigation = useNav();
  const editing = partner.appliedAt !== null;
  const { form, idPhoto, photoMissing } = useApplication(
    partner,
    () => editing && navigation.goBack(),
  );
  const photoUrl = partner.idPhotoUrl;
  const pickButton = (source: "camera" | "library") => (
    <Button
      small
      kind="outline"
      icon={source === "camera" ? IconCamera : IconLibrary}
      label={t(`application.${source}`)}
      busy={idPhoto.isPending && idPhoto.variables === source}
      onPress={() => idPhoto.mutate(source)}
      style={{ flexGrow: 1 }}
    />
  );
  return (
    <FormScreen
      title={t("application.title")}
      exit={editing ? "close" : "none"}
      action={!editing && <ProfileButton />}
      form={form}
      submitLabel={t("application.send")}
    >
      <Field
        label={t("application.fullName")}
        autoComplete="name"
        autoCapitalize="words"
        {...form.field("fullName")}
      />
      <Field
        label={t("application.phone")}
        inputMode="tel"
        autoComplete="tel"
        {...form.field("phone")}
      />
      <Field label={t("application.city")} autoCapitalize="words" {...form.field("city")} />
      <RadiusField {...form.field("radiusKm")} />
      <Section title={t("application.readFirst")}>
        <NoticeCards />
      </Section>
      <Section title={t("application.idPhoto")}>
        <Text quiet>{t("application.idPhotoText")}</Text>
        {photoUrl && (
          <Photo
            full
            photo={{ id: photoUrl, fileUrl: photoUrl }}
            label={t("application.idPhoto")}
            style={{ height: 180 }}
          />
        )}
        <Line>
          {pickButton("camera")}
          {pickButton("library")}
        </Line>
        {photoMissing && <FieldError error={t("application.photoNeeded")} />}
      </Section>
    </FormScreen>
  );
}

export default function ApplicationScreen() {
  const partner = usePartner();
  return partner && <Application partner={partner} />;
}
