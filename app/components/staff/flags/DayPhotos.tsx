import IconLook from "@material-symbols/svg-400/rounded/visibility.svg";
import BeforeAfter from "components/BeforeAfter";
import Chip from "components/Chip";
import Text, { Cramped } from "components/Text";
import type { JobPhoto } from "core/api/job";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

// Any wider, and a card would not fit a desktop window.
const SMALL = { width: "100%", maxWidth: 400 } as const;

interface Props {
  photos: JobPhoto[];
  /** Whole photos across the page, in place of thumbnails. */
  full?: boolean;
  captionOf?(photo: JobPhoto): string;
}

/** A job's photos for staff, each with its damage mark and any doubt about it. */
export default function DayPhotos({ photos, full, captionOf }: Props) {
  const { t } = useTranslation("staff");
  if (photos.length === 0) return null;
  const caption = (photo: JobPhoto) => (
    <>
      {photo.doubt && <Chip icon={IconLook} tone="warn" label={t(`doubt.photo.${photo.doubt}`)} />}
      {captionOf && <Text quiet>{captionOf(photo)}</Text>}
    </>
  );
  return (
    <View style={!full && SMALL}>
      <Cramped>
        <BeforeAfter full={full} photos={photos} caption={caption} />
      </Cramped>
    </View>
  );
}
