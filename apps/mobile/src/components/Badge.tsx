import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useThemeColors } from "../theme";
import type { IconComponent } from "./Button";
import { Text } from "./Text";

const BACKGROUND_CLASSES = {
  go: "bg-go",
  marginal: "bg-marginal",
  noGo: "bg-no-go",
  unknown: "bg-text/10",
  landed: "bg-landed",
  bailed: "bg-bailed",
  upNext: "bg-accent",
  member: "bg-accent",
  gold: "bg-gold",
  neutral: "bg-text/10",
} as const;

/** Any larger, the badges of neighbouring cards on the path would overlap. */
const MAX_LABEL_SCALE = 1.3;

type NamedKind = Exclude<keyof typeof BACKGROUND_CLASSES, "neutral">;

type BadgeProps = { icon?: IconComponent; isMultiline?: boolean; className?: string } & (
  | { kind: NamedKind; label?: string }
  | { kind: "neutral"; label: string }
);

export function Badge({
  kind,
  label,
  icon: Icon,
  isMultiline = false,
  className = "",
}: BadgeProps): ReactElement {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const isTinted = kind === "neutral" || kind === "unknown";
  return (
    <View
      className={`flex-row items-center gap-1 rounded-lg px-2 py-[3px] ${BACKGROUND_CLASSES[kind]} ${className}`}
    >
      {Icon && <Icon size={12} color={isTinted ? colors.text : colors.ink} />}
      <Text
        variant="overline"
        tone={isTinted ? "default" : "ink"}
        numberOfLines={isMultiline ? undefined : 1}
        maxFontSizeMultiplier={MAX_LABEL_SCALE}
        className={isMultiline ? "shrink" : ""}
      >
        {kind === "neutral" ? label : (label ?? t(`badge.${kind}`))}
      </Text>
    </View>
  );
}
