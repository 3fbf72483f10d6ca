import type { ComponentProps, ReactElement } from "react";

import { Text } from "../../../components";
import { toPoints } from "./storyLayout";

/** Sizes are in story units. */
const TYPE_STYLES = {
  title: { variant: "title", fontSize: 38, lineHeight: 41, letterSpacing: 0 },
  titleSmall: { variant: "titleSmall", fontSize: 26, lineHeight: 29, letterSpacing: 0 },
  brand: { variant: "titleSmall", fontSize: 20, lineHeight: 24, letterSpacing: 0 },
  number: { variant: "number", fontSize: 28, lineHeight: 32, letterSpacing: 0 },
  unit: { variant: "captionStrong", fontSize: 13, lineHeight: 18, letterSpacing: 0 },
  overline: { variant: "overline", fontSize: 12, lineHeight: 16, letterSpacing: 1 },
} as const;

type StoryTextProps = Pick<ComponentProps<typeof Text>, "tone" | "numberOfLines" | "children"> & {
  variant: keyof typeof TYPE_STYLES;
};

/** Text that looks the same at every system text size and pixel ratio. */
export function StoryText({ variant: styleName, ...textProps }: StoryTextProps): ReactElement {
  const { variant, fontSize, lineHeight, letterSpacing } = TYPE_STYLES[styleName];
  return (
    <Text
      {...textProps}
      variant={variant}
      allowFontScaling={false}
      style={{
        fontSize: toPoints(fontSize),
        lineHeight: toPoints(lineHeight),
        letterSpacing: toPoints(letterSpacing),
      }}
    />
  );
}
