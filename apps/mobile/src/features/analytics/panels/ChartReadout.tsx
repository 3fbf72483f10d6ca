import type { ReactElement } from "react";
import { View } from "react-native";

import { Text } from "../../../components";

type ChartReadoutProps = { value: string; label: string; detail: string };

/** The selected point of a chart. Screen readers get it from the chart's own value. */
export function ChartReadout({ value, label, detail }: ChartReadoutProps): ReactElement {
  return (
    <View aria-hidden className="flex-row items-center gap-3">
      <Text variant="numberMedium">{value}</Text>
      <View className="flex-1 items-end">
        <Text variant="captionStrong">{label}</Text>
        <Text variant="caption" tone="muted" className="text-right">
          {detail}
        </Text>
      </View>
    </View>
  );
}
