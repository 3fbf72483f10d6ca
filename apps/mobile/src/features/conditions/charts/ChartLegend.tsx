import type { ReactElement } from "react";
import { View } from "react-native";
import Svg, { Line } from "react-native-svg";

import { Text } from "../../../components";

export type LegendItem = { label: string; color: string; mark: "dashes" | "band" };

export function ChartLegend({ items }: { items: readonly LegendItem[] }): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-x-4 gap-y-1">
      {items.map(({ label, color, mark }) => (
        <View key={label} className="flex-row items-center gap-1.5">
          <Svg width={17} height={10}>
            <Line
              x2={17}
              y1={5}
              y2={5}
              stroke={color}
              strokeWidth={mark === "band" ? 10 : 1.5}
              strokeDasharray={mark === "dashes" ? "3 4" : undefined}
            />
          </Svg>
          <Text variant="caption" tone="muted">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}
