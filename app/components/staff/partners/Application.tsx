import { Card, Fact, Section } from "components/Layout";
import Photo from "components/Photo";
import Text from "components/Text";
import type { Partner } from "core/api/partner";
import { LOCALES } from "core/locales/index";
import { useTranslation } from "react-i18next";
import { formatInstant } from "utils/format";

const PHOTO = { aspectRatio: 3 / 2, width: "100%", maxWidth: 480 } as const;

export default function Application({ partner }: { partner: Partner }) {
  const { t } = useTranslation("staff");
  const { appliedAt, idPhotoUrl, noticeVersion, noticeLanguage } = partner;
  return (
    <Section title={t("partner.application")}>
      {appliedAt ? (
        <Card>
          <Fact label={t("partner.city")} value={partner.city} />
          <Fact label={t("partner.radius")} value={t("partner.km", { km: partner.radiusKm })} />
          <Fact label={t("partner.applied")} value={formatInstant(appliedAt)} />
          {noticeVersion && noticeLanguage && (
            <Fact
              label={t("partner.noticesShown")}
              value={t("partner.version", {
                noticeVersion,
                language: LOCALES[noticeLanguage].name,
              })}
            />
          )}
        </Card>
      ) : (
        <Text quiet>{t("partner.notApplied")}</Text>
      )}
      {idPhotoUrl && (
        <>
          <Text kind="strong">{t("partner.idPhoto")}</Text>
          <Photo
            full
            photo={{ id: idPhotoUrl, fileUrl: idPhotoUrl }}
            label={t("partner.idPhoto")}
            style={PHOTO}
          />
        </>
      )}
    </Section>
  );
}
