import type { Point } from "core/geo";
import Constants from "expo-constants";
import { Fragment, useEffect, useEffectEvent, useRef, useState } from "react";
import { Platform, StyleSheet } from "react-native";
import MapView, { Marker, Polyline, PROVIDER_GOOGLE } from "react-native-maps";

export interface TileMapProps {
  pins: { point: Point; label: string; color: string }[];
  position?: Point | null;
  line?: Point[];
  lineColor: string;
  onPick?(point: Point): void;
  /** There is no event for tiles that fail: this one just never comes. */
  onLoaded(): void;
}

/** Mounting Google's map without a key crashes the app. */
export const hasTileMap: boolean = Constants.expoConfig?.extra?.hasMapsKey?.[Platform.OS] === true;

const INDIA = { latitude: 22, longitude: 79, latitudeDelta: 28, longitudeDelta: 28 };
/** About 400 m, so that a lone pin shows its streets. */
const LEAST_SPAN_DEGREES = 0.004;
const MARGIN = 1.5;
const METRES_PER_DEGREE = 111_000;

const toLatLng = ({ lat, lng }: Point) => ({ latitude: lat, longitude: lng });

function extent(values: number[]) {
  const [low, high] = [Math.min(...values), Math.max(...values)];
  return { middle: (low + high) / 2, span: Math.max((high - low) * MARGIN, LEAST_SPAN_DEGREES) };
}

function regionAround(points: Point[]) {
  if (points.length === 0) return INDIA;
  const lat = extent(points.map((point) => point.lat));
  const lng = extent(points.map((point) => point.lng));
  return {
    latitude: lat.middle,
    longitude: lng.middle,
    latitudeDelta: lat.span,
    longitudeDelta: lng.span,
  };
}

/** Fills its parent. */
export default function TileMap(props: TileMapProps) {
  const { pins, position, line = [], lineColor, onPick, onLoaded } = props;
  const map = useRef<MapView>(null);
  const [ready, setReady] = useState(false);
  const tapped = useRef(false);
  const region = regionAround([...pins.map((pin) => pin.point), ...(position ? [position] : [])]);

  // Android measures dashes in pixels, and iOS in metres on the ground.
  const span = Math.max(region.latitudeDelta, region.longitudeDelta);
  const dashUnit = Platform.OS === "ios" ? Math.round((span * METRES_PER_DEGREE) / 100) : 8;

  // The view follows new pins, but not each step of the position, nor a pin that was set by a tap.
  const shown = JSON.stringify([pins.map((pin) => pin.point), Boolean(position)]);
  const fit = useEffectEvent(() => {
    if (!tapped.current) map.current?.animateToRegion(region);
    tapped.current = false;
  });
  useEffect(() => {
    if (ready) fit();
  }, [ready, shown]);

  // On Android a child that is put in before another takes its place in the library's list, and the
  // other can never be removed. So when the children change, all of them are replaced.
  const children = JSON.stringify([line.length > 1, pins.map((pin) => pin.color)]);

  return (
    <MapView
      ref={map}
      style={StyleSheet.absoluteFill}
      provider={PROVIDER_GOOGLE}
      initialRegion={region}
      toolbarEnabled={false}
      rotateEnabled={false}
      pitchEnabled={false}
      poiClickEnabled={false}
      showsMyLocationButton={false}
      showsUserLocation={Boolean(position)}
      onMapReady={() => setReady(true)}
      onMapLoaded={onLoaded}
      onPress={({ nativeEvent: { coordinate, action } }) => {
        if (!onPick || action === "marker-press") return;
        tapped.current = true;
        onPick({ lat: coordinate.latitude, lng: coordinate.longitude });
      }}
    >
      <Fragment key={children}>
        {line.length > 1 && (
          <Polyline
            coordinates={line.map(toLatLng)}
            strokeColor={lineColor}
            strokeWidth={4}
            lineCap="butt"
            lineDashPattern={[3 * dashUnit, 2 * dashUnit]}
          />
        )}
        {pins.map(({ point, label, color }, index) => (
          <Marker key={index} coordinate={toLatLng(point)} title={label} pinColor={color} />
        ))}
      </Fragment>
    </MapView>
  );
}
