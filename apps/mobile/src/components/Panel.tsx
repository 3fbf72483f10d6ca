import type { ReactElement, ReactNode } from "react";
import { Pressable, View } from "react-native";

type PanelProps = {
  children: ReactNode;
  /** `rows` has no vertical padding or gap, for a group of ListRow and SwitchRow. */
  padding?: "regular" | "rows" | "none";
  onPress?: () => void;
  accessibilityLabel?: string;
  className?: string;
};

const PADDING_CLASSES = { regular: "p-4", rows: "px-4 py-1", none: "overflow-hidden" } as const;

export function Panel({
  children,
  padding = "regular",
  onPress,
  accessibilityLabel,
  className = "",
}: PanelProps): ReactElement {
  const panelClasses = `rounded-panel border border-border bg-surface ${PADDING_CLASSES[padding]} ${className}`;
  if (!onPress) return <View className={panelClasses}>{children}</View>;
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      className={`${panelClasses} active:opacity-70`}
    >
      {children}
    </Pressable>
  );
}

export function Divider(): ReactElement {
  return <View className="h-px bg-border" />;
}
