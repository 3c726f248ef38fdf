import TileMap, { hasTileMap } from "device/TileMap";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { SIZE, usePalette } from "utils/theme";
import MapSketch, { type MapContent } from "./MapSketch";

interface Props extends MapContent {
  label: string;
  height: number;
  /** Lets a scroll that starts on the map move the page. */
  still?: boolean;
}

/** Google's map once its tiles have come. Until then, or without them, the same points as a sketch. */
export default function MapCard({ label, height, still, ...content }: Props) {
  const { card, action } = usePalette();
  const [tiles, setTiles] = useState(false);
  const frame = { height, backgroundColor: card, pointerEvents: still ? "none" : "auto" } as const;
  return (
    <View role="img" aria-label={label} style={[styles.map, frame]}>
      {hasTileMap && <TileMap {...content} lineColor={action} onLoaded={() => setTiles(true)} />}
      {!tiles && (
        <View style={[StyleSheet.absoluteFill, { backgroundColor: card }]}>
          <MapSketch {...content} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ map: { borderRadius: SIZE.corner, overflow: "hidden" } });
