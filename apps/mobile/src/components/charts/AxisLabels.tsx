import type { ReactElement } from "react";
import { View } from "react-native";

import { Text } from "../Text";

export type AxisLabel = { index: number; text: string };

type AxisLabelsProps = { labels: readonly AxisLabel[]; pointCount: number };

/** Each label starts at the left edge of its column. */
export function AxisLabels({ labels, pointCount }: AxisLabelsProps): ReactElement {
  return (
    <View aria-hidden className="h-[22px]">
      {labels.map(({ index, text }) => (
        <Text
          key={index}
          variant="caption"
          tone="muted"
          numberOfLines={1}
          maxFontSizeMultiplier={1.15}
          className="absolute top-1"
          style={{ left: `${(index / pointCount) * 100}%` }}
        >
          {text}
        </Text>
      ))}
    </View>
  );
}
