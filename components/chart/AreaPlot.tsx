// The drawing of a value chart: a line over a fading area, with a marker on one point.
import { useId } from "react";
import Svg, {
  Circle,
  Defs,
  G,
  Line,
  LinearGradient,
  Path,
  Stop,
  type PathProps,
} from "react-native-svg";
import { Area, VictoryArea } from "victory-native";

import { useColors } from "../ui";

import type { PlotPoint } from "@/utils/chartPoints";

interface AreaPlotProps {
  width: number;
  height: number;
  /** In pixels from the bottom left corner. */
  points: PlotPoint[];
  marker: PlotPoint;
  hasCursor: boolean;
}

/** Victory's own path adds accessibility props; here the chart as a whole carries the label. */
function DecorativePath({ d, style }: { d?: string; style?: PathProps }) {
  const { fill, stroke } = style ?? {};
  return <Path d={d} fill={fill} stroke={stroke} strokeWidth={2} strokeLinejoin="round" />;
}

export function AreaPlot({ width, height, points, marker, hasCursor }: AreaPlotProps) {
  const { accent, surface, textSecondary } = useColors();
  const gradientId = `gradient${useId().replace(/\W/g, "")}`;
  return (
    <Svg width={width} height={height}>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={accent} stopOpacity={0.24} />
          <Stop offset="1" stopColor={accent} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <VictoryArea
        standalone={false}
        groupComponent={<G />}
        dataComponent={<Area pathComponent={<DecorativePath />} />}
        width={width}
        height={height}
        padding={0}
        domain={{ x: [0, width], y: [0, height] }}
        data={points}
        style={{ data: { fill: `url(#${gradientId})`, stroke: accent } }}
      />
      {hasCursor && (
        <Line
          x1={marker.x}
          x2={marker.x}
          y1={0}
          y2={height}
          stroke={textSecondary}
          strokeDasharray="3 3"
        />
      )}
      <Circle
        cx={marker.x}
        cy={height - marker.y}
        r={5}
        fill={accent}
        stroke={surface}
        strokeWidth={1.5}
      />
    </Svg>
  );
}
