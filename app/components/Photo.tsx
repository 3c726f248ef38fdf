import IconMissing from "@material-symbols/svg-400/rounded/hide_image.svg";
import { useNav } from "hooks/useNav";
import { type PhotoSource, usePhotoUri } from "hooks/usePhotoUri";
import { type ReactNode, useDeferredValue } from "react";
import { ActivityIndicator, Image, type StyleProp, StyleSheet, type ViewStyle } from "react-native";
import { usePalette } from "utils/theme";
import Icon from "./Icon";
import Tappable from "./Tappable";

interface Props {
  photo: PhotoSource;
  label: string;
  /** Lets the enlarged photo be removed from this job. */
  assignmentId?: string;
  /** Loads the whole photo and not its thumbnail. */
  full?: boolean;
  style: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** A photo that enlarges when tapped. */
export default function Photo({ photo, label, assignmentId, full, style, children }: Props) {
  const navigation = useNav();
  const palette = usePalette();
  const { data, isError } = usePhotoUri(photo, !full);
  // The web's Image sets state as it mounts. React takes 50 such urgent renders in a row for a loop.
  const uri = useDeferredValue(data);
  const { id, fileUrl } = photo;
  return (
    <Tappable
      aria-label={label}
      onPress={() =>
        navigation.navigate("Photo", { id, fileUrl, ...(assignmentId && { assignmentId }) })
      }
      style={[styles.frame, { backgroundColor: palette.plain.fill }, style]}
    >
      {uri ? (
        <Image source={{ uri }} aria-hidden resizeMethod="resize" style={StyleSheet.absoluteFill} />
      ) : isError ? (
        <Icon of={IconMissing} color={palette.quiet} />
      ) : (
        <ActivityIndicator aria-hidden color={palette.quiet} />
      )}
      {children}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: "center", justifyContent: "center", borderRadius: 12, overflow: "hidden" },
});
