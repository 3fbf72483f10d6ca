import type { ReactElement } from "react";
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from "react-native";

const VARIANT_CLASSES = {
  display: "font-title text-[52px] leading-[56px] uppercase",
  title: "font-title text-[34px] leading-[38px] uppercase",
  titleSmall: "font-title text-[26px] leading-[29px] uppercase",
  titleTiny: "font-title text-[18px] leading-[20px] uppercase",
  numberHuge: "font-number text-[104px] leading-[108px]",
  numberLarge: "font-number text-[56px] leading-[60px]",
  numberMedium: "font-number text-[40px] leading-[44px]",
  number: "font-number text-[28px] leading-[32px]",
  numberSmall: "font-number text-[20px] leading-[24px]",
  heading: "font-heading text-[18px] leading-[24px]",
  bodyStrong: "font-heading text-[16px] leading-[22px]",
  body: "font-regular text-[16px] leading-[22px]",
  label: "font-strong text-[15px] leading-[20px]",
  captionStrong: "font-strong text-[13px] leading-[18px]",
  caption: "font-regular text-[13px] leading-[18px]",
  tab: "font-strong text-[12px] leading-[16px]",
  overline: "font-strong text-[12px] leading-[16px] uppercase tracking-[1px]",
} as const;

const TONE_CLASSES = {
  default: "text-text",
  muted: "text-text-muted",
  link: "text-link",
  danger: "text-danger",
  success: "text-success",
  warning: "text-warning",
  gold: "text-gold-text",
  onPrimary: "text-on-primary",
  ink: "text-ink",
  white: "text-white",
} as const;

export type TextVariant = keyof typeof VARIANT_CLASSES;
export type TextTone = keyof typeof TONE_CLASSES;

type TextProps = NativeTextProps & { variant?: TextVariant; tone?: TextTone };

const TABULAR_FIGURES: TextStyle = { fontVariant: ["tabular-nums"] };

/** `className` is for layout and alignment; `variant` sets the font and `tone` the colour. */
export function Text({
  variant = "body",
  tone = "default",
  className = "",
  style,
  ...textProps
}: TextProps): ReactElement {
  const isNumber = variant.startsWith("number");
  const isDisplaySize = isNumber || variant === "display" || variant.startsWith("title");
  return (
    <NativeText
      maxFontSizeMultiplier={isDisplaySize ? 1.3 : 2}
      {...textProps}
      className={`${VARIANT_CLASSES[variant]} ${TONE_CLASSES[tone]} ${className}`}
      style={isNumber ? [TABULAR_FIGURES, style] : style}
    />
  );
}
