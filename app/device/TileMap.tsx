import { METRES_PER_DEGREE, type Point } from "core/geo";
import Constants from "expo-constants";
import { Fragment, useEffect, useEffectEvent, useRef, useState } from "react";
import { Platform, StyleSheet, View } from "react-native";
import MapView, { Polyline, PROVIDER_GOOGLE } from "react-native-maps";
import { headsInRegion, type Region, regionAround } from "utils/mapRegion";
import MapPin, { toLatLng } from "./MapPin";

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

/** Fills its parent. */
export default function TileMap(props: TileMapProps) {
  const { pins, position, line = [], lineColor, onPick, onLoaded } = props;
  const map = useRef<MapView>(null);
  const [ready, setReady] = useState(false);
  const tapped = useRef(false);
  const points = pins.map((pin) => pin.point);
  const here = position ? [position] : [];
  const region = regionAround([...points, ...here]);

  // Which pins would cover each other depends on the zoom, so they are placed each time the map rests.
  const [box, setBox] = useState<{ width: number; height: number }>();
  const [inView, setInView] = useState<Region>();
  const heads = box && inView ? headsInRegion(points, inView, box, here) : points;

  // Android measures dashes in pixels, and iOS in metres on the ground.
  const span = Math.max(region.latitudeDelta, region.longitudeDelta);
  const dashUnit = Platform.OS === "ios" ? Math.round((span * METRES_PER_DEGREE) / 100) : 8;

  // The view follows new pins, but not each step of the position, nor a pin that was set by a tap.
  const shown = JSON.stringify([points, Boolean(position)]);
  const fit = useEffectEvent(() => {
    if (!tapped.current) map.current?.animateToRegion(region);
    tapped.current = false;
  });
  useEffect(() => {
    if (ready) fit();
  }, [ready, shown]);

  // On Android a child that is put in before another takes its place in the library's list, and the
  // other can never be removed. So when the children change, all of them are replaced.
  const children = JSON.stringify([line.length > 1, pins.map(({ color, label }) => color + label)]);

  return (
    // The map itself reports no layout that comes before it is ready.
    <View
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent }) => setBox(nativeEvent.layout)}
    >
      <MapView
        ref={map}
        style={StyleSheet.absoluteFill}
        provider={PROVIDER_GOOGLE}
        initialRegion={region}
        toolbarEnabled={false}
        rotateEnabled={false}
        pitchEnabled={false}
        poiClickEnabled={false}
        moveOnMarkerPress={false}
        showsMyLocationButton={false}
        showsUserLocation={Boolean(position)}
        onMapReady={() => setReady(true)}
        onRegionChangeComplete={setInView}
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
          {pins.map((pin, index) => (
            <MapPin key={index} {...pin} head={heads[index]!} />
          ))}
        </Fragment>
      </MapView>
    </View>
  );
}
