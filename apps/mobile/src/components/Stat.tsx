import type { ReactElement } from "react";
import { View } from "react-native";

import { Text, type TextTone, type TextVariant } from "./Text";

const VALUE_VARIANTS = {
  small: "numberSmall",
  regular: "number",
  medium: "numberMedium",
  large: "numberLarge",
} as const satisfies Record<string, TextVariant>;

type StatProps = {
  label: string;
  value: string | number;
  unit?: string;
  size?: keyof typeof VALUE_VARIANTS;
  tone?: TextTone;
  className?: string;
};

export function Stat({
  label,
  value,
  unit,
  size = "regular",
  tone,
  className,
}: StatProps): ReactElement {
  return (
    <View
      accessible
      role="group"
      aria-label={`${label} ${value} ${unit ?? ""}`.trim()}
      className={className}
    >
      <Text variant="overline" tone={tone ?? "muted"} numberOfLines={1}>
        {label}
      </Text>
      <View className="flex-row flex-wrap items-baseline gap-x-1">
        <Text variant={VALUE_VARIANTS[size]} tone={tone} className="max-w-full">
          {value}
        </Text>
        {unit && (
          <Text variant={size === "large" ? "label" : "captionStrong"} tone="muted">
            {unit}
          </Text>
        )}
      </View>
    </View>
  );
}
