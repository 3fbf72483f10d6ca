import type { ReactElement } from "react";
import { G, Line, Text as SvgText } from "react-native-svg";

import { FONTS, useThemeColors } from "../../theme";
import type { ChartScale } from "./chartScale";

type GridLinesProps = {
  scale: ChartScale;
  lines: readonly { value: number; label: string }[];
  /** The distance from a line to its label's baseline. */
  labelOffset?: number;
};

/** Horizontal lines, each labelled above its right end. */
export function GridLines({ scale, lines, labelOffset = 3 }: GridLinesProps): ReactElement {
  const colors = useThemeColors();
  return (
    <G>
      {lines.map(({ value, label }) => {
        const y = scale.getY(value);
        const textProps = {
          x: scale.width - 2,
          y: y - labelOffset,
          textAnchor: "end",
          fontFamily: FONTS.strong,
          fontSize: 11,
        } as const;
        return (
          <G key={value}>
            <Line x1={0} x2={scale.width} y1={y} y2={y} stroke={colors.text} opacity={0.1} />
            {/* The outline keeps the label legible where a series crosses it. */}
            <SvgText {...textProps} stroke={colors.surface} strokeWidth={3} strokeLinejoin="round">
              {label}
            </SvgText>
            <SvgText {...textProps} fill={colors.textMuted}>
              {label}
            </SvgText>
          </G>
        );
      })}
    </G>
  );
}
