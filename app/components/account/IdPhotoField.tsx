import IconLibrary from "@material-symbols/svg-400/rounded/image.svg";
import IconCamera from "@material-symbols/svg-400/rounded/photo_camera.svg";
import { fromByteArray } from "base64-js";
import Button from "components/Button";
import { FieldError } from "components/Field";
import { Line, Section } from "components/Layout";
import Photo from "components/Photo";
import Text from "components/Text";
import type { IdPhoto } from "hooks/account/useIdPhoto";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { Image } from "react-native";

interface Props {
  idPhoto: IdPhoto;
  /** The photo that the server has, if any. */
  sentUrl: string | null;
  missing: boolean;
}

const SOURCES = { camera: IconCamera, library: IconLibrary };
const PREVIEW = { height: 180, borderRadius: 12 };

export default function IdPhotoField({ idPhoto: { picked, pick }, sentUrl, missing }: Props) {
  const { t } = useTranslation();
  const label = t("application.idPhoto");
  const uri = useMemo(() => picked && `data:image/jpeg;base64,${fromByteArray(picked)}`, [picked]);
  return (
    <Section title={label}>
      <Text quiet>{t("application.idPhotoText")}</Text>
      {uri ? (
        <Image
          role="img"
          aria-label={label}
          source={{ uri }}
          resizeMode="contain"
          style={PREVIEW}
        />
      ) : (
        sentUrl && (
          <Photo full photo={{ id: sentUrl, fileUrl: sentUrl }} label={label} style={PREVIEW} />
        )
      )}
      <Line>
        {(["camera", "library"] as const).map((source) => (
          <Button
            key={source}
            small
            kind="outline"
            icon={SOURCES[source]}
            label={t(`application.${source}`)}
            busy={pick.isPending && pick.variables === source}
            onPress={() => pick.mutate(source)}
            style={{ flexGrow: 1 }}
          />
        ))}
      </Line>
      {missing && <FieldError error={t("application.photoNeeded")} />}
    </Section>
  );
}
