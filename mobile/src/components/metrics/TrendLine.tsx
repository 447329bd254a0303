import { type ReactElement, useId, useState } from "react";
import { View } from "react-native";
import Svg, { Circle, Defs, G, Line, LinearGradient, Path, Stop } from "react-native-svg";
import { createTrendGeometry } from "../../lib/trend-geometry";

const DOT_RADIUS = 3;
/** Keeps the dots at the edges of the plot inside the SVG. */
const INSET = DOT_RADIUS + 1;

interface TrendLineProps {
  values: readonly (number | null)[];
  /** For screen readers. It must state the values. */
  label: string;
  color: string;
  height: number;
}

export function TrendLine({ values, label, color, height }: TrendLineProps): ReactElement {
  const gradientId = useId();
  const [width, setWidth] = useState(0);
  const plotWidth = width - 2 * INSET;
  const plotHeight = height - 2 * INSET;
  const { linePath, areaPath, dots } = createTrendGeometry(values, plotWidth, plotHeight);
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={{ height }}
    >
      {plotWidth > 0 && (
        <Svg width="100%" height={height}>
          <Defs>
            <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
              <Stop offset={0} stopColor={color} stopOpacity={0.24} />
              <Stop offset={1} stopColor={color} stopOpacity={0} />
            </LinearGradient>
          </Defs>
          <G transform={`translate(${INSET} ${INSET})`}>
            <Line
              x2={plotWidth}
              y1={plotHeight}
              y2={plotHeight}
              stroke={color}
              strokeOpacity={0.3}
              strokeDasharray="2 4"
            />
            <Path d={areaPath} fill={`url(#${gradientId})`} />
            <Path
              d={linePath}
              fill="none"
              stroke={color}
              strokeWidth={2}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
            {dots.map(({ x, y }) => (
              <Circle key={x} cx={x} cy={y} r={DOT_RADIUS} fill={color} />
            ))}
          </G>
        </Svg>
      )}
    </View>
  );
}
