import type { Point } from "core/geo";
import { useState } from "react";
import { Pressable, StyleSheet } from "react-native";
import Svg, { Circle, G, Path, Polyline, Text as SvgText } from "react-native-svg";
import { formatDistance } from "utils/format";
import { fitToBox } from "utils/projection";
import { usePalette } from "utils/theme";

export interface MapContent {
  /** `label` is a character or two, drawn in the pin. */
  pins: { point: Point; label: string; color: string }[];
  position?: Point | null;
  line?: Point[];
  onPick?(point: Point): void;
}

const PIN = "M0 0C-4 -8 -13 -14 -13 -24A13 13 0 1 1 13 -24C13 -14 4 -8 0 0Z";
const FONT = { fontFamily: "Montserrat-Bold", fontSize: 15 };

/** The map's points, to scale and north up, for when there are no tiles. */
export default function MapSketch({ pins, position, line = [], onPick }: MapContent) {
  const palette = usePalette();
  const [{ width, height }, setBox] = useState({ width: 0, height: 0 });
  const points = [...pins.map((pin) => pin.point), ...line, ...(position ? [position] : [])];
  const fit = width > 0 && points.length > 0 ? fitToBox(points, width, height) : null;
  const here = position && fit?.toScreen(position);

  const rules = (length: number, draw: (at: number) => string) =>
    Array.from({ length: fit ? Math.ceil(length / fit.gridPx) : 0 }, (_, index) =>
      draw(12 + index * (fit?.gridPx ?? 0)),
    ).join("");

  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent }) => setBox(nativeEvent.layout)}
      onPressIn={({ nativeEvent: { locationX: x, locationY: y } }) => {
        if (fit && Number.isFinite(x)) onPick?.(fit.toPoint({ x, y }));
      }}
    >
      {fit && (
        <Svg width={width} height={height} pointerEvents="none">
          <Path
            d={rules(width, (x) => `M${x} 0V${height}`) + rules(height, (y) => `M0 ${y}H${width}`)}
            stroke={palette.line}
            strokeWidth={0.5}
          />
          <Polyline
            points={line
              .map(fit.toScreen)
              .map(({ x, y }) => `${x},${y}`)
              .join(" ")}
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
          {pins.map(({ point, label, color }, index) => {
            const { x, y } = fit.toScreen(point);
            return (
              <G key={index} transform={`translate(${x} ${y})`}>
                <Path d={PIN} fill={color} stroke={palette.ground} strokeWidth={1.5} />
                <SvgText y={-18.5} textAnchor="middle" fill={palette.ground} {...FONT}>
                  {label || "•"}
                </SvgText>
              </G>
            );
          })}
          <Path
            d={`M12 ${height - 16}v6h${fit.gridPx}v-6`}
            fill="none"
            stroke={palette.quiet}
            strokeWidth={2}
          />
          <SvgText x={20 + fit.gridPx} y={height - 9} fill={palette.quiet} {...FONT}>
            {formatDistance(fit.gridM)}
          </SvgText>
        </Svg>
      )}
    </Pressable>
  );
}
