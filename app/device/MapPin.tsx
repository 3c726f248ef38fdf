import type { Point } from "core/geo";
import { StyleSheet, Text, View } from "react-native";
import { Marker, Polyline } from "react-native-maps";
import { HEAD_RADIUS } from "utils/pinHeads";
import { usePalette } from "utils/theme";

interface Props {
  point: Point;
  head: Point;
  label: string;
  color: string;
}

export const toLatLng = ({ lat, lng }: Point) => ({ latitude: lat, longitude: lng });

/** A head on a stem, as in the sketch. Google's own pin shows no number, and cannot lean aside. */
export default function MapPin({ point, head, label, color }: Props) {
  const { ground } = usePalette();
  return (
    <>
      <Polyline coordinates={[point, head].map(toLatLng)} strokeColor={color} strokeWidth={3} />
      <Marker coordinate={toLatLng(head)} anchor={{ x: 0.5, y: 0.5 }}>
        {/* Android sizes the marker by its first native child, so this must stay one. */}
        <View collapsable={false} style={[styles.head, { backgroundColor: color }]}>
          <Text allowFontScaling={false} style={[styles.label, { color: ground }]}>
            {label || "•"}
          </Text>
        </View>
      </Marker>
    </>
  );
}

const styles = StyleSheet.create({
  head: {
    width: 2 * HEAD_RADIUS,
    height: 2 * HEAD_RADIUS,
    borderRadius: HEAD_RADIUS,
    alignItems: "center",
    justifyContent: "center",
  },
  label: { fontFamily: "Montserrat-Bold", fontSize: 15 },
});
