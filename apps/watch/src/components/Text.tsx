import type { ReactElement, ReactNode } from "react";
import { Text as NativeText, StyleSheet, type TextStyle } from "react-native";

import { COLORS, FONTS } from "../theme/theme";

/** A round display cannot scroll under a wet finger, so larger text would be cut off. */
const MAX_FONT_SCALE = 1.15;

type TextProps = {
  variant: keyof typeof variants;
  color?: string;
  lineCount?: number;
  style?: TextStyle;
  children: ReactNode;
};

export function Text({ variant, color, lineCount = 1, style, children }: TextProps): ReactElement {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      numberOfLines={lineCount}
      role={variant === "title" ? "heading" : undefined}
      style={[styles.text, variants[variant], style, color !== undefined && { color }]}
    >
      {children}
    </NativeText>
  );
}

function getTitleSize(text: string, maxSize: number): number {
  if (text.length <= 10) return maxSize;
  if (text.length <= 14) return Math.min(maxSize, 29);
  return Math.min(maxSize, text.length <= 26 ? 24 : 20);
}

type TitleProps = { text: string; maxSize?: number; color?: string };

/** Steps down in size, so that the longest trick name fits on two lines. */
export function Title({ text, maxSize = 38, color }: TitleProps): ReactElement {
  const fontSize = getTitleSize(text, maxSize);
  return (
    <Text
      variant="title"
      color={color}
      lineCount={2}
      style={{ fontSize, lineHeight: fontSize * 1.06 }}
    >
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({ text: { color: COLORS.text, textAlign: "center" } });

const NUMBER: TextStyle = { fontFamily: FONTS.number, fontVariant: ["tabular-nums"] };

const variants = StyleSheet.create({
  // The padding keeps the last italic letter from being clipped.
  title: { fontFamily: FONTS.title, textTransform: "uppercase", paddingHorizontal: 3 },
  numberHuge: { ...NUMBER, fontSize: 66, lineHeight: 68 },
  numberLarge: { ...NUMBER, fontSize: 48, lineHeight: 52 },
  number: { ...NUMBER, fontSize: 25, lineHeight: 28 },
  body: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 17, color: COLORS.textMuted },
  caption: { fontFamily: FONTS.regular, fontSize: 12, lineHeight: 15, color: COLORS.textMuted },
  label: {
    fontFamily: FONTS.heading,
    fontSize: 12,
    lineHeight: 15,
    letterSpacing: 0.6,
    textTransform: "uppercase",
  },
});
