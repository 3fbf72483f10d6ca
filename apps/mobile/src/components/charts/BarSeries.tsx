import type { ReactElement } from "react";
import { G, Rect } from "react-native-svg";

import type { ChartScale } from "./chartScale";

export type Bar = { index: number; value: number; color: string; opacity?: number };

const BAR_WIDTH_FRACTION = 0.76;
const MIN_BAR_HEIGHT = 3;
const MAX_CORNER_RADIUS = 4;

type BarSeriesProps = { scale: ChartScale; bars: readonly Bar[] };

export function BarSeries({ scale, bars }: BarSeriesProps): ReactElement {
  const width = scale.columnWidth * BAR_WIDTH_FRACTION;
  return (
    <G>
      {bars.map(({ index, value, color, opacity }) => {
        const height = Math.max(MIN_BAR_HEIGHT, scale.height - scale.getY(value));
        return (
          <Rect
            key={index}
            x={scale.getX(index) - width / 2}
            y={scale.height - height}
            width={width}
            height={height}
            rx={Math.min(MAX_CORNER_RADIUS, width / 3)}
            fill={color}
            opacity={opacity}
          />
        );
      })}
    </G>
  );
}
