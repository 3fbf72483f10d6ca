import type Check from "lucide-react-native/icons/check";
import type { ReactElement } from "react";
import { ActivityIndicator, Pressable } from "react-native";

import { type ThemeColors, useThemeColors } from "../theme";
import { Text, type TextTone } from "./Text";

/** Any lucide icon. */
export type IconComponent = typeof Check;

type ButtonVariant = "primary" | "accent" | "outline" | "danger" | "text";

type ButtonStyle = { className: string; tone: TextTone; iconColor: keyof ThemeColors };

const STYLES: Record<ButtonVariant, ButtonStyle> = {
  primary: { className: "bg-primary px-5", tone: "onPrimary", iconColor: "onPrimary" },
  accent: { className: "bg-accent px-5", tone: "ink", iconColor: "ink" },
  outline: { className: "border-[1.5px] border-text px-4", tone: "default", iconColor: "text" },
  danger: { className: "bg-danger px-5", tone: "onPrimary", iconColor: "onPrimary" },
  text: { className: "px-2", tone: "link", iconColor: "link" },
};

export type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: "regular" | "small";
  icon?: IconComponent;
  isBusy?: boolean;
  isDisabled?: boolean;
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
  className?: string;
};

export function Button({
  label,
  onPress,
  variant = "primary",
  size = "regular",
  icon: Icon,
  isBusy = false,
  isDisabled = false,
  accessibilityLabel = label,
  className = "",
}: ButtonProps): ReactElement {
  const style = STYLES[variant];
  const iconColor = useThemeColors()[style.iconColor];
  const isSmall = size === "small" || variant === "text";
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      className={`flex-row items-center justify-center gap-2 rounded-full py-1 active:opacity-70 ${isSmall ? "min-h-11" : "min-h-[54px]"} ${isDisabled ? "opacity-40" : ""} ${style.className} ${className}`}
    >
      {isBusy && <ActivityIndicator color={iconColor} />}
      {!isBusy && Icon && <Icon size={isSmall ? 18 : 20} color={iconColor} />}
      <Text
        variant={isSmall ? "label" : "bodyStrong"}
        tone={style.tone}
        className="shrink text-center"
      >
        {label}
      </Text>
    </Pressable>
  );
}
