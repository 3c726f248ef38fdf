import IconLibrary from "@material-symbols/svg-400/rounded/image.svg";
import IconCamera from "@material-symbols/svg-400/rounded/photo_camera.svg";
import { Failure } from "components/Banner";
import Button from "components/Button";
import Field from "components/Field";
import { Line, Section } from "components/Layout";
import NoticeCards from "components/NoticeCards";
import Photo from "components/Photo";
import ProfileButton from "components/ProfileButton";
import RadiusField from "components/RadiusField";
import Screen from "components/Screen";
import Text from "components/Text";
import type { Partner } from "core/api/partner";
import { usePartner } from "hooks/session";
import { useApplication } from "hooks/useApplication";
import { useNav } from "hooks/useNav";
import { useTranslation } from "react-i18next";

function Application({ partner }: { partner: Partner }) {
  const { t } = useTranslation();
  const navigation = useNav();
  const editing = partner.appliedAt !== null;
  const { form, idPhoto } = useApplication(partner, () => editing && navigation.goBack());
  const photoUrl = partner.idPhotoUrl;
  const pickButton = (source: "camera" | "library") => (
    <Button
      small
      kind="outline"
      icon={source === "camera" ? IconCamera : IconLibrary}
      label={t(`application.${source}`)}
      busy={idPhoto.isPending && idPhoto.variables === source}
      onPress={() => idPhoto.mutate(source)}
    />
  );
  // Leaving needs no question, because what was typed is kept as a draft.
  return (
    <Screen
      title={t("application.title")}
      exit={editing ? "close" : "none"}
      action={!editing && <ProfileButton />}
      footer={
        <>
          <Failure message={idPhoto.error?.message ?? form.failure} />
          <Button
            label={t("application.send")}
            busy={form.busy}
            onPress={() => {
              idPhoto.reset();
              form.submit();
            }}
          />
        </>
      }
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
      </Section>
    </Screen>
  );
}

export default function ApplicationScreen() {
  const partner = usePartner();
  return partner && <Application partner={partner} />;
}
