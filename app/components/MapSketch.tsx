import type { Point } from "core/geo";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, G, Path, Polyline, Text as SvgText } from "react-native-svg";
import { formatDistance } from "utils/format";
import { HEAD_RADIUS, PIN_HEIGHT, placeHeads, type Spot } from "utils/pinHeads";
import { fitToBox, type Projection } from "utils/projection";
import { usePalette } from "utils/theme";

export interface MapContent {
  /** `label` is a character or two, drawn in the pin. */
  pins: { point: Point; label: string; color: string }[];
  position?: Point | null;
  line?: Point[];
  onPick?(point: Point): void;
}

const FONT = { fontFamily: "Montserrat-Bold", fontSize: 15 };

function gridPath({ width, height, gridPx }: Projection): string {
  const rules = (length: number, draw: (at: number) => string) =>
    Array.from({ length: Math.ceil(length / gridPx) }, (_, index) => draw(12 + index * gridPx));
  return [
    ...rules(width, (x) => `M${x} 0V${height}`),
    ...rules(height, (y) => `M0 ${y}H${width}`),
  ].join("");
}

/** A wedge from the place to the head, which is narrower the further the head has had to move. */
function stemPath(tip: Spot, head: Spot): string {
  const [dx, dy] = [head.x - tip.x, head.y - tip.y];
  const spread = (HEAD_RADIUS * PIN_HEIGHT) / (dx * dx + dy * dy);
  const side = (sign: number) => `${head.x + sign * dy * spread} ${head.y - sign * dx * spread}`;
  return `M${tip.x} ${tip.y}L${side(1)}L${side(-1)}Z`;
}

function Drawing({ fit, pins, position, line = [] }: MapContent & { fit: Projection }) {
  const palette = usePalette();
  const { width, height, gridPx, toScreen } = fit;
  const here = position && toScreen(position);
  const tips = pins.map(({ point }) => toScreen(point));
  const heads = placeHeads(tips, fit, here ? [here] : []);
  return (
    <Svg width={width} height={height} pointerEvents="none">
      <Path d={gridPath(fit)} stroke={palette.line} strokeWidth={0.5} />
      <Polyline
        points={line.map(toScreen).flatMap(({ x, y }) => [x, y])}
        fill="none"
        stroke={palette.action}
        strokeWidth={3}
        strokeDasharray="8 7"
      />
      {here && (
        <Circle
          cx={here.x}
          cy={here.y}
          r={8}
          fill={palette.text}
          stroke={palette.ground}
          strokeWidth={3}
        />
      )}
      {pins.map(({ color }, index) => (
        <Path key={index} d={stemPath(tips[index]!, heads[index]!)} fill={color} />
      ))}
      {pins.map(({ label, color }, index) => (
        <G key={index} transform={`translate(${heads[index]!.x} ${heads[index]!.y})`}>
          <Circle r={HEAD_RADIUS} fill={color} />
          <SvgText y={5.5} textAnchor="middle" fill={palette.ground} {...FONT}>
            {label || "•"}
          </SvgText>
        </G>
      ))}
      <Path
        d={`M12 ${height - 16}v6h${gridPx}v-6`}
        fill="none"
        stroke={palette.quiet}
        strokeWidth={2}
      />
      <SvgText x={20 + gridPx} y={height - 9} fill={palette.quiet} {...FONT}>
        {formatDistance(fit.gridM)}
      </SvgText>
    </Svg>
  );
}

/** The map's points, to scale and north up, for when there are no tiles. */
export default function MapSketch(content: MapContent) {
  const { pins, position, line = [], onPick } = content;
  const [{ width, height }, setBox] = useState({ width: 0, height: 0 });
  // The view stays still under a pin that is being moved, until the pin nears its edge.
  const [tapped, setTapped] = useState<Projection>();
  const points = [...pins.map((pin) => pin.point), ...line, ...(position ? [position] : [])];
  const stays = tapped?.width === width && tapped.height === height && points.every(tapped.holds);
  const fit = stays ? tapped : width > 0 && points.length > 0 && fitToBox(points, width, height);
  return (
    <View
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent }) => setBox(nativeEvent.layout)}
      // A touch that becomes a scroll is never released here, so it picks nothing.
      onStartShouldSetResponder={() => onPick !== undefined}
      onResponderRelease={({ nativeEvent: { locationX: x, locationY: y } }) => {
        if (!fit) return;
        setTapped(fit);
        onPick?.(fit.toPoint({ x, y }));
      }}
    >
      {fit && <Drawing fit={fit} {...content} />}
    </View>
  );
}
