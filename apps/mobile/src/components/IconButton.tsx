import type { ReactElement } from "react";
import { Pressable } from "react-native";

import { type ThemeColors, useThemeColors } from "../theme";
import type { IconComponent } from "./Button";

type IconButtonVariant = "surface" | "primary" | "overlay" | "plain" | "danger";

const STYLES: Record<IconButtonVariant, { className: string; iconColor: keyof ThemeColors }> = {
  surface: { className: "border border-border bg-surface", iconColor: "text" },
  primary: { className: "bg-primary", iconColor: "onPrimary" },
  overlay: { className: "bg-white/20", iconColor: "white" },
  plain: { className: "", iconColor: "textMuted" },
  danger: { className: "", iconColor: "danger" },
};

type IconButtonProps = {
  icon: IconComponent;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  variant?: IconButtonVariant;
  isDisabled?: boolean;
};

export function IconButton({
  icon: Icon,
  label,
  onPress,
  variant = "surface",
  isDisabled = false,
}: IconButtonProps): ReactElement {
  const colors = useThemeColors();
  const style = STYLES[variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`h-11 w-11 items-center justify-center rounded-full active:opacity-60 ${isDisabled ? "opacity-40" : ""} ${style.className}`}
    >
      <Icon size={20} color={colors[style.iconColor]} />
    </Pressable>
  );
}
