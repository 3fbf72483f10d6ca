import type { ReactElement } from "react";
import { Text, View } from "react-native";

import { SPORT_COLORS } from "../theme";
import { hashText } from "./card/random";
import { MediaImage } from "./MediaImage";

const BACKGROUND_COLORS = Object.values(SPORT_COLORS).map((ramp) => ramp.base);

function getInitials(name: string): string {
  const words = name.trim().split(/\s+/);
  // Spreading splits by code point, which keeps a surrogate pair whole.
  const initials = words.slice(0, 2).map((word) => [...word][0] ?? "");
  return initials.join("").toUpperCase();
}

type AvatarProps = { name: string; url?: string | null; size?: number };

/** The initials show until the image loads, and remain if it fails. */
export function Avatar({ name, url, size = 44 }: AvatarProps): ReactElement {
  const backgroundColor = BACKGROUND_COLORS[hashText(name) % BACKGROUND_COLORS.length];
  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden rounded-full"
      style={{ width: size, height: size, backgroundColor }}
    >
      <Text
        allowFontScaling={false}
        className="font-heading text-white"
        style={{ fontSize: size * 0.38 }}
      >
        {getInitials(name)}
      </Text>
      {!!url && <MediaImage url={url} />}
    </View>
  );
}
