import { Line, Section } from "components/Layout";
import MapCard from "components/MapCard";
import MapsButton from "components/staff/MapsButton";
import Text from "components/Text";
import type { Partner } from "core/api/partner";
import { pinOf } from "core/job/progress";
import { useTranslation } from "react-i18next";
import { formatInstant } from "utils/format";
import { usePalette } from "utils/theme";
import { typePin } from "utils/typed";

export default function LastLocation({ partner }: { partner: Partner }) {
  const { t } = useTranslation("staff");
  const { action } = usePalette();
  const point = pinOf({ lat: partner.lastLat, lng: partner.lastLng });
  const title = t("partner.lastLocation");
  return (
    <Section title={title}>
      {point && partner.lastLocAt ? (
        <>
          <Text>{formatInstant(partner.lastLocAt)}</Text>
          <Text quiet selectable>
            {typePin(point)}
          </Text>
          <MapCard still label={title} height={140} pins={[{ point, label: "", color: action }]} />
          <Line>
            <MapsButton point={point} />
          </Line>
        </>
      ) : (
        <Text quiet>{t("partner.noLocation")}</Text>
      )}
    </Section>
  );
}
