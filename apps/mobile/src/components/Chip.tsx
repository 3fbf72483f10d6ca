import type { ReactElement, ReactNode } from "react";
import { Pressable, ScrollView, View } from "react-native";

import { useThemeColors } from "../theme";
import type { IconComponent } from "./Button";
import { Text } from "./Text";

type ChipProps = {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  icon?: IconComponent;
  role?: "button" | "tab" | "checkbox" | "radio";
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
  /** Minimal padding, for a chip that its row stretches. */
  isDense?: boolean;
  className?: string;
};

export function Chip({
  label,
  onPress,
  isSelected = false,
  icon: Icon,
  role = "button",
  accessibilityLabel = label,
  isDense = false,
  className = "",
}: ChipProps): ReactElement {
  const colors = useThemeColors();
  const isCheckable = role === "checkbox" || role === "radio";
  const paddingClass = role === "tab" ? "px-2.5" : "px-3.5";
  return (
    <Pressable
      role={role}
      aria-label={accessibilityLabel}
      aria-selected={isCheckable ? undefined : isSelected}
      aria-checked={isCheckable ? isSelected : undefined}
      onPress={() => onPress()}
      className={`min-h-11 min-w-11 flex-row items-center justify-center gap-1.5 rounded-full border active:opacity-70 ${isDense ? "px-1" : paddingClass} ${isSelected ? "border-primary bg-primary" : "border-border bg-surface"} ${className}`}
    >
      {Icon && <Icon size={16} color={isSelected ? colors.onPrimary : colors.text} />}
      <Text
        variant="label"
        tone={isSelected ? "onPrimary" : "default"}
        numberOfLines={1}
        className="shrink"
      >
        {label}
      </Text>
    </Pressable>
  );
}

type ChipRowProps = { children: ReactNode; layout?: "scroll" | "wrap" };

/** A scrolling row extends over the 16-point screen padding of its parent. */
export function ChipRow({ children, layout = "scroll" }: ChipRowProps): ReactElement {
  if (layout === "wrap") return <View className="flex-row flex-wrap gap-2">{children}</View>;
  return (
    <View className="-mx-4">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-4"
      >
        {children}
      </ScrollView>
    </View>
  );
}
