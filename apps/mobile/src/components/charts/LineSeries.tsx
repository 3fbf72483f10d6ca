import type { ReactElement } from "react";
import { Circle, G, Path } from "react-native-svg";

import { useThemeColors } from "../../theme";
import type { ChartScale } from "./chartScale";

const MARKER_RADIUS = 5;

type Point = { x: number; y: number };

type LineSeriesProps = {
  scale: ChartScale;
  /** A null leaves a gap in the line. */
  values: readonly (number | null)[];
  color: string;
  isDashed?: boolean;
  hasArea?: boolean;
  markedIndex?: number;
};

function splitIntoSegments(values: LineSeriesProps["values"], scale: ChartScale): Point[][] {
  const segments: Point[][] = [];
  values.forEach((value, index) => {
    if (value === null) return;
    if ((values[index - 1] ?? null) === null) segments.push([]);
    segments.at(-1)?.push({ x: scale.getX(index), y: scale.getY(value) });
  });
  return segments;
}

/** A Catmull-Rom spline through `points`, as cubic Bézier curves. */
function createLinePath(points: readonly Point[]): string {
  return points
    .map((end, index) => {
      const start = points[index - 1];
      if (!start) return `M${end.x},${end.y}h0`;
      const startSlope = (end.y - (points[index - 2] ?? start).y) / 6;
      const endSlope = ((points[index + 1] ?? end).y - start.y) / 6;
      const step = (end.x - start.x) / 3;
      return `C${start.x + step},${start.y + startSlope} ${end.x - step},${end.y - endSlope} ${end.x},${end.y}`;
    })
    .join("");
}

export function LineSeries({
  scale,
  values,
  color,
  isDashed = false,
  hasArea = false,
  markedIndex = -1,
}: LineSeriesProps): ReactElement {
  const colors = useThemeColors();
  const segments = splitIntoSegments(values, scale);
  const markedValue = values[markedIndex] ?? null;
  const createAreaPath = (points: Point[]): string =>
    `${createLinePath(points)}V${scale.height}H${points[0]?.x}Z`;
  return (
    <G>
      {hasArea && <Path d={segments.map(createAreaPath).join("")} fill={color} opacity={0.16} />}
      <Path
        d={segments.map(createLinePath).join("")}
        fill="none"
        stroke={color}
        strokeWidth={isDashed ? 1.5 : 2.5}
        strokeDasharray={isDashed ? "3 4" : undefined}
        strokeLinecap="round"
      />
      {markedValue !== null && (
        <Circle
          cx={Math.min(
            Math.max(scale.getX(markedIndex), MARKER_RADIUS),
            scale.width - MARKER_RADIUS,
          )}
          cy={scale.getY(markedValue)}
          r={MARKER_RADIUS}
          fill={colors.text}
          stroke={colors.surface}
          strokeWidth={2}
        />
      )}
    </G>
  );
}
